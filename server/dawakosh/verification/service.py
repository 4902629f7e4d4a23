"""The operator's licence queue and decisions."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Text, exists, func, literal_column, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from dawakosh.auth.models import User
from dawakosh.core.errors import ConflictError, InvalidInputError
from dawakosh.core.events import EventType, publish_event
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.phone_numbers import parse_mobile_number
from dawakosh.core.schemas import Page
from dawakosh.firms.identifiers import normalise_licence_number
from dawakosh.firms.models import Firm, Verification
from dawakosh.firms.schemas import OwnFirmOutput
from dawakosh.firms.service import get_firm
from dawakosh.notifications.service import notify_verification_result
from dawakosh.verification.schemas import FirmReviewOutput, VerificationInput

MAX_RESOLVED_MATCH_COUNT = 100
ALLOWED_TRANSITIONS = {
    (Verification.PENDING, Verification.VERIFIED),
    (Verification.PENDING, Verification.REJECTED),
    (Verification.VERIFIED, Verification.REJECTED),
}


async def list_firms(
    session: AsyncSession, verification: Verification | None, query: str, page_request: PageRequest
) -> Page[FirmReviewOutput]:
    statement = (
        select(Firm, User, _select_duplicate_licence_numbers())
        .join(User, User.id == Firm.owner_id)
        .options(joinedload(Firm.city))
    )
    if verification:
        statement = statement.where(Firm.verification == verification)
    if query.strip():
        statement = statement.where(await _resolve_query_condition(session, query))
    return await fetch_page(
        session,
        statement,
        page_request,
        sort_columns=[Firm.updated_at, Firm.id],
        build_item=_build_review,
    )


async def decide_verification(
    session: AsyncSession, firm_id: UUID, decision: VerificationInput, now: datetime
) -> Firm:
    verification = Verification(decision.verification)
    is_rejection = verification is Verification.REJECTED
    if is_rejection and not decision.reject_reason:
        raise InvalidInputError("A rejection needs a reason.", field="rejectReason")

    await _lock_owner(session, firm_id)
    firm = await get_firm(session, firm_id, for_update=True)
    if firm.updated_at != decision.updated_at:
        raise ConflictError("This firm changed after you reviewed it. Review it again.")
    if (firm.verification, verification) not in ALLOWED_TRANSITIONS:
        raise ConflictError(f"A {firm.verification} firm cannot be {verification}.")

    firm.verification = verification
    firm.reject_reason = decision.reject_reason if is_rejection else None
    firm.updated_at = now
    await publish_event(
        session, EventType.VERIFICATION_CHANGED, audience_id=firm.owner_id, firm_id=firm.id
    )
    await notify_verification_result(session, firm, now)
    return firm


async def _lock_owner(session: AsyncSession, firm_id: UUID) -> None:
    """Account deletion locks the user and then the firm. The opposite order would deadlock."""
    await session.execute(
        select(User.id)
        .join(Firm, Firm.owner_id == User.id)
        .where(Firm.id == firm_id)
        .with_for_update(of=User, read=True, key_share=True)
    )


async def _resolve_query_condition(session: AsyncSession, query: str) -> ColumnElement[bool]:
    """Return the condition of `query`, as a list of IDs if few firms match it.

    PostgreSQL expects many matches, so it would test every firm in queue order to fill a page.
    """
    condition = _build_query_condition(query)
    # A materialised CTE is planned without the limit, which would favour a sequential scan.
    matches = select(Firm.id).where(condition).cte().prefix_with("MATERIALIZED")
    firm_ids = (await session.scalars(select(matches).limit(MAX_RESOLVED_MATCH_COUNT + 1))).all()
    return condition if len(firm_ids) > MAX_RESOLVED_MATCH_COUNT else Firm.id.in_(firm_ids)


def _build_query_condition(query: str) -> ColumnElement[bool]:
    """Match whole words of the firm name, a licence number or the owner's sign-in number."""
    # A literal, because a bound parameter would not match the expression of ix_firms_name_words.
    configuration = literal_column("'simple'", Text)
    conditions = [
        func.to_tsvector(configuration, Firm.name).bool_op("@@")(
            func.plainto_tsquery(configuration, query)
        ),
        _build_licence_condition(Firm, normalise_licence_number(query)),
    ]
    with suppress(ValueError):
        owner = aliased(User)
        owner_id = select(owner.id).where(owner.phone == parse_mobile_number(query))
        conditions.append(Firm.owner_id == owner_id.scalar_subquery())
    return or_(*conditions)


def _build_licence_condition(
    firm: type[Firm], licence_number: str | ColumnElement[str]
) -> ColumnElement[bool]:
    """Test whether `firm` has `licence_number`, with any separators."""
    firm_keys = func.get_licence_keys(firm.licence_numbers, type_=ARRAY(Text))
    return firm_keys.contains(func.get_licence_keys(array([licence_number])))


def _select_duplicate_licence_numbers() -> ColumnElement[list[str]]:
    other_firm = aliased(Firm)
    licence_number = func.unnest(Firm.licence_numbers).column_valued()
    is_used_by_other_firm = (
        exists()
        .where(other_firm.id != Firm.id, _build_licence_condition(other_firm, licence_number))
        .correlate_except(other_firm)
    )
    duplicates = select(licence_number).where(is_used_by_other_firm)
    return func.array(duplicates.scalar_subquery(), type_=ARRAY(Text))


def _build_review(
    firm: Firm, owner: User, duplicate_licence_numbers: list[str]
) -> FirmReviewOutput:
    return FirmReviewOutput(
        **dict(OwnFirmOutput.model_validate(firm)),
        owner_name=owner.name,
        owner_phone=owner.phone,
        duplicate_licence_numbers=duplicate_licence_numbers,
    )
