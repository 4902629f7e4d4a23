"""Turns the text of a search into the readings that are looked up."""

import re
from dataclasses import dataclass
from itertools import accumulate

from dawakosh.catalogue.dosage_forms import FORM_BY_SPELLING
from dawakosh.catalogue.name_parser import ParsedName, Token, TokenKind, parse_medicine_name
from dawakosh.search import weights
from dawakosh.search.keys import MIN_BRAND_LENGTH, extract_brand, fold_ocr_confusions, join_tokens

# A decimal with misread digits, such as "O.5" or "l2.S". The parser would drop its point.
_MISREAD_DECIMAL_PATTERN = re.compile(r"\b(?=[oils.b]*\d|o\.)[\doilsb]{1,3}\.[\doilsb]{1,3}\b")
_DIGIT_BY_MISREAD_LETTER = str.maketrans("oilsb", "01158")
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
    name_end_offset: int
    """Where the first dosage form ends. What follows it is rarely part of the name."""
    reading_cost: float
    """Zero for the text as typed."""


def parse_query(text: str, reading_cost: float = 0.0) -> Query:
    name = parse_medicine_name(text)
    spelling = join_tokens(name)
    end_offsets = accumulate(len(token.text) for token in name.tokens)
    token_by_end_offset = dict(zip(end_offsets, name.tokens, strict=True))
    form_end_offsets = [
        end for end, token in token_by_end_offset.items() if token.kind is TokenKind.FORM
    ]
    return Query(
        text=text,
        name=name,
        brand=extract_brand(name),
        spelling=spelling,
        key=fold_ocr_confusions(spelling),
        token_by_end_offset=token_by_end_offset,
        name_end_offset=min(form_end_offsets, default=len(spelling)),
        reading_cost=reading_cost,
    )


def build_readings(text: str) -> list[Query]:
    """Return `text` as typed, with OCR errors repaired, and without its first token."""
    text = text.lower().strip()
    literal_reading = parse_query(text)
    if not literal_reading.key:
        return []
    alternatives = [_skip_first_token(text)]
    if (repaired_text := _repair_ocr_errors(text)) != text:
        alternatives.append(parse_query(repaired_text, weights.MISREAD_CHARACTER))
    return [literal_reading, *filter(has_brand_word, alternatives)]


def has_brand_word(query: Query) -> bool:
    brand = query.brand
    return len(brand) >= MIN_BRAND_LENGTH and brand.isalpha() and brand not in FORM_BY_SPELLING


def _repair_ocr_errors(text: str) -> str:
    """Repair the misreadings that character folding cannot express."""
    return _MISREAD_DECIMAL_PATTERN.sub(
        lambda match: match[0].translate(_DIGIT_BY_MISREAD_LETTER), text.replace("rn", "m")
    )


def _skip_first_token(text: str) -> Query:
    first_token, remainder = _FIRST_TOKEN_PATTERN.findall(text)[0]
    # Bills put an item code before the name, and prescriptions the form: "Tab. Dolo 650".
    is_item_code = not first_token.isalpha() or first_token in FORM_BY_SPELLING
    cost = weights.SKIPPED_ITEM_CODE if is_item_code else weights.SKIPPED_FIRST_WORD
    return parse_query(remainder, cost)
