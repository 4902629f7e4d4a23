from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.models import LoginSession
from dawakosh.core.errors import UnauthorizedError
from dawakosh.firms.models import Firm


async def get_audience_ids(session: AsyncSession, login_session_id: UUID) -> set[UUID]:
    """Return the IDs of a login session, its user and, after Firm setup, the user's city."""
    result = await session.execute(
        select(LoginSession.id, LoginSession.user_id, Firm.city_id)
        .outerjoin(Firm, Firm.owner_id == LoginSession.user_id)
        .where(LoginSession.id == login_session_id)
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError
    return {audience_id for audience_id in row if audience_id is not None}
