"""Keeps the search tables in step with the catalogue."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Text,
    Uuid,
    any_,
    delete,
    func,
    literal,
    select,
    text,
    true,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import ColumnElement

from dawakosh.catalogue.models import Medicine
from dawakosh.search.entries import (
    Entry,
    IndexedMedicine,
    build_name_entries,
    build_salt_entries,
)
from dawakosh.search.keys import build_stored_variants
from dawakosh.search.models import SALT_KINDS, BrandVariant, EntryKind, SearchBrand, SearchEntry

MEDICINE_BATCH_SIZE = 10_000

_MEDICINE_COLUMNS = [getattr(Medicine, field) for field in IndexedMedicine._fields]
_COPY_ENTRIES = f"COPY {SearchEntry.__tablename__} ({', '.join(Entry._fields)}) FROM STDIN"


async def index_medicines(session: AsyncSession, medicine_ids: Sequence[UUID]) -> None:
    """Re-index `medicine_ids` from their flushed rows, in the caller's transaction."""
    # Salt entries are shared, so two writers must not rebuild them at once. Readers never wait.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("search_entries"))))
    brands: set[str] = set()
    salt_groups: set[int] = set()
    for start in range(0, len(medicine_ids), MEDICINE_BATCH_SIZE):
        batch_ids = literal(medicine_ids[start : start + MEDICINE_BATCH_SIZE], ARRAY(Uuid))
        salt_groups.update(await _delete_entries(session, batch_ids))
        for entry in await _add_name_entries(session, batch_ids):
            brands.add(entry.brand)
            salt_groups.add(entry.salt_group)
    brands.update(entry.brand for entry in await _replace_salt_entries(session, salt_groups))
    await _add_brand_variants(session, await _add_brands(session, brands))
    if len(medicine_ids) >= MEDICINE_BATCH_SIZE:
        await session.execute(text("ANALYZE search_entries, search_brand_variants"))


async def _delete_entries(
    session: AsyncSession, medicine_ids: ColumnElement[Sequence[UUID]]
) -> Iterable[int]:
    """Delete the entries of `medicine_ids` and return their salt groups."""
    return await session.scalars(
        delete(SearchEntry)
        .where(SearchEntry.medicine_id == any_(medicine_ids))
        .returning(SearchEntry.salt_group)
        .execution_options(synchronize_session=False)
    )


async def _add_name_entries(
    session: AsyncSession, medicine_ids: ColumnElement[Sequence[UUID]]
) -> list[Entry]:
    rows = await session.execute(
        select(*_MEDICINE_COLUMNS).where(Medicine.id == any_(medicine_ids), Medicine.active)
    )
    return await _copy_entries(
        session, (entry for row in rows for entry in build_name_entries(IndexedMedicine(*row)))
    )


async def _replace_salt_entries(session: AsyncSession, salt_groups: set[int]) -> list[Entry]:
    """Give the salt entries of each of `salt_groups` to its best-ranked active medicine."""
    group_array = literal(list(salt_groups), ARRAY(BigInteger))
    await session.execute(
        delete(SearchEntry)
        .where(SearchEntry.salt_group == any_(group_array), SearchEntry.kind.in_(SALT_KINDS))
        .execution_options(synchronize_session=False)
    )
    groups = func.unnest(group_array).table_valued("salt_group").render_derived()
    best_member = (
        select(SearchEntry.medicine_id)
        .where(SearchEntry.salt_group == groups.c.salt_group, SearchEntry.kind == EntryKind.NAME)
        .order_by(SearchEntry.rank)
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(Medicine.salt_names, *_MEDICINE_COLUMNS)
        .select_from(groups)
        .join(best_member, true())
        .join(Medicine, Medicine.id == best_member.c.medicine_id)
    )
    entries = (
        entry
        for salt_names, *columns in rows
        for entry in build_salt_entries(IndexedMedicine(*columns), salt_names)
    )
    return await _copy_entries(session, entries)


async def _copy_entries(session: AsyncSession, entries: Iterable[Entry]) -> list[Entry]:
    """Stream `entries`, so that PostgreSQL indexes some while Python parses the next."""
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    written_entries = []
    async with connection.driver_connection.cursor().copy(_COPY_ENTRIES) as copy:
        for entry in entries:
            await copy.write_row(entry)
            written_entries.append(entry)
    return written_entries


async def _add_brands(session: AsyncSession, brands: set[str]) -> Iterable[str]:
    """Record `brands` and return those that are new."""
    return await session.scalars(
        insert(SearchBrand)
        .from_select([SearchBrand.brand], select(_unnest_strings(sorted(brands))))
        .on_conflict_do_nothing()
        .returning(SearchBrand.brand)
    )


async def _add_brand_variants(session: AsyncSession, new_brands: Iterable[str]) -> None:
    brands_by_variant: defaultdict[str, str] = defaultdict(str)
    for brand in new_brands:
        for variant in build_stored_variants(brand):
            brands_by_variant[variant] += f" {brand}"
    variants = sorted(brands_by_variant)
    statement = insert(BrandVariant).from_select(
        [BrandVariant.variant, BrandVariant.brands],
        select(
            _unnest_strings(variants),
            _unnest_strings(brands_by_variant[variant] for variant in variants),
        ),
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[BrandVariant.variant],
            set_={BrandVariant.brands: BrandVariant.brands + statement.excluded.brands},
        )
    )


def _unnest_strings(values: Iterable[str]) -> ColumnElement[str]:
    """Send comma-free `values` as one string, which is much quicker to encode than an array."""
    return func.string_to_table(",".join(values), ",", type_=Text)
