"""Derives the stored description of a medicine from the text that an operator supplies."""

from typing import NamedTuple

from dawakosh.catalogue.compositions import derive_composition_key, parse_composition
from dawakosh.catalogue.form_keys import classify_form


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
    form_class = classify_form(name, pack, form or "", parsed_composition.salt_names)
    return MedicineDescription(
        name=name,
        name_lower=fold_identity_text(name),
        pack=pack,
        pack_lower=fold_identity_text(pack),
        form=form_class.form,
        form_label=form or "",
        form_key=form_class.key,
        strength=strength or parsed_composition.strength,
        composition=parsed_composition.text,
        composition_key=derive_composition_key(name, parsed_composition),
        salt_names=list(parsed_composition.salt_names),
    )


def fold_identity_text(text: str) -> str:
    """Names and packs that differ only in letter case or spacing identify the same row."""
    return " ".join(text.lower().split())
