from string import ascii_lowercase

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawakosh.search.keys import build_lookup_variants, build_stored_variants
from dawakosh.search.spelling import compute_brand_costs, compute_edit_cost


def generate_words(min_length):
    return st.text(ascii_lowercase, min_size=min_length, max_size=14)


@st.composite
def generate_misspellings(draw, word):
    """Delete, insert, replace or transpose one letter of `word`."""
    index = draw(st.integers(0, len(word) - 1))
    letter = draw(st.sampled_from(ascii_lowercase))
    tail = word[index:]
    edited_tails = [tail[1:], letter + tail, letter + tail[1:], tail[1::-1] + tail[2:]]
    return word[:index] + draw(st.sampled_from(edited_tails))


@given(generate_words(min_length=4), st.data())
def test_brand_one_edit_away_shares_a_variant(brand, data):
    typed = data.draw(generate_misspellings(brand))

    assert build_lookup_variants(typed) & build_stored_variants(brand)


@given(generate_words(min_length=7), st.data())
def test_long_brand_two_edits_away_shares_a_variant(brand, data):
    typed = data.draw(generate_misspellings(brand).flatmap(generate_misspellings))

    assert build_lookup_variants(typed) & build_stored_variants(brand)


@given(generate_words(min_length=5), generate_words(min_length=1), st.data())
def test_misspelt_prefix_reaches_its_brand(prefix, suffix, data):
    brand = prefix + suffix
    typed = data.draw(generate_misspellings(prefix))

    assert build_lookup_variants(typed) & build_stored_variants(brand)
    assert brand in compute_brand_costs(typed, [brand], is_last_word=True)


@pytest.mark.parametrize("typed", ["calpl", "calplo", "kalpol", "cslpol", "callpol", "calpole"])
def test_frequent_mistake_costs_less_than_an_unrelated_letter(typed):
    assert compute_edit_cost(typed, "calpol", 1) < compute_edit_cost("calbol", "calpol", 1)


def test_short_word_tolerates_one_edit_only():
    assert set(compute_brand_costs("dalo", ["dolo", "dola"], is_last_word=False)) == {"dolo"}
