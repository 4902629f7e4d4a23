"""Licence numbers, GSTIN and PIN code: normalisation and validation."""

import re

from stdnum.in_ import gstin

LICENCE_NUMBER_PATTERN = r"^[A-Z0-9/-]{5,30}$"
GSTIN_PATTERN = r"^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]$"
PIN_PATTERN = r"^[1-9][0-9]{5}$"

LICENCE_SEPARATOR_PATTERN = re.compile(r"(?:[^\w/]|_)+")


def normalise_licence_number(text: str) -> str:
    """Upper-case `text` and replace each run of spaces and punctuation other than `/` with `-`."""
    return LICENCE_SEPARATOR_PATTERN.sub("-", text.upper()).strip("-")


def parse_licence_number(text: str) -> str:
    licence_number = normalise_licence_number(text)
    if not licence_number:
        raise ValueError("Licence number required")
    if not re.fullmatch(LICENCE_NUMBER_PATTERN, licence_number):
        raise ValueError("A licence number has 5 to 30 letters, digits, / or -")
    return licence_number


def parse_gstin(text: str) -> str:
    if not gstin.is_valid(text):
        raise ValueError("This GSTIN is not valid. Check all 15 characters")
    return gstin.compact(text)


def parse_pin(text: str) -> str:
    if not re.fullmatch(PIN_PATTERN, text):
        raise ValueError("A PIN code has 6 digits and does not start with 0")
    return text
