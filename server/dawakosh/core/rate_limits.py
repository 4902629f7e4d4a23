"""Rolling-window rate limits, stored as rows so that every worker and host shares them."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger, Index, delete, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base, UuidPrimaryKey
from dawakosh.core.errors import TooManyRequestsError


class RateLimitUsage(Base):
    """One used unit of an allowance. `key` is a digest, so the row identifies nobody."""

    __tablename__ = "rate_limit_usages"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    key: Mapped[int] = mapped_column(BigInteger)
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    message: str
    # An exact limit locks its subject until the transaction ends. Without the lock, concurrent
    # requests do not wait for each other and can exceed `max_count` by their number.
    is_exact: bool = True


async def consume_allowance(
    session: AsyncSession, limit: RateLimit, subject: UUID | str, now: datetime
) -> None:
    """Use one unit of `subject`'s allowance or raise. A rollback returns the unit."""
    digest = hashlib.blake2b(f"{limit.name}:{subject}".encode(), digest_size=8).digest()
    key = int.from_bytes(digest, signed=True)
    if limit.is_exact:
        await session.execute(select(func.pg_advisory_xact_lock(literal(key, BigInteger))))

    available_at = await session.scalar(
        select(RateLimitUsage.expires_at)
        .where(RateLimitUsage.key == key, RateLimitUsage.expires_at > now)
        .order_by(RateLimitUsage.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if available_at is not None:
        raise TooManyRequestsError(limit.message, retry_after=available_at - now)
    await session.execute(insert(RateLimitUsage).values(key=key, expires_at=now + limit.window))


async def delete_expired_usages(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitUsage).where(RateLimitUsage.expires_at <= now))
