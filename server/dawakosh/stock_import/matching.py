"""Decides which medicine a stock row names.

A wrong listing sends a chemist to the wrong stockist, so every doubt becomes a review.
"""

from collections.abc import Sequence

from dawakosh.stock_import.candidates import Candidate, filter_candidates
from dawakosh.stock_import.name_rules import do_forms_agree, do_words_agree, is_named_in_notes
from dawakosh.stock_import.prefilter import can_words_agree
from dawakosh.stock_import.reviews import Match, request_review, suggest_variants
from dawakosh.stock_import.schemas import ReviewReason, RowStatus
from dawakosh.stock_import.strength_rules import do_strengths_agree, is_strength_ambiguous
from dawakosh.stock_import.terms import NameTerms
from dawakosh.stock_import.tie_breaks import (
    break_ties,
    has_identical_name,
    has_same_company,
    merge_packs,
)


def match_row(row: NameTerms, brand_candidates: Sequence[Candidate]) -> Match:
    """Match `row` among the medicines of its brand, which are in rank order.

    Discontinued medicines compete too: a row that names one must not fall to its active sibling.
    """
    same_name = filter_candidates(row, brand_candidates, can_words_agree, do_words_agree)
    if not same_name:
        return suggest_variants(row, brand_candidates)
    same_form = filter_candidates(row, same_name, do_forms_agree)
    if not same_form:
        return request_review(row, same_name, ReviewReason.FORM_DIFFERS)
    compatible = _drop_superseded(filter_candidates(row, same_form, do_strengths_agree))
    if not compatible:
        return request_review(row, same_form, ReviewReason.STRENGTH_DIFFERS)
    if row.notes and (noted := filter_candidates(row, brand_candidates, is_named_in_notes)):
        return request_review(row, [*noted, *compatible], ReviewReason.SEVERAL_MATCHES)

    finalists = merge_packs(row, break_ties(row, compatible))
    if len(finalists) == 1 and _is_certain(row, finalists[0]):
        return Match(RowStatus.MATCHED, medicine=finalists[0].output)
    choices = finalists if any(finalist.active for finalist in finalists) else compatible
    return request_review(row, choices, _get_choice_reason(row, choices))


def match_identical_name(row: NameTerms, candidates: Sequence[Candidate]) -> Match | None:
    """Match `row` to the one medicine whose name it repeats, or return None.

    An identical name wins the tie-breaks, so `candidates` can omit the rest of the brand.
    """
    if row.notes:  # A note may name another variant.
        return None
    rules = (can_words_agree, has_identical_name, _has_stated_company)
    match = match_row(row, filter_candidates(row, candidates, *rules))
    return match if match.status is RowStatus.MATCHED else None


def _has_stated_company(row: NameTerms, candidate: Candidate) -> bool:
    return not (row.company_word or row.heading_word) or has_same_company(row, candidate)


def _drop_superseded(candidates: Sequence[Candidate]) -> Sequence[Candidate]:
    """Drop each discontinued medicine that has an active one of the same name."""
    active_names = {candidate.name.lower() for candidate in candidates if candidate.active}
    return [
        candidate
        for candidate in candidates
        if candidate.active or candidate.name.lower() not in active_names
    ]


def _is_certain(row: NameTerms, candidate: Candidate) -> bool:
    is_doubtful = is_strength_ambiguous(row, candidate) or _is_other_generic(row, candidate)
    return candidate.active and not is_doubtful


def _is_other_generic(row: NameTerms, candidate: Candidate) -> bool:
    """Many companies make a "Paracetamol Tablet", so a stated company must be this one."""
    if not row.company_word or has_same_company(row, candidate):
        return False
    return row.brand in candidate.composition.lower().split()


def _get_choice_reason(row: NameTerms, choices: Sequence[Candidate]) -> ReviewReason:
    forms = {choice.form for choice in choices}
    forms_and_strengths = {(choice.form, choice.terms.strengths) for choice in choices}
    needs_strength = not row.strengths and len(forms_and_strengths) > len(forms)
    if needs_strength or any(is_strength_ambiguous(row, choice) for choice in choices):
        return ReviewReason.STRENGTH_MISSING
    return ReviewReason.SEVERAL_MATCHES
