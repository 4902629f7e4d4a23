"""Compares the numbers of a stock row with a medicine's strengths."""

from collections.abc import Sequence
from decimal import Decimal

from dawakosh.catalogue.name_parser import Quantity
from dawakosh.catalogue.strengths import MILLIGRAMS_BY_UNIT
from dawakosh.stock_import.candidates import INJECTED_FORMS, Candidate
from dawakosh.stock_import.terms import NameTerms

MAX_CONFUSABLE_STRENGTH_RATIO = 2
BASE_QUANTITY_BY_UNIT = {
    **{unit: Quantity(factor, "mg") for unit, factor in MILLIGRAMS_BY_UNIT.items()},
    "miu": Quantity(Decimal(1_000_000), "iu"),
}


def do_strengths_agree(row: NameTerms, candidate: Candidate) -> bool:
    """Each number of the row must be a strength of the medicine's name or composition."""
    stated = _get_stated_strengths(row, candidate)
    named = candidate.terms.strengths
    if _contains_all(named, stated):
        return True
    totals = _calculate_totals(candidate)
    # "ROSUVAS EZ 10" is not "Rosuvas EZ 20", although that has 10 mg of its second salt.
    if named and not any(_contains_all([*named, *totals], [strength]) for strength in stated):
        return False
    unnamed = [salt for salt in candidate.salt_strengths if not _contains_all(named, [salt])]
    return _contains_all([*named, *unnamed, *totals], stated)


def are_strengths_exact(row: NameTerms, candidate: Candidate) -> bool:
    stated, named = _get_stated_strengths(row, candidate), candidate.terms.strengths
    return len(stated) == len(named) and all(map(_are_equal, stated, named))


def is_strength_ambiguous(row: NameTerms, candidate: Candidate) -> bool:
    """The 5 of "BISODER AM 5" could be either salt's, so "5mg/2.5mg" may be another product."""
    stated = {strength.value for strength in _get_stated_strengths(row, candidate)}
    named = {strength.value for strength in candidate.terms.strengths}
    return any(
        max(value, other) <= min(value, other) * MAX_CONFUSABLE_STRENGTH_RATIO
        for value in stated & named
        for other in named - stated
    )


def _get_stated_strengths(row: NameTerms, candidate: Candidate) -> Sequence[Quantity]:
    """Return the row's numbers, without a last one that only describes the pack."""
    if not row.strengths:
        return ()
    *others, last = row.strengths
    # Many exports append their pack column to the name: "BACTILEM 1.5GM 1.5GM".
    is_repeated = (
        row.form in INJECTED_FORMS
        and _contains_all(others, [last])
        and not _contains_all(candidate.terms.strengths, row.strengths)
    )
    # A lone count could as well be the strength ("ATORVA TAB 10"); "GEL 20" is a 20 g tube.
    is_pack_size = row.ends_with_bare_number and any(
        size.value == last.value and (others or (size.unit and not candidate.terms.strengths))
        for size in candidate.pack_sizes
    )
    return others if is_repeated or is_pack_size else row.strengths


def _calculate_totals(candidate: Candidate) -> list[Quantity]:
    """Combinations are also known by their sum (625), and injections by its grams (1.2)."""
    salts = [_convert_to_base_unit(strength) for strength in candidate.salt_strengths]
    if {salt.unit for salt in salts} != {"mg"}:
        return []
    milligrams = sum((salt.value for salt in salts), Decimal(0))
    totals = [Quantity(milligrams, "mg")] if len(salts) > 1 else []
    if candidate.form in INJECTED_FORMS:
        totals.append(Quantity(milligrams / MILLIGRAMS_BY_UNIT["g"], "g"))
    return totals


def _contains_all(available: Sequence[Quantity], stated: Sequence[Quantity]) -> bool:
    """Each of `available` counts once, so 5/5 is not contained in 5/10."""
    unused = list(available)
    for strength in stated:
        equal = next((other for other in unused if _are_equal(strength, other)), None)
        if equal is None:
            return False
        unused.remove(equal)
    return True


def _are_equal(first: Quantity, second: Quantity) -> bool:
    if first.unit == second.unit or not first.unit or not second.unit:
        return first.value == second.value
    return _convert_to_base_unit(first) == _convert_to_base_unit(second)


def _convert_to_base_unit(quantity: Quantity) -> Quantity:
    base = BASE_QUANTITY_BY_UNIT.get(quantity.unit)
    return quantity if base is None else Quantity(quantity.value * base.value, base.unit)
