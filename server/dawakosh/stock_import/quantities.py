"""Interprets the quantity cells of billing software."""

import re

# 12, 1,200.50, 12 PCS, 12:5 (strips and loose tablets), 10+2 (bought and free),
# and the negative notations -5, (5), (-)5 and 5-.
QUANTITY_PATTERN = re.compile(
    r"'?(?P<leading_sign>\(-\)|[-\u2212\u2013(])?\s*\+?"
    r"(?P<digits>\.?\d[\d.,:+/'\s]*+(?:-\d+|e[-+]?\d+)?)"
    r"(?P<trailing_sign>-)?\)?\s*[a-z.]{0,8}\)?",
    re.IGNORECASE,
)
NO_STOCK_PATTERN = re.compile(
    r"[-\u2013\u2014_.\s]*|nill?|none|null|no?|false|#?n[./]?a\.?|no stock|out of stock"
    r"|not available",
    re.IGNORECASE,
)


def is_number(cell: str) -> bool:
    return QUANTITY_PATTERN.fullmatch(cell) is not None


def is_in_stock(quantity_cell: str) -> bool:
    """Return False for a zero or negative quantity. Reports print zero as a dash or a blank."""
    quantity = QUANTITY_PATTERN.fullmatch(quantity_cell)
    if quantity is None:
        return NO_STOCK_PATTERN.fullmatch(quantity_cell) is None
    if quantity["leading_sign"] or quantity["trailing_sign"]:
        return False
    return any(character.isdecimal() and int(character) > 0 for character in quantity["digits"])
