"""A user's notifications, notification preferences and device tokens."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.models import User
from dawakosh.core.errors import NotFoundError
from dawakosh.core.events import EventType, publish_event
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.firms.models import Firm, FirmType
from dawakosh.firms.service import build_block_condition
from dawakosh.notifications.excerpts import build_excerpt, select_source_text
from dawakosh.notifications.models import DeviceToken, Notification, NotificationType
from dawakosh.notifications.schemas import (
    DeviceTokenInput,
    NotificationOutput,
    NotificationPageOutput,
    NotificationPrefsInput,
)
from dawakosh.notifications.titles import REJECTED_TITLE, VERIFIED_TITLE, extract_subject


async def list_notifications(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> NotificationPageOutput:
    is_blocked = build_block_condition(user_id, Notification.actor_firm_id)
    is_visible = (Notification.user_id == user_id) & ~is_blocked
    page = await fetch_page(
        session,
        select(Notification, select_source_text()).where(is_visible),
        page_request,
        sort_columns=[Notification.created_at, Notification.id],
        build_item=_build_output,
        descending=True,
    )
    unread_count = await session.scalars(select(func.count()).where(is_visible, ~Notification.read))
    return NotificationPageOutput(**dict(page), unread_count=unread_count.one())


async def mark_read(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user_id)
        .values(read=True)
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError("This notification is no longer available")


async def mark_all_read(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.read)
        .values(read=True)
    )


async def notify_verification_result(session: AsyncSession, firm: Firm, now: datetime) -> None:
    """Notify the owner of `firm` of the operator's decision. No preference turns this off."""
    session.add(
        Notification(
            user_id=firm.owner_id,
            type=NotificationType.VERIFICATION,
            target_id=firm.id,
            title=VERIFIED_TITLE if firm.verified else REJECTED_TITLE,
            body=_describe_verified_rights(firm.type) if firm.verified else firm.reject_reason,
            created_at=now,
        )
    )
    await publish_event(session, EventType.NOTIFICATION_CREATED, audience_id=firm.owner_id)


async def save_prefs(session: AsyncSession, user_id: UUID, prefs: NotificationPrefsInput) -> None:
    await session.execute(
        update(User)
        .where(User.id == user_id)
        .values(notify_comments=prefs.comments, notify_feed=prefs.feed)
    )


async def save_device_token(
    session: AsyncSession, login_session_id: UUID, device: DeviceTokenInput, now: datetime
) -> None:
    """Replace the token of a login session. A token that another login holds moves to this one."""
    await session.execute(delete(DeviceToken).filter_by(login_session_id=login_session_id))
    columns = {"login_session_id": login_session_id, "platform": device.platform, "updated_at": now}
    await session.execute(
        insert(DeviceToken)
        .values(token=device.token, **columns)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=columns)
    )


def _build_output(notification: Notification, source_text: str | None) -> NotificationOutput:
    return NotificationOutput(
        id=notification.id,
        type=notification.type,
        target_id=notification.target_id,
        title=notification.title,
        subject=extract_subject(notification.type, notification.title),
        is_rejection=notification.title == REJECTED_TITLE,
        body=build_excerpt(source_text) if source_text else notification.body,
        read=notification.read,
        created_at=notification.created_at,
    )


def _describe_verified_rights(firm_type: FirmType) -> str:
    if firm_type in (FirmType.WHOLESALER, FirmType.DISTRIBUTOR):
        return "You can now post and comment, and chemists can find your stock."
    return "You can now post and comment in your city's trade feed."
