import io
import json
import subprocess
import sys
import zipfile

from dawakosh.core.spreadsheets import workbook_converter
from dawakosh.core.spreadsheets.errors import (
    UNSUPPORTED_FORMAT_MESSAGE,
    SpreadsheetError,
    SpreadsheetTooLargeError,
)
from dawakosh.core.spreadsheets.limits import NON_DATA_ROW_ALLOWANCE, SpreadsheetLimits
from dawakosh.core.spreadsheets.rows import SpreadsheetRows
from dawakosh.core.spreadsheets.workbook_converter import ExitCode

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Real workbooks decompress to about eight times their size.
MAX_EXPANSION_RATIO = 12
CONVERSION_TIMEOUT_SECONDS = 100

OVERSIZED_SHEET_MESSAGE = (
    "This Excel file is too large to open, or has a cell far outside its table. "
    "Copy only the table into a new file, or export it as CSV."
)
PASSWORD_MESSAGE = "This Excel file has a password. Save a copy without one and try again."


def is_workbook(content: bytes) -> bool:
    return content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE))


def read_workbook_rows(content: bytes, limits: SpreadsheetLimits) -> SpreadsheetRows:
    max_expanded_bytes = limits.max_bytes * MAX_EXPANSION_RATIO
    if content.startswith(XLSX_SIGNATURE) and _get_expanded_size(content) > max_expanded_bytes:
        raise SpreadsheetTooLargeError(OVERSIZED_SHEET_MESSAGE)
    max_row_count = limits.max_rows + NON_DATA_ROW_ALLOWANCE + 1
    json_lines = _convert_workbook(content, max_expanded_bytes, max_row_count)
    row_count = json_lines.count(b"\n")
    limits.check_total_row_count(row_count)
    return SpreadsheetRows(map(json.loads, io.BytesIO(json_lines)), row_count)


def _get_expanded_size(content: bytes) -> int:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            return sum(member.file_size for member in archive.infolist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError) as error:
        raise SpreadsheetError(UNSUPPORTED_FORMAT_MESSAGE) from error


def _convert_workbook(content: bytes, max_expanded_bytes: int, max_row_count: int) -> bytes:
    arguments = [workbook_converter.__file__, str(max_expanded_bytes), str(max_row_count)]
    try:
        process = subprocess.run(
            [sys.executable, "-P", *arguments],
            input=content,
            capture_output=True,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise SpreadsheetTooLargeError(OVERSIZED_SHEET_MESSAGE) from error
    if process.returncode == ExitCode.PASSWORD_PROTECTED:
        raise SpreadsheetError(PASSWORD_MESSAGE)
    # A negative code is a signal: calamine aborts when an allocation exceeds the memory limit.
    if process.returncode == ExitCode.TOO_LARGE or process.returncode < 0:
        raise SpreadsheetTooLargeError(OVERSIZED_SHEET_MESSAGE)
    if process.returncode != ExitCode.SUCCESS:
        raise SpreadsheetError(UNSUPPORTED_FORMAT_MESSAGE)
    return process.stdout
