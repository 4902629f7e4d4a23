"""Finds the header and the useful columns of a billing software's stock report."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from dawakosh.core.spreadsheets import SpreadsheetError, SpreadsheetRow
from dawakosh.stock_import.quantities import is_number

HEADER_SEARCH_ROW_COUNT = 50
SAMPLE_ROW_COUNT = 200
MAX_SUBHEADER_ROW_COUNT = 3

NO_ITEMS_MESSAGE = (
    "We found no item names in this file. "
    "Export the stock report from your billing software as Excel or CSV."
)
MISSING_HEADER_MESSAGE = (
    "We can't tell which column holds the stock. Add a first row with the headings "
    '"Item name" and "Stock", then try again.'
)


def compile_patterns(*patterns: str) -> list[re.Pattern[str]]:
    return [re.compile(pattern) for pattern in patterns]


# Each list matches whole labels, as `normalize_label` returns them, most specific pattern first.
ITEM = "(stock)?(item|itm|product|prod|medicine|drug|goods|material|article)s?"
NAME = "(names?|nm|description|desc|details?)"
CLOSING = "(closing|close?|clsg?|clg?|balance|bal|current|curr?|available|avail|avl|physical)"
STOCK = "(stocks?|stc?k|balance|bal|inventory)"
QUANTITY = "(quantity|qnty|qnt|qty)"
UNIT_OR_DATE = "((in|on)hand|available)?((in)?(units?|nos|pcs|strips?|packs?))?(as(on|at).*)?"

ITEM_LABELS = compile_patterns(
    f"({ITEM}{NAME}|{NAME}of(the)?{ITEM}|skuname)((and|with)?pack.*)?",
    f"{ITEM}((and|with)?pack.*)?|particulars?",
    "name|description|desc",
    "brand(name)?|tradename",
)
QUANTITY_LABELS = compile_patterns(
    f"{CLOSING}{STOCK}?{QUANTITY}?{UNIT_OR_DATE}",
    f"(total|tot|net|in|{QUANTITY}in)?{STOCK}{{1,2}}{QUANTITY}?{UNIT_OR_DATE}|[qs]oh|(in|on)hand",
    f"(total|tot|net|item)?{QUANTITY}{UNIT_OR_DATE}",
)
COMPANY_LABELS = compile_patterns("(company|comp|manufacturer|mfr|mfg|mfac|mkt|make)(name|by)?")
PACK_LABELS = compile_patterns("(packing|packaging|pack|pkg)(size)?")
STRENGTH_LABELS = compile_patterns("strength")
OTHER_TEXT_LABELS = [
    *COMPANY_LABELS,
    *PACK_LABELS,
    *compile_patterns(".*(code|supplier|party|vendor|batch|expiry|rack|category|group).*|unit|uom"),
]
# The upper and the lower half of a header on two rows, such as "Closing" above "Qty" and "Value".
PARTIAL_LABELS = [*QUANTITY_LABELS, *compile_patterns(f"{ITEM}|{NAME}|value|rate|amount|free")]

WORD_PATTERN = re.compile(r"[^\W\d_]{3}")


@dataclass(frozen=True)
class ReportLayout:
    first_data_index: int
    item_column: int
    quantity_column: int | None = None
    company_column: int | None = None
    pack_column: int | None = None
    strength_column: int | None = None


def detect_layout(rows: Sequence[SpreadsheetRow]) -> ReportLayout:
    """Return the layout of `rows`, which must not be empty."""
    label_counts = [count_known_labels(row) for row in rows[:HEADER_SEARCH_ROW_COUNT]]
    if max(label_counts) == 0:
        return infer_layout(rows[:SAMPLE_ROW_COUNT])

    start_index, end_index = find_header_range(rows, label_counts.index(max(label_counts)))
    header_rows, data_rows = rows[start_index:end_index], rows[end_index:]
    labels = merge_labels(header_rows)

    def find_filled_column(patterns: Sequence[re.Pattern[str]]) -> int | None:
        for column in find_columns(labels, patterns):
            if any(row.get_cell(column) for row in data_rows):
                return column
        return None

    return ReportLayout(
        first_data_index=end_index,
        item_column=find_item_column(labels, data_rows[:SAMPLE_ROW_COUNT]),
        quantity_column=find_filled_column(QUANTITY_LABELS),
        company_column=find_filled_column(COMPANY_LABELS),
        pack_column=find_filled_column(PACK_LABELS),
        strength_column=find_filled_column(STRENGTH_LABELS),
    )


def normalize_label(cell: str) -> str:
    # Digits and the rupee sign stay, so that neither "BAL 100" nor "Stock (₹)" is a quantity.
    return re.sub("[^a-z0-9₹]", "", cell.lower())


def is_label(cell: str, patterns: Sequence[re.Pattern[str]]) -> bool:
    label = normalize_label(cell)
    return any(pattern.fullmatch(label) for pattern in patterns)


def count_known_labels(row: SpreadsheetRow) -> int:
    """Return 0 for a row that cannot be the header."""
    has_item, has_quantity, has_company = (
        any(is_label(cell, patterns) for cell in row.cells)
        for patterns in (ITEM_LABELS, QUANTITY_LABELS, COMPANY_LABELS)
    )
    is_header = has_item or (has_quantity and is_partial_header(row))
    return has_item + has_quantity + has_company if is_header else 0


def is_partial_header(row: SpreadsheetRow) -> bool:
    """A cell in the first column alone is a title, even if it reads "Closing Stock"."""
    return not any(is_number(cell) for cell in row.cells) and any(
        is_label(cell, PARTIAL_LABELS) for cell in row.cells[1:]
    )


def find_header_range(rows: Sequence[SpreadsheetRow], header_index: int) -> tuple[int, int]:
    start_index, end_index = header_index, header_index + 1
    if header_index > 0 and is_partial_header(rows[header_index - 1]):
        start_index -= 1
    for row in rows[end_index : end_index + MAX_SUBHEADER_ROW_COUNT]:
        if not is_partial_header(row):
            break
        end_index += 1
    return start_index, end_index


def merge_labels(header_rows: Sequence[SpreadsheetRow]) -> list[str]:
    """Join each column's header cells. A merged cell extends over the labels below it."""
    labels = [""] * max(len(row.cells) for row in header_rows)
    for row in reversed(header_rows):
        upper_label = ""
        for column, lower_label in enumerate(labels):
            if row.get_cell(column) or not lower_label:
                upper_label = normalize_label(row.get_cell(column))
            is_period = lower_label and re.search(r"\d", upper_label)  # "1-Apr-26 to 4-Jan-27"
            if upper_label != lower_label and not is_period:
                labels[column] = upper_label + lower_label
            if not lower_label:
                upper_label = ""
    return labels


def find_columns(labels: Sequence[str], patterns: Sequence[re.Pattern[str]]) -> list[int]:
    return [
        column
        for pattern in patterns
        for column, label in enumerate(labels)
        if pattern.fullmatch(label)
    ]


def count_distinct_names(rows: Sequence[SpreadsheetRow], column: int) -> tuple[int, int]:
    """Return the count of names with several words, which codes lack, and of all names."""
    cells = {row.get_cell(column) for row in rows}
    names = [cell for cell in cells if WORD_PATTERN.search(cell) and not is_number(cell)]
    return sum(" " in name for name in names), len(names)


def find_item_column(labels: Sequence[str], rows: Sequence[SpreadsheetRow]) -> int:
    for column in find_columns(labels, ITEM_LABELS):
        if any(count_distinct_names(rows, column)):
            return column
    other_columns = find_columns(labels, OTHER_TEXT_LABELS)
    columns = [
        column
        for column in range(max((len(row.cells) for row in rows), default=0))
        if column not in other_columns and any(count_distinct_names(rows, column))
    ]
    if not columns:
        raise SpreadsheetError(NO_ITEMS_MESSAGE)
    return max(columns, key=lambda column: count_distinct_names(rows, column))


def infer_layout(rows: Sequence[SpreadsheetRow]) -> ReportLayout:
    """Without a header, the only numeric column after the names is the quantity."""
    item_column = find_item_column([], rows)
    numeric_columns = [
        column
        for column in range(item_column + 1, max(len(row.cells) for row in rows))
        if sum(is_number(row.get_cell(column)) for row in rows) > len(rows) / 2
    ]
    if len(numeric_columns) > 1:
        raise SpreadsheetError(MISSING_HEADER_MESSAGE)
    return ReportLayout(0, item_column, quantity_column=next(iter(numeric_columns), None))
