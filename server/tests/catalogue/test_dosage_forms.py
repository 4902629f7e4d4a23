import pytest

from dawakosh.catalogue.dosage_forms import are_forms_related, find_dosage_form


@pytest.mark.parametrize(
    ("text", "expected_form"),
    [
        ("strip of 10 tablet sr", "tablet"),
        ("SYP.", "syrup"),
        ("10 soft gelatin capsules", "capsule"),
        ("Powder for Injection", "injection"),
        ("Powder for Oral Suspension", "suspension"),
        ("Syrup for children", "syrup"),
        ("bottle of 100 ml Mouth Wash", "mouthwash"),
        ("GEL 20GM OINT", "gel"),
        ("packet of 1 unit", ""),
    ],
)
def test_finds_canonical_form(text, expected_form):
    assert find_dosage_form(text) == expected_form


def test_syrup_is_related_to_suspension_but_not_to_injection():
    assert are_forms_related("syrup", "suspension")
    assert not are_forms_related("syrup", "injection")
