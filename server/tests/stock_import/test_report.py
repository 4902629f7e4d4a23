import pytest

from dawakosh.core.spreadsheets import SpreadsheetError
from dawakosh.stock_import.quantities import is_in_stock
from dawakosh.stock_import.report import read_report_items
from tests.factories.spreadsheets import build_csv

# Each layout holds Dolo 650 in stock and Pan 40 without stock.
LAYOUTS = {
    "banner, company headings and totals": [
        ["MULA VALLEY PHARMA"],
        ["12 Market Lane", "", "Phone 020 2445 0000"],
        ["S.No.", "Description", "Stock", "Rate", "Value"],
        ["", "MICRO"],
        [1, "DOLO 650", 120, 21.5, 2580],
        ["", "MICRO Total", 120, "", 2580],
        ["Company: ALKEM"],
        [2, "PAN 40", "-", 110, 0],
        ["", "GRAND TOTAL :", 120, "", 2580],
    ],
    "header repeated on each page": [
        ["MULA VALLEY AGENCY", "Page 1"],
        ["ITEM_NAME", "CLSTK"],
        ["---------", "-----"],
        ["DOLO 650", 3],
        ["Continued..2"],
        ["MULA VALLEY AGENCY", "Page 2"],
        ["ITEM_NAME", "CLSTK"],
        ["PAN 40", 0],
    ],
    "groups above quantity and value": [
        ["ITEM DESCRIPTION", "OPENING", "", "ISSUE", "", "CLOSING", ""],
        ["", "VALUE", "QTY.", "VALUE", "QTY.", "VALUE", "QTY."],
        ["DOLO 650", 0, 0, 0, 0, 0, 8],
        ["PAN 40", 550, 5, 550, 5, 1, 0],
    ],
    "labels split over two rows": [
        ["Item", "Item", "Opening", "Closing"],
        ["Code", "Name", "Stock", "Stock"],
        ["DOL01", "DOLO 650", 0, 8],
        ["PAN01", "PAN 40", 5, 0],
    ],
    "item label on the lower row": [
        ["", "Sales", "", "Balance"],
        ["Product", "Qty", "Free", "Qty", "Free"],
        ["DOLO 650", 0, 0, 8, 0],
        ["PAN 40", 5, 1, 0, 1],
    ],
    "accounting summary": [
        ["", "Mula Valley Pharma"],
        ["Particulars", "1-Apr-26 to 4-Jan-27"],
        ["", "Closing Balance"],
        ["", "Quantity", "Rate", "Value"],
        ["Micro Labs Ltd", "1,200 Nos", "", 25800],
        ["DOLO 650", "1,200 Nos", 21.5, 25800],
        ["PAN 40", "(-)5 Nos", 110, -550],
        ["Grand Total", "", "", 25250],
    ],
    "other quantities before the stock": [
        ["Item", "Supplier Name", "Description", "Min Stock", "Qty", "Stock Value", "Cl. Stock"],
        ["P1", "Parvati Drug House", "DOLO 650", 0, 0, 0, 8],
        ["P2", "Parvati Drug House", "PAN 40", 5, 5, 5, 0],
    ],
    "unknown item label": [["Sr", "Dawa", "Qty"], [1, "DOLO 650", 8], [2, "PAN 40", 0]],
    "no header": [[1, "DOLO 650", 8], [2, "PAN 40", 0]],
}


def read_stock(rows):
    items = read_report_items(build_csv(rows))
    return [(item.description.text, item.is_in_stock) for item in items]


@pytest.mark.parametrize("layout", LAYOUTS)
def test_only_item_rows_are_read(layout):
    assert read_stock(LAYOUTS[layout]) == [("DOLO 650", True), ("PAN 40", False)]


@pytest.mark.parametrize("header_rows", [[], [["Item Name"]], [["Stock list"], ["PRODUCTS"]]])
def test_every_name_of_single_column_is_read(header_rows):
    names = ["THYRONORM", "DOLO 650", "ALKOF TOTAL", "TOTAL FORTE TAB", "PAN 40 ALKEM LABS"]

    stock = read_stock([*header_rows, *([name] for name in names)])

    assert stock == [(name, True) for name in names]


def test_name_that_resembles_label_is_not_header():
    names = ["DOLO 650", "BAL 100", "CL-10", "PAN 40"]

    assert read_stock([[name] for name in names]) == [(name, True) for name in names]


def test_row_numbers_count_title_and_blank_rows():
    rows = [["Stock report"], [], ["Item", "Qty"], ["DOLO 650", 1], [], ["PAN 40", 1]]

    assert [item.row_number for item in read_report_items(build_csv(rows))] == [4, 6]


def test_empty_quantity_column_is_ignored():
    assert read_stock([["Item", "Qty", "MRP"], ["DOLO 650", "", 30]]) == [("DOLO 650", True)]


def test_medicine_with_blank_quantity_is_not_heading():
    rows = [["Item", "Qty"], ["DOLO 650", 4], ["PAN 40 TAB", ""]]

    assert read_stock(rows) == [("DOLO 650", True), ("PAN 40 TAB", False)]


def test_strength_column_completes_name():
    rows = [["Medicine", "Strength"], ["Thyronorm", "50 mcg"], ["Dolo 650", "650mg"]]

    assert read_stock(rows) == [("Thyronorm 50 mcg", True), ("Dolo 650", True)]


def test_several_numeric_columns_need_header():
    with pytest.raises(SpreadsheetError, match="which column holds the stock"):
        read_stock([["DOLO 650", 30, 0], ["PAN 40", 155, 12]])


@pytest.mark.parametrize(
    "rows",
    [[["Item", "Qty"]], [[1], [2]], [["Code", "Qty", "Company"], ["P1", 4, "Konark Lifecare"]]],
)
def test_file_without_names_is_refused(rows):
    with pytest.raises(SpreadsheetError, match="no item names"):
        read_stock(rows)


@pytest.mark.parametrize(
    "cell", ["0", "-11", "0.00", "0,00", "0:0", "0 PCS", "(5)", "5-", "\u22123", "-", "", "Nil"]
)
def test_zero_or_negative_quantity_is_out_of_stock(cell):
    assert not is_in_stock(cell)


@pytest.mark.parametrize("cell", ["1", "0.5", "1,20,000", "0:5", "10+2", "12-4", "7 Strips", "Yes"])
def test_positive_quantity_is_in_stock(cell):
    assert is_in_stock(cell)
