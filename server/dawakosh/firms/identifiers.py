"""Licence numbers, GSTIN and PIN code: normalisation and validation."""

import re
import string

from stdnum import luhn
from stdnum.in_ import gstin

LICENCE_NUMBER_PATTERN = r"^[A-Z0-9/-]{5,30}$"
GSTIN_PATTERN = r"^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]$"
PIN_PATTERN = r"^[1-9][0-9]{5}$"

GSTIN_ALPHABET = string.digits + string.ascii_uppercase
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
    # Not gstin.is_valid, whose list of state codes lacks Ladakh (38).
    number = gstin.compact(text)
    if not (re.fullmatch(GSTIN_PATTERN, number) and luhn.is_valid(number, GSTIN_ALPHABET)):
        raise ValueError("This GSTIN is not valid. Check all 15 characters")
    return number


def parse_pin(text: str) -> str:
    if not re.fullmatch(PIN_PATTERN, text):
        raise ValueError("A PIN code has 6 digits and does not start with 0")
    return text
