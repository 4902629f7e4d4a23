"""Parsers for single cells of a catalogue file. An optional cell without a value gives None."""

import re
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache

from dawakosh.catalogue.models import MAX_MRP_PAISE, MAX_RANK, Schedule

PAISE_PER_RUPEE = 100
MAX_QUOTED_VALUE_LENGTH = 60

MISSING_VALUES = {"", "-", "--", "\u2013", "\u2014", "na", "n/a", "#n/a", "null", "nan"}
TRUE_VALUES = {"true", "t", "yes", "y", "1"}
FALSE_VALUES = {"false", "f", "no", "n", "0"}
UNSCHEDULED_VALUES = {"none", "otc", "unscheduled"}

# Excel writes "?" for the rupee sign when it saves a CSV in Windows-1252.
CURRENCY_PATTERN = r"(?:₹|\?|rs\.?|inr)"
# A comma before three digits groups thousands; before one or two it is a decimal separator.
MRP = re.compile(
    rf"""
    {CURRENCY_PATTERN}?\s*
    (?:
        (?P<decimal_point>(?:[1-9]\d{{0,2}}(?:[, ]\d{{2,3}})*[, ]\d{{3}}|\d+)(?:\.\d*)?|\.\d+)
        |(?P<decimal_comma>(?:[1-9]\d{{0,2}}(?:[. ]\d{{3}})+|\d+),\d\d?)
    )
    \s*(?:/-|{CURRENCY_PATTERN})?
    """,
    re.IGNORECASE | re.VERBOSE,
)
SCHEDULE_DECORATION = re.compile(r"^sch(?:edule)?|[\s.-]", re.IGNORECASE)
RANK = re.compile(r"(\d{1,10}|\d{1,3}(?:,\d{2,3}){0,2},\d{3})(?:\.0+)?")


class InvalidRowError(ValueError):
    """The row is skipped, and the message appears in the import report."""


class InvalidCellError(InvalidRowError):
    def __init__(self, field: str, value: str, requirement: str) -> None:
        super().__init__(f"{field} '{value[:MAX_QUOTED_VALUE_LENGTH]}' must be {requirement}.")


def is_missing(cell: str) -> bool:
    return cell.lower() in MISSING_VALUES


def parse_optional_text(field: str, cell: str, max_length: int) -> str | None:
    if len(cell) > max_length:
        raise InvalidCellError(field, cell, f"at most {max_length} characters")
    return None if is_missing(cell) else cell


def parse_required_text(field: str, cell: str, max_length: int) -> str:
    text = parse_optional_text(field, cell, max_length)
    if text is None:
        raise InvalidRowError(f"{field} is empty.")
    return text


@lru_cache(maxsize=16_384)
def parse_mrp_paise(cell: str) -> int:
    if is_missing(cell):
        raise InvalidRowError("mrp is empty.")
    match = MRP.fullmatch(cell)
    if match is None:
        raise InvalidCellError("mrp", cell, "an amount in rupees, such as 134.20")
    number = match["decimal_point"] or match["decimal_comma"].replace(".", "").replace(",", ".")
    rupees = Decimal(number.replace(",", "").replace(" ", ""))
    paise = (rupees * PAISE_PER_RUPEE).to_integral_value(ROUND_HALF_UP)
    if not 0 < paise <= MAX_MRP_PAISE:
        raise InvalidCellError("mrp", cell, f"from 0.01 to {MAX_MRP_PAISE // PAISE_PER_RUPEE}")
    return int(paise)


def parse_boolean(field: str, cell: str) -> bool | None:
    if is_missing(cell):
        return None
    if cell.lower() not in TRUE_VALUES and cell.lower() not in FALSE_VALUES:
        raise InvalidCellError(field, cell, "true or false")
    return cell.lower() in TRUE_VALUES


def parse_schedule(cell: str) -> Schedule | None:
    if is_missing(cell) or cell.lower() in UNSCHEDULED_VALUES:
        return None
    try:
        return Schedule(SCHEDULE_DECORATION.sub("", cell).upper())
    except ValueError as error:
        raise InvalidCellError("schedule", cell, f"{', '.join(Schedule)} or none") from error


def parse_rank(cell: str) -> int | None:
    if is_missing(cell):
        return None
    match = RANK.fullmatch(cell)
    if match is None or (rank := int(match[1].replace(",", ""))) > MAX_RANK:
        raise InvalidCellError("rank", cell, f"a whole number from 0 to {MAX_RANK}")
    return rank
