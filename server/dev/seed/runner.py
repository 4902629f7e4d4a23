from sqlalchemy import exists, select

from dawakosh.auth.models import User
from dawakosh.core.database import open_transaction
from dawakosh.core.services import get_system_time
from dev.seed.accounts import seed_accounts
from dev.seed.catalogue import seed_catalogue
from dev.seed.feed import seed_feed
from dev.seed.stock import seed_stock


async def seed_database_once(database_url: str) -> None:
    """Fill a database that has no users yet."""
    async with open_transaction(database_url) as session:
        if await session.scalar(select(exists(User))):
            return
        now = get_system_time()
        for seed_feature in (seed_accounts, seed_catalogue, seed_stock, seed_feed):
            await seed_feature(session, now)
