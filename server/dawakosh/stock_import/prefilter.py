"""Rules out the other variants of a row's brand without parsing their names."""

import re

from dawakosh.catalogue.dosage_forms import FORM_BY_SPELLING, FORM_QUALIFIERS
from dawakosh.stock_import import vocabulary
from dawakosh.stock_import.candidates import Candidate
from dawakosh.stock_import.terms import NameTerms

# The second word must not recur, because it can be optional after the form: "Met XL Tablet XL".
LEADING_WORDS_PATTERN = re.compile(
    r"(?P<brand>[a-z]+)[ -](?P<variant>[a-z]+)[ +\d](?!.*(?<![a-z])(?P=variant)(?![a-z]))",
    re.DOTALL,
)
# Words that `extract_name_terms` or `Candidate.required_words` can drop or rewrite.
RESERVED_WORDS = frozenset(
    word
    for phrases in (
        FORM_BY_SPELLING,
        FORM_QUALIFIERS,
        vocabulary.MARKETING_WORDS,
        vocabulary.INJECTION_ROUTE_WORDS,
        *vocabulary.WORD_BY_ABBREVIATION.items(),
        *vocabulary.REPLACEMENT_BY_PHRASE.items(),
        ["duo"],
    )
    for phrase in phrases
    for word in phrase.split()
).difference(vocabulary.VARIANT_WORDS)


def can_words_agree(row: NameTerms, candidate: Candidate) -> bool:
    """A necessary condition of `do_words_agree`: the prefix is a subsequence of the row's words."""
    row_letters = iter("".join(row.words))
    return all(letter in row_letters for letter in extract_required_prefix(candidate.name))


def extract_required_prefix(name: str) -> str:
    """Join the first two required words of `name`, or return "" if that takes the parser."""
    match = LEADING_WORDS_PATTERN.match(name.lower())
    if not match or match["variant"] in RESERVED_WORDS or not name.isascii():
        return ""
    return match["brand"] + match["variant"]
