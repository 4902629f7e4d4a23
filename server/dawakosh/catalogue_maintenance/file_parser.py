"""Turns a catalogue file into validated rows. Blocking: call it off the event loop."""

from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from dawakosh.catalogue.compositions import parse_composition
from dawakosh.catalogue.descriptions import (
    MedicineDescription,
    describe_medicine,
    fold_identity_text,
)
from dawakosh.catalogue.models import (
    MAX_COMPOSITION_LENGTH,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    Schedule,
)
from dawakosh.catalogue_maintenance.cells import (
    InvalidRowError,
    is_missing,
    parse_boolean,
    parse_mrp_paise,
    parse_optional_text,
    parse_rank,
    parse_required_text,
    parse_schedule,
)
from dawakosh.catalogue_maintenance.columns import CatalogueColumns, find_columns
from dawakosh.catalogue_maintenance.schemas import MAX_LISTED_ERROR_COUNT, CatalogueRowErrorOutput
from dawakosh.core.spreadsheets import (
    MEGABYTE,
    SpreadsheetError,
    SpreadsheetLimits,
    SpreadsheetRow,
    read_spreadsheet_rows,
)

CATALOGUE_LIMITS = SpreadsheetLimits(max_bytes=100 * MEGABYTE, max_rows=1_000_000)


class RowDetails(NamedTuple):
    row_number: int
    company: str
    company_lower: str
    mrp_paise: int
    truncated_key: str | None
    """The key of the listed salts, when the file may have had no column for further ones."""
    has_strength: bool
    has_schedule: bool
    schedule: Schedule | None
    active: bool | None
    rank: int | None


class CatalogueRow(NamedTuple):
    description: MedicineDescription
    details: RowDetails


class CatalogueFileParser:
    """Reads valid rows in batches, so that memory use stays low, and counts the others."""

    def __init__(self, content: bytes, limits: SpreadsheetLimits = CATALOGUE_LIMITS) -> None:
        self._limits = limits
        self._spreadsheet_rows = read_spreadsheet_rows(content, limits)
        self._columns = find_columns(self._spreadsheet_rows)
        self._row_number_by_identity: dict[str, int] = {}
        self._valid_rows = self._parse_rows()
        self.estimated_row_count = self._spreadsheet_rows.estimated_row_count
        self.row_count = 0
        self.skipped_count = 0
        self.incomplete_composition_count = 0
        self.errors: list[CatalogueRowErrorOutput] = []

    def read_batch(self, batch_size: int) -> list[CatalogueRow]:
        """Return the next valid rows, or an empty list at the end of the file."""
        return list(islice(self._valid_rows, batch_size))

    def _parse_rows(self) -> Iterator[CatalogueRow]:
        for spreadsheet_row in self._spreadsheet_rows:
            # Paginated and concatenated exports repeat the header.
            if spreadsheet_row.cells == self._columns.header_cells:
                continue
            self.row_count += 1
            self._limits.check_data_row_count(self.row_count)
            try:
                row = _parse_row(spreadsheet_row, self._columns)
                self._register_identity(row)
            except InvalidRowError as error:
                self._record_error(spreadsheet_row.number, str(error))
                continue
            self.incomplete_composition_count += row.description.composition_key is None
            yield row
        if self.row_count == 0:
            raise SpreadsheetError("This file has a header row but no medicines.")
        self._row_number_by_identity.clear()

    def _register_identity(self, row: CatalogueRow) -> None:
        description, details = row
        identity = f"{description.name_lower}\n{details.company_lower}\n{description.pack_lower}"
        first_row_number = self._row_number_by_identity.setdefault(identity, details.row_number)
        if first_row_number != details.row_number:
            raise InvalidRowError(
                f"'{description.name}' repeats the name, company and pack of row "
                f"{first_row_number}."
            )

    def _record_error(self, row_number: int, message: str) -> None:
        self.skipped_count += 1
        if len(self.errors) < MAX_LISTED_ERROR_COUNT:
            self.errors.append(CatalogueRowErrorOutput(row_number=row_number, message=message))


def _parse_row(row: SpreadsheetRow, columns: CatalogueColumns) -> CatalogueRow:
    # An unquoted separator would otherwise drop the remaining salts of a composition silently.
    if len(row.cells) > len(columns.header_cells):
        raise InvalidRowError(
            f"The row has {len(row.cells)} cells, but the header has {len(columns.header_cells)}. "
            "Quote values that contain the separator, and give every column a header."
        )
    cells = columns.get_cells_by_field(row)
    name = parse_required_text("name", cells["name"], MAX_NAME_LENGTH)
    company = parse_required_text("company", cells["company"], MAX_NAME_LENGTH)
    composition = parse_required_text("composition", cells["composition"], MAX_COMPOSITION_LENGTH)
    description = describe_medicine(
        name=name,
        pack=parse_required_text("pack", cells["pack"], MAX_LABEL_LENGTH),
        composition=composition,
        form=parse_optional_text("form", cells["form"], MAX_LABEL_LENGTH),
        strength=parse_optional_text("strength", cells["strength"], MAX_COMPOSITION_LENGTH),
    )
    truncated_key = None
    if columns.fills_last_salt_column(row):
        truncated_key = parse_composition(composition).key
        description = description._replace(composition_key=None)
    details = RowDetails(
        row_number=row.number,
        company=company,
        company_lower=fold_identity_text(company),
        mrp_paise=parse_mrp_paise(cells["mrp"]),
        truncated_key=truncated_key,
        has_strength=not is_missing(cells["strength"]),
        has_schedule=not is_missing(cells["schedule"]),
        schedule=parse_schedule(cells["schedule"]),
        active=_parse_active(cells),
        rank=parse_rank(cells["rank"]),
    )
    return CatalogueRow(description, details)


def _parse_active(cells: dict[str, str]) -> bool | None:
    active = parse_boolean("active", cells["active"])
    discontinued = parse_boolean("discontinued", cells["discontinued"])
    if discontinued is None or active is False:
        return active
    return not discontinued
