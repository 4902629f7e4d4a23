"""Pairs the text of a query with the tokens of a name, wherever either has its spaces."""

from dataclasses import dataclass, field
from operator import ne

from dawakosh.catalogue.dosage_forms import FORM_BY_SPELLING
from dawakosh.catalogue.name_parser import Token, TokenKind
from dawakosh.search.keys import fold_ocr_confusions
from dawakosh.search.query import Query

MIN_JOINED_FORM_LENGTH = 3

_NUMBER_CHARACTERS = frozenset("0123456789.")


@dataclass(slots=True)
class Alignment:
    unstated_tokens: list[Token]
    """Tokens of the name that the query lacks."""
    unmatched_tokens: dict[int, Token] = field(default_factory=dict)
    """Tokens of the query that the name lacks, by end offset."""
    unfinished_token: Token | None = None
    """The token of the name that the query stops in the middle of."""
    misread_character_count: int = 0
    moved_boundary_count: int = 0


def align_tokens(query: Query, offset: int, name_tokens: tuple[Token, ...]) -> Alignment | None:
    """Match `query` from `offset` on with `name_tokens`, in any order.

    Returns None when `offset` is inside a query token whose remainder matches nothing.
    """
    alignment = Alignment(unstated_tokens=list(name_tokens))
    for token_end, token in query.token_by_end_offset.items():
        if token_end <= offset:
            continue
        if token_run := _find_token_run(query, offset, alignment.unstated_tokens):
            offset = _record_token_run(alignment, query, offset, token_run)
            continue
        remainder = query.spelling[offset:token_end]
        if remainder != token.text:
            if remainder not in FORM_BY_SPELLING:
                return None
            token = Token(TokenKind.FORM, remainder)
        alignment.unmatched_tokens[token_end] = token
        offset = token_end
    return alignment


def count_misread_characters(query: Query, offset: int, text: str) -> int:
    """Count the characters of `text` that equal the query's at `offset` only after folding."""
    return sum(map(ne, query.spelling[offset:], text))


def _find_token_run(query: Query, offset: int, tokens: list[Token]) -> list[Token]:
    """Find `tokens` that spell the query from `offset` to one of its token boundaries."""
    remainder = query.key[offset:]
    token_keys = [(fold_ocr_confusions(token.text), token) for token in tokens]
    whole_tokens = [
        token
        for key, token in token_keys
        if remainder.startswith(key) and _keeps_numbers_whole(query, offset, offset + len(key))
    ]
    if whole_tokens:
        token = max(whole_tokens, key=lambda token: len(token.text))
        end = offset + len(token.text)
        if end in query.token_by_end_offset:
            return [token]
        other_tokens = tokens.copy()
        other_tokens.remove(token)
        if next_tokens := _find_token_run(query, end, other_tokens):
            return [token, *next_tokens]
    unfinished_tokens = [
        token
        for key, token in token_keys
        if key.startswith(remainder) and _may_be_unfinished(query, offset, token)
    ]
    if unfinished_tokens and _keeps_numbers_whole(query, offset, len(query.key)):
        return unfinished_tokens[:1]
    return []


def _may_be_unfinished(query: Query, offset: int, token: Token) -> bool:
    """Read "zerodols" as the start of "Zerodol SP", but not "pant" as that of "Pan Tablet"."""
    return (
        offset in query.token_by_end_offset
        or token.kind in (TokenKind.WORD, TokenKind.NUMBER)
        or len(query.key) - offset >= MIN_JOINED_FORM_LENGTH
    )


def _keeps_numbers_whole(query: Query, start: int, end: int) -> bool:
    """Refuse a span that splits a number ("12" of "125") or joins two ("2/5" as "25")."""
    for offset in range(start + 1, min(end + 1, len(query.key))):
        is_between_digits = _NUMBER_CHARACTERS.issuperset(query.spelling[offset - 1 : offset + 1])
        if is_between_digits and (offset in query.token_by_end_offset) != (offset == end):
            return False
    return True


def _record_token_run(alignment: Alignment, query: Query, offset: int, tokens: list[Token]) -> int:
    """Mark `tokens` as matched at `offset`, and return the offset after them."""
    for token in tokens:
        alignment.unstated_tokens.remove(token)
        alignment.misread_character_count += count_misread_characters(query, offset, token.text)
        offset += len(token.text)
    alignment.moved_boundary_count += len(tokens) - 1
    if offset > len(query.key):
        alignment.unfinished_token = tokens[-1]
    return offset
