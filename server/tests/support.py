"""Constants and stand-ins that fixtures and factories share."""

import itertools
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx
from pydantic import SecretStr

from dawakosh.app import create_app
from dawakosh.core.services import Services
from dawakosh.core.settings import ApiSettings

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
    """Generates codes and records their messages. While `error` is set, dispatching raises it."""

    codes: Iterator = field(default_factory=lambda: itertools.count(731_942))
    messages: list = field(default_factory=list)
    error: Exception | None = None

    def generate_otp(self):
        return str(next(self.codes))

    async def dispatch_otp(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)

    @property
    def last_code(self):
        return self.messages[-1].code


def build_settings(database_url):
    return ApiSettings(
        database_url=database_url,
        database_pool_size=5,
        token_secret=TOKEN_SECRET,
        otp_secret="test-otp-secret-0123456789abcdef00",
        operating_entity="Example Trade Services",
        support_email="support@dawakosh.example",
        support_phone="+912024450000",
    )


def build_services(clock, otp_outbox):
    return Services(
        get_time=clock.get_time,
        generate_otp=otp_outbox.generate_otp,
        dispatch_otp=otp_outbox.dispatch_otp,
    )


def create_test_app(database_url):
    """Create an app whose `state.context` each test replaces with its own clock and settings."""
    return create_app(build_settings(database_url), build_services(FakeClock(), OtpOutbox()))


def create_client(app, client_address="127.0.0.1"):
    """Create a client that calls `app` in this process."""
    transport = httpx.ASGITransport(app, client=(client_address, 0))
    return httpx.AsyncClient(transport=transport, base_url="https://dawakosh.test")


def get_item_values(page, field_name):
    return [item[field_name] for item in page["items"]]
