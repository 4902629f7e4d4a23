"""Reads CSV, XLSX and XLS files as rows of text."""

from dawakosh.core.spreadsheets.errors import SpreadsheetError, SpreadsheetTooLargeError
from dawakosh.core.spreadsheets.limits import MEGABYTE, SpreadsheetLimits
from dawakosh.core.spreadsheets.reader import read_spreadsheet_rows
from dawakosh.core.spreadsheets.rows import SpreadsheetRow, SpreadsheetRows

__all__ = [
    "MEGABYTE",
    "SpreadsheetError",
    "SpreadsheetLimits",
    "SpreadsheetRow",
    "SpreadsheetRows",
    "SpreadsheetTooLargeError",
    "read_spreadsheet_rows",
]
