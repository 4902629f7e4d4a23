"""Indian phone numbers, as people type or paste them."""

import re
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field

INDIA_COUNTRY_CODE = 91
MOBILE_NUMBER_PATTERN = re.compile(r"[6-9]\d{9}")
# phonenumbers would read letters as keypad digits or as an extension.
DIALLABLE_TEXT_PATTERN = re.compile(r"[\d\s()+.-]+")
# These service numbers connect only when they are dialled without a country code.
SERVICE_NUMBER_PREFIXES = ("1800", "1860")


def parse_mobile_number(text: str) -> str:
    """Return the E.164 form of a mobile number, or raise ValueError."""
    number = _parse_indian_number(text)
    if number is None or not _is_mobile(number):
        raise ValueError("Enter a 10-digit mobile number starting with 6, 7, 8 or 9")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_business_number(text: str) -> str:
    """Return the diallable form of a mobile, landline or toll-free number, or raise ValueError."""
    number = _parse_indian_number(text)
    if number is None or not _is_assignable(number):
        raise ValueError("Enter a mobile number, or a landline number with its STD code")
    digits = phonenumbers.national_significant_number(number)
    if digits.startswith(SERVICE_NUMBER_PREFIXES):
        return digits
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone_number(text: str) -> str:
    """Return an E.164 number with its digits grouped, and any other `text` unchanged."""
    number = _parse_indian_number(text) if text.startswith("+") else None
    if number is None:
        return text
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def _is_mobile(number: phonenumbers.PhoneNumber) -> bool:
    # Unlike `national_number`, this keeps surplus leading zeros, as the E.164 form does.
    digits = phonenumbers.national_significant_number(number)
    return MOBILE_NUMBER_PATTERN.fullmatch(digits) is not None


def _is_assignable(number: phonenumbers.PhoneNumber) -> bool:
    # New mobile series open before the library's metadata lists them.
    return _is_mobile(number) or phonenumbers.is_valid_number(number)


def _parse_indian_number(text: str) -> phonenumbers.PhoneNumber | None:
    if not DIALLABLE_TEXT_PATTERN.fullmatch(text):
        return None
    try:
        number = phonenumbers.parse(text, "IN")
    except phonenumbers.NumberParseException:
        return None
    return number if number.country_code == INDIA_COUNTRY_CODE else None


MobileNumber = Annotated[
    str, Field(max_length=30, examples=["+919876543210"]), AfterValidator(parse_mobile_number)
]
BusinessNumber = Annotated[
    str, Field(max_length=30, examples=["020 2445 0000"]), AfterValidator(parse_business_number)
]
