"""Prices what is left over after a query has been aligned with an entry."""

from collections.abc import Iterator
from decimal import Decimal
from enum import IntEnum
from itertools import takewhile

from rapidfuzz.distance import OSA

from dawakosh.catalogue.dosage_forms import (
    DESCRIPTIVE_WORDS,
    SPECIFIC_FORM_SPELLINGS,
    are_forms_related,
    find_dosage_form,
)
from dawakosh.catalogue.name_parser import (
    ParsedName,
    Quantity,
    Token,
    TokenKind,
    parse_medicine_name,
)
from dawakosh.catalogue.strengths import MILLIGRAMS_BY_UNIT
from dawakosh.search import weights
from dawakosh.search.alignment import Alignment
from dawakosh.search.models import SALT_KINDS, Entry
from dawakosh.search.query import Query
from dawakosh.search.spelling import get_max_edit_count

_COMMON_VARIANTS = frozenset({"plus", "forte", "junior", "gold", "cold", "trio", "advance"})


class Severity(IntEnum):
    PREFERENCE = 0
    """Only orders the matches."""
    DIFFERENCE = 1
    """Makes the match approximate."""
    ERROR = 2
    """Makes the match approximate and counts towards the relevance cut-off."""


Penalty = tuple[float, Severity]
_NO_PENALTY: Penalty = (0.0, Severity.PREFERENCE)


def list_token_penalties(
    query: Query, entry: Entry, name: ParsedName, alignment: Alignment
) -> Iterator[Penalty]:
    yield alignment.misread_character_count * weights.MISREAD_CHARACTER, Severity.ERROR
    yield alignment.moved_boundary_count * weights.MOVED_WORD_BOUNDARY, Severity.PREFERENCE
    yield _compute_unstated_cost(query, entry, name, alignment), Severity.PREFERENCE
    if alignment.unfinished_token:
        yield _get_unfinished_cost(query, alignment.unfinished_token), Severity.PREFERENCE
    for end_offset in alignment.unmatched_tokens:
        yield _get_unmatched_penalty(query, entry, name, alignment, end_offset)


def _get_unmatched_penalty(
    query: Query, entry: Entry, name: ParsedName, alignment: Alignment, end_offset: int
) -> Penalty:
    token = alignment.unmatched_tokens[end_offset]
    match token.kind:
        case TokenKind.WORD if token.text in DESCRIPTIVE_WORDS:
            return weights.UNMATCHED_QUALIFIER, Severity.PREFERENCE
        case TokenKind.WORD | TokenKind.NUMBER if end_offset in query.remark_end_offsets:
            return weights.UNMATCHED_REMARK, Severity.DIFFERENCE
        case TokenKind.WORD:
            return _get_word_cost(token.text, alignment), Severity.ERROR
        case TokenKind.NUMBER:
            return _get_number_penalty(Decimal(token.text), query, entry, name)
        case TokenKind.UNIT if _has_conflicting_unit(query, entry, name):
            return weights.DIFFERENT_UNIT, Severity.DIFFERENCE
        case TokenKind.FORM:
            return _get_form_penalty(token.text, query, entry.form)
        case TokenKind.QUALIFIER:
            severity = Severity.DIFFERENCE if name.form_qualifiers else Severity.PREFERENCE
            return weights.UNMATCHED_QUALIFIER, severity
        case TokenKind.PACK if _may_be_misread_strength(query, token, alignment):
            return weights.UNMATCHED_PACK, Severity.DIFFERENCE
    return _NO_PENALTY


def _may_be_misread_strength(query: Query, pack: Token, alignment: Alignment) -> bool:
    """In "ATEN 2S" the last token is more likely 25 than a pack of two."""
    is_strength_unstated = any(
        token.kind is TokenKind.NUMBER for token in alignment.unstated_tokens
    )
    return pack.text.endswith("s") and not query.name.form and is_strength_unstated


def _compute_unstated_cost(
    query: Query, entry: Entry, name: ParsedName, alignment: Alignment
) -> float:
    """Prefer the entry that adds least to the query: "Montair LC" to "Montair LC Kid"."""
    cost = 0.0
    leading_tokens = list(takewhile(lambda token: token.kind is not TokenKind.FORM, name.tokens))
    first_number = next((token for token in name.tokens if token.kind is TokenKind.NUMBER), None)
    for token in alignment.unstated_tokens:
        if token.kind is TokenKind.WORD:
            is_variant = token in leading_tokens and token.text not in DESCRIPTIVE_WORDS
            cost += weights.UNSTATED_VARIANT if is_variant else weights.UNSTATED_DETAIL
        elif token is first_number and entry.kind not in SALT_KINDS:
            cost += weights.UNSTATED_STRENGTH
        elif token.kind in (TokenKind.QUALIFIER, TokenKind.PACK) and query.name.form:
            cost += weights.UNSTATED_DETAIL
    return cost


def _get_unfinished_cost(query: Query, token: Token) -> float:
    if token.kind is TokenKind.FORM and query.name.form:
        return 0.0  # "tab" is an abbreviation.
    return weights.UNFINISHED_NUMBER if token.kind is TokenKind.NUMBER else weights.UNFINISHED_WORD


def _get_word_cost(word: str, alignment: Alignment) -> float:
    max_edit_count = get_max_edit_count(word)
    is_misspelt = any(
        min(len(word), len(token.text)) > 1 and OSA.distance(word, token.text) <= max_edit_count
        for token in alignment.unstated_tokens
        if token.kind is not TokenKind.UNIT
    )
    if is_misspelt:
        return weights.MISSPELT_WORD
    # A long unknown word suggests another product altogether: "FACE MASK".
    cost = 0.0 if word in _COMMON_VARIANTS else len(word) * weights.UNMATCHED_WORD_PER_LETTER
    return min(max(cost, weights.MIN_UNMATCHED_WORD), weights.MAX_UNMATCHED_WORD)


def _get_number_penalty(value: Decimal, query: Query, entry: Entry, name: ParsedName) -> Penalty:
    """Accept a number that the name omits but the medicine has, or has in another unit."""
    stated_amounts = {
        _convert_to_milligrams(strength)
        for strength in query.name.strengths
        if strength.value == value
    }
    for strength in _list_strengths(entry, name):
        if strength.value == value or _convert_to_milligrams(strength) in stated_amounts:
            return weights.STRENGTH_OUTSIDE_NAME, Severity.PREFERENCE
    return weights.UNMATCHED_NUMBER, Severity.DIFFERENCE


def _has_conflicting_unit(query: Query, entry: Entry, name: ParsedName) -> bool:
    strengths = _list_strengths(entry, name)
    return any(
        stated.unit and actual.unit and stated.value == actual.value and stated not in strengths
        for stated in query.name.strengths
        for actual in strengths
    )


def _list_strengths(entry: Entry, name: ParsedName) -> tuple[Quantity, ...]:
    return name.strengths + parse_medicine_name(entry.strength).strengths


def _convert_to_milligrams(strength: Quantity) -> Decimal:
    """Return the value unchanged when its unit is absent or not a mass."""
    return strength.value * MILLIGRAMS_BY_UNIT.get(strength.unit, 1)


def _get_form_penalty(spelling: str, query: Query, actual_form: str) -> Penalty:
    stated_form = query.name.form or find_dosage_form(spelling)
    if stated_form == actual_form and spelling not in SPECIFIC_FORM_SPELLINGS:
        return _NO_PENALTY
    is_related = stated_form == actual_form or are_forms_related(stated_form, actual_form)
    return weights.RELATED_FORM if is_related else weights.DIFFERENT_FORM, Severity.DIFFERENCE
