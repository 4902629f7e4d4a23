from dataclasses import dataclass

from dawakosh.core.spreadsheets.errors import SpreadsheetTooLargeError

MEGABYTE = 1024 * 1024

# Title, header and total rows do not count as data rows.
NON_DATA_ROW_ALLOWANCE = 50


@dataclass(frozen=True)
class SpreadsheetLimits:
    max_bytes: int
    max_rows: int

    def check_byte_count(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise SpreadsheetTooLargeError(
                f"This file is larger than {self.max_bytes / MEGABYTE:.0f} MB. "
                "Split it into smaller files."
            )

    def check_data_row_count(self, row_count: int) -> None:
        """The exact limit, for an importer that knows which rows are data."""
        if row_count > self.max_rows:
            raise SpreadsheetTooLargeError(
                f"This file has more than {self.max_rows:,} rows. Split it into smaller files."
            )

    def check_total_row_count(self, row_count: int) -> None:
        self.check_data_row_count(row_count - NON_DATA_ROW_ALLOWANCE)
