from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.models import OtpChallenge, User
from dawakosh.auth.sms_limits import hash_subject
from dawakosh.core.errors import NotFoundError
from dawakosh.core.events import EventType, publish_event
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.rate_limits import RateLimit, consume_allowance
from dawakosh.core.schemas import Page
from dawakosh.core.settings import ApiSettings
from dawakosh.deletion.models import DeletionRequest
from dawakosh.deletion.schemas import DeletionRequestOutput, LostSimInput
from dawakosh.firms.models import Firm

DELETION_DEADLINE = timedelta(days=30)
AUTOMATIC_COMPLETION_DELAY = timedelta(days=28)

LIMIT_MESSAGE = "Too many requests were filed today. Try again tomorrow, or contact support."
REQUESTS_PER_NUMBER = RateLimit("lost_sim_per_number", 3, timedelta(days=1), LIMIT_MESSAGE)
REQUESTS_PER_ADDRESS = RateLimit("lost_sim_per_address", 20, timedelta(days=1), LIMIT_MESSAGE)


async def delete_account(session: AsyncSession, user: User) -> None:
    """Delete `user`. Foreign keys cascade to the firm and to everything that either created."""
    await session.execute(delete(User).where(User.id == user.id))
    await session.execute(delete(OtpChallenge).where(OtpChallenge.phone == user.phone))
    await publish_event(session, EventType.SESSION_ENDED, audience_id=user.id)


async def file_confirmed_request(session: AsyncSession, phone: str, now: datetime) -> None:
    await _file_request(session, phone, is_confirmed=True, contact=None, now=now)


async def file_unconfirmed_request(
    session: AsyncSession,
    settings: ApiSettings,
    details: LostSimInput,
    client_address: str,
    now: datetime,
) -> None:
    number_subject = hash_subject(details.phone, settings)
    address_subject = hash_subject(client_address, settings)
    await consume_allowance(session, REQUESTS_PER_NUMBER, number_subject, now)
    await consume_allowance(session, REQUESTS_PER_ADDRESS, address_subject, now)
    await _file_request(
        session, details.phone, is_confirmed=False, contact=details.contact, now=now
    )


async def list_requests(
    session: AsyncSession, page_request: PageRequest
) -> Page[DeletionRequestOutput]:
    return await fetch_page(
        session,
        select(DeletionRequest, User.phone, Firm.name)
        .join(User, User.id == DeletionRequest.user_id)
        .outerjoin(Firm, Firm.owner_id == User.id),
        page_request,
        sort_columns=[DeletionRequest.created_at, DeletionRequest.id],
        build_item=_build_request_output,
    )


async def get_request(session: AsyncSession, request_id: UUID) -> DeletionRequest:
    request = await session.get(DeletionRequest, request_id)
    if request is None:
        raise NotFoundError("This deletion request is no longer open.")
    return request


async def complete_request(session: AsyncSession, request: DeletionRequest) -> None:
    user = await session.get(User, request.user_id)
    if user is not None:
        await delete_account(session, user)


async def dismiss_request(session: AsyncSession, request: DeletionRequest) -> None:
    await session.execute(delete(DeletionRequest).where(DeletionRequest.id == request.id))


async def complete_due_requests(session: AsyncSession, now: datetime) -> None:
    due_requests = await session.scalars(
        select(DeletionRequest).where(
            DeletionRequest.is_confirmed,
            DeletionRequest.created_at <= now - AUTOMATIC_COMPLETION_DELAY,
        )
    )
    for request in due_requests:
        await complete_request(session, request)


async def _file_request(
    session: AsyncSession, phone: str, *, is_confirmed: bool, contact: str | None, now: datetime
) -> None:
    """Store a request if `phone` has an account. Callers answer alike in both cases."""
    user_id = await session.scalar(select(User.id).where(User.phone == phone))
    if user_id is not None:
        await session.execute(
            insert(DeletionRequest)
            .values(user_id=user_id, is_confirmed=is_confirmed, contact=contact, created_at=now)
            .on_conflict_do_nothing()
        )


def _build_request_output(
    request: DeletionRequest, phone: str, firm_name: str | None
) -> DeletionRequestOutput:
    return DeletionRequestOutput(
        id=request.id,
        phone=phone,
        firm_name=firm_name,
        is_confirmed=request.is_confirmed,
        contact=request.contact,
        created_at=request.created_at,
        deadline=request.created_at + DELETION_DEADLINE,
    )
