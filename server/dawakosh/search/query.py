"""Turns the text of a search into the readings that are looked up."""

import re
from dataclasses import dataclass
from itertools import accumulate

from dawakosh.catalogue.dosage_forms import FORM_BY_SPELLING
from dawakosh.catalogue.name_parser import ParsedName, Token, TokenKind, parse_medicine_name
from dawakosh.search import weights
from dawakosh.search.keys import MIN_BRAND_LENGTH, extract_brand, fold_ocr_confusions, join_tokens

# Ranking time grows with the token count, and later tokens no longer tell medicines apart.
MAX_TOKEN_COUNT = 14
MAX_VARIANT_LENGTH = 3

# A decimal with misread digits, such as "O.5" or "l2.S". The parser would drop its point.
_MISREAD_DECIMAL_PATTERN = re.compile(r"\b(?=[oils.b]*\d|o\.)[\doilsb]{1,3}\.[\doilsb]{1,3}\b")
_DIGIT_BY_MISREAD_LETTER = str.maketrans("oilsb", "01158")
# Packs print these words around a salt's name, and catalogues mostly leave them out.
_SALT_LABEL_WORDS = frozenset(
    {"and", "with", "hydrochloride", "hcl", "sodium", "potassium", "calcium", "sulphate"}
    | {"maleate", "besylate", "gastro", "resistant", "prolonged", "sustained", "release"}
)
_FIRST_TOKEN_PATTERN = re.compile(r"\W*(\w*)\W*(.*)", re.DOTALL)


@dataclass(frozen=True, slots=True)
class Query:
    """One reading of a search text. Offsets apply to `spelling` and `key` alike."""

    text: str
    name: ParsedName
    brand: str
    spelling: str
    """The tokens concatenated."""
    key: str
    """`spelling` with OCR confusions folded."""
    token_by_end_offset: dict[int, Token]
    remark_end_offsets: set[int]
    reading_cost: float
    """Zero for the text as typed."""

    @property
    def is_brand_only(self) -> bool:
        return self.brand == self.spelling


def parse_query(text: str, reading_cost: float = 0.0) -> Query:
    name = parse_medicine_name(text)
    name = name._replace(
        tokens=name.tokens[:MAX_TOKEN_COUNT], strengths=name.strengths[:MAX_TOKEN_COUNT]
    )
    spelling = join_tokens(name)
    end_offsets = accumulate(len(token.text) for token in name.tokens)
    token_by_end_offset = dict(zip(end_offsets, name.tokens, strict=True))
    return Query(
        text=text,
        name=name,
        brand=extract_brand(name),
        spelling=spelling,
        key=fold_ocr_confusions(spelling),
        token_by_end_offset=token_by_end_offset,
        remark_end_offsets=_find_remarks(token_by_end_offset),
        reading_cost=reading_cost,
    )


def build_readings(text: str) -> list[Query]:
    """Return `text` as typed, with OCR errors repaired, and without its first token."""
    text = text.lower().strip()
    literal_reading = parse_query(text)
    if not literal_reading.name.words:
        return []
    readings = [literal_reading]
    if (repaired_text := _repair_ocr_errors(text)) != text:
        readings.append(parse_query(repaired_text, weights.MISREAD_CHARACTER))
    if has_brand_word(shortened_reading := _skip_first_token(text)):
        readings.append(shortened_reading)
    return readings


def has_brand_word(query: Query) -> bool:
    brand = query.brand
    return len(brand) >= MIN_BRAND_LENGTH and brand.isalpha() and brand not in FORM_BY_SPELLING


def _find_remarks(token_by_end_offset: dict[int, Token]) -> set[int]:
    end_offsets = set()
    earlier_kinds: set[TokenKind] = set()
    for end_offset, token in token_by_end_offset.items():
        if _is_remark(token, earlier_kinds):
            end_offsets.add(end_offset)
        earlier_kinds.add(token.kind)
    return end_offsets


def _is_remark(token: Token, earlier_kinds: set[TokenKind]) -> bool:
    """Recognise what bills and packs add to a name, such as a company or a second pack size."""
    if token.kind is TokenKind.NUMBER:
        return TokenKind.PACK in earlier_kinds
    follows_strength = TokenKind.NUMBER in earlier_kinds and len(token.text) > MAX_VARIANT_LENGTH
    return follows_strength or TokenKind.FORM in earlier_kinds or token.text in _SALT_LABEL_WORDS


def _repair_ocr_errors(text: str) -> str:
    """Repair the misreadings that character folding cannot express."""
    return _MISREAD_DECIMAL_PATTERN.sub(
        lambda match: match[0].translate(_DIGIT_BY_MISREAD_LETTER), text.replace("rn", "m")
    )


def _skip_first_token(text: str) -> Query:
    first_token, remainder = _FIRST_TOKEN_PATTERN.findall(text)[0]
    # Bills put an item code before the name, and prescriptions the form: "Tab. Dolo 650".
    is_item_code = first_token[-1:].isdigit() or first_token in FORM_BY_SPELLING
    cost = weights.SKIPPED_ITEM_CODE if is_item_code else weights.SKIPPED_FIRST_WORD
    return parse_query(remainder, cost)
