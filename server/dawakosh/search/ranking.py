"""Scores candidate entries against a query, drops the irrelevant ones and orders the rest."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from math import log2
from typing import NamedTuple
from uuid import UUID

from dawakosh.catalogue.name_parser import ParsedName, parse_medicine_name
from dawakosh.search import weights
from dawakosh.search.alignment import align_tokens, count_misread_characters
from dawakosh.search.keys import MIN_BRAND_LENGTH, count_brand_tokens
from dawakosh.search.models import SALT_KINDS, Entry, EntryKind
from dawakosh.search.query import Query
from dawakosh.search.token_costs import Penalty, Severity, list_token_penalties

_COST_BY_ENTRY_KIND: dict[int, float] = {
    EntryKind.NAME: 0.0,
    EntryKind.SINGLE_SALT: weights.SINGLE_SALT,
    EntryKind.INNER_WORD: weights.INNER_WORD,
    EntryKind.COMBINED_SALT: weights.COMBINED_SALT,
}
_COST_DECIMAL_PLACES = 3
_SEVERITIES = (Severity.PREFERENCE, Severity.DIFFERENCE, Severity.ERROR)


class Match(NamedTuple):
    """A relevant entry. The fields are in sort order: the best match is the smallest."""

    is_approximate: bool
    cost: float
    rank: int
    entry: Entry


def match_entries(query: Query, entries: Iterable[Entry]) -> list[Match]:
    """Score the `entries` whose brand begins `query` or completes it."""
    matches = []
    for entry in entries:
        misread_cost = weights.MISREAD_CHARACTER * count_misread_characters(query, 0, entry.brand)
        if query.key.startswith(entry.brand_key):
            matches.append(_match_tokens(query, entry, len(entry.brand_key), misread_cost))
        elif entry.brand_key.startswith(query.key):
            matches.append(_match_unfinished_brand(query, entry, misread_cost))
    return [match for match in matches if match]


def match_misspelt_entries(
    query: Query, entries: Sequence[Entry], brand_costs: Mapping[str, float]
) -> list[Match]:
    """Score the `entries` of the brands in `brand_costs`. A larger brand is the likelier one."""
    entry_counts = Counter(entry.brand for entry in entries)
    matches = [
        _match_tokens(query, entry, len(query.brand), brand_costs[entry.brand])
        for entry in entries
        if entry.brand in brand_costs
    ]
    return [
        match._replace(
            cost=match.cost - weights.BRAND_SIZE_BONUS * log2(entry_counts[match.entry.brand])
        )
        for match in matches
        if match
    ]


def select_best_matches(matches: Iterable[Match], limit: int) -> list[Match]:
    """Keep each medicine's best match, unless it is approximate and far behind the first."""
    ordered_matches = sorted(matches)
    best_matches: dict[UUID, Match] = {}
    for match in ordered_matches:
        if (
            match.is_approximate
            and match.cost > ordered_matches[0].cost + weights.MAX_COST_ABOVE_BEST
        ):
            break
        best_matches.setdefault(match.entry.medicine_id, match)
    return list(best_matches.values())[:limit]


def select_salt_matches(matches: Sequence[Match], limit: int) -> list[Match]:
    """Keep the salt matches that fewer than `limit` name matches precede."""
    name_matches = select_best_matches(
        (match for match in matches if match.entry.kind not in SALT_KINDS), limit
    )
    salt_matches = select_best_matches(
        (match for match in matches if match.entry.kind in SALT_KINDS), limit
    )
    return [
        match for match in salt_matches if len(name_matches) < limit or match < name_matches[-1]
    ]


def _match_unfinished_brand(query: Query, entry: Entry, misread_cost: float) -> Match | None:
    # Only the text as typed can be unfinished without casting doubt on the match.
    severity = Severity.ERROR if query.reading_cost else Severity.PREFERENCE
    penalties = [(weights.UNFINISHED_WORD, severity), (misread_cost, Severity.ERROR)]
    return _build_match(query, entry, penalties, matched_length=len(query.key))


def _match_tokens(query: Query, entry: Entry, brand_end: int, brand_cost: float) -> Match | None:
    name = parse_medicine_name(entry.text)
    alignment = align_tokens(query, brand_end, name.tokens[count_brand_tokens(name) :])
    if alignment is None:
        return None
    alignment.moved_boundary_count += _count_moved_brand_boundaries(query, brand_end, name)
    penalties = [(brand_cost, Severity.ERROR), *list_token_penalties(query, entry, name, alignment)]
    if entry.text.lower() == query.text:
        penalties.append((-weights.IDENTICAL_TEXT_BONUS, Severity.PREFERENCE))
    unmatched_length = sum(len(token.text) for token in alignment.unmatched_tokens.values())
    return _build_match(query, entry, penalties, matched_length=len(query.key) - unmatched_length)


def _count_moved_brand_boundaries(query: Query, brand_end: int, name: ParsedName) -> int:
    query_token_count = 1 + sum(end < brand_end for end in query.token_by_end_offset)
    ends_inside_token = brand_end not in query.token_by_end_offset
    return abs(query_token_count - count_brand_tokens(name)) + ends_inside_token


def _build_match(
    query: Query, entry: Entry, penalties: list[Penalty], matched_length: int
) -> Match | None:
    """Add up `penalties`; return None when the errors outweigh the text that did match."""
    cost_by_severity = dict.fromkeys(_SEVERITIES, 0.0)
    for cost, severity in [*penalties, (query.reading_cost, Severity.ERROR)]:
        cost_by_severity[severity] += cost
    preference_cost, difference_cost, error_cost = cost_by_severity.values()
    kind_cost = _COST_BY_ENTRY_KIND[entry.kind]
    # A brand of one or two letters begins many queries by chance, so every difference counts.
    is_short_brand = len(entry.brand_key) < MIN_BRAND_LENGTH
    cut_off_cost = kind_cost + error_cost + (difference_cost if is_short_brand else 0.0)
    if cut_off_cost > matched_length * weights.MAX_ERROR_COST_PER_MATCHED_CHARACTER:
        return None
    # Rounded so that equal sums compare equal, and the rank breaks the tie.
    total_cost = round(
        kind_cost + preference_cost + difference_cost + error_cost, _COST_DECIMAL_PLACES
    )
    return Match(difference_cost + error_cost > 0, total_cost, entry.rank, entry)
