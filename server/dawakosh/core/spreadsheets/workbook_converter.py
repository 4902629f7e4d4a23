"""Subprocess that converts a workbook on stdin to JSON lines of `[row_number, cells]` on stdout.

calamine allocates a sheet's whole bounding box and aborts the process when that fails, so a 5 kB
file with one distant cell would terminate an API worker. Here it terminates only this process.
"""

import json
import resource
import sys
from enum import IntEnum
from io import BytesIO

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

BASE_MEMORY_BYTES = 512 * 1024 * 1024
MAX_COLUMN_COUNT = 256
MAX_COVER_SHEET_HEIGHT = 5
# Excel displays 15 significant digits; further ones are binary rounding noise.
NUMBER_FORMAT = ".15g"


class ExitCode(IntEnum):
    SUCCESS = 0
    UNREADABLE = 1
    PASSWORD_PROTECTED = 10
    TOO_LARGE = 11


def find_data_sheet(workbook: CalamineWorkbook) -> CalamineSheet | None:
    """Return the first visible worksheet with cells, passing over a cover sheet of a few notes."""
    first_sheet = None
    for metadata in workbook.sheets_metadata:
        if metadata.typ == SheetTypeEnum.WorkSheet and metadata.visible == SheetVisibleEnum.Visible:
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            if sheet.width > 1 or sheet.height > MAX_COVER_SHEET_HEIGHT:
                return sheet
            if first_sheet is None and sheet.start is not None:
                first_sheet = sheet
    return first_sheet


def format_cell(value: object) -> str:
    return format(value, NUMBER_FORMAT) if isinstance(value, float) else str(value)


def write_rows(sheet: CalamineSheet, max_output_bytes: int, max_row_count: int) -> ExitCode:
    if sheet.total_width >= MAX_COLUMN_COUNT:
        return ExitCode.TOO_LARGE
    output_bytes = row_count = 0
    for row_number, values in enumerate(sheet.iter_rows(), start=1):
        if values.count("") == len(values):
            continue
        cells = [format_cell(value) for value in values]
        output_bytes += sys.stdout.write(json.dumps([row_number, cells]) + "\n")
        row_count += 1
        if output_bytes > max_output_bytes:
            return ExitCode.TOO_LARGE
        if row_count == max_row_count:
            break
    return ExitCode.SUCCESS


def convert_workbook(max_expanded_bytes: int, max_row_count: int) -> ExitCode:
    # macOS rejects RLIMIT_AS.
    if sys.platform == "linux":
        max_memory_bytes = BASE_MEMORY_BYTES + max_expanded_bytes
        resource.setrlimit(resource.RLIMIT_AS, (max_memory_bytes, max_memory_bytes))
    # A core dump would write the uploaded file to disk.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    try:
        sheet = find_data_sheet(CalamineWorkbook.from_filelike(BytesIO(sys.stdin.buffer.read())))
        return write_rows(sheet, max_expanded_bytes, max_row_count) if sheet else ExitCode.SUCCESS
    except PasswordError:
        return ExitCode.PASSWORD_PROTECTED
    except CalamineError as error:
        # calamine has no error class for its own limit of 100 million cells.
        return ExitCode.TOO_LARGE if "Cell limit exceeded" in str(error) else ExitCode.UNREADABLE
    except MemoryError:
        return ExitCode.TOO_LARGE


if __name__ == "__main__":
    sys.exit(convert_workbook(int(sys.argv[1]), int(sys.argv[2])))
