import pytest

from dawakosh.stock_import.report import ItemDescription
from dawakosh.stock_import.terms import extract_name_terms, extract_row_terms


@pytest.mark.parametrize(
    ("name", "expected_brand"),
    [("Pan D Capsule", "pan"), ("Q Press H Tablet", "qpress"), ("Caf\u00e9ine Tablet", "cafeine")],
)
def test_brand_is_extracted(name, expected_brand):
    assert extract_name_terms(name).brand == expected_brand


def test_row_cells_do_not_affect_name_with_same_suffix():
    extract_row_terms(ItemDescription("DOLO 650", pack="15 TAB", company="Nilgiri Remedies"))

    terms = extract_name_terms("CALPOL 650")

    assert (terms.form, terms.pack_sizes, terms.company_word) == ("", (), "")
