"""The collaborators that an entry point hands to `create_app`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime


@dataclass(frozen=True)
class OtpMessage:
    phone: str = field(repr=False)
    code: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True)
class Services:
    get_time: Callable[[], datetime]
    generate_otp: Callable[[], str]
    dispatch_otp: Callable[[OtpMessage], Awaitable[None]]


def get_system_time() -> datetime:
    return datetime.now(UTC)
