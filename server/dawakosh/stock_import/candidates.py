"""A catalogue medicine as the matching rules see it. Its terms are derived on first use."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from dawakosh.catalogue.name_parser import ParsedName, Quantity, parse_medicine_name
from dawakosh.catalogue.schemas import CompanySummaryOutput, MedicineOutput
from dawakosh.stock_import import vocabulary
from dawakosh.stock_import.terms import (
    NameTerms,
    extract_company_word,
    extract_name_terms,
    get_pack_sizes,
    parse_pack,
)

INJECTED_FORMS = frozenset({"injection", "infusion"})
# A shorter word is an abbreviation of a second salt, such as the D of "Tablet D".
MIN_DESCRIPTIVE_WORD_LENGTH = 4


@dataclass(eq=False)
class Candidate:
    id: str
    name: str
    form: str
    strength: str
    pack: str
    composition: str
    mrp_paise: int
    company_id: str
    company_name: str
    active: bool

    @cached_property
    def terms(self) -> NameTerms:
        return extract_name_terms(self.name)

    @cached_property
    def required_words(self) -> list[str]:
        """The brand and its variant, which a row must state."""
        words = self.terms.words
        return [*words[:1], *(word for word in words[1:] if not self._is_optional(word))]

    @cached_property
    def parsed_composition(self) -> ParsedName:
        return parse_medicine_name(self.composition)

    @cached_property
    def salt_strengths(self) -> list[Quantity]:
        return [strength for strength in self.parsed_composition.strengths if strength.unit]

    @cached_property
    def pack_sizes(self) -> tuple[Quantity, ...]:
        return get_pack_sizes(parse_pack(self.pack)) + self.terms.pack_sizes

    @cached_property
    def company_word(self) -> str:
        return extract_company_word(self.company_name)

    @cached_property
    def output(self) -> MedicineOutput:
        return MedicineOutput(
            id=UUID(self.id),
            name=self.name,
            form=self.form,
            strength=self.strength,
            pack=self.pack,
            composition=self.composition,
            mrp_paise=self.mrp_paise,
            company=CompanySummaryOutput(id=UUID(self.company_id), name=self.company_name),
        )

    def _is_optional(self, word: str) -> bool:
        if word in vocabulary.MARKETING_WORDS:
            return True
        if word in vocabulary.INJECTION_ROUTE_WORDS:
            return self.form in INJECTED_FORMS
        if word == "duo":
            return self._is_named_by_total_strength()
        if word in vocabulary.VARIANT_WORDS or word not in self.terms.words_after_form:
            return False
        return word in vocabulary.RELEASE_WORDS or len(word) >= MIN_DESCRIPTIVE_WORD_LENGTH

    def _is_named_by_total_strength(self) -> bool:
        """The 625 of "Augmentin 625 Duo" is 500 + 125, so it already implies both salts."""
        total = sum(strength.value for strength in self.salt_strengths)
        name_values = [strength.value for strength in self.terms.strengths]
        return len(self.salt_strengths) > 1 and name_values == [total]


Rule = Callable[[NameTerms, Candidate], bool]


def filter_candidates(
    row: NameTerms, candidates: Sequence[Candidate], *rules: Rule
) -> Sequence[Candidate]:
    for rule in rules:
        candidates = [candidate for candidate in candidates if rule(row, candidate)]
    return candidates
