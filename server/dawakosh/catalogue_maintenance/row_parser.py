"""Validates one row of a catalogue file."""

from functools import lru_cache
from itertools import filterfalse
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
from dawakosh.catalogue_maintenance.columns import CatalogueColumns
from dawakosh.core.spreadsheets import SpreadsheetRow


class OptionalValues(NamedTuple):
    """None stands for an absent or empty cell."""

    stated_form: str | None
    stated_strength: str | None
    has_schedule: bool
    schedule: Schedule | None
    active: bool | None
    rank: int | None


class RowDetails(NamedTuple):
    position: int
    """One-based, among the data rows."""
    company: str
    company_lower: str
    mrp_paise: int
    truncated_key: str | None
    """The key of the listed salts, when the file may have had no column for further ones."""


class CatalogueRow(NamedTuple):
    description: MedicineDescription
    details: RowDetails
    optional_values: OptionalValues


def parse_row(row: SpreadsheetRow, position: int, columns: CatalogueColumns) -> CatalogueRow:
    """Raise InvalidRowError for the first invalid cell."""
    # An unquoted separator would otherwise drop the remaining salts of a composition silently.
    if len(row.cells) > len(columns.header_cells):
        raise InvalidRowError(
            f"The row has {len(row.cells)} cells, but the header has {len(columns.header_cells)}. "
            "Quote values that contain the separator, and give every column a header."
        )
    name, company, pack, mrp, composition, *optional_cells = row.get_cells(columns.field_indexes)
    if salt_cells := row.get_cells(columns.salt_indexes):
        composition = " + ".join(filterfalse(is_missing, salt_cells))
    optional_values = _parse_optional_cells(*optional_cells)
    description = describe_medicine(
        name=parse_required_text("name", name, MAX_NAME_LENGTH),
        pack=parse_required_text("pack", pack, MAX_LABEL_LENGTH),
        composition=parse_required_text("composition", composition, MAX_COMPOSITION_LENGTH),
        form=optional_values.stated_form,
        strength=optional_values.stated_strength,
    )
    truncated_key = None
    # A row that fills the last salt column may have more salts than the file has columns.
    if salt_cells and not is_missing(salt_cells[-1]):
        truncated_key = parse_composition(composition).key
        description = description._replace(composition_key=None)
    company = parse_required_text("company", company, MAX_NAME_LENGTH)
    details = RowDetails(
        position, company, fold_identity_text(company), parse_mrp_paise(mrp), truncated_key
    )
    return CatalogueRow(description, details, optional_values)


@lru_cache(maxsize=1024)
def _parse_optional_cells(
    form: str, strength: str, schedule: str, active: str, discontinued: str, rank: str
) -> OptionalValues:
    return OptionalValues(
        stated_form=parse_optional_text("form", form, MAX_LABEL_LENGTH),
        stated_strength=parse_optional_text("strength", strength, MAX_COMPOSITION_LENGTH),
        has_schedule=not is_missing(schedule),
        schedule=parse_schedule(schedule),
        active=_parse_active(active, discontinued),
        rank=parse_rank(rank),
    )


def _parse_active(active_cell: str, discontinued_cell: str) -> bool | None:
    active = parse_boolean("active", active_cell)
    discontinued = parse_boolean("discontinued", discontinued_cell)
    if discontinued is None or active is False:
        return active
    return not discontinued
