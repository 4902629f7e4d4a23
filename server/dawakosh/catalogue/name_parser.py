"""The one parser for catalogue names, search queries and stock rows."""

import re
import unicodedata
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache
from string import ascii_lowercase
from typing import NamedTuple

from dawakosh.catalogue.dosage_forms import (
    FORM_BY_SPELLING,
    FORM_QUALIFIERS,
    WORD_PATTERN,
    find_dosage_form,
)


class TokenKind(StrEnum):
    WORD = "word"
    NUMBER = "number"
    UNIT = "unit"
    FORM = "form"
    QUALIFIER = "qualifier"
    PACK = "pack"
    NOTE = "note"


class Token(NamedTuple):
    """A part of a name. `text` holds only lower-case ASCII letters, digits and decimal points."""

    kind: TokenKind
    text: str


class Quantity(NamedTuple):
    """A number and its canonical unit; `unit` is empty for a bare number or a count."""

    value: Decimal
    unit: str


class ParsedName(NamedTuple):
    tokens: tuple[Token, ...]
    """Every part of the text, in order."""
    words: tuple[str, ...]
    """Brand, variant, release and flavour words, in order."""
    strengths: tuple[Quantity, ...]
    """Every number outside brackets that is not a pack size or the 5 of "125mg/5ml"."""
    form: str
    """A canonical form of `dosage_forms`, or empty."""
    form_qualifiers: tuple[str, ...]
    pack_sizes: tuple[Quantity, ...]
    """Counts, millilitres and grams. "10X15" counts as its innermost pack, 15."""
    notes: tuple[str, ...]
    """Words and numbers in brackets."""


_SPELLINGS_BY_UNIT = {
    "mg": ("mg", "mgs"),
    "mcg": ("mcg", "ug"),
    "g": ("g", "gm", "gms", "gr", "grm", "gra", "gram", "grams"),
    "kg": ("kg",),
    "ml": ("ml", "mls"),
    "l": ("ltr", "litre"),
    "iu": ("iu", "i.u", "unit", "units"),
    "miu": ("miu", "million iu"),
    "%": ("%",),
}
_UNIT_BY_SPELLING = {
    spelling: unit for unit, spellings in _SPELLINGS_BY_UNIT.items() for spelling in spellings
}
_PACK_UNITS = frozenset({"ml", "l", "kg"})
# The largest common dose is 4.5 g, and the smallest common tube holds 5 g.
_MIN_PACK_GRAMS = 5
_MAX_STRIP_COUNT = 30
_SUFFIX_CACHE_SIZE = 8192

_NUMBER = r"(?:\d+(?:\.\d+)?|(?<=\s)\.\d+)"
_UNIT = rf"(?:%|(?:{'|'.join(map(re.escape, _UNIT_BY_SPELLING))})(?![a-z]))"
_COUNTED_FORM = r"(?:tab(?:let)?|cap(?:sule)?|vial|vail|amp(?:oule)?|sachet)s?(?![a-z])"
_NOTE_PATTERN = re.compile(r"[(\[](?P<note>[^()\[\]]*)[)\]]?")
_TOKEN_PATTERN = re.compile(
    rf"""
      (?P<word> {WORD_PATTERN.pattern} )
    | {_NOTE_PATTERN.pattern}
    | (?: (?:\d+(?:\ ?x|\*)\ ?)+ | \*\ ? )                          # 10X10, 1*20GM, * 10 TAB
      (?P<inner_size>{_NUMBER}) (?: \ ?(?P<inner_unit>{_UNIT}) | '?s(?![a-z]) )?
    | (?P<count> \d+(?=\ ?') | (?<=[^a-z\d])\d+ )                   # 15'S, 15S, 10'TAB, 3 PCS
      (?: \ ?'\ ?s(?![a-z]) | s\b | '(?={_COUNTED_FORM}) | \ ?pcs?\b )
    | (?P<number>{_NUMBER})                                         # 650, 2.5 mg, 125mg/5ml, 1% w/w
      (?P<unit_text>
        [\ ',]?(?P<unit>{_UNIT})
        (?: \ ?/\ ?{_NUMBER}?\ ?ml\b | /gm?\b | \ ?[wv]/[wv]\b )?
      )?
    | (?P<plus> \+ ) (?= \W* (?P<next_word>[a-z]*) )
    """,
    re.VERBOSE | re.ASCII,
)
_COUNTED_FORM_PATTERN = re.compile(rf" ?{_COUNTED_FORM}")
_PUNCTUATION_PATTERN = re.compile(r"[^a-z\d.]")
_DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")
# Applied before Unicode normalisation, which would turn the trade mark sign into "TM".
_SIGN_REPLACEMENTS = str.maketrans(
    {
        "\N{TRADE MARK SIGN}": " ",
        "\N{SERVICE MARK}": " ",
        "\N{MICRO SIGN}": "u",
        "\N{GREEK SMALL LETTER MU}": "u",
        "\N{MULTIPLICATION SIGN}": "x",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{ACUTE ACCENT}": "'",
    }
)


def parse_medicine_name(text: str) -> ParsedName:
    """Split `text` into words, strengths, form and pack sizes. Accepts any string.

    The leading word is always a name word, because brands such as "Oral L" and "Kit Kat" exist.
    """
    normalised_text = _normalise_characters(text)
    suffix = normalised_text.lstrip(ascii_lowercase)
    first_word = normalised_text.removesuffix(suffix)
    parsed = _parse_suffix(suffix)
    if not first_word:
        return parsed
    tokens = (Token(TokenKind.WORD, first_word), *parsed.tokens)
    return ParsedName(tokens, (first_word, *parsed.words), *parsed[2:])


def _normalise_characters(text: str) -> str:
    if not text.isascii():
        text = unicodedata.normalize("NFKD", text.translate(_SIGN_REPLACEMENTS))
        text = _DIACRITIC_PATTERN.sub("", text)
    return " ".join(text.lower().replace("`", "'").split())


# Most catalogue names share their suffix ("500mg Tablet") with many others.
@lru_cache(maxsize=_SUFFIX_CACHE_SIZE)
def _parse_suffix(text: str) -> ParsedName:
    builder = _NameBuilder()
    for match in _TOKEN_PATTERN.finditer(text):
        builder.add_match(match)
    return builder.build_name(find_dosage_form(_NOTE_PATTERN.sub(" ", text)))


class _NameBuilder:
    """Classifies each match of `_TOKEN_PATTERN`, given the tokens before it."""

    def __init__(self) -> None:
        self.tokens: list[Token] = []
        self.strengths: list[Quantity] = []
        self.pack_sizes: list[Quantity] = []
        self.strength_end: int | None = None

    def add_match(self, match: re.Match[str]) -> None:
        if match["word"]:
            self._add_word(match["word"])
        elif match["number"]:
            self._add_number(match)
        elif match["count"]:
            self._add_pack_size(match, _parse_quantity(match["count"], None))
        elif match["inner_size"]:
            self._add_pack_size(match, _parse_quantity(match["inner_size"], match["inner_unit"]))
        elif match["note"]:
            self._add_note(match["note"])
        elif match["plus"]:
            self._add_plus_sign(match["next_word"])

    def build_name(self, form: str) -> ParsedName:
        return ParsedName(
            tokens=tuple(self.tokens),
            words=self._get_texts(TokenKind.WORD),
            strengths=tuple(self.strengths),
            form=form,
            form_qualifiers=self._get_texts(TokenKind.QUALIFIER),
            pack_sizes=tuple(dict.fromkeys(self.pack_sizes)),
            notes=self._get_texts(TokenKind.NOTE),
        )

    def _get_texts(self, kind: TokenKind) -> tuple[str, ...]:
        return tuple(token.text for token in self.tokens if token.kind is kind)

    def _add_word(self, word: str) -> None:
        if word in FORM_BY_SPELLING:
            self.tokens.append(Token(TokenKind.FORM, word.replace(" ", "")))
        elif word in FORM_QUALIFIERS:
            self.tokens.append(Token(TokenKind.QUALIFIER, word))
        else:
            self.tokens.append(Token(TokenKind.WORD, word))

    def _add_number(self, match: re.Match[str]) -> None:
        quantity = _parse_quantity(match["number"], match["unit"])
        if self._is_pack_size(match, quantity):
            self._add_pack_size(match, quantity)
            return
        self.strengths.append(quantity)
        self.tokens.append(Token(TokenKind.NUMBER, _normalise_decimal(match["number"])))
        if unit_text := _PUNCTUATION_PATTERN.sub("", match["unit_text"] or ""):
            self.tokens.append(Token(TokenKind.UNIT, unit_text))
        is_part_of_word = match.string[match.start() - 1].isalpha()  # The 3 of "D3".
        self.strength_end = None if is_part_of_word else match.end()

    def _is_pack_size(self, match: re.Match[str], quantity: Quantity) -> bool:
        if quantity.unit == "g":
            return quantity.value >= _MIN_PACK_GRAMS
        if quantity.unit:
            return quantity.unit in _PACK_UNITS
        if "." in match["number"] or not _COUNTED_FORM_PATTERN.match(match.string, match.end()):
            return False
        # "10 TAB" is a strength in "ATORVA 10 TAB", and a count after a form or a strength.
        follows_strength = (
            self.strength_end is not None and match.string[self.strength_end : match.start()] == " "
        )
        follows_form = bool(self._get_texts(TokenKind.FORM))
        return follows_form or (follows_strength and quantity.value <= _MAX_STRIP_COUNT)

    def _add_pack_size(self, match: re.Match[str], quantity: Quantity) -> None:
        self.pack_sizes.append(quantity)
        self.tokens.append(Token(TokenKind.PACK, _PUNCTUATION_PATTERN.sub("", match[0])))

    def _add_note(self, text: str) -> None:
        note = _parse_suffix(f" {text}")
        self.pack_sizes.extend(note.pack_sizes)
        self.tokens.extend(Token(TokenKind.NOTE, token.text) for token in note.tokens)

    def _add_plus_sign(self, next_word: str) -> None:
        """Read the sign in "Panderm + Cream" as a variant, and in "A + B" as a separator."""
        follows_word = not self.tokens or self.tokens[-1].kind is TokenKind.WORD
        ends_words = not next_word or next_word in FORM_BY_SPELLING or next_word in FORM_QUALIFIERS
        if follows_word and ends_words:
            self.tokens.append(Token(TokenKind.WORD, "plus"))


def _parse_quantity(number: str, unit_spelling: str | None) -> Quantity:
    return Quantity(Decimal(number), _UNIT_BY_SPELLING[unit_spelling] if unit_spelling else "")


def _normalise_decimal(number: str) -> str:
    """Write ".50" as "0.5". Integers keep their zeros, which may be a misread letter O."""
    if "." not in number:
        return number
    whole_part, fraction = number.split(".")
    return f"{whole_part or 0}.{fraction.rstrip('0')}".removesuffix(".")
