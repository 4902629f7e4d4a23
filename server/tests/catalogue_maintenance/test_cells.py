from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawakosh.catalogue.models import MAX_MRP_PAISE
from dawakosh.catalogue_maintenance.cells import (
    InvalidRowError,
    parse_boolean,
    parse_mrp_paise,
    parse_rank,
    parse_schedule,
)


@pytest.mark.parametrize(
    ("cell", "expected_paise"),
    [
        ("134.2", 13420),
        ("₹1,234.50", 123450),
        ("Rs. 60", 6000),
        ("Rs.60/-", 6000),
        ("60 INR", 6000),
        ("? 60.00", 6000),
        ("4,36,000", 43600000),
        ("134,20", 13420),
        ("1.234,50", 123450),
        ("19.99", 1999),
        ("33.3333", 3333),
    ],
)
def test_parses_mrp(cell, expected_paise):
    assert parse_mrp_paise(cell) == expected_paise


@pytest.mark.parametrize(
    "cell", ["0", "", "0.0001", "-5", "(5)", "free", "1e3", "NaN", "$5", "10 20", "9" * 40]
)
def test_rejects_invalid_mrp(cell):
    with pytest.raises(InvalidRowError, match="mrp"):
        parse_mrp_paise(cell)


@given(st.integers(1, MAX_MRP_PAISE), st.sampled_from(["{}.{:02}", "₹{:,}.{:02}", "{},{:02}"]))
def test_formatted_mrp_parses_to_exact_paise(paise, template):
    assert parse_mrp_paise(template.format(*divmod(paise, 100))) == paise


@given(st.text() | st.text(alphabet="019,. ₹"))
def test_arbitrary_mrp_is_in_range_or_a_row_error(cell):
    with suppress(InvalidRowError):
        assert 0 < parse_mrp_paise(cell) <= MAX_MRP_PAISE


@pytest.mark.parametrize(
    ("cell", "expected"), [("h", "H"), ("Schedule H-1", "H1"), ("Sch. X", "X"), ("OTC", None)]
)
def test_parses_schedule(cell, expected):
    assert parse_schedule(cell) == expected


@pytest.mark.parametrize(("cell", "expected"), [("TRUE", True), ("no", False), ("", None)])
def test_parses_boolean(cell, expected):
    assert parse_boolean("active", cell) is expected


@pytest.mark.parametrize(("cell", "expected"), [("7", 7), ("1,200.0", 1200), ("N/A", None)])
def test_parses_rank(cell, expected):
    assert parse_rank(cell) == expected
