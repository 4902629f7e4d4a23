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
        statement = statement.where(_build_query_condition(query))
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
    await notify_verification_result(
        session,
        user_id=firm.owner_id,
        firm_id=firm.id,
        is_verified=firm.verified,
        reject_reason=firm.reject_reason,
        now=now,
    )
    return firm


def _build_query_condition(query: str) -> ColumnElement[bool]:
    """Match whole words of the firm name, a licence number or the owner's sign-in number."""
    # A literal, because a bound parameter would not match the expression of ix_firms_name_words.
    configuration = literal_column("'simple'", Text)
    conditions = [
        func.to_tsvector(configuration, Firm.name).bool_op("@@")(
            func.plainto_tsquery(configuration, query)
        ),
        Firm.licence_numbers.contains([normalise_licence_number(query)]),
    ]
    with suppress(ValueError):
        owner = aliased(User)
        owner_id = select(owner.id).where(owner.phone == parse_mobile_number(query))
        conditions.append(Firm.owner_id == owner_id.scalar_subquery())
    return or_(*conditions)


def _select_duplicate_licence_numbers() -> ColumnElement[list[str]]:
    other_firm = aliased(Firm)
    licence_number = func.unnest(Firm.licence_numbers).column_valued()
    is_used_by_other_firm = (
        exists()
        .where(
            other_firm.id != Firm.id, other_firm.licence_numbers.contains(array([licence_number]))
        )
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
