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
    does_row_repeat_name,
    has_same_company,
    has_stated_pack,
    merge_packs,
    prefer_candidates,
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
    closest = prefer_candidates(row, finalists, does_row_repeat_name)
    if len(closest) == 1 and _is_certain(row, closest[0]):
        return Match(RowStatus.MATCHED, medicine=closest[0].output)
    choices = finalists if any(finalist.active for finalist in finalists) else compatible
    return request_review(row, choices, _get_choice_reason(row, choices))


def match_repeated_name(row: NameTerms, candidates: Sequence[Candidate]) -> Match | None:
    """Return the automatic match of `match_row` if `row` repeats a name, and otherwise None.

    A repeated name wins the tie-breaks, so `candidates` need only share the row's prefix.
    """
    repeated = filter_candidates(row, candidates, can_words_agree, does_row_repeat_name)
    # A note may name another variant, and another spelling of the name may have the stated pack.
    if row.notes or (row.pack_sizes and not filter_candidates(row, repeated, has_stated_pack)):
        return None
    match = match_row(row, repeated)
    return match if match.status is RowStatus.MATCHED else None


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
