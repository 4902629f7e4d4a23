"""Derives the texts under which a medicine is indexed."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from dawakosh.catalogue.dosage_forms import DESCRIPTIVE_WORDS
from dawakosh.catalogue.name_parser import ParsedName, parse_medicine_name
from dawakosh.search.keys import (
    MIN_BRAND_LENGTH,
    build_stored_variants,
    extract_brand,
    fold_ocr_confusions,
    join_tokens,
)
from dawakosh.search.models import EntryKind

# Shorter words are mostly variants ("Plus", "Forte") rather than names that anybody searches for.
MIN_INNER_WORD_LENGTH = 6
# No query is longer, and a B-tree cannot hold a key of any length.
MAX_KEY_LENGTH = 100


class EntryText(NamedTuple):
    """The columns of an entry that need the parser. SQL derives the others."""

    spelling: str
    brand: str
    text: str
    kind: int
    medicine_id: str


def build_name_entries(medicine_id: str, medicine_name: str) -> list[EntryText]:
    """Index the name, and also from a long second word on: "Human Mixtard" under "Mixtard"."""
    name = parse_medicine_name(medicine_name)
    entries = [_build_entry(medicine_id, EntryKind.NAME, medicine_name, name)]
    if second_word := _find_searchable_second_word(name):
        text = second_word + medicine_name.lower().rpartition(second_word)[2]
        entries.append(
            _build_entry(medicine_id, EntryKind.INNER_WORD, text, parse_medicine_name(text))
        )
    return entries


def build_salt_entries(medicine_id: str, salt_names: list[str], strength: str) -> list[EntryText]:
    """Index the composition once per salt, with that salt first."""
    kind = EntryKind.SINGLE_SALT if len(salt_names) == 1 else EntryKind.COMBINED_SALT
    texts = [
        " ".join([*salt_names[index:], *salt_names[:index], strength])
        for index in range(len(salt_names))
    ]
    first_word, _, other_words = " ".join(salt_names).partition(" ")
    if kind is EntryKind.SINGLE_SALT and len(other_words) >= MIN_INNER_WORD_LENGTH:
        texts.append(f"{other_words} {first_word} {strength}")  # "Insulin Glargine".
    entries = [_build_entry(medicine_id, kind, text, parse_medicine_name(text)) for text in texts]
    return list({fold_ocr_confusions(entry.spelling): entry for entry in entries}.values())


def append_brand_variants(brands_by_variant: defaultdict[str, str], brands: Iterable[str]) -> None:
    """Append a space and each of `brands` to the value of each of its deletion variants."""
    for brand in brands:
        list_item = f" {brand}"
        for variant in build_stored_variants(brand):
            brands_by_variant[variant] += list_item


def _find_searchable_second_word(name: ParsedName) -> str | None:
    if len(name.words) < 2 or name.words[1] in DESCRIPTIVE_WORDS:
        return None
    first_word, second_word = name.words[:2]
    is_main_word = len(second_word) > max(len(first_word), MIN_BRAND_LENGTH)  # "New Nise".
    return second_word if is_main_word or len(second_word) >= MIN_INNER_WORD_LENGTH else None


def _build_entry(medicine_id: str, kind: EntryKind, text: str, name: ParsedName) -> EntryText:
    spelling, brand = join_tokens(name)[:MAX_KEY_LENGTH], extract_brand(name)[:MAX_KEY_LENGTH]
    return EntryText(spelling, brand, text, kind, medicine_id)
