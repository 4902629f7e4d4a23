"""The signed-in user's own details and firm."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.auth.models import User
from dawakosh.cities.models import City
from dawakosh.core.errors import InvalidInputError, UnauthorizedError
from dawakosh.core.events import EventType, publish_event
from dawakosh.firms.models import Firm, Verification
from dawakosh.firms.schemas import (
    FirmInput,
    NotificationPrefsOutput,
    OwnFirmOutput,
    ProfileInput,
    ProfileOutput,
)


async def get_profile(session: AsyncSession, user: User) -> ProfileOutput:
    firm = await session.scalar(
        select(Firm).where(Firm.owner_id == user.id).options(joinedload(Firm.city))
    )
    return ProfileOutput(
        id=user.id,
        phone=user.phone,
        name=user.name,
        role=user.role,
        firm=OwnFirmOutput.model_validate(firm) if firm else None,
        notification_prefs=NotificationPrefsOutput(
            comments=user.notify_comments, feed=user.notify_feed
        ),
    )


async def save_profile(
    session: AsyncSession, user: User, profile: ProfileInput, now: datetime
) -> None:
    """Create or edit the firm of `user`, and queue it for verification where that is needed."""
    if await session.get(City, profile.firm.city_id) is None:
        raise InvalidInputError("Choose a city from the list", field="firm.cityId")

    firm = await _lock_own_firm(session, user)
    needs_verification = firm is None or _needs_new_verification(firm, profile.firm)
    firm = firm or Firm(owner_id=user.id, created_at=now)

    user.name = profile.name
    for field_name, value in profile.firm:
        setattr(firm, field_name, value)
    firm.phone = profile.firm.phone or user.phone
    if needs_verification:
        firm.verification = Verification.PENDING
        firm.reject_reason = None
    # An unchanged profile keeps `updated_at`, and with it its position in the operator's queue.
    if session.is_modified(firm) or session.is_modified(user):
        firm.updated_at = now
    session.add(firm)
    await session.flush()

    if needs_verification:
        await publish_event(
            session, EventType.VERIFICATION_CHANGED, audience_id=user.id, firm_id=firm.id
        )


async def _lock_own_firm(session: AsyncSession, user: User) -> Firm | None:
    # The user lock serialises two first submissions; the firm lock excludes an operator's decision.
    lock_user = select(User.id).where(User.id == user.id).with_for_update(key_share=True)
    if await session.scalar(lock_user) is None:
        raise UnauthorizedError
    return await session.scalar(
        select(Firm).where(Firm.owner_id == user.id).with_for_update(key_share=True)
    )


def _needs_new_verification(firm: Firm, edited_firm: FirmInput) -> bool:
    is_resubmission = firm.verification is Verification.REJECTED
    return is_resubmission or _get_verified_facts(firm) != _get_verified_facts(edited_firm)


def _get_verified_facts(firm: Firm | FirmInput) -> tuple[object, ...]:
    """Return what the verified badge vouches for, ignoring order, letter case and spacing."""
    name = "".join(firm.name.casefold().split())
    licence_numbers = {number.replace("-", "") for number in firm.licence_numbers}
    return name, firm.type, firm.city_id, licence_numbers
