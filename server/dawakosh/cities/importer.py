"""Imports a spreadsheet with the columns `name`, `state` and optionally `aliases`."""

import re
from collections.abc import Iterator
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.cities.models import City
from dawakosh.cities.schemas import CityInput
from dawakosh.core.spreadsheets import (
    MEGABYTE,
    SpreadsheetError,
    SpreadsheetLimits,
    SpreadsheetRow,
    read_spreadsheet_rows,
)

# Cities and district seats from GeoNames (CC BY 4.0), with aliases added.
BUNDLED_CITIES_PATH = Path(__file__).with_name("cities.csv")
CITY_FILE_LIMITS = SpreadsheetLimits(max_bytes=10 * MEGABYTE, max_rows=50_000)
ALIAS_SEPARATOR = re.compile(r"[|,;]")
COLUMN_NAME_BY_SYNONYM = {"city": "name", "city name": "name", "alias": "aliases"}


def read_cities(path: Path) -> list[CityInput]:
    """Read every city of the file, or raise SpreadsheetError for the first invalid row."""
    rows = read_spreadsheet_rows(path.read_bytes(), CITY_FILE_LIMITS)
    column_names = _read_header(rows)
    # Concatenated files repeat the header.
    cities = [
        _parse_city(row, column_names) for row in rows if _get_column_names(row) != column_names
    ]
    if not cities:
        raise SpreadsheetError("The file has a header row but no cities.")
    return cities


async def upsert_cities(session: AsyncSession, cities: list[CityInput]) -> int:
    """Add the missing cities and aliases, remove nothing, and return the number of new cities."""
    stored_cities = {_get_identity(city): city for city in await session.scalars(select(City))}
    previous_count = len(stored_cities)
    for details in cities:
        new_city = City(name=details.name, state=details.state, aliases=[])
        city = stored_cities.setdefault(_get_identity(details), new_city)
        city.aliases = list(dict.fromkeys([*city.aliases, *details.aliases]))
        session.add(city)
    await session.flush()
    return len(stored_cities) - previous_count


def _read_header(rows: Iterator[SpreadsheetRow]) -> list[str]:
    for row in rows:
        column_names = _get_column_names(row)
        if {"name", "state"} <= set(column_names):
            return column_names
    raise SpreadsheetError("The file has no header row with the columns name and state.")


def _get_column_names(row: SpreadsheetRow) -> list[str]:
    return [COLUMN_NAME_BY_SYNONYM.get(cell.casefold(), cell.casefold()) for cell in row.cells]


def _parse_city(row: SpreadsheetRow, column_names: list[str]) -> CityInput:
    if len(row.cells) > len(column_names):
        raise SpreadsheetError(
            f"Row {row.number} has more cells than the header. Separate aliases with |."
        )
    cells = {name: row.get_cell(index) for index, name in enumerate(column_names)}
    aliases = [alias for alias in ALIAS_SEPARATOR.split(cells.get("aliases", "")) if alias.strip()]
    try:
        return CityInput(name=cells["name"], state=cells["state"], aliases=aliases)
    except ValidationError as error:
        details = error.errors()[0]
        raise SpreadsheetError(
            f"Row {row.number}, {details['loc'][0]}: {details['msg']}."
        ) from error


def _get_identity(city: City | CityInput) -> tuple[str, str]:
    return city.name.lower(), city.state.lower()
