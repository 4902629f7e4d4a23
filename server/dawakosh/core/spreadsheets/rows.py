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


class SpreadsheetRows(Iterator[SpreadsheetRow]):
    """Iterates over the non-blank rows of a file, with normalised cells."""

    def __init__(
        self, numbered_rows: Iterable[tuple[int, list[str]]], estimated_row_count: int
    ) -> None:
        self._numbered_rows = iter(numbered_rows)
        self.estimated_row_count = estimated_row_count

    def __next__(self) -> SpreadsheetRow:
        for number, raw_cells in self._numbered_rows:
            cells = [_normalise_cell(cell) if cell else "" for cell in raw_cells]
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                return SpreadsheetRow(number, cells)
        raise StopIteration


def _normalise_cell(cell: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", cell)).split())
