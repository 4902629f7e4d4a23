from dawakosh.core.spreadsheets.delimited_text import read_text_rows
from dawakosh.core.spreadsheets.limits import SpreadsheetLimits
from dawakosh.core.spreadsheets.rows import SpreadsheetRows
from dawakosh.core.spreadsheets.workbooks import is_workbook, read_workbook_rows


def read_spreadsheet_rows(content: bytes, limits: SpreadsheetLimits) -> SpreadsheetRows:
    """Return every non-blank row, title rows included. Blocking: call it off the event loop.

    The format is detected from `content`, because billing software often saves text as `.xls`.
    """
    limits.check_byte_count(len(content))
    if is_workbook(content):
        return read_workbook_rows(content, limits)
    return read_text_rows(content, limits)
