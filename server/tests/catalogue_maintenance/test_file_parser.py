import pytest

from dawakosh.catalogue_maintenance.file_parser import CatalogueFileParser
from dawakosh.core.spreadsheets import (
    MEGABYTE,
    SpreadsheetError,
    SpreadsheetLimits,
    SpreadsheetTooLargeError,
)
from tests.factories.spreadsheets import build_csv, build_xls, build_xlsx

HEADER = ["name", "company", "pack", "mrp", "composition"]
PANTAVEL = ["Pantavel 40", "Nilgiri Remedies", "strip of 10 tablets", 134.2, "Pantoprazole 40 mg"]
THYROVELA = ["Thyrovela 50", "Tapti Labs", "bottle of 100 tablets", 118, "Thyroxine 50 µg"]
TABLE = [HEADER, PANTAVEL, THYROVELA]


def parse_rows(content):
    return list(CatalogueFileParser(content).valid_rows)


def parse_errors(rows):
    parser = CatalogueFileParser(build_csv(rows))
    list(parser.valid_rows)
    return [(error.row_number, error.message) for error in parser.errors]


def test_csv_as_excel_saves_it_equals_clean_file():
    upper_case_header = [cell.upper() for cell in HEADER]
    rows = [["Price list, January"], [], upper_case_header, PANTAVEL, [""] * 5, THYROVELA]

    content = build_csv(rows, delimiter=";", encoding="utf-8-sig")

    assert parse_rows(content) == parse_rows(build_csv(TABLE))


@pytest.mark.parametrize("build_workbook", [build_xlsx, build_xls])
def test_workbook_equals_csv(build_workbook):
    assert parse_rows(build_workbook(TABLE)) == parse_rows(build_csv(TABLE))


def test_header_synonyms_equal_standard_header():
    header = ["Product Name", "manufacturer_name", "Packing", "M.R.P. (Rs)", "Salt Composition"]

    assert parse_rows(build_csv([header, PANTAVEL, THYROVELA])) == parse_rows(build_csv(TABLE))


def test_windows_1252_micro_sign_means_micrograms():
    [row] = parse_rows(build_csv([HEADER, THYROVELA], encoding="cp1252"))

    assert row.description.composition == "Thyroxine 50 mcg"


def test_mrp_column_outranks_price_column():
    [row] = parse_rows(build_csv([["price", *HEADER], [90, *PANTAVEL]]))

    assert row.details.mrp_paise == 13420


@pytest.mark.parametrize(
    "salt_headers", [["composition1", "composition2"], ["Salt", "Salt 2"], ["Salt", "Salt.1"]]
)
def test_row_that_fills_last_salt_column_has_no_key(salt_headers):
    rows = [
        [*HEADER[:4], *salt_headers],
        ["Aclovane", "Tapti Labs", "10's", 40, "Aceclofenac (100mg)", ""],
        ["Aclovane-SP", "Tapti Labs", "10's", 90, "Aceclofenac (100mg)", "Paracetamol (325mg)"],
    ]

    keys = [row.description.composition_key for row in parse_rows(build_csv(rows))]

    assert keys == ["aceclofenac:100mg", None]


def test_composition_column_outranks_salt_columns():
    rows = [[*HEADER, "salt1", "salt2"], [*PANTAVEL, "A 1 mg", "B 2 mg"]]

    [row] = parse_rows(build_csv(rows))

    assert row.description.composition_key == "pantoprazole:40mg"


def test_discontinued_medicine_is_inactive():
    [row] = parse_rows(build_csv([[*HEADER, "Is_discontinued"], [*PANTAVEL, "TRUE"]]))

    assert row.optional_values.active is False


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("name", "", "name is empty."),
        ("mrp", "free", "mrp 'free' must be an amount in rupees, such as 134.20."),
        ("schedule", "Z", "schedule 'Z' must be G, H, H1, X or none."),
        ("active", "maybe", "active 'maybe' must be true or false."),
        ("rank", "1.5", "rank '1.5' must be a whole number from 0 to 1000000000."),
        ("pack", "x" * 101, f"pack '{'x' * 60}' must be at most 100 characters."),
    ],
)
def test_invalid_cell_is_reported_with_its_row_number(field, value, expected_message):
    cells = dict(zip(HEADER, PANTAVEL, strict=True)) | {field: value}

    errors = parse_errors([["Price list"], cells.keys(), [], cells.values()])

    assert errors == [(4, expected_message)]


def test_cell_beyond_header_is_a_row_error():
    [(_, message)] = parse_errors([HEADER, THYROVELA, [*PANTAVEL, "Domperidone 30 mg"]])

    assert "6 cells, but the header has 5" in message


def test_repeated_header_is_not_an_error():
    assert parse_errors([HEADER, PANTAVEL, HEADER, THYROVELA]) == []


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([], "No column was found for: name, company"),
        ([HEADER[:3], PANTAVEL[:3]], "No column was found for: mrp, composition"),
        ([[*HEADER, "MRP"], [*PANTAVEL, 5]], "'mrp' more than once"),
        ([HEADER], "no medicines"),
    ],
)
def test_unusable_file_names_the_cause(rows, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        parse_rows(build_csv(rows))


def test_accepts_file_at_row_limit():
    parser = CatalogueFileParser(build_csv([["Title"], *TABLE]), SpreadsheetLimits(MEGABYTE, 2))

    assert len(list(parser.valid_rows)) == 2


def test_refuses_file_over_row_limit_before_parsing_rows():
    with pytest.raises(SpreadsheetTooLargeError):
        CatalogueFileParser(build_csv(TABLE), SpreadsheetLimits(MEGABYTE, max_rows=1))
