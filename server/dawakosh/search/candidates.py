"""The B-tree look-ups that collect candidate entries. Each returns a bounded number of rows."""

from collections.abc import Collection, Iterable
from typing import Any

from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncConnection

from dawakosh.search import statements
from dawakosh.search.keys import build_lookup_variants, fold_ocr_confusions
from dawakosh.search.models import SHORT_PREFIX_LENGTHS, Entry
from dawakosh.search.query import Query

MAX_BRAND_TOKEN_COUNT = 6

# Sorts after every character of a key, so `prefix + _KEY_TERMINATOR` ends the prefix's range.
_KEY_TERMINATOR = "~"


async def find_entries_near_key(
    connection: AsyncConnection, query: Query, limit: int
) -> set[Entry]:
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
    return set(
        await _fetch_entries(
            connection, statements.build_near_key_statement(prefix_length), parameters
        )
    )


async def find_entries_of_brands(connection: AsyncConnection, brands: Iterable[str]) -> list[Entry]:
    """Find the best entries of `brands`. Earlier brands have priority under the row limit."""
    brand_keys = list(dict.fromkeys(map(fold_ocr_confusions, brands)))
    return await _fetch_entries(
        connection, statements.build_brand_statement(), {"brand_keys": brand_keys}
    )


async def find_salt_group_members(
    connection: AsyncConnection, salt_groups: list[int], costs: list[float], limit: int
) -> list[Entry]:
    """Find the name entries in `salt_groups`, ordered by their group's cost and then by rank."""
    parameters = {"salt_groups": salt_groups, "costs": costs, "limit": limit}
    return await _fetch_entries(connection, statements.build_salt_group_statement(), parameters)


async def find_brands_sharing_variants(
    connection: AsyncConnection, words: Collection[str]
) -> dict[str, set[str]]:
    """Map each of `words` to the brands that it may be a misspelling of, and some others."""
    variants_by_word = {word: build_lookup_variants(word) for word in words}
    variants = list(set[str]().union(*variants_by_word.values()))
    rows = await connection.execute(statements.build_variant_statement(), {"variants": variants})
    brands_by_variant = {variant: brands.split() for variant, brands in rows}
    return {
        word: set().union(*(brands_by_variant.get(variant, ()) for variant in word_variants))
        for word, word_variants in variants_by_word.items()
    }


async def _fetch_entries(
    connection: AsyncConnection, statement: Executable, parameters: dict[str, Any]
) -> list[Entry]:
    result = await connection.execute(statement, parameters)
    return list(map(Entry._make, result.all()))
