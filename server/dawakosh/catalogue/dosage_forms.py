"""Dosage forms, their trade abbreviations, and the other words that recur in medicine names."""

import re

# Canonical form -> its other spellings. "cr" is absent because it also means controlled release.
_SPELLINGS_BY_FORM = {
    "tablet": ("tablets", "tab", "tabs", "tabl", "tbl", "caplet", "caplets", "tabcaps"),
    "capsule": ("capsules", "cap", "caps", "softgel", "softgels", "softule", "softules"),
    "lozenge": ("lozenges", "loz", "pastille", "pastilles"),
    "injection": (
        *("injections", "inj", "injn", "vaccine", "vial", "vials", "vail", "pfs"),
        *("ampoule", "ampoules", "amp", "amps", "ampl", "penfill", "cartridge"),
        "prefilled syringe",
    ),
    "infusion": ("infusions", "inf"),
    "syrup": ("syrups", "syp", "syr", "syrp", "expectorant", "linctus", "elixir"),
    "suspension": ("suspensions", "susp", "suspn", "sus"),
    "solution": ("solutions", "sol", "soln"),
    "liquid": ("liq",),
    "emulsion": (),
    "drops": ("drop", "drp", "drps"),
    "cream": ("creams", "crm", "crem"),
    "ointment": ("ointments", "oint", "oin", "ont"),
    "gel": ("gels", "jelly", "emulgel"),
    "lotion": ("lotions", "lot", "lotn"),
    "paste": ("toothpaste",),
    "paint": (),
    "soap": ("soaps",),
    "shampoo": ("shmp",),
    "scrub": (),
    "face wash": ("facewash",),
    "mouthwash": ("mouth wash", "gargle", "gargles"),
    "powder": ("powders", "pow", "powd", "pwd", "pdr"),
    "granules": ("granule",),
    "sachet": ("sachets", "sach"),
    "spray": ("sprays",),
    "inhaler": ("inhalers", "inh", "transhaler"),
    "rotacap": ("rotacaps", "respicap", "respicaps", "transcaps", "octacap", "octacaps"),
    "respule": ("respules", "resp", "transpules"),
    "suppository": ("suppositories", "supp"),
    "pessary": ("pessaries",),
    "patch": ("patches",),
    "kit": ("kits", "combikit", "combipack"),
}

FORM_BY_SPELLING = {
    spelling: form
    for form, spellings in _SPELLINGS_BY_FORM.items()
    for spelling in (form, *spellings)
}

_FORM_PHRASES = "|".join(re.escape(spelling) for spelling in FORM_BY_SPELLING if " " in spelling)
# One lower-case word, or a form that is spelt as two.
WORD_PATTERN = re.compile(rf"(?:{_FORM_PHRASES})\b|[a-z]+")

# Spellings that say more than their canonical form: not every injection is a vaccine.
SPECIFIC_FORM_SPELLINGS = frozenset({"vaccine", "penfill", "cartridge", "expectorant", "gargle"})

# Words that narrow a form: "Eye Drop", "Dry Syrup", "Powder for Injection".
FORM_QUALIFIERS = frozenset(
    {"oral", "eye", "ear", "nasal", "ophthalmic", "opthalmic", "dental", "mouth", "topical"}
    | {"vaginal", "rectal", "transdermal", "sublingual", "inhalation", "dry", "dusting", "soft"}
    | {"gelatin", "chewable", "effervescent", "for"}
)

# Flavour, marketing and pharmacopoeia words, which the trade leaves out of a name.
DESCRIPTIVE_WORDS = frozenset(
    {"orange", "mango", "mint", "peppermint", "strawberry", "raspberry", "pineapple", "lemon"}
    | {"banana", "cherry", "vanilla", "chocolate", "cola", "saunf", "mix", "mixed", "fruit"}
    | {"flavour", "flavor", "delicious", "juicy", "sugar", "free", "medicated", "ip", "bp", "usp"}
)

# Forms whose names billing software uses for one another.
_RELATED_FORM_GROUPS = (
    {"tablet", "capsule"},
    {"syrup", "suspension", "solution", "liquid", "emulsion"},
    {"drops", "solution", "suspension"},
    {"cream", "ointment", "gel"},
    {"injection", "infusion"},
    {"powder", "granules", "sachet"},
)


def find_dosage_form(text: str) -> str:
    """Return the first canonical form in `text`, or "". "Powder for Injection" is an injection."""
    form = ""
    for match in WORD_PATTERN.finditer(text.lower()):
        if match[0] in FORM_BY_SPELLING:
            form = FORM_BY_SPELLING[match[0]]
            if not match.string.startswith(" for ", match.end()):
                break
    return form


def are_forms_related(first_form: str, second_form: str) -> bool:
    """Return whether two canonical forms are commonly confused, as syrup and suspension are."""
    return any(first_form in group and second_form in group for group in _RELATED_FORM_GROUPS)
