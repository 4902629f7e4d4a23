"""Compares the words and the form of a stock row with a medicine's."""

from collections.abc import Mapping, Set

from dawakosh.stock_import import vocabulary
from dawakosh.stock_import.candidates import INJECTED_FORMS, Candidate
from dawakosh.stock_import.terms import NameTerms

# Shorter brands collide when spaces are ignored: "CEF OZ" and "Cefoz" are different products.
MIN_DISTINCTIVE_BRAND_LENGTH = 8
MIN_TRUNCATED_FORM_LENGTH = 3
MIN_SALT_WORD_LENGTH = 6
MIN_STRIP_COUNT = 3

ORAL_LIQUID_FORMS = frozenset({"syrup", "suspension", "liquid"})
# Billing software writes SYP for any oral liquid, and INJ for an infusion.
INTERCHANGEABLE_FORM_GROUPS = (ORAL_LIQUID_FORMS, INJECTED_FORMS)
STRIP_FORMS = frozenset({"tablet", "capsule"})
TUBE_FORMS = frozenset({"cream", "ointment"})
# A row that names no form still rules some out by its pack: 60 ML is not a tablet.
EXCLUDED_FORMS_BY_PACK_UNIT = {
    "ml": STRIP_FORMS | TUBE_FORMS | {"soap", "powder"},
    "l": STRIP_FORMS | TUBE_FORMS | {"soap", "powder"},
    "g": STRIP_FORMS | ORAL_LIQUID_FORMS | {"drops", "solution"},
    "kg": STRIP_FORMS | ORAL_LIQUID_FORMS | INJECTED_FORMS | {"drops"},
    "": ORAL_LIQUID_FORMS | INJECTED_FORMS | TUBE_FORMS | {"drops", "gel", "lotion", "solution"},
}


def do_words_agree(row: NameTerms, candidate: Candidate) -> bool:
    """Brand and variant must be the same, however they are spaced, and flavours must not differ."""
    required = candidate.required_words
    if not required or required[-1] not in "".join(row.words):
        return False
    stated = get_identifying_words(row, candidate)
    if stated[0] == required[0]:
        is_same_name = "".join(stated) == "".join(required) or sorted(stated) == sorted(required)
    else:
        is_same_name = _is_respaced_brand(stated, required)
    return is_same_name and not _differ(_get_flavours(row), _get_flavours(candidate.terms))


def get_identifying_words(row: NameTerms, candidate: Candidate) -> list[str]:
    """Return the row's words, without those that only describe `candidate` or its packaging."""
    return [
        word
        for index, word in enumerate(row.words)
        if index == 0 or word in candidate.required_words or not _describes(word, row, candidate)
    ]


def do_forms_agree(row: NameTerms, candidate: Candidate) -> bool:
    for value_by_word in (vocabulary.ROUTE_BY_WORD, vocabulary.CONTAINER_BY_WORD):
        if _differ(_get_values(row, value_by_word), _get_values(candidate.terms, value_by_word)):
            return False
    # A kit holds several medicines, so "Kit" is a variant that the row must state.
    if "kit" in candidate.terms.form_words:
        return "kit" in row.form_words
    if not row.form:
        return candidate.form not in _get_excluded_forms(row)
    if not candidate.form or row.form in (candidate.form, candidate.terms.form):
        return True
    return any({row.form, candidate.form} <= group for group in INTERCHANGEABLE_FORM_GROUPS)


def get_details(terms: NameTerms) -> Set[str]:
    """Return what tells medicines of one name and form apart: route, container, flavour."""
    return {
        *_get_values(terms, vocabulary.ROUTE_BY_WORD),
        *_get_values(terms, vocabulary.CONTAINER_BY_WORD),
        *_get_flavours(terms),
        *vocabulary.PREPARATION_WORDS.intersection([*terms.form_words, *terms.words]),
    } - vocabulary.DEFAULT_DETAILS


def is_named_in_notes(row: NameTerms, candidate: Candidate) -> bool:
    """The bracket of "TELMA 40 (H)" may mark Schedule H, or may mean the product Telma H 40."""
    stated = {*row.words, *(str(strength.value) for strength in row.strengths)}
    named_numbers = (str(strength.value) for strength in candidate.terms.strengths)
    unstated = {*candidate.required_words, *named_numbers} - stated
    has_row_words = set(get_identifying_words(row, candidate)) <= set(candidate.required_words)
    return has_row_words and bool(unstated) and unstated.issubset(row.notes)


def _describes(word: str, row: NameTerms, candidate: Candidate) -> bool:
    return (
        word in candidate.terms.words
        or word in vocabulary.PACKAGING_WORDS
        or word in vocabulary.MARKETING_WORDS
        or (word in vocabulary.INJECTION_ROUTE_WORDS and candidate.form in INJECTED_FORMS)
        or (word in vocabulary.TRAILING_MARKS and word in row.words_after_form)
        or (not row.form and _is_truncated_form(word, candidate.form))
        or word == candidate.company_word
        or (len(word) >= MIN_SALT_WORD_LENGTH and word in candidate.parsed_composition.words)
    )


def _is_truncated_form(word: str, form: str) -> bool:
    """Fixed-width name fields cut off the form: "CREA", "SOLUTIO"."""
    return form.startswith(word) and (len(word) >= MIN_TRUNCATED_FORM_LENGTH or word == "cr")


def _is_respaced_brand(stated: list[str], required: list[str]) -> bool:
    letters = "".join(stated)
    return (
        letters == "".join(required)
        and len(letters) >= MIN_DISTINCTIVE_BRAND_LENGTH
        and all(len(word) > 1 for word in {*stated} ^ {*required})
    )


def _get_excluded_forms(row: NameTerms) -> Set[str]:
    units = {size.unit for size in row.pack_sizes if size.unit}
    if not units and any(size.value >= MIN_STRIP_COUNT for size in row.pack_sizes):
        units = {""}
    return {form for unit in units for form in EXCLUDED_FORMS_BY_PACK_UNIT.get(unit, ())}


def _get_flavours(terms: NameTerms) -> Set[str]:
    return vocabulary.FLAVOUR_WORDS.intersection([*terms.words[1:], *terms.notes])


def _get_values(terms: NameTerms, value_by_word: Mapping[str, str]) -> Set[str]:
    return {value_by_word[word] for word in terms.form_words if word in value_by_word}


def _differ(first_values: Set[str], second_values: Set[str]) -> bool:
    return bool(first_values and second_values) and first_values.isdisjoint(second_values)
