"""Derives the key that separates "same form" substitutes from "other forms".

Every doubt splits a group: a medicine wrongly listed under other forms costs one tap, while one
wrongly listed under the same form is a dispensing risk.
"""

import re
from collections.abc import Sequence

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

WORD = re.compile(r"[a-z]+")


def derive_form_key(*, form: str, name: str, label: str, salt_names: Sequence[str]) -> str:
    """Return the form with its route and release type: `drops eye`, `tablet modified`.

    `label` is the pack label and the form as the source wrote them.
    """
    # The first word is the brand, which may itself be "CR" or "Eye".
    name_words = set(WORD.findall(name.lower())[1:])
    label_words = set(WORD.findall(label.lower()))
    words = {form, *name_words, *label_words}
    qualifiers = {QUALIFIER_BY_WORD.get(word.removesuffix("s"), "") for word in words}
    qualifiers.add(_derive_release_type(name_words, label_words, salt_names))
    if form in ORAL_FORMS:
        qualifiers.discard("oral")
    return " ".join([form, *sorted(qualifiers - {"", form})])


def _derive_release_type(
    name_words: set[str], label_words: set[str], salt_names: Sequence[str]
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
