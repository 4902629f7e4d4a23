"""Reads the item rows of a stock report, without its banners, headings and totals."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from dawakosh.catalogue.dosage_forms import find_dosage_form
from dawakosh.core.spreadsheets import (
    MEGABYTE,
    SpreadsheetError,
    SpreadsheetLimits,
    SpreadsheetRow,
    read_spreadsheet_rows,
)
from dawakosh.stock_import.columns import NO_ITEMS_MESSAGE, ReportLayout, detect_layout
from dawakosh.stock_import.quantities import is_in_stock

FILE_LIMITS = SpreadsheetLimits(max_bytes=10 * MEGABYTE, max_rows=50_000)
MAX_TEXT_LENGTH = 200
# Bounds the search for the header in a file that is one enormous line.
MAX_COLUMN_COUNT = 256

LETTERS_PATTERN = re.compile(r"[^\W\d_]+")
COMPANY_PREFIX_PATTERN = re.compile(
    r"(company|manufacturer|mfr|mfg|division|group)( name)?\.? ?[:-]+ ?", re.IGNORECASE
)
COMPANY_SUFFIXES = frozenset(
    {"ltd", "limited", "llp", "pharma", "pharmaceutical", "pharmaceuticals", "laboratories"}
    | {"labs", "healthcare", "lifesciences", "remedies", "division"}
)
TOTAL_ROW_WORDS = frozenset(
    {"total", "totals", "subtotal", "grand", "sub", "net", "page", "company", "group", "of", "for"}
    | {"no", "item", "items", "products", "records", "qty", "quantity", "value", "amount", "stock"}
    | {"closing", "rs", "wise"}
)
PAGE_TEXT_PATTERN = re.compile(
    r"\W*(page\W*(no|\d)|continued|contd\b|(printed|generated|powered) (on|by|at)\b"
    r"|end of report|(carried|brought) (over|forward)|[bc]/f\b"
    r"|(closing )?stock (report|statement|summary|list)\b)",
    re.IGNORECASE,
)


class ItemDescription(NamedTuple):
    """The only cells that leave this module. Prices and suppliers are never read."""

    text: str
    company: str = ""
    pack: str = ""
    heading: str = ""


class ReportItem(NamedTuple):
    row_number: int
    description: ItemDescription
    is_in_stock: bool


def read_report_items(content: bytes) -> list[ReportItem]:
    """Blocking: call it off the event loop."""
    rows = [
        SpreadsheetRow(row.number, row.cells[:MAX_COLUMN_COUNT])
        for row in read_spreadsheet_rows(content, FILE_LIMITS)
    ]
    items = list(_extract_items(rows, detect_layout(rows))) if rows else []
    if not items:
        raise SpreadsheetError(NO_ITEMS_MESSAGE)
    FILE_LIMITS.check_data_row_count(len(items))
    return items


def _extract_items(rows: Sequence[SpreadsheetRow], layout: ReportLayout) -> Iterator[ReportItem]:
    # A report that was laid out for printing repeats its banner and header on every page.
    banner_texts = {_get_item_text(row, layout) for row in rows[: layout.first_data_index]}
    heading = ""
    for row in rows[layout.first_data_index :]:
        text = _get_item_text(row, layout)
        is_single_cell = row.cells.count("") == len(row.cells) - 1
        if text in banner_texts or PAGE_TEXT_PATTERN.match(text) or _is_total(text, heading):
            continue
        if is_single_cell and layout.quantity_column is not None and not _has_form(text):
            heading = COMPANY_PREFIX_PATTERN.sub("", row.cells[-1][:MAX_TEXT_LENGTH])
        elif _is_company_name(text):
            heading = COMPANY_PREFIX_PATTERN.sub("", text)
        elif LETTERS_PATTERN.search(text):
            yield _build_item(row, layout, text, heading)


def _build_item(row: SpreadsheetRow, layout: ReportLayout, text: str, heading: str) -> ReportItem:
    description = ItemDescription(
        text,
        company=_get_cell(row, layout.company_column),
        pack=_get_cell(row, layout.pack_column),
        heading=heading,
    )
    has_stock = layout.quantity_column is None or is_in_stock(row.get_cell(layout.quantity_column))
    return ReportItem(row.number, description, has_stock)


def _get_cell(row: SpreadsheetRow, column: int | None) -> str:
    return "" if column is None else row.get_cell(column)[:MAX_TEXT_LENGTH]


def _get_item_text(row: SpreadsheetRow, layout: ReportLayout) -> str:
    """A strength column is part of the name: a remembered choice must not cover two strengths."""
    name, strength = _get_cell(row, layout.item_column), _get_cell(row, layout.strength_column)
    if not name or set(re.findall(r"[\d.]+", strength)) <= set(re.findall(r"[\d.]+", name)):
        return name.strip()
    return f"{name} {strength}"[:MAX_TEXT_LENGTH].strip()


def _has_form(text: str) -> bool:
    """True for "PAN 40 TAB", but not for the heading "TABLETS"."""
    return bool(find_dosage_form(text.partition(" ")[2]))


def _is_total(text: str, heading: str) -> bool:
    """True for "Grand Total" and, under the heading "CIPLA", "CIPLA Total"; not "Alkof Total"."""
    if "total" not in text.lower():
        return False
    words = set(LETTERS_PATTERN.findall(text.lower()))
    return words <= TOTAL_ROW_WORDS.union(LETTERS_PATTERN.findall(heading.lower()))


def _is_company_name(text: str) -> bool:
    if COMPANY_PREFIX_PATTERN.match(text):
        return True
    words = LETTERS_PATTERN.findall(text.lower())
    if COMPANY_SUFFIXES.isdisjoint(words[-1:]):
        return False
    return not _has_form(text) and not re.search(r"\d|\)$", text)
