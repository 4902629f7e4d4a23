import re
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

# Control characters, soft hyphen, zero-width space, direction marks and byte-order mark.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u2060\ufeff]")


@dataclass(frozen=True, slots=True)
class SpreadsheetRow:
    """A non-blank row. `number` is the one-based row number that Excel shows."""

    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""

    def get_cells(self, indexes: Iterable[int]) -> list[str]:
        cells, cell_count = self.cells, len(self.cells)
        return [cells[index] if index < cell_count else "" for index in indexes]


class SpreadsheetRows(Iterator[SpreadsheetRow]):
    """Iterates over the non-blank rows of a file, with normalised cells."""

    def __init__(
        self, numbered_rows: Iterable[tuple[int, list[str]]], estimated_row_count: int
    ) -> None:
        self._numbered_rows = iter(numbered_rows)
        self.estimated_row_count = estimated_row_count
        self.consumed_row_count = 0

    def __next__(self) -> SpreadsheetRow:
        for number, raw_cells in self._numbered_rows:
            cells = _normalise_cells(raw_cells)
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                self.consumed_row_count += 1
                return SpreadsheetRow(number, cells)
        raise StopIteration


def _normalise_cells(cells: list[str]) -> list[str]:
    row_text = "".join(cells)
    if not (row_text.isascii() and row_text.isprintable()):
        cells = [unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", cell)) for cell in cells]
    return [" ".join(cell.split()) for cell in cells]
