import pytest

from dawakosh.catalogue.form_keys import classify_form

TABLETS = "strip of 10 tablets"
BOTTLE = "bottle of 10 ml"


@pytest.mark.parametrize(
    ("name", "pack", "form_label", "expected_key"),
    [
        ("Pantavel 40", TABLETS, "", "tablet"),
        ("Pantavel 40", "10's", "TABS", "tablet"),
        ("Pantavel IV", "vial of 1 Powder for Injection", "", "injection"),
        ("Pantavel IV", "vial of 10 ml", "", "injection"),
        ("Amp 500", "strip of 10 capsules", "", "capsule"),
        ("Calcivela Soft Gel Capsule", "strip of 4 capsules", "", "capsule"),
        ("Cipraniq", "vial of 5 ml Eye Drop", "", "drops eye"),
        ("Cipraniq Ear Drops", BOTTLE, "", "drops ear"),
        ("Cipraniq", BOTTLE, "Nasal Drops", "drops nasal"),
        ("Clotrivela Vaginal Tablet", TABLETS, "", "tablet vaginal"),
        ("Clotrivela Oral Gel", "tube of 10 gm", "", "gel oral"),
        ("Febrivel Oral Suspension", BOTTLE, "", "suspension"),
        ("Amphovela Liposomal Injection", "1 vial", "", "injection lipid"),
        ("Funganiq", BOTTLE, "Nail Lacquer", "nail lacquer"),
        ("Funganiq", BOTTLE, "", ""),
    ],
)
def test_derives_form_and_route(name, pack, form_label, expected_key):
    assert classify_form(name, pack, form_label, ("Salt",)).key == expected_key


@pytest.mark.parametrize("marker", ["SR", "ER", "CR", "PR", "XL", "SR500", "Extended Release"])
def test_release_marker_means_modified_release(marker):
    assert classify_form(f"Metvanta-{marker}", TABLETS, "", ("Metformin",)).key == "tablet modified"


@pytest.mark.parametrize(
    ("name", "pack", "salt_names", "expected_key"),
    [
        ("Aclovane-MR", TABLETS, ("Aceclofenac", "Tizanidine"), "tablet"),
        ("Aclovane Tablet MR", "strip of 10 tablet mr", ("Aceclofenac", "Chlorzoxazone"), "tablet"),
        ("Glizanta MR 60", TABLETS, ("Gliclazide",), "tablet modified"),
        ("Tamsovel D", "strip of 10 tablet mr", ("Tamsulosin", "Dutasteride"), "tablet modified"),
        ("Propavel LA 40", TABLETS, ("Propranolol",), "tablet uncertain"),
        ("Febrivel TR", TABLETS, ("Paracetamol", "Tramadol"), "tablet"),
    ],
)
def test_ambiguous_release_marker_depends_on_salts(name, pack, salt_names, expected_key):
    assert classify_form(name, pack, "", salt_names).key == expected_key
