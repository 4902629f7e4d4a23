import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawakosh.catalogue.compositions import (
    count_name_strengths,
    derive_composition_key,
    parse_composition,
)

SALT_NAMES = st.sampled_from(["Paracetamol", "Clavulanic Acid", "Vitamin B12", "S-Amlodipine"])
MILLIGRAMS = st.decimals(min_value="0.01", max_value=5000, places=2)
SALTS = st.lists(st.tuples(SALT_NAMES, MILLIGRAMS), min_size=1, max_size=6)


def format_salts(salts):
    return " + ".join(f"{name} {milligrams} mg" for name, milligrams in salts)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("A 500mg + B 125 mg", "b (125MG)+a (0.5 g)"),
        ("Thyroxine 50 µg", "Thyroxine (50mcg)"),
        ("Thyroxine 50 µg".upper(), "Thyroxine 0.05 mg"),
        ("Amoxycillin  (500mg)", "Amoxicillin 500 mg"),
        ("Frusemide 40 mg", "Furosemide 40.0 mg"),
        ("Cephalexin 1 gm", "Cefalexin 1,000 mg"),
        ("Paracetamol/Acetaminophen (500mg)", "Paracetamol I.P. 500 mg"),
        ("Levo-carnitine (500mg)", "Levocarnitine 500mg"),
        ("Vitamin D3 60,000 I.U.", "Vitamin D3 (60000iu)"),
        ("Ambroxol 30 mg per 5 ml", "Ambroxol (30mg/5ml)"),
        ("Ondansetron 2mg/1ml", "Ondansetron 2 mg/ml"),
        ("A 5 mg, B 10 mg and C 1 mg", "A 5 mg / B 10 mg; C 1 mg"),
        ("Lactobacillus (60Million spores)", "Lactobacillus 60 million Spores"),
    ],
)
def test_spellings_of_one_composition_have_equal_keys(first, second):
    assert parse_composition(first).key is not None
    assert parse_composition(first).key == parse_composition(second).key


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("A 500mg + B 125 mg", "A 500mg + B 125 mg + C 15 mg"),
        ("A 500mg + B 125 mg", "A 125mg + B 500 mg"),
        ("Doxorubicin (Liposomal) (20mg)", "Doxorubicin (20mg)"),
        ("Ambroxol 30mg/5ml", "Ambroxol 30mg"),
        ("Clotrimazole 1% w/w", "Clotrimazole 1% w/v"),
        ("Methotrexate 2.5 mg", "Methotrexate 25 mg"),
        ("Thyroxine 50 µg", "Thyroxine 50 g"),
        ("Thyroxine (50 ?g)", "Thyroxine (50 g)"),
        ("Enoxaparin 40mg/0.4ml", "Enoxaparin 60mg/0.6ml"),
        ("Metoprolol Succinate 50 mg", "Metoprolol Tartrate 50 mg"),
        ("S-Amlodipine 5 mg", "Amlodipine 5 mg"),
        ("Vitamin B1 25 mg", "Vitamin B12 5 mg"),
    ],
)
def test_different_compositions_have_different_keys(first, second):
    keys = {parse_composition(first).key, parse_composition(second).key}

    assert len(keys - {None}) == 2


@pytest.mark.parametrize(
    "text",
    [
        "",
        "500 mg",
        "Paracetamol",
        "Paracetamol 500",
        "Paracetamol (500)",
        "Paracetamol (0mg)",
        "Methotrexate 2,5 mg",
        "Alprazolam (0.5mg) + Melatonin (NA)",
        "Paracetamol, Caffeine 30 mg",
        "Ramipril (2.5mg) Amlodipine (5mg)",
        "Amoxicillin/Clavulanate 500mg/125mg",
        "Amoxicillin/Clavulanate (500mg/125mg)",
    ],
)
def test_composition_without_one_strength_per_salt_has_no_key(text):
    assert parse_composition(text).key is None


def test_display_text_keeps_source_order_and_qualifier():
    composition = parse_composition("Doxorubicin (Liposomal) (20mg) +  Ambroxol (30MG/5ML)")

    assert composition.text == "Doxorubicin (Liposomal) 20 mg + Ambroxol 30 mg/5 ml"
    assert composition.strength == "20 mg + 30 mg/5 ml"
    assert composition.salt_names == ("Doxorubicin (Liposomal)", "Ambroxol")


@pytest.mark.parametrize(
    ("name", "expected_count"),
    [
        ("Aclovane-P Tablet", 0),
        ("Pantavel 40 Tablet", 1),
        ("Calcivela D3 60K Capsule", 1),
        ("Moxavane 125mg/5ml Syrup", 1),
        ("Anxoniq 1mg 1mg Tablet", 1),
        ("Clavaniq 500 mg/125 mg Tablet", 2),
        ("Clavaniq 200mg/28.5mg/5ml Syrup", 2),
        ("Sartavel 40mg AM 5mg", 2),
        ("Glimora Trio 2/500/0.2", 3),
    ],
)
def test_counts_strengths_in_name(name, expected_count):
    assert count_name_strengths(name) == expected_count


def test_name_with_more_strengths_than_salts_has_no_key():
    composition = parse_composition("Glimepiride 2 mg + Metformin 500 mg")

    assert derive_composition_key("Glimora Trio 2mg/500mg/0.2mg", composition) is None
    assert derive_composition_key("Glimora 2mg/500mg", composition) == composition.key


@given(SALTS)
def test_key_ignores_order_case_spacing_and_mass_unit(salts):
    respelled = "+".join(f"{name.upper()}  ({mg * 1000}MCG)" for name, mg in reversed(salts))

    assert parse_composition(respelled).key == parse_composition(format_salts(salts)).key


@given(SALTS, SALTS)
def test_keys_are_equal_only_for_equal_salts(first, second):
    first_key = parse_composition(format_salts(first)).key
    second_key = parse_composition(format_salts(second)).key

    assert (first_key == second_key) == (sorted(first) == sorted(second))


@given(SALTS)
def test_display_text_parses_to_same_composition(salts):
    composition = parse_composition(format_salts(salts))

    assert parse_composition(composition.text) == composition


@given(st.text() | st.text(alphabet="ab 015.,/%()+mgl"))
def test_arbitrary_text_has_key_only_with_a_digit(text):
    assert parse_composition(text).key is None or any(map(str.isdigit, text))


@pytest.mark.parametrize(
    "salt", ["Amphotericin B", "Amphotericin", "Doxorubicin HCl IP", "Paclitaxel"]
)
def test_unstated_formulation_has_no_key(salt):
    assert derive_composition_key("Amphovel", parse_composition(f"{salt} 50 mg")) is None


def test_stated_formulation_has_key():
    composition = parse_composition("Amphotericin B (Liposomal) 50 mg")

    assert derive_composition_key("Amphovel", composition) == "amphotericinbliposomal:50mg"
