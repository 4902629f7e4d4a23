"""Factories of stock listings. Each one commits."""

from dawakosh.stock.service import change_listings
from tests.factories.accounts import create_member
from tests.support import START_TIME


async def create_listings(session, firm, *medicines, listed_at=START_TIME):
    medicine_ids = [medicine.id for medicine in medicines]
    await change_listings(session, firm.id, listed_at, added_ids=medicine_ids)
    await session.commit()


async def create_stockist(session, *medicines, listed_at=START_TIME, **firm_columns):
    """Create a member, by default a verified wholesaler in Pune, who lists `medicines`."""
    account = await create_member(session, **{"type": "wholesaler"} | firm_columns)
    await create_listings(session, account.firm, *medicines, listed_at=listed_at)
    return account
