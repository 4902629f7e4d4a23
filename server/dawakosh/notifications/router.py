from uuid import UUID

from dawakosh.auth.dependencies import AccessClaims, CurrentUser, create_member_router
from dawakosh.core.dependencies import Now, PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.firms.schemas import NotificationPrefsOutput
from dawakosh.notifications import service
from dawakosh.notifications.schemas import (
    DeviceTokenInput,
    NotificationPageOutput,
    NotificationPrefsInput,
)

router = create_member_router("Notifications")


@router.get("/notifications", summary="List my notifications, newest first")
async def list_notifications(
    page_request: PageQuery, user: CurrentUser, session: Transaction
) -> NotificationPageOutput:
    return await service.list_notifications(session, user.id, page_request)


@router.post("/notifications/read-all", summary="Mark all my notifications read", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: Transaction) -> None:
    await service.mark_all_read(session, user.id)


@router.post(
    "/notifications/{notification_id}/read",
    summary="Mark a notification read",
    status_code=204,
    responses=declare_errors(404),
)
async def mark_notification_read(
    notification_id: UUID, user: CurrentUser, session: Transaction
) -> None:
    await service.mark_read(session, user.id, notification_id)


@router.put("/me/notification-prefs", summary="Choose which notifications I get")
async def save_notification_prefs(
    body: NotificationPrefsInput, user: CurrentUser, session: Transaction
) -> NotificationPrefsOutput:
    """Verification results are always sent."""
    await service.save_prefs(session, user.id, body)
    return NotificationPrefsOutput.model_validate(body)


@router.put(
    "/me/device-token",
    summary="Register this device",
    status_code=204,
    responses=declare_errors(409),
)
async def save_device_token(
    body: DeviceTokenInput, claims: AccessClaims, session: Transaction, now: Now
) -> None:
    """Signing out removes the token."""
    await service.save_device_token(session, claims.login_session_id, body, now)
