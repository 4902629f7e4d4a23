import pytest
from hypothesis import given, strategies

from dawakosh.stock_import.name_rules import do_words_agree
from dawakosh.stock_import.prefilter import can_words_agree, extract_required_prefix
from dawakosh.stock_import.terms import extract_name_terms
from tests.stock_import.candidates import build_candidate

NAME_PARTS = ["M", "XL", "SR", "S.R", "Plus", "Jr", "Duo", "IV", "Soft", "Tablet", "40mg", "E/D"]


@pytest.mark.parametrize("name", ["Telma H Tablet", "Telma-CT 40 Tablet", "Telma G2 Tablet"])
def test_other_variant_is_rejected(name):
    assert not can_words_agree(extract_name_terms("TELMA AM 40 TAB"), build_candidate(name))


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("TELMA H AM", "Telma AM H Tablet"),
        ("TELMA AMH", "Telma-AM H Tablet"),
        ("ZERODOLSP", "Zerodol SP Tablet"),
        ("METVEL 25", "Metvel XL 25 Tablet XL"),
        ("METVEL 25", "Metvel SR 25 Tablet S.R"),
        ("MOXEL JUNIOR", "Moxel Jr Syrup"),
        ("DIGEL", "Digel Mint Syrup"),
        ("KETOVEL", "Ketovel Anti Dandruff Shampoo"),
        ("ACNEVEL", "Acnevel Face Wash"),
        ("PANTAVEL", "Pantavel IV Injection"),
    ],
)
def test_candidate_with_agreeing_words_is_accepted(text, name):
    row, candidate = extract_name_terms(text), build_candidate(name)

    assert do_words_agree(row, candidate)
    assert can_words_agree(row, candidate)


@given(
    strategies.lists(
        strategies.tuples(strategies.sampled_from(" -+("), strategies.sampled_from(NAME_PARTS))
    )
)
def test_prefix_equals_first_two_required_words(parts):
    name = "Telma" + "".join(separator + part for separator, part in parts)

    assert extract_required_prefix(name) in ("", "".join(build_candidate(name).required_words[:2]))
