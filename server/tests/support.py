"""Constants and stand-ins that fixtures and factories share."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx
from pydantic import SecretStr

START_TIME = datetime(2027, 1, 4, 4, 30, tzinfo=UTC)
TOKEN_SECRET = SecretStr("test-token-secret-0123456789abcdef")


@dataclass
class FakeClock:
    now: datetime = START_TIME

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


@dataclass
class OtpOutbox:
    """Records dispatched codes. While `error` is set, dispatching raises it."""

    messages: list = field(default_factory=list)
    error: Exception | None = None

    async def dispatch_otp(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)

    @property
    def last_code(self):
        return self.messages[-1].code


def create_client(app, client_address="127.0.0.1"):
    """Create a client that calls `app` in this process."""
    transport = httpx.ASGITransport(app, client=(client_address, 0))
    return httpx.AsyncClient(transport=transport, base_url="https://dawakosh.test")
