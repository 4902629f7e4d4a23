"""Factories of cities and signed-in accounts. Each one commits."""

import itertools
from dataclasses import dataclass

from sqlalchemy import select

from dawakosh.auth.models import LoginSession, Role, User
from dawakosh.auth.service import start_login_session
from dawakosh.auth.tokens import issue_tokens
from dawakosh.cities.models import City
from dawakosh.firms.models import Firm, FirmType, Verification
from tests.support import START_TIME, TOKEN_SECRET

sequence_numbers = itertools.count(1)


@dataclass
class Account:
    user: User
    login_session: LoginSession
    firm: Firm | None = None

    @property
    def tokens(self):
        return issue_tokens(self.login_session, TOKEN_SECRET, START_TIME)

    @property
    def headers(self):
        return self.build_headers(START_TIME)

    def build_headers(self, now):
        """Authorise a request after the clock has passed the lifetime of `headers`."""
        access_token = issue_tokens(self.login_session, TOKEN_SECRET, now).access_token
        return build_bearer_headers(access_token)


def build_bearer_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


async def get_or_create_city(session, name="Pune", state="Maharashtra", aliases=()):
    city = await session.scalar(select(City).filter_by(name=name, state=state))
    city = city or City(name=name, state=state, aliases=list(aliases))
    session.add(city)
    await session.commit()
    return city


async def sign_in_user(session, user):
    """Start another login session of `user`, as a second phone would."""
    login_session = await start_login_session(session, user, START_TIME)
    await session.commit()
    return Account(user, login_session)


async def create_user(session, **columns):
    """Create a signed-in user who has no firm."""
    defaults = {"phone": f"+918{next(sequence_numbers):09d}", "created_at": START_TIME}
    user = User(**defaults | columns)
    session.add(user)
    await session.flush()
    return await sign_in_user(session, user)


async def create_operator(session):
    return await create_user(session, role=Role.OPERATOR)


async def create_member(
    session, *, city="Pune", type="retailer", verification="verified", **firm_columns
):
    account = await create_user(session, name="Meera Kulkarni")
    sequence_number = next(sequence_numbers)
    defaults = {
        "owner_id": account.user.id,
        "name": f"Chemist {sequence_number}",
        "type": FirmType(type),
        "address": "12 Market Lane",
        "area": "Sadashiv Peth",
        "city_id": (await get_or_create_city(session, city)).id,
        "pin": "411030",
        "licence_numbers": [f"MH-PZ1-{sequence_number:06d}"],
        "phone": account.user.phone,
        "verification": Verification(verification),
        "reject_reason": "The licence has expired." if verification == "rejected" else None,
        "created_at": START_TIME,
        "updated_at": START_TIME,
    }
    account.firm = Firm(**defaults | firm_columns)
    session.add(account.firm)
    await session.commit()
    return account
