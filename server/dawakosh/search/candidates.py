"""The B-tree look-ups that collect candidate entries. Each returns a bounded number of rows.

The statements are built once, because building one costs more than PostgreSQL takes to run it.
"""

from collections.abc import Collection, Iterable
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Executable,
    Select,
    Text,
    any_,
    bindparam,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.search.entries import Entry
from dawakosh.search.keys import build_lookup_variants, fold_ocr_confusions
from dawakosh.search.models import SHORT_PREFIX_LENGTHS, BrandVariant, EntryKind, SearchEntry
from dawakosh.search.query import Query

NEIGHBOUR_LIMIT = 10
ENTRIES_PER_BRAND_LIMIT = 50
MAX_BRAND_ENTRY_COUNT = 100
MAX_BRAND_TOKEN_COUNT = 6

# Sorts after every character of a key, so `prefix + _KEY_TERMINATOR` ends the prefix's range.
_KEY_TERMINATOR = "~"

_entries = SearchEntry.__table__.c
_select_entries = select(*(_entries[field] for field in Entry._fields))


async def find_entries_near_key(session: AsyncSession, query: Query, limit: int) -> set[Entry]:
    """Find completions of `query`, its neighbours in key order, and the brands that begin it."""
    brand_ends = list(query.token_by_end_offset)[:MAX_BRAND_TOKEN_COUNT]
    prefix_length = len(query.key) if len(query.key) in SHORT_PREFIX_LENGTHS else None
    parameters = {
        "spelling": query.spelling,
        "key": query.key,
        "key_range_end": query.key + _KEY_TERMINATOR,
        "brand_keys": [query.key[:end] for end in reversed(brand_ends)],
        "limit": limit,
    }
    return set(await _fetch_entries(session, _build_near_key_statement(prefix_length), parameters))


async def find_entries_of_brands(session: AsyncSession, brands: Iterable[str]) -> list[Entry]:
    """Find the best entries of `brands`. Earlier brands have priority under the row limit."""
    brand_keys = list(dict.fromkeys(map(fold_ocr_confusions, brands)))
    return await _fetch_entries(session, _build_brand_statement(), {"brand_keys": brand_keys})


async def find_salt_group_members(
    session: AsyncSession, salt_groups: list[int], costs: list[float], limit: int
) -> list[Entry]:
    """Find the name entries in `salt_groups`, ordered by their group's cost and then by rank."""
    parameters = {"salt_groups": salt_groups, "costs": costs, "limit": limit}
    return await _fetch_entries(session, _build_salt_group_statement(), parameters)


async def find_brands_sharing_variants(
    session: AsyncSession, words: Collection[str]
) -> dict[str, set[str]]:
    """Map each of `words` to the brands that it may be a misspelling of, and some others."""
    variants_by_word = {word: build_lookup_variants(word) for word in words}
    variants = list(set[str]().union(*variants_by_word.values()))
    rows = await session.execute(_build_variant_statement(), {"variants": variants})
    brands_by_variant = {variant: brands.split() for variant, brands in rows}
    return {
        word: set().union(*(brands_by_variant.get(variant, ()) for variant in word_variants))
        for word, word_variants in variants_by_word.items()
    }


async def _fetch_entries(
    session: AsyncSession, statement: Executable, parameters: dict[str, Any]
) -> list[Entry]:
    result = await session.execute(statement, parameters)
    return list(map(Entry._make, result.all()))


@cache
def _build_near_key_statement(short_prefix_length: int | None) -> Executable:
    key = bindparam("key", type_=Text)
    return union_all(
        _build_completion_statement(short_prefix_length),
        _build_neighbour_statement(_entries.search_key >= key, _entries.search_key.asc()),
        _build_neighbour_statement(_entries.search_key < key, _entries.search_key.desc()),
        _build_brand_statement(),
    )


def _build_completion_statement(short_prefix_length: int | None) -> Select[Any]:
    spelling = bindparam("spelling", type_=Text)
    if short_prefix_length:
        prefix = func.left(_entries.spelling, _inline_integer(short_prefix_length))
        statement = _select_entries.where(prefix == spelling)
    else:
        # A range rather than LIKE, whose generic plan cannot use the index.
        statement = _select_entries.where(
            _entries.search_key >= bindparam("key", type_=Text),
            _entries.search_key < bindparam("key_range_end", type_=Text),
        ).order_by(func.starts_with(_entries.spelling, spelling).desc())
    return statement.order_by(_entries.kind, _entries.rank).limit(bindparam("limit"))


def _build_neighbour_statement(
    condition: ColumnElement[bool], order: ColumnElement[Any]
) -> Select[Any]:
    neighbours = (
        _select_entries.where(condition)
        .order_by(order)
        .limit(_inline_integer(NEIGHBOUR_LIMIT))
        .subquery()
    )
    return select(neighbours).where(
        func.starts_with(bindparam("key", type_=Text), neighbours.c.brand_key)
    )


@cache
def _build_brand_statement() -> Select[Any]:
    brand_keys = bindparam("brand_keys", type_=ARRAY(Text))
    brands = func.unnest(brand_keys).table_valued("brand_key").render_derived()
    best_entries = (
        _select_entries.where(_entries.brand_key == brands.c.brand_key)
        .order_by(_entries.kind, _entries.rank)
        .limit(_inline_integer(ENTRIES_PER_BRAND_LIMIT))
        .lateral()
    )
    return (
        select(best_entries)
        .select_from(brands.join(best_entries, true()))
        .limit(_inline_integer(MAX_BRAND_ENTRY_COUNT))
    )


@cache
def _build_salt_group_statement() -> Executable:
    groups = (
        func.unnest(bindparam("salt_groups", type_=ARRAY(BigInteger)), bindparam("costs"))
        .table_valued("salt_group", "cost")
        .render_derived()
    )
    members = (
        _select_entries.where(
            _entries.salt_group == groups.c.salt_group,
            _entries.kind == _inline_integer(EntryKind.NAME),
        )
        .order_by(_entries.rank)
        .limit(bindparam("limit"))
        .lateral()
    )
    return (
        select(members)
        .select_from(groups.join(members, true()))
        .order_by(groups.c.cost, members.c.rank)
        .limit(bindparam("limit"))
    )


@cache
def _build_variant_statement() -> Executable:
    table = BrandVariant.__table__
    return select(table).where(table.c.variant == any_(bindparam("variants", type_=ARRAY(Text))))


def _inline_integer(value: int) -> ColumnElement[int]:
    """Render a constant into the SQL, so that a prepared statement's plan can depend on it."""
    return literal_column(f"{value:d}")
