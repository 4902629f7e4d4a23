from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawakosh.catalogue.packs import PackSize, parse_pack_size


@pytest.mark.parametrize(
    ("pack", "form", "quantity", "unit"),
    [
        ("strip of 10 tablets", "tablet", "10", "tablet"),
        ("strip of 15 capsule sr", "capsule", "15", "capsule"),
        ("strip of 4 soft gelatin capsules", "capsule", "4", "capsule"),
        ("15'S", "tablet", "15", "tablet"),
        ("1x10", "tablet", "10", "tablet"),
        ("1 strip of 10 tablets", "tablet", "10", "tablet"),
        ("bottle of 100 ml Syrup", "syrup", "100", "ml"),
        ("0.5ML", "injection", "0.5", "ml"),
    ],
)
def test_parses_pack_size(pack, form, quantity, unit):
    assert parse_pack_size(pack, form) == PackSize(Decimal(quantity), unit)


@pytest.mark.parametrize(
    ("pack", "form"),
    [
        ("vial of 1 Injection", "injection"),
        ("tube of 15 gm Cream", "cream"),
        ("10 x 10 tablets", "tablet"),
        ("5 ampoules of 2 ml", "injection"),
        ("box of 10 strips", "tablet"),
        ("strip of 500 mg Tablet", "tablet"),
        ("strip of 0 tablets", "tablet"),
        ("strip", "tablet"),
    ],
)
def test_ambiguous_or_uncounted_pack_has_no_size(pack, form):
    assert parse_pack_size(pack, form) is None


def test_unit_price_rounds_half_up():
    assert PackSize(Decimal(10), "tablet").calculate_unit_price(1025) == 103


@given(st.text() | st.text(alphabet="01. xml"))
def test_parsed_quantity_is_positive(pack):
    pack_size = parse_pack_size(pack, "tablet")

    assert pack_size is None or pack_size.quantity > 0
