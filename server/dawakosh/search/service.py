"""Medicine search: look-ups in stages, each run only while it could improve on the best match."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dawakosh.search import candidates, weights
from dawakosh.search.query import Query, build_readings, has_brand_word
from dawakosh.search.ranking import (
    Match,
    match_entries,
    match_misspelt_entries,
    select_best_matches,
    select_salt_matches,
)
from dawakosh.search.results import load_results
from dawakosh.search.schemas import SearchResultOutput
from dawakosh.search.spelling import compute_brand_costs

MAX_SIMILAR_BRAND_COUNT = 12


class Stage(NamedTuple):
    min_cost: float
    """The lowest cost that a match of this stage can have."""
    find_matches: Callable[[AsyncConnection], Awaitable[list[Match]]]


async def search_medicines(
    session: AsyncSession, text: str, limit: int
) -> list[SearchResultOutput]:
    """Return up to `limit` active medicines: exact matches first, approximate ones after."""
    connection = await session.connection()
    matches: list[Match] = []
    for stage in _plan_stages(text, limit):
        if any(not match.is_approximate or match.cost <= stage.min_cost for match in matches):
            break
        matches += await stage.find_matches(connection)
    matches += await _expand_salt_matches(connection, matches, limit)
    return await load_results(connection, select_best_matches(matches, limit))


def _plan_stages(text: str, limit: int) -> list[Stage]:
    stages = []
    for query in build_readings(text):
        stages.append(Stage(query.reading_cost, partial(_match_spelling, query, limit)))
        # Dropping a word and respelling the next one would match nearly any text.
        if has_brand_word(query) and query.reading_cost < weights.SKIPPED_FIRST_WORD:
            min_cost = query.reading_cost + weights.CHEAPEST_EDIT
            stages.append(Stage(min_cost, partial(_match_similar_brands, query)))
    return sorted(stages, key=lambda stage: stage.min_cost)


async def _match_spelling(query: Query, limit: int, connection: AsyncConnection) -> list[Match]:
    return match_entries(query, await candidates.find_entries_near_key(connection, query, limit))


async def _match_similar_brands(query: Query, connection: AsyncConnection) -> list[Match]:
    brands_by_word = await candidates.find_brands_sharing_variants(connection, [query.brand])
    brand_costs = compute_brand_costs(
        query.brand,
        brands_by_word[query.brand] - {query.brand},
        is_last_word=query.is_brand_only,
    )
    if not brand_costs:
        return []
    entries = await candidates.find_entries_of_brands(
        connection, _select_likely_brands(query, brand_costs)
    )
    return match_misspelt_entries(query, entries, brand_costs)


def _select_likely_brands(query: Query, brand_costs: dict[str, float]) -> list[str]:
    """A less likely spelling can win only when the rest of the query supports it."""
    margin = weights.MAX_BRAND_COST_ABOVE_BEST if query.is_brand_only else weights.UNMATCHED_NUMBER
    max_cost = min(brand_costs.values()) + margin
    likely_brands = sorted((cost, brand) for brand, cost in brand_costs.items() if cost <= max_cost)
    return [brand for _, brand in likely_brands[:MAX_SIMILAR_BRAND_COUNT]]


async def _expand_salt_matches(
    connection: AsyncConnection, matches: list[Match], limit: int
) -> list[Match]:
    """Give every medicine of a matched salt group that group's match."""
    match_by_group = {
        match.entry.salt_group: match for match in select_salt_matches(matches, limit)
    }
    if not match_by_group:
        return []
    costs = [match.cost for match in match_by_group.values()]
    members = await candidates.find_salt_group_members(
        connection, list(match_by_group), costs, limit
    )
    return [
        match_by_group[member.salt_group]._replace(rank=member.rank, entry=member)
        for member in members
    ]
