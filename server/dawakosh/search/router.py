from typing import Annotated

from fastapi import Query

from dawakosh.auth.dependencies import create_member_router
from dawakosh.core.dependencies import Transaction
from dawakosh.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from dawakosh.search import service
from dawakosh.search.schemas import SearchResultsOutput

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100

SearchText = Annotated[
    str, Query(alias="q", min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)
]
ResultLimit = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

router = create_member_router("Medicines")


@router.get("/medicines", summary="Search active medicines by name or salt")
async def search_medicines(
    text: SearchText, session: Transaction, limit: ResultLimit = DEFAULT_PAGE_SIZE
) -> SearchResultsOutput:
    return SearchResultsOutput(items=await service.search_medicines(session, text, limit))
