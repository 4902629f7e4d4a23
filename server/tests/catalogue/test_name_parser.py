import re
from decimal import Decimal
from string import ascii_lowercase

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawakosh.catalogue.dosage_forms import FORM_BY_SPELLING
from dawakosh.catalogue.name_parser import Quantity, parse_medicine_name

brands = st.text(ascii_lowercase, min_size=1, max_size=12)
doses = st.decimals(min_value="0.01", max_value=5000, places=2)
form_spellings = st.sampled_from(sorted(FORM_BY_SPELLING))
names = st.builds("{} {}mg {}".format, brands, doses, form_spellings)
pack_templates = st.sampled_from(
    ["{}'S", "{}S", "{}`s", "1X{}", "10*{}", "{} TAB", "{}ML", "({} ml)"]
)
fragments = st.sampled_from(
    [*"abx015./*+-'()[]% ", "mg", "ml", "tab", "for", "mouth wash", "™", "µ"]
)
arbitrary_texts = st.text() | st.lists(fragments).map("".join)


def format_quantities(quantities):
    return [f"{quantity.value}{quantity.unit}" for quantity in quantities]


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("Zerodol-SP Tablet", ("zerodol", "sp")),
        ("dolo650", ("dolo",)),
        ("PARACIP™ 500", ("paracip",)),
        ("Inderal LA 40 Tablet SR", ("inderal", "la", "sr")),
        ("Ciplox Eye/Ear Drops", ("ciplox",)),
        ("Kit Kat 100mg Tablet", ("kit", "kat")),
        ("Panderm + Cream", ("panderm", "plus")),
        ("Aspirin + Clopidogrel 75mg + 75mg", ("aspirin", "clopidogrel")),
        (
            "Zi\N{LATIN SMALL LIGATURE FI} Fort\N{LATIN SMALL LETTER E WITH ACUTE}",
            ("zifi", "forte"),
        ),
        ("CANDID CREAM (BIG", ("candid",)),
    ],
)
def test_words_are_brand_and_variants_only(text, expected_words):
    assert parse_medicine_name(text).words == expected_words


@pytest.mark.parametrize(
    ("text", "expected_strengths", "expected_pack_sizes"),
    [
        ("DOLO 650 TAB 15'S", ["650"], ["15"]),
        ("Folitrax 2.5", ["2.5"], []),
        ("Alprax .25 Tablet", ["0.25"], []),
        ("Telma H 40 mg/12.5mg", ["40mg", "12.5mg"], []),
        ("Mox 125mg/5ml SYP 60 ML", ["125mg"], ["60ml"]),
        ("Eltroxin 50 µg", ["50mcg"], []),
        ("Candid 1% w/w CREAM.20GM", ["1%"], ["20g"]),
        ("MONOCEF 1GM 1 VIAL", ["1g"], ["1"]),
        ("ATORVA 10 TAB", ["10"], []),
        ("ATORVA 20 10 TAB", ["20"], ["10"]),
        ("ATORVA-20 * 10 TAB", ["20"], ["10"]),
        ("ATORVA TAB 10X15", [], ["15"]),
        ("LANTUS 5X3ML 5X3ML", [], ["3ml"]),
    ],
)
def test_strengths_are_separated_from_pack_sizes(text, expected_strengths, expected_pack_sizes):
    name = parse_medicine_name(text)

    assert format_quantities(name.strengths) == expected_strengths
    assert format_quantities(name.pack_sizes) == expected_pack_sizes


def test_bracketed_text_is_only_a_note():
    name = parse_medicine_name("SERTA 50 (SERTRALINE TAB) [4412]")

    assert (name.words, name.form) == (("serta",), "")
    assert name.notes == ("sertraline", "tab", "4412")


@given(arbitrary_texts)
def test_any_text_gives_plain_non_empty_tokens(text):
    tokens = parse_medicine_name(text).tokens

    assert all(re.fullmatch(r"[a-z0-9.]+", token.text) for token in tokens)


@given(brands, doses, form_spellings)
def test_generated_name_is_split_into_its_parts(brand, dose, form_spelling):
    name = parse_medicine_name(f"{brand} {dose}mg {form_spelling}")

    assert name.words == (brand,)
    assert name.strengths == (Quantity(dose, "mg"),)
    assert name.form == FORM_BY_SPELLING[form_spelling]


@given(names)
def test_case_and_spacing_do_not_matter(text):
    respaced_text = "\t" + text.upper().replace(" ", " \N{NO-BREAK SPACE} ")

    assert parse_medicine_name(respaced_text) == parse_medicine_name(text)


@given(names, st.sampled_from("™®©"))
def test_trade_mark_signs_do_not_matter(text, sign):
    assert parse_medicine_name(text.replace(" ", f"{sign} ", 1)) == parse_medicine_name(text)


@given(names, pack_templates, st.integers(1, 500))
def test_pack_suffix_adds_only_a_pack_size(text, pack_template, size):
    plain = parse_medicine_name(text)

    packed = parse_medicine_name(f"{text} {pack_template.format(size)}")

    assert (packed.words, packed.strengths, packed.form) == (
        plain.words,
        plain.strengths,
        plain.form,
    )
    assert [pack_size.value for pack_size in packed.pack_sizes] == [size]


@given(brands, doses)
def test_number_token_keeps_its_value(brand, dose):
    _, number = parse_medicine_name(f"{brand} {dose}").tokens

    assert Decimal(number.text) == dose
