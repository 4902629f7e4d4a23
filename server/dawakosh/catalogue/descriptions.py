"""Derives the stored description of a medicine from the text that an operator supplies."""

from typing import NamedTuple

from dawakosh.catalogue.compositions import derive_composition_key, parse_composition
from dawakosh.catalogue.dosage_forms import find_dosage_form
from dawakosh.catalogue.form_keys import derive_form_key

# When name and pack share one of these forms, it outranks an earlier word: "Soft Gel Capsule".
UNIT_DOSE_FORMS = {"tablet", "capsule", "injection"}


class MedicineDescription(NamedTuple):
    """The `Medicine` columns that follow from name, pack, composition, form and strength."""

    name: str
    name_lower: str
    pack: str
    pack_lower: str
    form: str
    form_label: str
    form_key: str
    strength: str
    composition: str
    composition_key: str | None
    salt_names: list[str]


def describe_medicine(
    *, name: str, pack: str, composition: str, form: str | None, strength: str | None
) -> MedicineDescription:
    """An empty `form` or `strength` is derived."""
    parsed_composition = parse_composition(composition)
    salt_names = list(parsed_composition.salt_names)
    form_label = form or ""
    dosage_form = find_dosage_form(form_label) or form_label.lower() or _derive_form(name, pack)
    return MedicineDescription(
        name=name,
        name_lower=fold_identity_text(name),
        pack=pack,
        pack_lower=fold_identity_text(pack),
        form=dosage_form,
        form_label=form_label,
        form_key=derive_form_key(
            form=dosage_form, name=name, label=f"{pack} {form_label}", salt_names=salt_names
        ),
        strength=strength or parsed_composition.strength,
        composition=parsed_composition.text,
        composition_key=derive_composition_key(name, parsed_composition),
        salt_names=salt_names,
    )


def fold_identity_text(text: str) -> str:
    """Names and packs that differ only in letter case or spacing identify the same row."""
    return " ".join(text.lower().split())


def _derive_form(name: str, pack: str) -> str:
    # The container is consulted last, because a "vial of 5 ml Eye Drop" is not an injection.
    container, _, contents = pack.lower().rpartition(" of ")
    contents_form = find_dosage_form(contents)
    if contents_form in UNIT_DOSE_FORMS and contents_form in name.lower():
        return contents_form
    _brand, _, name_suffix = name.partition(" ")
    return find_dosage_form(name_suffix) or contents_form or find_dosage_form(container)
