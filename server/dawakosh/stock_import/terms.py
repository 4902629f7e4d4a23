"""Reduces a stock row or a catalogue name to the terms that the matching rules compare."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from string import ascii_lowercase

from dawakosh.catalogue.name_parser import (
    ParsedName,
    Quantity,
    Token,
    TokenKind,
    parse_medicine_name,
)
from dawakosh.search.keys import MIN_BRAND_LENGTH, extract_brand, extract_name_prefix
from dawakosh.stock_import import vocabulary
from dawakosh.stock_import.report import ItemDescription

SUFFIX_CACHE_SIZE = 8192
PLACEHOLDER_BRAND = "brand"
FORM_TOKEN_KINDS = (TokenKind.FORM, TokenKind.QUALIFIER)


@dataclass(slots=True)
class NameTerms:
    brand: str
    prefix: str
    """The leading words and their number, as they begin `SearchEntry.spelling`."""
    words: tuple[str, ...]
    """Brand, variant and flavour words in order, with abbreviations expanded."""
    words_after_form: frozenset[str]
    strengths: tuple[Quantity, ...]
    ends_with_bare_number: bool
    """The last strength follows the form and has no unit, so it may be a pack size."""
    form: str
    form_words: frozenset[str]
    """How the form is spelled and qualified: eye, dry, penfill."""
    pack_sizes: tuple[Quantity, ...]
    notes: tuple[str, ...]
    company_word: str = ""
    heading_word: str = ""


def extract_name_terms(name: str) -> NameTerms:
    text = name.lower()
    suffix = text.lstrip(ascii_lowercase)
    brand = text.removesuffix(suffix)
    # A shorter brand continues in the next word, and an accented one after its ASCII letters.
    if len(brand) < MIN_BRAND_LENGTH or not suffix.isascii():
        return _parse_terms(text)
    terms = _parse_suffix_terms(suffix)
    return NameTerms(
        brand=brand,
        prefix=brand + terms.prefix.removeprefix(PLACEHOLDER_BRAND),
        words=(brand, *terms.words[1:]),
        words_after_form=terms.words_after_form,
        strengths=terms.strengths,
        ends_with_bare_number=terms.ends_with_bare_number,
        form=terms.form,
        form_words=terms.form_words,
        pack_sizes=terms.pack_sizes,
        notes=terms.notes,
    )


def extract_row_terms(description: ItemDescription) -> NameTerms:
    text = description.text.lower().replace("{", "(").replace("}", ")")
    text = vocabulary.ITEM_CODE_PATTERN.sub("", text)
    terms = extract_name_terms(vocabulary.PACK_COUNT_PATTERN.sub(r"\1\2's", text))
    terms.heading_word = extract_company_word(description.heading)
    terms.company_word = extract_company_word(description.company)
    if description.pack:
        pack = parse_pack(description.pack)
        terms.form = terms.form or pack.form
        terms.pack_sizes += get_pack_sizes(pack)
    return terms


def parse_pack(pack: str) -> ParsedName:
    # The parser takes a leading word for the brand, and a pack label has none.
    return parse_medicine_name(f"pack {pack}")


def get_pack_sizes(pack: ParsedName) -> tuple[Quantity, ...]:
    """In a pack label every number is a size, including those that a name would use as strength."""
    return pack.pack_sizes + pack.strengths


def extract_company_word(company: str) -> str:
    """Billing software keeps little more than the first word: "ALKEM(HC)", "DR.REDDY"."""
    match = re.search(r"[a-z]{3,}", company.lower())
    return match[0] if match else ""


def _replace_phrase(match: re.Match[str]) -> str:
    return f" {vocabulary.REPLACEMENT_BY_PHRASE[match[0]]} "


def _remove_brackets(match: re.Match[str]) -> str:
    return f" {match[1]} "


@lru_cache(maxsize=SUFFIX_CACHE_SIZE)
def _parse_suffix_terms(suffix: str) -> NameTerms:
    """Most names share what follows their first word ("500mg Tablet") with many others."""
    return _parse_terms(PLACEHOLDER_BRAND + suffix)


def _parse_terms(text: str) -> NameTerms:
    text = vocabulary.BRACKETED_TERM_PATTERN.sub(_remove_brackets, text)
    parsed = parse_medicine_name(vocabulary.PHRASE_PATTERN.sub(_replace_phrase, text))
    first_words = tuple(word for kind, word in parsed.tokens[:1] if kind is TokenKind.WORD)
    tokens = parsed.tokens[len(first_words) :]
    kinds = [token.kind for token in tokens]
    form_index = kinds.index(TokenKind.FORM) if TokenKind.FORM in kinds else len(tokens)
    has_number_after_form = TokenKind.NUMBER in kinds[form_index:]
    return NameTerms(
        brand=extract_brand(parsed),
        prefix=extract_name_prefix(parsed),
        words=first_words + _get_words(tokens, parsed.form),
        words_after_form=frozenset(_get_words(tokens[form_index:], parsed.form)),
        strengths=parsed.strengths,
        ends_with_bare_number=has_number_after_form and not parsed.strengths[-1].unit,
        form=parsed.form,
        form_words=frozenset(word for kind, word in tokens if kind in FORM_TOKEN_KINDS),
        pack_sizes=parsed.pack_sizes,
        notes=parsed.notes,
    )


def _get_words(tokens: Sequence[Token], form: str) -> tuple[str, ...]:
    return tuple(
        vocabulary.WORD_BY_ABBREVIATION.get(text, text)
        for kind, text in tokens
        # "Soft" qualifies only a capsule; in "Mupi Soft Ointment" it belongs to the brand.
        if kind is TokenKind.WORD or (text == "soft" and form != "capsule")
    )
