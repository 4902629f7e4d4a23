from datetime import datetime
from uuid import UUID

from pydantic import Field

from dawakosh.core.schemas import InputModel, OutputModel, Page
from dawakosh.notifications.models import NotificationType


class NotificationPrefsInput(InputModel):
    comments: bool
    feed: bool


class DeviceTokenInput(InputModel):
    token: str = Field(min_length=1, max_length=512)
    platform: str = Field(min_length=1, max_length=30, examples=["android", "ios"])


class NotificationOutput(OutputModel):
    id: UUID
    type: NotificationType
    target_id: UUID = Field(description="The firm for `verification`, otherwise the post")
    title: str
    subject: str = Field(description="The leading part of `title` that names who or what")
    is_rejection: bool = Field(description="True only for a rejected verification")
    body: str | None = Field(description="Null once the post or comment is deleted or hidden")
    read: bool
    created_at: datetime


class NotificationPageOutput(Page[NotificationOutput]):
    unread_count: int
