"""Finds the header row of a catalogue file and maps its columns to medicine fields."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from dawakosh.core.spreadsheets import SpreadsheetError, SpreadsheetRow

MAX_HEADER_SEARCH_ROW_COUNT = 30
REQUIRED_FIELDS = ("name", "company", "pack", "mrp", "composition")
OPTIONAL_FIELDS = ("form", "strength", "schedule", "active", "discontinued", "rank")

# Folded headers, most specific first: with both "MRP" and "Price", the second is a trade price.
HEADERS_BY_FIELD = {
    "name": (
        *("name", "medicinename", "productname", "itemname", "brandname", "drugname"),
        *("medicine", "product", "item", "brand"),
    ),
    "company": (
        *("company", "companyname", "marketer", "marketedby", "manufacturer"),
        *("manufacturername", "manufacturedby", "mfr", "mfg"),
    ),
    "pack": ("pack", "packsize", "packsizelabel", "packing", "packaging"),
    "mrp": ("mrp", "maximumretailprice", "retailprice", "price"),
    "composition": (
        *("composition", "saltcomposition", "shortcomposition", "salts", "salt", "saltname"),
        *("ingredients", "ingredient", "genericname", "generic", "molecule"),
    ),
    "form": ("form", "dosageform"),
    "strength": ("strength",),
    "schedule": ("schedule", "drugschedule"),
    "active": ("active", "isactive"),
    "discontinued": ("discontinued", "isdiscontinued"),
    "rank": ("rank", "searchrank"),
}
CURRENCY_SUFFIX = re.compile(r"(?:in)?(?:rs|inr|rupees)$|in$")
NUMBERED_COMPOSITION_HEADER = re.compile(rf"(?:{'|'.join(HEADERS_BY_FIELD['composition'])})(\d\d?)")


@dataclass(frozen=True)
class CatalogueColumns:
    header_cells: list[str]
    index_by_field: dict[str, int]
    salt_indexes: list[int]
    """Numbered columns of one salt each, in order. Empty when there is a composition column."""

    def get_missing_fields(self) -> list[str]:
        present_fields = {*self.index_by_field, *(["composition"] if self.salt_indexes else [])}
        return [field for field in REQUIRED_FIELDS if field not in present_fields]

    @cached_property
    def field_indexes(self) -> list[int]:
        """The index of each required, then each optional field. An absent one is past the end."""
        fields = REQUIRED_FIELDS + OPTIONAL_FIELDS
        return [self.index_by_field.get(field, len(self.header_cells)) for field in fields]


def find_columns(rows: Iterator[SpreadsheetRow]) -> CatalogueColumns:
    """Consume `rows` up to and including the header."""
    missing_fields = list(REQUIRED_FIELDS)
    for row in islice(rows, MAX_HEADER_SEARCH_ROW_COUNT):
        columns = _map_columns(row.cells)
        missing_fields = min(missing_fields, columns.get_missing_fields(), key=len)
        if not missing_fields:
            _check_no_repeated_column(columns)
            return columns
    raise SpreadsheetError(
        f"No column was found for: {', '.join(missing_fields)}. The first sheet needs a header "
        f"row with the columns {', '.join(REQUIRED_FIELDS)}."
    )


def _map_columns(header_cells: list[str]) -> CatalogueColumns:
    headers = [_fold_header(cell) for cell in header_cells]
    index_by_field = {}
    for field, synonyms in HEADERS_BY_FIELD.items():
        if header := next((synonym for synonym in synonyms if synonym in headers), None):
            index_by_field[field] = headers.index(header)
    index_by_salt_number = {
        int(match[1]): index
        for index, header in enumerate(headers)
        if (match := NUMBERED_COMPOSITION_HEADER.fullmatch(header))
    }
    if index_by_salt_number and "composition" in index_by_field:
        is_composition_header = "composition" in headers[index_by_field["composition"]]
        if is_composition_header and {1, 2} <= index_by_salt_number.keys():
            index_by_salt_number.clear()
        else:
            # In "Salt, Salt 2" the unnumbered column holds only the first salt.
            index_by_salt_number[-1] = index_by_field.pop("composition")
    salt_indexes = [index for _, index in sorted(index_by_salt_number.items())]
    return CatalogueColumns(header_cells, index_by_field, salt_indexes)


def _check_no_repeated_column(columns: CatalogueColumns) -> None:
    headers = [_fold_header(cell) for cell in columns.header_cells]
    for index in [*columns.index_by_field.values(), *columns.salt_indexes]:
        if headers.count(headers[index]) > 1:
            raise SpreadsheetError(
                f"The header has the column '{columns.header_cells[index]}' more than once. "
                "Remove or rename the other one."
            )


def _fold_header(cell: str) -> str:
    """`M.R.P. (Rs)` and `price(₹)` become `mrp` and `price`."""
    return CURRENCY_SUFFIX.sub("", re.sub(r"[^a-z0-9]", "", cell.lower()))
