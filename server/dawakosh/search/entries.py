"""Derives the search entries of a medicine."""

from hashlib import blake2b
from typing import NamedTuple
from uuid import UUID

from dawakosh.catalogue.dosage_forms import DESCRIPTIVE_WORDS
from dawakosh.catalogue.name_parser import ParsedName, parse_medicine_name
from dawakosh.search.keys import extract_brand, fold_ocr_confusions, join_tokens
from dawakosh.search.models import EntryKind

# Shorter words are variants ("Plus", "Forte") rather than names that anybody searches for.
MIN_INNER_WORD_LENGTH = 6
# No query is longer, and a B-tree cannot hold a key of any length.
MAX_KEY_LENGTH = 100


class IndexedMedicine(NamedTuple):
    """The columns of `Medicine` that search depends on."""

    id: UUID
    name: str
    form: str
    strength: str
    composition: str
    rank: int


class Entry(NamedTuple):
    """The columns of `SearchEntry`."""

    medicine_id: UUID
    kind: int
    search_key: str
    brand_key: str
    spelling: str
    text: str
    form: str
    strength: str
    rank: int
    salt_group: int

    @property
    def brand(self) -> str:
        return self.spelling[: len(self.brand_key)]


def build_name_entries(medicine: IndexedMedicine) -> list[Entry]:
    """Index the name, and also from a long second word on: "Human Mixtard" under "Mixtard"."""
    name = parse_medicine_name(medicine.name)
    entries = [_build_entry(medicine, EntryKind.NAME, medicine.name, name)]
    second_word = name.words[1] if len(name.words) > 1 else ""
    if len(second_word) >= MIN_INNER_WORD_LENGTH and second_word not in DESCRIPTIVE_WORDS:
        text = second_word + medicine.name.lower().partition(second_word)[2]
        entries.append(
            _build_entry(medicine, EntryKind.INNER_WORD, text, parse_medicine_name(text))
        )
    return entries


def build_salt_entries(medicine: IndexedMedicine, salt_names: list[str]) -> list[Entry]:
    """Index the composition once per salt, with that salt first."""
    kind = EntryKind.SINGLE_SALT if len(salt_names) == 1 else EntryKind.COMBINED_SALT
    texts = [
        " ".join([*salt_names[index:], *salt_names[:index], medicine.strength])
        for index in range(len(salt_names))
    ]
    entries = [_build_entry(medicine, kind, text, parse_medicine_name(text)) for text in texts]
    return list({entry.search_key: entry for entry in entries}.values())


def _build_entry(medicine: IndexedMedicine, kind: EntryKind, text: str, name: ParsedName) -> Entry:
    spelling = join_tokens(name)[:MAX_KEY_LENGTH]
    search_key = fold_ocr_confusions(spelling)
    return Entry(
        medicine.id,
        int(kind),
        search_key,
        search_key[: len(extract_brand(name))],
        spelling,
        text,
        medicine.form,
        medicine.strength,
        medicine.rank,
        _compute_salt_group(medicine),
    )


def _compute_salt_group(medicine: IndexedMedicine) -> int:
    digest = blake2b(f"{medicine.composition}|{medicine.form}".encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
