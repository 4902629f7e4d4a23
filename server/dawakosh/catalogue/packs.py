"""Reads the number of tablets, capsules or millilitres from a pack label."""

import re
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

PackUnit = Literal["tablet", "capsule", "ml"]

PACK_UNIT_BY_FORM: dict[str, PackUnit] = {"tablet": "tablet", "capsule": "capsule"}
SINGLE_PACK_PREFIX = re.compile(r"(?<![\d.])1\s*(?:[x*\u00d7]|[a-z]+ of)\s*(?=\d)")
QUANTITY_AND_WORD = re.compile(r"(\d*\.?\d+)\s*([a-z]*)")
# After a number, these words show that it does not count tablets or capsules.
OTHER_MEASURE = re.compile(r"(?:mc?g|gm?|kg|iu|mdi|kit|strip|box|bottle|pack|packet)(?:e?s)?")


@dataclass(frozen=True, slots=True)
class PackSize:
    quantity: Decimal
    unit: PackUnit

    def calculate_unit_price(self, mrp_paise: int) -> int:
        return int((mrp_paise / self.quantity).to_integral_value(ROUND_HALF_UP))


def parse_pack_size(pack: str, form: str) -> PackSize | None:
    """Return None unless `pack` has one quantity: an MRP for `10 x 10` may be per strip or box."""
    quantities = QUANTITY_AND_WORD.findall(SINGLE_PACK_PREFIX.sub("", pack.lower()))
    if len(quantities) != 1:
        return None
    number, word = quantities[0]
    unit = "ml" if word == "ml" else PACK_UNIT_BY_FORM.get(form)
    if unit is None or Decimal(number) == 0 or OTHER_MEASURE.fullmatch(word):
        return None
    return PackSize(Decimal(number), unit)
