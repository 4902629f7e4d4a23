"""Selects the candidates that a review offers."""

from collections.abc import Collection, Sequence
from typing import NamedTuple

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from dawakosh.catalogue.schemas import MedicineOutput
from dawakosh.stock_import.candidates import Candidate, filter_candidates
from dawakosh.stock_import.name_rules import (
    MIN_DISTINCTIVE_BRAND_LENGTH,
    do_forms_agree,
    get_identifying_words,
)
from dawakosh.stock_import.schemas import ReviewReason, RowStatus
from dawakosh.stock_import.strength_rules import do_strengths_agree
from dawakosh.stock_import.terms import NameTerms
from dawakosh.stock_import.tie_breaks import has_same_company, merge_packs

# The right medicine is among those that agree with the row, so more of them are worth showing.
MAX_CHOICE_COUNT = 10
MAX_SUGGESTION_COUNT = 4
CHOICE_REASONS = (ReviewReason.STRENGTH_MISSING, ReviewReason.SEVERAL_MATCHES)
# Below this percentage a shared first word is a coincidence: "HOT WATER BAG" and "Hot Gel".
MIN_VARIANT_SIMILARITY = 55
# Nearly every shorter word is one letter away from some brand or variant.
MIN_MISSPELLED_WORD_LENGTH = 5
MAX_EDIT_COUNT = 2
VOWEL_DELETIONS = str.maketrans("", "", "aeiouy")


class Match(NamedTuple):
    status: RowStatus
    medicine: MedicineOutput | None = None
    review_reason: ReviewReason | None = None
    candidates: Sequence[MedicineOutput] = ()


NOT_FOUND = Match(RowStatus.NOT_FOUND)


def request_review(row: NameTerms, candidates: Sequence[Candidate], reason: ReviewReason) -> Match:
    """Offer the closest active `candidates`; without any, the row is not found."""
    choices = merge_packs(row, [candidate for candidate in candidates if candidate.active])
    if not choices:
        return NOT_FOUND
    choices.sort(key=lambda choice: _score_choice(row, choice), reverse=True)
    max_count = MAX_CHOICE_COUNT if reason in CHOICE_REASONS else MAX_SUGGESTION_COUNT
    outputs = [choice.output for choice in choices[:max_count]]
    return Match(RowStatus.NEEDS_REVIEW, review_reason=reason, candidates=outputs)


def suggest_variants(row: NameTerms, brand_candidates: Sequence[Candidate]) -> Match:
    """Offer the other products of the row's brand, when none has the row's name."""
    spelling_match = suggest_spellings(row, brand_candidates)
    if spelling_match is not NOT_FOUND:
        return spelling_match
    variants = filter_candidates(row, brand_candidates, _is_variant, do_forms_agree)
    return request_review(row, variants, ReviewReason.VARIANT_DIFFERS)


def suggest_spellings(row: NameTerms, candidates: Sequence[Candidate]) -> Match:
    """Offer the medicines that would agree with `row` but for a misspelling or a leading code."""
    rules = (_has_possible_company, _is_similar_spelling, do_forms_agree, do_strengths_agree)
    spellings = filter_candidates(row, candidates, *rules)
    return request_review(row, spellings, ReviewReason.SPELLING_DIFFERS)


def drop_leading_code(words: Sequence[str]) -> Sequence[str]:
    """Return the words after a short company code ("KLM NIOCLEAN"), or none without a code."""
    has_code = len(words) > 1 and len(words[0]) < MIN_MISSPELLED_WORD_LENGTH <= len(words[1])
    return words[1:] if has_code else ()


def is_misspelling(word: str, other: str) -> bool:
    """Allow one edit, or two in the vowels of a long word: "MOXAVEN" for "Moxavane"."""
    length = max(len(word), len(other))
    edit_count = OSA.distance(word, other)
    if edit_count == MAX_EDIT_COUNT and length >= MIN_DISTINCTIVE_BRAND_LENGTH:
        return word.translate(VOWEL_DELETIONS) == other.translate(VOWEL_DELETIONS)
    return edit_count == 1 and length >= MIN_MISSPELLED_WORD_LENGTH


def filter_misspellings(word: str, others: Collection[str]) -> list[str]:
    """Apply `is_misspelling` to `others`, after RapidFuzz has discarded most in compiled code."""
    nearest = process.extract(
        word, others, scorer=OSA.distance, score_cutoff=MAX_EDIT_COUNT, limit=None
    )
    return [other for other, _, _ in nearest if is_misspelling(word, other)]


def _has_possible_company(row: NameTerms, candidate: Candidate) -> bool:
    """Another company's similar short brand is a look-alike, not a misspelling."""
    is_distinctive = len(row.brand) >= MIN_DISTINCTIVE_BRAND_LENGTH
    return is_distinctive or not row.company_word or has_same_company(row, candidate)


def _is_similar_spelling(row: NameTerms, candidate: Candidate) -> bool:
    required = candidate.required_words
    words = [
        word
        for word in get_identifying_words(row, candidate)
        if word in required or not is_misspelling(word, candidate.form)
    ]
    if "".join(required) in ("".join(words), "".join(drop_leading_code(words))):
        return True
    return len(words) == len(required) and all(
        word == other or is_misspelling(word, other)
        for word, other in zip(words, required, strict=True)
    )


def _is_variant(row: NameTerms, candidate: Candidate) -> bool:
    if row.brand != candidate.terms.brand:
        return False
    is_distinctive = len(row.brand) >= MIN_DISTINCTIVE_BRAND_LENGTH or len(row.words) == 1
    return is_distinctive or _measure_similarity(row, candidate) >= MIN_VARIANT_SIMILARITY


def _measure_similarity(row: NameTerms, candidate: Candidate) -> float:
    words = get_identifying_words(row, candidate)
    return fuzz.ratio("".join(words), "".join(candidate.required_words))


def _score_choice(row: NameTerms, candidate: Candidate) -> tuple[float, ...]:
    return (
        _measure_similarity(row, candidate),
        do_strengths_agree(row, candidate),
        has_same_company(row, candidate),
    )
