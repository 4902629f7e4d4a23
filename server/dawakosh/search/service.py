"""Medicine search: look-ups in stages, each run only while it could improve on the best match."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.catalogue.models import Medicine
from dawakosh.search import candidates, weights
from dawakosh.search.models import SALT_KINDS
from dawakosh.search.query import Query, build_readings, has_brand_word
from dawakosh.search.ranking import (
    Match,
    match_entries,
    match_misspelt_entries,
    select_best_matches,
)
from dawakosh.search.schemas import SearchResultOutput
from dawakosh.search.spelling import compute_brand_costs

MAX_SIMILAR_BRAND_COUNT = 20

_SELECT_MEDICINES = (
    select(Medicine)
    .options(joinedload(Medicine.company, innerjoin=True))
    .where(Medicine.id == any_(bindparam("ids", type_=ARRAY(Uuid))), Medicine.active)
)


class Stage(NamedTuple):
    min_cost: float
    """The lowest cost that a match of this stage can have."""
    find_matches: Callable[[AsyncSession], Awaitable[list[Match]]]


async def search_medicines(
    session: AsyncSession, text: str, limit: int
) -> list[SearchResultOutput]:
    """Return up to `limit` active medicines: exact matches first, approximate ones after."""
    matches: list[Match] = []
    for stage in _plan_stages(text, limit):
        if any(not match.is_approximate or match.cost <= stage.min_cost for match in matches):
            break
        matches += await stage.find_matches(session)
    matches += await _expand_salt_matches(session, matches, limit)
    return await _load_results(session, select_best_matches(matches, limit))


def _plan_stages(text: str, limit: int) -> list[Stage]:
    stages = []
    for query in build_readings(text):
        stages.append(Stage(query.reading_cost, partial(_match_spelling, query, limit)))
        # Dropping a word and respelling the next one would match nearly any text.
        if has_brand_word(query) and query.reading_cost < weights.SKIPPED_FIRST_WORD:
            min_cost = query.reading_cost + weights.CHEAPEST_EDIT
            stages.append(Stage(min_cost, partial(_match_similar_brands, query)))
    return sorted(stages, key=lambda stage: stage.min_cost)


async def _match_spelling(query: Query, limit: int, session: AsyncSession) -> list[Match]:
    return match_entries(query, await candidates.find_entries_near_key(session, query, limit))


async def _match_similar_brands(query: Query, session: AsyncSession) -> list[Match]:
    brands_by_word = await candidates.find_brands_sharing_variants(session, [query.brand])
    brand_costs = compute_brand_costs(
        query.brand,
        brands_by_word[query.brand] - {query.brand},
        is_last_word=query.brand == query.spelling,
    )
    if not brand_costs:
        return []
    brands = sorted(brand_costs, key=lambda brand: (brand_costs[brand], brand))
    entries = await candidates.find_entries_of_brands(session, brands[:MAX_SIMILAR_BRAND_COUNT])
    return match_misspelt_entries(query, entries, brand_costs)


async def _expand_salt_matches(
    session: AsyncSession, matches: list[Match], limit: int
) -> list[Match]:
    """Give every medicine of a matched salt group that group's match."""
    salt_matches = select_best_matches(
        (match for match in matches if match.entry.kind in SALT_KINDS), limit
    )
    if not salt_matches:
        return []
    match_by_group = {match.entry.salt_group: match for match in salt_matches}
    costs = [match.cost for match in match_by_group.values()]
    members = await candidates.find_salt_group_members(session, list(match_by_group), costs, limit)
    return [
        match_by_group[member.salt_group]._replace(rank=member.rank, entry=member)
        for member in members
    ]


async def _load_results(session: AsyncSession, matches: list[Match]) -> list[SearchResultOutput]:
    if not matches:
        return []
    medicine_ids: list[UUID] = [match.entry.medicine_id for match in matches]
    medicines = await session.scalars(_SELECT_MEDICINES, {"ids": medicine_ids})
    medicine_by_id = {medicine.id: medicine for medicine in medicines}
    return [
        SearchResultOutput.model_validate(vars(medicine) | {"is_approximate": match.is_approximate})
        for match in matches
        if (medicine := medicine_by_id.get(match.entry.medicine_id))
    ]
