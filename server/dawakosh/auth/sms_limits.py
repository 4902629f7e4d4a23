"""Caps on outgoing SMS, which costs money and can be used to harass a number."""

import hmac
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.core.rate_limits import RateLimit, consume_allowance
from dawakosh.core.settings import ApiSettings


async def consume_sms_allowances(
    session: AsyncSession, settings: ApiSettings, phone: str, client_address: str, now: datetime
) -> None:
    number_limit = RateLimit(
        name="sms_per_number",
        max_count=settings.sms_limit_per_number_per_day,
        window=timedelta(days=1),
        message="Too many codes were sent to this number today. Try again later.",
    )
    address_limit = _build_shared_limit("sms_per_address", settings.sms_limit_per_address_per_hour)
    overall_limit = _build_shared_limit("sms_overall", settings.sms_limit_per_hour)

    await consume_allowance(session, number_limit, hash_subject(phone, settings), now)
    await consume_allowance(session, address_limit, hash_subject(client_address, settings), now)
    await consume_allowance(session, overall_limit, "all", now)


def _build_shared_limit(name: str, max_count: int) -> RateLimit:
    # Not exact, because a lock would make unrelated sign-ins wait for each other's dispatch.
    return RateLimit(
        name=name,
        max_count=max_count,
        window=timedelta(hours=1),
        message="We cannot send more codes right now. Try again later.",
        is_exact=False,
    )


def hash_subject(subject: str, settings: ApiSettings) -> str:
    # Numbers and addresses are few enough to recover from an unkeyed digest.
    key = settings.otp_secret.get_secret_value().encode()
    return hmac.digest(key, subject.encode(), "sha256").hex()
