"""Derives a medicine's form, and the key that separates "same form" substitutes from the others.

Every doubt splits a group: a medicine wrongly listed under other forms costs one tap, while one
wrongly listed under the same form is a dispensing risk.
"""

import re
from functools import lru_cache
from typing import NamedTuple

from dawakosh.catalogue.dosage_forms import find_dosage_form

MODIFIED_RELEASE = "modified"
MODIFIED_RELEASE_WORDS = {
    *("sr", "er", "cr", "pr", "xl", "xr", "dsr", "lsr", "retard", "chrono", "depot"),
    *("sustained", "extended", "controlled", "prolonged", "modified"),
}
# In a single-salt brand these often mean modified release, but not always, so the medicine is
# grouped with neither release type. In a combination they abbreviate a salt (TR for tramadol).
UNCERTAIN_RELEASE = "uncertain"
UNCERTAIN_RELEASE_WORDS = {"tr", "la", "lar", "cd", "od"}
# With one of these salts, "MR" stands for muscle relaxant.
MUSCLE_RELAXANT = re.compile(
    "carisoprodol|chlorzoxazone|eperisone|metaxalone|methocarbamol|thiocolchicoside|tizanidine"
    "|tolperisone",
    re.IGNORECASE,
)

QUALIFIER_BY_WORD = {
    **dict.fromkeys(["eye", "ophthalmic", "opthalmic"], "eye"),
    **dict.fromkeys(["ear", "otic"], "ear"),
    **dict.fromkeys(["nasal", "intranasal"], "nasal"),
    **dict.fromkeys(["vaginal", "vt", "pessary"], "vaginal"),
    **dict.fromkeys(["oral", "mouth", "dental"], "oral"),
    **dict.fromkeys(["inhalation", "rotacap", "respicap", "transcap", "respule"], "inhaled"),
    **dict.fromkeys(["liposomal", "liposome", "lipid", "lip"], "lipid"),
    "kit": "kit",
    "rectal": "rectal",
    "sublingual": "sublingual",
}
# "Oral Suspension" equals "Suspension", whereas "Oral Gel" differs from "Gel".
ORAL_FORMS = {"tablet", "capsule", "syrup", "suspension", "sachet", "granules", "mouthwash"}

# When name and pack share one of these forms, it outranks an earlier word: "Soft Gel Capsule".
UNIT_DOSE_FORMS = {"tablet", "capsule", "injection"}

WORD = re.compile(r"[a-z]+")


class FormClass(NamedTuple):
    form: str
    key: str
    """The form with its route and release type: `drops eye`, `tablet modified`."""


def classify_form(name: str, pack: str, form_label: str, salt_names: tuple[str, ...]) -> FormClass:
    """`form_label` is the form as the source states it, or empty."""
    # The first word is the brand, which may itself be "CR" or "Amp".
    name_suffix = " ".join(WORD.findall(name.lower())[1:])
    return _classify_name_suffix(name_suffix, pack.lower(), form_label.lower(), salt_names)


# Without their brands, most rows of a catalogue repeat an earlier row.
@lru_cache(maxsize=32_768)
def _classify_name_suffix(
    name_suffix: str, pack: str, form_label: str, salt_names: tuple[str, ...]
) -> FormClass:
    form = find_dosage_form(form_label) or form_label or _derive_form(name_suffix, pack)
    name_words = set(name_suffix.split())
    label_words = set(WORD.findall(f"{pack} {form_label}"))
    words = {form, *name_words, *label_words}
    qualifiers = {QUALIFIER_BY_WORD.get(word.removesuffix("s"), "") for word in words}
    qualifiers.add(_derive_release_type(name_words, label_words, salt_names))
    if form in ORAL_FORMS:
        qualifiers.discard("oral")
    return FormClass(form, key=" ".join([form, *sorted(qualifiers - {"", form})]))


def _derive_form(name_suffix: str, pack: str) -> str:
    container, _, contents = pack.rpartition(" of ")
    contents_form = find_dosage_form(contents)
    if contents_form in UNIT_DOSE_FORMS and contents_form in name_suffix:
        return contents_form
    # The container comes last, because a "vial of 5 ml Eye Drop" is not an injection.
    return find_dosage_form(name_suffix) or contents_form or find_dosage_form(container)


def _derive_release_type(
    name_words: set[str], label_words: set[str], salt_names: tuple[str, ...]
) -> str:
    """Return "" for immediate release."""
    if (name_words | label_words) & MODIFIED_RELEASE_WORDS or "tr" in label_words:
        return MODIFIED_RELEASE
    is_single_salt = len(salt_names) == 1
    has_mr_marker = "mr" in label_words or (is_single_salt and "mr" in name_words)
    if has_mr_marker and not MUSCLE_RELAXANT.search(" ".join(salt_names)):
        return MODIFIED_RELEASE
    if is_single_salt and name_words & UNCERTAIN_RELEASE_WORDS:
        return UNCERTAIN_RELEASE
    return ""
