"""Turns a catalogue file into validated rows. Blocking: call it off the event loop."""

from collections.abc import Iterator

from dawakosh.catalogue_maintenance.cells import InvalidRowError
from dawakosh.catalogue_maintenance.columns import find_columns
from dawakosh.catalogue_maintenance.row_parser import CatalogueRow, parse_row
from dawakosh.catalogue_maintenance.schemas import MAX_LISTED_ERROR_COUNT, CatalogueRowErrorOutput
from dawakosh.core.spreadsheets import (
    MEGABYTE,
    SpreadsheetError,
    SpreadsheetLimits,
    SpreadsheetRows,
    read_spreadsheet_rows,
)

CATALOGUE_LIMITS = SpreadsheetLimits(max_bytes=100 * MEGABYTE, max_rows=1_000_000)


class CatalogueFileParser:
    """Iterating over `valid_rows` parses the file and updates the counts and `errors`."""

    def __init__(self, content: bytes, limits: SpreadsheetLimits = CATALOGUE_LIMITS) -> None:
        rows = read_spreadsheet_rows(content, limits)
        self._columns = find_columns(rows)
        self.estimated_row_count = rows.estimated_row_count - rows.consumed_row_count
        limits.check_data_row_count(self.estimated_row_count)
        self._row_number_by_identity: dict[str, int] = {}
        self.valid_rows = self._parse_rows(rows)
        self.row_count = 0
        self.skipped_count = 0
        self.incomplete_composition_count = 0
        self.errors: list[CatalogueRowErrorOutput] = []

    def _parse_rows(self, spreadsheet_rows: SpreadsheetRows) -> Iterator[CatalogueRow]:
        for spreadsheet_row in spreadsheet_rows:
            # Paginated and concatenated exports repeat the header.
            if spreadsheet_row.cells == self._columns.header_cells:
                continue
            self.row_count += 1
            try:
                row = parse_row(spreadsheet_row, self.row_count, self._columns)
                self._register_identity(row, spreadsheet_row.number)
            except InvalidRowError as error:
                self._record_error(spreadsheet_row.number, str(error))
                continue
            self.incomplete_composition_count += row.description.composition_key is None
            yield row
        if self.row_count == 0:
            raise SpreadsheetError("This file has a header row but no medicines.")
        self._row_number_by_identity.clear()

    def _register_identity(self, row: CatalogueRow, row_number: int) -> None:
        description, details, _ = row
        identity = f"{description.name_lower}\n{details.company_lower}\n{description.pack_lower}"
        first_row_number = self._row_number_by_identity.setdefault(identity, row_number)
        if first_row_number != row_number:
            raise InvalidRowError(
                f"'{description.name}' repeats the name, company and pack of row "
                f"{first_row_number}."
            )

    def _record_error(self, row_number: int, message: str) -> None:
        self.skipped_count += 1
        if len(self.errors) < MAX_LISTED_ERROR_COUNT:
            self.errors.append(CatalogueRowErrorOutput(row_number=row_number, message=message))
