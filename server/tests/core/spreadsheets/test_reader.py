import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawakosh.core.spreadsheets import (
    MEGABYTE,
    SpreadsheetError,
    SpreadsheetLimits,
    SpreadsheetTooLargeError,
    read_spreadsheet_rows,
)
from tests.factories.spreadsheets import build_csv, build_xls, build_xlsx, save_workbook

LIMITS = SpreadsheetLimits(max_bytes=MEGABYTE, max_rows=100)
TABLE = [["name", "salt"], ["Thyrovela, 100's", "Thyroxine 50 µg"], ['Crepe 4"', "a;b"]]
FILE_BUILDERS = [build_csv, build_xlsx, build_xls]


def read_cells(content):
    return [row.cells for row in read_spreadsheet_rows(content, LIMITS)]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_each_delimiter_and_encoding(delimiter, encoding):
    assert read_cells(build_csv(TABLE, delimiter=delimiter, encoding=encoding)) == TABLE


@pytest.mark.parametrize("build_file", FILE_BUILDERS)
def test_keeps_row_numbers_across_title_and_blank_rows(build_file):
    content = build_file([[], ["Price list"], ["", " "], TABLE[0], [], TABLE[1]])

    rows = [(row.number, row.cells) for row in read_spreadsheet_rows(content, LIMITS)]

    assert rows == [(2, ["Price list"]), (4, TABLE[0]), (6, TABLE[1])]


@pytest.mark.parametrize("build_file", [build_xlsx, build_xls])
def test_formats_numbers_as_excel_displays_them(build_file):
    assert read_cells(build_file([[12, 134.2, 0.1 + 0.2]])) == [["12", "134.2", "0.3"]]


def test_removes_invisible_characters_and_repeated_spaces():
    content = build_csv([[" Pantavel\u00a0 40\u200b", "a\nb"], ["x", "y"]])

    assert read_cells(content)[0] == ["Pantavel 40", "a b"]


def test_keeps_single_column_whole():
    names = ["PANTAVEL 40", "MOXAVANE 500, 10S", "TELVANTA; 80"]

    assert read_cells("\n".join(names).encode()) == [[name] for name in names]


def test_prefers_semicolons_to_decimal_commas():
    assert read_cells(b"name;mrp\nA;1,50\nB;2,50")[1] == ["A", "1,50"]


def test_skips_excel_delimiter_directive():
    assert read_cells(b"sep=;\r\na;b\r\nc;d") == [["a", "b"], ["c", "d"]]


def test_unclosed_quote_names_its_row():
    with pytest.raises(SpreadsheetError, match="Row 2 has a quotation mark"):
        read_cells(b'name,mrp\n"A,1\nB,2\n')


def test_skips_cover_sheet():
    workbook = openpyxl.Workbook()
    workbook.active.append(["Exported on 4 January"])
    workbook.create_sheet().append(TABLE[0])

    assert read_cells(save_workbook(workbook)) == [TABLE[0]]


def test_skips_empty_and_hidden_sheets():
    workbook = openpyxl.Workbook()
    hidden_sheet = workbook.create_sheet()
    hidden_sheet.append(["hidden"])
    hidden_sheet.sheet_state = "hidden"
    workbook.create_sheet().append(["visible"])

    assert read_cells(save_workbook(workbook)) == [["visible"]]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>", id="pdf"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", id="png"),
        pytest.param(b"\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01", id="jpeg"),
        pytest.param(b"<html><table><tr><td>A</td></tr></table>", id="html"),
        pytest.param(build_xlsx(TABLE)[:500], id="truncated-xlsx"),
        pytest.param(build_xls(TABLE)[:500], id="truncated-xls"),
    ],
)
def test_other_formats_ask_for_excel_or_csv(content):
    with pytest.raises(SpreadsheetError, match="Export it as Excel or CSV"):
        read_cells(content)


def test_refuses_file_over_byte_limit():
    with pytest.raises(SpreadsheetTooLargeError, match="larger than 1 MB"):
        read_spreadsheet_rows(b"a" * (MEGABYTE + 1), LIMITS)


@pytest.mark.parametrize("build_file", FILE_BUILDERS)
def test_refuses_file_over_row_limit_before_iteration(build_file):
    with pytest.raises(SpreadsheetTooLargeError, match="more than 100 rows"):
        read_spreadsheet_rows(build_file([["A"]] * 200), LIMITS)


def test_blank_rows_do_not_count_towards_row_limit():
    assert read_cells(build_csv(TABLE + [["", ""]] * 500)) == TABLE


@pytest.mark.parametrize("build_file", [build_xlsx, build_xls])
def test_refuses_small_workbook_that_expands_hugely(build_file):
    content = build_file([["A" * 30_000] * 10] * 50)

    with pytest.raises(SpreadsheetTooLargeError, match="too large to open"):
        read_cells(content)


def test_refuses_workbook_with_distant_cell():
    workbook = openpyxl.Workbook()
    workbook.active["A1"] = "name"
    workbook.active["XFD1048576"] = "x"

    with pytest.raises(SpreadsheetTooLargeError, match="far outside its table"):
        read_cells(save_workbook(workbook))


@given(
    st.lists(st.lists(st.text('ab1µ,;|"', min_size=1), min_size=3, max_size=3), max_size=10),
    st.sampled_from(",;\t|"),
)
def test_written_rows_are_read_back(rows, delimiter):
    table = [["name", "pack", "mrp"], *rows]

    assert read_cells(build_csv(table, delimiter=delimiter)) == table
