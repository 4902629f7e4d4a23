"""One-time codes: sending, the resend delay, verification and the lockout."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.models import OtpChallenge
from dawakosh.auth.sms_limits import consume_sms_allowances
from dawakosh.core.errors import ApiError, BadRequestError, TooManyRequestsError
from dawakosh.core.services import OtpMessage, Services
from dawakosh.core.settings import ApiSettings

CODE_LIFETIME = timedelta(minutes=5)
RESEND_DELAY = timedelta(seconds=30)
LOCK_DURATION = timedelta(minutes=15)
CHALLENGE_RETENTION = timedelta(days=1)
MAX_WRONG_CODE_COUNT = 5
SALT_BYTES = 16


def generate_random_otp() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def send_otp(
    session: AsyncSession,
    settings: ApiSettings,
    services: Services,
    *,
    phone: str,
    client_address: str,
    now: datetime,
) -> None:
    """Replace the code of `phone` and dispatch it.

    Dispatching precedes the commit, so a failure rolls back the resend delay and the allowances.
    """
    challenge = await _lock_challenge(session, phone)
    if challenge is None:
        challenge = OtpChallenge(phone=phone)
    elif challenge.locked_until and now < challenge.locked_until:
        raise _build_lock_error(challenge.locked_until - now)
    elif now < challenge.sent_at + RESEND_DELAY:
        raise TooManyRequestsError(
            "A code was just sent. Wait a few seconds before asking for another.",
            code="resend_too_soon",
            retry_after=challenge.sent_at + RESEND_DELAY - now,
        )
    await consume_sms_allowances(session, settings, phone, client_address, now)

    code = services.generate_otp()
    challenge.code_salt = secrets.token_bytes(SALT_BYTES)
    challenge.code_hash = _hash_code(code, challenge, settings)
    challenge.sent_at = now
    session.add(challenge)
    await session.flush()
    await services.dispatch_otp(OtpMessage(phone, code, now + CODE_LIFETIME))


async def consume_otp(
    session: AsyncSession, settings: ApiSettings, *, phone: str, code: str, now: datetime
) -> ApiError | None:
    """Use up the code of `phone`, or return the refusal.

    The caller commits before it raises the refusal: a rollback would discard the wrong-code count.
    """
    challenge = await _lock_challenge(session, phone)
    if challenge and challenge.locked_until and now < challenge.locked_until:
        return _build_lock_error(challenge.locked_until - now)
    if challenge is None or now >= challenge.sent_at + CODE_LIFETIME:
        return BadRequestError("This code has expired. Ask for a new one.", code="code_expired")
    if not hmac.compare_digest(challenge.code_hash, _hash_code(code, challenge, settings)):
        return _count_wrong_code(challenge, now)

    await session.delete(challenge)
    return None


async def delete_expired_challenges(session: AsyncSession, now: datetime) -> None:
    await session.execute(
        delete(OtpChallenge).where(OtpChallenge.sent_at <= now - CHALLENGE_RETENTION)
    )


async def _lock_challenge(session: AsyncSession, phone: str) -> OtpChallenge | None:
    # An advisory lock also serialises a number's first requests, when there is no row to lock.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(phone, 0))))
    return await session.get(OtpChallenge, phone)


def _hash_code(code: str, challenge: OtpChallenge, settings: ApiSettings) -> bytes:
    # The key keeps a database dump from being searched for the one million possible codes.
    key = settings.otp_secret.get_secret_value().encode()
    return hmac.digest(key, challenge.code_salt + f"{challenge.phone}:{code}".encode(), "sha256")


def _count_wrong_code(challenge: OtpChallenge, now: datetime) -> ApiError:
    challenge.wrong_code_count += 1
    remaining_count = MAX_WRONG_CODE_COUNT - challenge.wrong_code_count
    if remaining_count > 0:
        attempts = "1 attempt" if remaining_count == 1 else f"{remaining_count} attempts"
        return BadRequestError(f"Wrong code. {attempts} left.", code="wrong_code")

    # LOCK_DURATION exceeds CODE_LIFETIME, so the code has expired when the lock ends.
    challenge.wrong_code_count = 0
    challenge.locked_until = now + LOCK_DURATION
    return _build_lock_error(LOCK_DURATION)


def _build_lock_error(remaining_time: timedelta) -> TooManyRequestsError:
    minute_count = math.ceil(remaining_time / timedelta(minutes=1))
    return TooManyRequestsError(
        f"Too many wrong codes. This number is locked. Try again in {minute_count} min.",
        code="number_locked",
        retry_after=remaining_time,
    )
