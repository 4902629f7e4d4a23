"""Parses the strength of one salt, such as `500mg`, `30 mg/5 ml` or `1% w/w`."""

import re
from dataclasses import dataclass
from decimal import Decimal

# Keys are case-folded and have no spaces or dots. The micro sign case-folds to Greek mu.
UNIT_BY_SPELLING = {
    **dict.fromkeys(["mcg", "ug", "\u03bcg"], "mcg"),
    **dict.fromkeys(["mg", "mgs"], "mg"),
    **dict.fromkeys(["g", "gm", "gms", "gram", "grams"], "g"),
    **dict.fromkeys(["u", "unit", "units"], "units"),
    "ml": "ml",
    "iu": "IU",
    "millioniu": "million IU",
    "%": "%",
    "%w/w": "% w/w",
    "%w/v": "% w/v",
    "%v/v": "% v/v",
}
MILLIGRAMS_BY_UNIT = {"mcg": Decimal("0.001"), "mg": Decimal(1), "g": Decimal(1000)}
BASE_UNIT_CONVERSIONS = {
    **{unit: (factor, "mg") for unit, factor in MILLIGRAMS_BY_UNIT.items()},
    "million IU": (Decimal(1_000_000), "IU"),
}

NUMBER_PATTERN = r"(?:[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|\d+(?:\.\d+)?|\.\d+)"
# Outside brackets only these units mark a strength, so "Dextran 40" stays a salt name.
KNOWN_STRENGTH_PATTERN = rf"""
    {NUMBER_PATTERN}\s*
    (?:mcg|[u\u00b5\u03bc]g|mgs?|grams?|gms?|g|ml|meq|mmol|au|units?|u|i\.?u
        |[mb]illion\s*(?:iu|spores|cells|cfu)|%(?:\s*[wv]/[wv])?)\.?
    (?:\s*(?:/|per\b)\s*{NUMBER_PATTERN}?\s*(?:ml|gm?|dose|puff|spray|vial|hr))?
"""
STRENGTH_PARTS = re.compile(
    rf"""
    (?P<amount>{NUMBER_PATTERN})\s*(?P<unit>%\s*[wv]/[wv]|[^\d\s.,/][^/]*?)
    (?:\s*(?:/|\bper\b)\s*(?P<per_amount>{NUMBER_PATTERN})?\s*(?P<per_unit>[a-z]+))?
    """,
    re.IGNORECASE | re.VERBOSE,
)
# As a denominator these units mean a second salt's strength ("500mg/125mg"), not a concentration.
DOSE_UNITS = {"mcg", "mg", "IU"}


@dataclass(frozen=True, slots=True)
class Strength:
    text: str
    """For display, in the source's unit: `0.5 g`."""
    key: str
    """For comparison, in the base unit: `500mg`."""


def parse_strength(text: str) -> Strength | None:
    """Return None unless `text` is a positive amount with a unit.

    A concentration is never reduced: 40 mg/0.4 ml and 60 mg/0.6 ml are different syringes.
    """
    match = STRENGTH_PARTS.fullmatch(text.strip())
    if match is None or (amount := _parse_number(match["amount"])) == 0:
        return None
    unit = _normalise_unit(match["unit"])
    denominator = ""
    if match["per_unit"]:
        per_amount = _parse_number(match["per_amount"] or "1")
        per_unit = _normalise_unit(match["per_unit"])
        if per_unit in DOSE_UNITS:
            return None
        denominator = "/" + (per_unit if per_amount == 1 else _format_amount(per_amount, per_unit))
    factor, base_unit = BASE_UNIT_CONVERSIONS.get(unit, (Decimal(1), unit))
    key = _format_amount(amount * factor, base_unit) + denominator
    return Strength(_format_amount(amount, unit) + denominator, key.casefold().replace(" ", ""))


def _parse_number(text: str) -> Decimal:
    return Decimal(text.replace(",", ""))


def _normalise_unit(unit: str) -> str:
    """An unlisted unit (`Million spores`, `LF`) is kept, and equals only itself."""
    return UNIT_BY_SPELLING.get(re.sub(r"[\s.]", "", unit.casefold()), unit)


def _format_amount(amount: Decimal, unit: str) -> str:
    separator = "" if unit.startswith("%") else " "
    return f"{amount.normalize():f}{separator}{unit}"
