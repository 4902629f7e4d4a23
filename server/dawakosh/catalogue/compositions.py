"""Parses compositions and derives the key that decides which medicines are substitutes."""

import re
import string
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from itertools import groupby

from dawakosh.catalogue.strengths import (
    KNOWN_STRENGTH_PATTERN,
    NUMBER_PATTERN,
    Strength,
    parse_strength,
)

SALT_KEY_SEPARATOR = "+"
# A PostgreSQL B-tree entry holds about 2,700 bytes.
MAX_KEY_BYTES = 2000

# Only spellings of one substance. Different salts of one base (metoprolol succinate and tartrate)
# are not interchangeable and must not be added.
SALT_SYNONYMS = {
    "acetaminophen": "paracetamol",
    "acyclovir": "aciclovir",
    "amoxycillin": "amoxicillin",
    "beclomethasone": "beclometasone",
    "cephalexin": "cefalexin",
    "chlorthalidone": "chlortalidone",
    "frusemide": "furosemide",
    "guaiphenesin": "guaifenesin",
    "hcl": "hydrochloride",
    "lignocaine": "lidocaine",
    "mecobalamin": "methylcobalamin",
    "sulphate": "sulfate",
    "tazobactum": "tazobactam",
    "torsemide": "torasemide",
}
# Conventional, lipid and albumin-bound formulations of these have different doses, and catalogues
# give them all one salt name. A salt name with a formulation folds to another key.
FORMULATION_DEPENDENT_SALTS = frozenset(
    {"amphotericin", "amphotericinb", "doxorubicin", "doxorubicinhydrochloride", "paclitaxel"}
)
PHARMACOPOEIA_SUFFIX = re.compile(r"\s(?:i\.?p|b\.?p|u\.?s\.?p)\.?$")
WORD_SEPARATOR = re.compile(rf"[\s{re.escape(string.punctuation)}]+")
PLUS_OUTSIDE_BRACKETS = re.compile(r"\+(?![^()]*\))")
# A comma or "and" ends a salt only after a strength: "Rabies vaccine, Human" is one salt.
SALT_WITH_STRENGTH = re.compile(
    rf"""
    (?P<name>.+?)
    (?:\((?P<bracketed>\s*(?:\.?\d[^()]*|n/?a\s*|))\)
        |(?<![\d.,/])(?P<plain>{KNOWN_STRENGTH_PATTERN}))
    \s*(?:$|[,;&|]|/(?!\s*\d)|\b(?:and|with)\b)\s*
    """,
    re.IGNORECASE | re.VERBOSE,
)
# A name that has a separator or a strength in it may be several salts with one strength.
SEVERAL_SALTS = re.compile(
    rf"(?:[,;&|]|\b(?:and|with)\b)(?![^()]*\))|\d\.\d|{KNOWN_STRENGTH_PATTERN}(?![a-z])",
    re.IGNORECASE | re.VERBOSE,
)

CONCENTRATION_DENOMINATOR = re.compile(rf"/\s*{NUMBER_PATTERN}\s*(?:ml|hrs?|hours?)\b")
NAME_STRENGTH_PATTERN = rf"{NUMBER_PATTERN}\s*(?:mcg|mg|gm?|iu|%(?:\s*[wv]/[wv])?)?"
NAME_STRENGTH_SEQUENCE = re.compile(
    rf"{NAME_STRENGTH_PATTERN}(?:\s*[/+]\s*{NAME_STRENGTH_PATTERN})*"
)
NAME_DOSE = re.compile(rf"({NUMBER_PATTERN})\s*(mcg|mg)\b")
NUMBER = re.compile(NUMBER_PATTERN)
DIGIT_RUN = re.compile(r"\d+")


@dataclass(frozen=True, slots=True)
class Salt:
    name: str
    strength: Strength | None

    @property
    def text(self) -> str:
        return f"{self.name} {self.strength.text}" if self.strength else self.name


@dataclass(frozen=True, slots=True)
class Composition:
    text: str
    """`Pantoprazole 40 mg + Domperidone 30 mg`"""
    salt_names: tuple[str, ...]
    strength: str
    """`40 mg + 30 mg`, or empty when a strength is missing."""
    key: str | None
    """`domperidone:30mg+pantoprazole:40mg`, or None when a strength is missing."""


# Most rows of a catalogue repeat an earlier composition.
@lru_cache(maxsize=16_384)
def parse_composition(text: str) -> Composition:
    parts = PLUS_OUTSIDE_BRACKETS.split(" ".join(text.split()))
    salts = [salt for part in parts for salt in _parse_salts(part.strip())]
    display_text = " + ".join(salt.text for salt in salts)
    names = tuple(salt.name for salt in salts)
    strengths = [salt.strength for salt in salts if salt.strength]
    if not salts or len(strengths) < len(salts):
        return Composition(display_text, names, strength="", key=None)
    salt_keys = (
        f"{_fold_salt_name(name)}:{strength.key}"
        for name, strength in zip(names, strengths, strict=True)
    )
    return Composition(
        display_text,
        names,
        strength=" + ".join(strength.text for strength in strengths),
        key=SALT_KEY_SEPARATOR.join(sorted(salt_keys)),
    )


def derive_composition_key(medicine_name: str, composition: Composition) -> str | None:
    """Return None when the composition may be incomplete: such a medicine has no substitutes."""
    if composition.key is None or len(composition.key.encode()) > MAX_KEY_BYTES:
        return None
    salt_count = len(composition.salt_names)
    if salt_count == 1 and composition.key.partition(":")[0] in FORMULATION_DEPENDENT_SALTS:
        return None
    # Counting digit runs is much cheaper, and settles most names.
    has_unlisted_salt = (
        len(DIGIT_RUN.findall(medicine_name)) > salt_count
        and count_name_strengths(medicine_name) > salt_count
    )
    return None if has_unlisted_salt else composition.key


def count_name_strengths(medicine_name: str) -> int:
    """`Trio 2/500/0.2` has three strengths; `Mox 125mg/5ml` has one."""
    name = CONCENTRATION_DENOMINATOR.sub("", medicine_name.lower())
    sequence_lengths = (len(NUMBER.findall(text)) for text in NAME_STRENGTH_SEQUENCE.findall(name))
    return max([len(set(NAME_DOSE.findall(name))), *sequence_lengths])


def _parse_salts(text: str) -> Iterator[Salt]:
    while match := SALT_WITH_STRENGTH.match(text):
        name = match["name"].strip(" -:")
        strength_text = match["plain"] or match["bracketed"]
        strength = parse_strength(strength_text)
        is_strength_unreadable = strength is None and NUMBER.search(strength_text)
        if is_strength_unreadable or not _is_single_salt_name(name):
            break
        yield Salt(name, strength)
        text = text[match.end() :]
    if text:
        yield Salt(text, None)


def _is_single_salt_name(name: str) -> bool:
    return any(character.isalpha() for character in name) and not SEVERAL_SALTS.search(name)


def _fold_salt_name(name: str) -> str:
    words = WORD_SEPARATOR.split(PHARMACOPOEIA_SUFFIX.sub("", name.casefold()))
    # groupby drops the repetition that "Paracetamol/Acetaminophen" folds to.
    return "".join(word for word, _ in groupby(SALT_SYNONYMS.get(word, word) for word in words))
