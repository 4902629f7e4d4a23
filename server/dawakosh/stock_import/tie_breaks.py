"""Chooses among the medicines that all agree with a stock row."""

from collections.abc import Sequence

from dawakosh.stock_import.candidates import Candidate, Rule, filter_candidates
from dawakosh.stock_import.name_rules import get_details
from dawakosh.stock_import.strength_rules import are_strengths_exact
from dawakosh.stock_import.terms import NameTerms


def break_ties(row: NameTerms, candidates: Sequence[Candidate]) -> Sequence[Candidate]:
    """Narrow `candidates` by form, exact name and company. Several may remain."""
    if len(candidates) == 1:
        return candidates
    candidates = prefer_candidates(row, candidates, _has_same_form, _has_stated_details)
    closest = prefer_candidates(row, candidates, _has_identical_name)
    if _can_exact_name_win(row, closest):
        closest = prefer_candidates(row, closest, _has_exact_name)
    same_company = filter_candidates(row, candidates, has_same_company)
    # When the name points to one medicine and the company to another, both remain.
    agreed = [candidate for candidate in closest if candidate in same_company]
    return agreed or [*same_company, *closest]


def merge_packs(row: NameTerms, candidates: Sequence[Candidate]) -> list[Candidate]:
    """Keep one of the medicines that differ only in pack: the closest, else the best ranked."""
    if len(candidates) == 1:
        return list(candidates)
    packs_by_product: dict[object, list[Candidate]] = {}
    for candidate in candidates:
        terms = candidate.terms
        name = (terms.words, *(strength.value for strength in terms.strengths), terms.notes)
        product = (name, terms.form_words, candidate.form, candidate.composition)
        packs_by_product.setdefault((product, candidate.company_name), []).append(candidate)
    return [
        prefer_candidates(row, packs, has_stated_pack, does_row_repeat_name)[0]
        for packs in packs_by_product.values()
    ]


def has_same_company(row: NameTerms, candidate: Candidate) -> bool:
    stated_words = {row.company_word, row.heading_word, *row.notes, *row.words[1:]}
    return bool(candidate.company_word) and candidate.company_word in stated_words


def has_stated_pack(row: NameTerms, candidate: Candidate) -> bool:
    return not set(row.pack_sizes).isdisjoint(candidate.pack_sizes)


def does_row_repeat_name(row: NameTerms, candidate: Candidate) -> bool:
    """The row has the name's words and numbers in the same order, and states no other company."""
    terms = candidate.terms
    states_company = bool(row.company_word or row.heading_word)
    return (
        row.prefix == terms.prefix
        and (row.words, row.words_after_form) == (terms.words, terms.words_after_form)
        and (not states_company or has_same_company(row, candidate))
        and _has_identical_name(row, candidate)
    )


def prefer_candidates(
    row: NameTerms, candidates: Sequence[Candidate], *rules: Rule
) -> Sequence[Candidate]:
    """Apply each of `rules` in turn, unless it would leave no candidate."""
    for rule in rules:
        if len(candidates) > 1:
            candidates = filter_candidates(row, candidates, rule) or candidates
    return candidates


def _can_exact_name_win(row: NameTerms, candidates: Sequence[Candidate]) -> bool:
    """A row without a form must not choose one: "DOLO" is not exactly "Dolo Drops"."""
    if row.form:
        return True
    if row.strengths:
        candidates = filter_candidates(row, candidates, are_strengths_exact)
    is_bare_brand = len(row.words) == 1 and not row.strengths
    return not is_bare_brand and len({candidate.form for candidate in candidates}) == 1


def _has_same_form(row: NameTerms, candidate: Candidate) -> bool:
    return bool(row.form) and row.form in (candidate.form, candidate.terms.form)


def _has_stated_details(row: NameTerms, candidate: Candidate) -> bool:
    return get_details(row) <= get_details(candidate.terms)


def _has_exact_name(row: NameTerms, candidate: Candidate) -> bool:
    """The row states every word and number of the medicine's name, though perhaps not its form."""
    terms = candidate.terms
    return (
        set(terms.words).issubset(row.words + row.notes)
        and set(terms.pack_sizes).issubset(row.pack_sizes)
        and are_strengths_exact(row, candidate)
    )


def _has_identical_name(row: NameTerms, candidate: Candidate) -> bool:
    terms = candidate.terms
    is_same_form = row.form == terms.form and get_details(row) == get_details(terms)
    return is_same_form and _has_exact_name(row, candidate)
