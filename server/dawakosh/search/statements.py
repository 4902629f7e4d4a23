"""The SQL of the look-ups, built once: building a statement takes longer than running it."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Executable,
    Float,
    Integer,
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
from sqlalchemy.types import TypeEngine

from dawakosh.search.models import BrandVariant, Entry, EntryKind, SearchEntry

NEIGHBOUR_LIMIT = 10
ENTRIES_PER_BRAND_LIMIT = 50
MAX_BRAND_ENTRY_COUNT = 100

_entries = SearchEntry.__table__.c
_select_entries = select(*(_entries[field] for field in Entry._fields))


@cache
def build_near_key_statement(short_prefix_length: int | None) -> Executable:
    key = _bind_parameter("key", Text())
    return union_all(
        _build_completion_statement(short_prefix_length),
        _build_neighbour_statement(_entries.search_key >= key, _entries.search_key.asc()),
        _build_neighbour_statement(_entries.search_key < key, _entries.search_key.desc()),
        build_brand_statement(),
    )


def _build_completion_statement(short_prefix_length: int | None) -> Select[Any]:
    spelling = _bind_parameter("spelling", Text())
    if short_prefix_length:
        prefix = func.left(_entries.spelling, _inline_integer(short_prefix_length))
        statement = _select_entries.where(prefix == spelling)
    else:
        # A range rather than LIKE, whose generic plan cannot use the index.
        statement = _select_entries.where(
            _entries.search_key >= _bind_parameter("key", Text()),
            _entries.search_key < _bind_parameter("key_range_end", Text()),
        ).order_by(func.starts_with(_entries.spelling, spelling).desc())
    return statement.order_by(_entries.kind, _entries.rank).limit(
        _bind_parameter("limit", Integer())
    )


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
        func.starts_with(_bind_parameter("key", Text()), neighbours.c.brand_key)
    )


@cache
def build_brand_statement() -> Select[Any]:
    brand_keys = _bind_parameter("brand_keys", ARRAY(Text))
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
def build_salt_group_statement() -> Executable:
    groups = (
        func.unnest(
            _bind_parameter("salt_groups", ARRAY(BigInteger)),
            _bind_parameter("costs", ARRAY(Float)),
        )
        .table_valued("salt_group", "cost")
        .render_derived()
    )
    members = (
        _select_entries.where(
            _entries.salt_group == groups.c.salt_group,
            _entries.kind == _inline_integer(EntryKind.NAME),
        )
        .order_by(_entries.rank)
        .limit(_bind_parameter("limit", Integer()))
        .lateral()
    )
    return (
        select(members)
        .select_from(groups.join(members, true()))
        .order_by(groups.c.cost, members.c.rank)
        .limit(_bind_parameter("limit", Integer()))
    )


@cache
def build_variant_statement() -> Executable:
    table = BrandVariant.__table__
    return select(table).where(table.c.variant == any_(bindparam("variants", type_=ARRAY(Text))))


def _bind_parameter(name: str, type_: TypeEngine[Any]) -> ColumnElement[Any]:
    """Hide the value in a subquery, so that PostgreSQL keeps one plan for all values.

    Planning for each value takes twice as long as the look-up, and finds no better plan.
    """
    return select(bindparam(name, type_=type_)).scalar_subquery()


def _inline_integer(value: int) -> ColumnElement[int]:
    """Render a constant into the SQL, so that a prepared statement's plan can depend on it."""
    return literal_column(f"{value:d}")
