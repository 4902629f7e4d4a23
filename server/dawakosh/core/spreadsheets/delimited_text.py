import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice

import charset_normalizer

from dawakosh.core.spreadsheets.errors import (
    UNSUPPORTED_FORMAT_MESSAGE,
    SpreadsheetError,
    SpreadsheetTooLargeError,
)
from dawakosh.core.spreadsheets.limits import SpreadsheetLimits
from dawakosh.core.spreadsheets.rows import SpreadsheetRows

# The encodings that Excel and Windows write, in order of preference. Unrestricted detection
# reads the Windows-1252 micro sign as a letter of another code page.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = "\t;,|"
# ASCII unit separator: it occurs in no export, so each line stays one cell.
SINGLE_COLUMN_DELIMITER = "\x1f"
DELIMITER_SAMPLE_LINE_COUNT = 100
MIN_DELIMITED_LINE_RATIO = 0.25
# Twice Excel's row limit: Excel also saves rows that are formatted but blank.
MAX_LINE_COUNT = 2**21
BLANK_LINE_CHARACTERS = f'{DELIMITERS}" \r\n'

DELIMITER_DIRECTIVE = re.compile(r'"?sep=[\t;,|]"?\s*', re.IGNORECASE)
DOCUMENT_SIGNATURE = re.compile(r"\s*(%PDF|\{\\rtf|<[!?a-z])", re.IGNORECASE)


def read_text_rows(content: bytes, limits: SpreadsheetLimits) -> SpreadsheetRows:
    lines = _decode_lines(content)
    if lines and DELIMITER_DIRECTIVE.fullmatch(lines[0]):
        del lines[0]
    filled_lines = [line for line in lines if line.strip(BLANK_LINE_CHARACTERS)]
    sample_lines = filled_lines[:DELIMITER_SAMPLE_LINE_COUNT]
    sample = "".join(sample_lines)
    if "\x00" in sample or DOCUMENT_SIGNATURE.match(sample):
        raise SpreadsheetError(UNSUPPORTED_FORMAT_MESSAGE)
    limits.check_total_row_count(len(filled_lines))
    return SpreadsheetRows(_split_lines(lines, _detect_delimiter(sample_lines)), len(filled_lines))


def _decode_lines(content: bytes) -> list[str]:
    # An infinite threshold keeps tables of codes and punctuation, which do not look like prose.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=float("inf"))
    if not matches:
        raise SpreadsheetError(UNSUPPORTED_FORMAT_MESSAGE)
    encoding = min((match.encoding for match in matches), key=ENCODINGS.index)
    stream = io.TextIOWrapper(io.BytesIO(content), encoding, newline="")
    lines = list(islice(stream, MAX_LINE_COUNT + 1))
    if len(lines) > MAX_LINE_COUNT:
        raise SpreadsheetTooLargeError("This file has too many rows. Split it into smaller files.")
    return [line.removeprefix("\ufeff") for line in lines]


def _detect_delimiter(sample_lines: list[str]) -> str:
    """Return the delimiter that gives the most lines one width.

    `csv.Sniffer` is not used: title rows defeat it, and it splits a single column at spaces.
    """
    scores = {delimiter: _score_delimiter(sample_lines, delimiter) for delimiter in DELIMITERS}
    delimiter = max(scores, key=scores.__getitem__)
    line_count, _width = scores[delimiter]
    min_line_count = max(min(2, len(sample_lines)), len(sample_lines) * MIN_DELIMITED_LINE_RATIO)
    return delimiter if line_count >= min_line_count else SINGLE_COLUMN_DELIMITER


def _score_delimiter(sample_lines: list[str], delimiter: str) -> tuple[int, int]:
    """Return the line count and the width of the most common multi-column width."""
    try:
        rows = list(csv.reader(sample_lines, delimiter=delimiter, skipinitialspace=True))
    except csv.Error:
        return 0, 0
    widths = Counter(len(row) for row in rows if len(row) > 1)
    return max(((count, width) for width, count in widths.items()), default=(0, 0))


def _split_lines(lines: list[str], delimiter: str) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    row_number, line_index = 1, 0
    try:
        for cells in reader:
            if reader.line_num > line_index + 1:
                # A row of several lines is either a valid quoted cell or an unclosed quote that
                # has consumed the following rows. Strict parsing raises for the second.
                next(csv.reader(lines[line_index : reader.line_num], reader.dialect, strict=True))
            yield row_number, cells
            row_number, line_index = row_number + 1, reader.line_num
    except csv.Error as error:
        raise SpreadsheetError(
            f'Row {row_number} has a quotation mark (") that is not closed, or a cell that is '
            "too long. Correct it, or export the file as Excel."
        ) from error
