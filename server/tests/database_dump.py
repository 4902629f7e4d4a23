from sqlalchemy import Text, cast, select

from dawakosh.core.database import Base


async def dump_database(session):
    """Return every row of every table as one string."""
    rows = []
    for table in Base.metadata.sorted_tables:
        rows.extend(await session.scalars(select(cast(table.table_valued(), Text))))
    return "\n".join(rows)
