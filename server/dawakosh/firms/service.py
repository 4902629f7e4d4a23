"""Firms as other members see them: look-ups and blocking."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.core.errors import ConflictError, ForbiddenError, NotFoundError
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.rate_limits import RateLimit, consume_allowance
from dawakosh.core.schemas import Page
from dawakosh.firms.models import Firm, FirmBlock
from dawakosh.firms.schemas import FirmContactOutput, FirmOutput, FirmSummaryOutput

UNVERIFIED_LOOKUP_LIMIT = RateLimit(
    name="unverified_lookups",
    max_count=200,
    window=timedelta(days=1),
    message="You have used today's 200 look-ups. The limit ends when your licence is verified.",
)


async def get_own_firm(session: AsyncSession, user_id: UUID) -> Firm:
    firm = await session.scalar(select(Firm).where(Firm.owner_id == user_id))
    if firm is None:
        raise ForbiddenError("Set up your firm first.", code="firm_required")
    return firm


async def get_firm(session: AsyncSession, firm_id: UUID, *, for_update: bool = False) -> Firm:
    """Return the firm with its city loaded."""
    statement = select(Firm).where(Firm.id == firm_id).options(joinedload(Firm.city))
    if for_update:
        statement = statement.with_for_update(of=Firm, key_share=True)
    firm = await session.scalar(statement)
    if firm is None:
        raise NotFoundError("This firm is no longer listed.")
    return firm


async def consume_lookup_allowance(session: AsyncSession, viewer: Firm, now: datetime) -> None:
    """Count a look-up that reveals phone numbers, so that a fake firm cannot copy the directory."""
    if not viewer.verified:
        await consume_allowance(session, UNVERIFIED_LOOKUP_LIMIT, viewer.id, now)


async def look_up_firm(
    session: AsyncSession, viewer: Firm, firm_id: UUID, now: datetime
) -> FirmOutput:
    await consume_lookup_allowance(session, viewer, now)
    contact = FirmContactOutput.model_validate(await get_firm(session, firm_id))
    block = await session.get(FirmBlock, (viewer.owner_id, firm_id))
    return FirmOutput(**dict(contact), is_blocked=block is not None)


def build_block_condition(
    user_id: UUID | SQLColumnExpression[UUID],
    firm_id: UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
) -> Exists:
    """Build the SQL condition that `user_id` has blocked `firm_id`."""
    return exists().where(FirmBlock.user_id == user_id, FirmBlock.firm_id == firm_id)


async def list_blocked_firms(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[FirmSummaryOutput]:
    return await fetch_page(
        session,
        select(Firm).where(build_block_condition(user_id, Firm.id)),
        page_request,
        sort_columns=[Firm.name, Firm.id],
        build_item=FirmSummaryOutput.model_validate,
    )


async def block_firm(session: AsyncSession, user_id: UUID, firm_id: UUID) -> None:
    firm = await get_firm(session, firm_id)
    if firm.owner_id == user_id:
        raise ConflictError("You cannot block your own firm.")
    await session.execute(
        insert(FirmBlock).values(user_id=user_id, firm_id=firm_id).on_conflict_do_nothing()
    )


async def unblock_firm(session: AsyncSession, user_id: UUID, firm_id: UUID) -> None:
    await session.execute(
        delete(FirmBlock).where(FirmBlock.user_id == user_id, FirmBlock.firm_id == firm_id)
    )
