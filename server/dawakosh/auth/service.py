"""Users and their login sessions."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.models import LoginSession, Role, User
from dawakosh.auth.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims
from dawakosh.core.errors import ForbiddenError, UnauthorizedError
from dawakosh.core.events import EventType, publish_event


async def get_or_create_user(session: AsyncSession, phone: str, now: datetime) -> User:
    await session.execute(insert(User).values(phone=phone, created_at=now).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.phone == phone))).one()


async def grant_operator_role(session: AsyncSession, phone: str, now: datetime) -> None:
    user = await get_or_create_user(session, phone, now)
    user.role = Role.OPERATOR


async def get_signed_in_user(session: AsyncSession, claims: TokenClaims) -> User:
    """Return the user of a token, or raise UnauthorizedError if its login session has ended."""
    user = await session.scalar(
        select(User).join(LoginSession).where(LoginSession.id == claims.login_session_id)
    )
    if user is None:
        raise UnauthorizedError
    return user


def check_operator_role(user: User) -> None:
    if user.role is not Role.OPERATOR:
        raise ForbiddenError("Only an operator can do this.")


async def start_login_session(session: AsyncSession, user: User, now: datetime) -> LoginSession:
    login_session = LoginSession(user_id=user.id, expires_at=now + REFRESH_TOKEN_LIFETIME)
    session.add(login_session)
    await session.flush()
    return login_session


async def rotate_login_session(
    session: AsyncSession, claims: TokenClaims, now: datetime
) -> LoginSession | None:
    """Record the use of a refresh token. Return None if its login session has ended.

    A token works until its successor is used, so a client can repeat a refresh whose response it
    lost. An older token has been copied, and ends the login session.
    """
    login_session = await session.get(LoginSession, claims.login_session_id, with_for_update=True)
    if login_session is None:
        return None
    if claims.generation < login_session.used_generation:
        await end_login_session(session, claims)
        return None

    login_session.used_generation = claims.generation
    login_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    return login_session


async def end_login_session(session: AsyncSession, claims: TokenClaims) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.id == claims.login_session_id))
    await publish_event(session, EventType.SESSION_ENDED, audience_id=claims.login_session_id)


async def delete_expired_login_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.expires_at <= now))
