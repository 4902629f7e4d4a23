"""The cost of reading a word as a misspelling of another. Frequent mistakes cost less."""

from collections.abc import Collection, Iterable
from itertools import pairwise, product

from rapidfuzz import process
from rapidfuzz.distance import OSA, Prefix

from dawakosh.search import weights

MIN_UNFINISHED_WORD_LENGTH = 4
MIN_TWO_EDIT_WORD_LENGTH = 5

_KEYBOARD_ROWS = ("qwertyuiop", "asdfghjkl", "zxcvbnm")
_SAME_SOUND_OR_SHAPE_GROUPS = ("ck", "sz", "iy", "vw", "il")
_SIMILAR_SOUND_GROUPS = ("cs", "jz", "gj", "kq", "aeiou")


def _build_letter_pairs(groups: Iterable[Iterable[str]]) -> frozenset[str]:
    """Return every ordered pair within each of `groups`, doubled letters included."""
    return frozenset("".join(pair) for group in groups for pair in product(group, repeat=2))


_SAME_ROW_KEY_PAIRS = _build_letter_pairs(pair for row in _KEYBOARD_ROWS for pair in pairwise(row))
_ADJACENT_ROW_KEY_PAIRS = _build_letter_pairs(
    letter + upper_row[index : index + 2]
    for upper_row, lower_row in pairwise(_KEYBOARD_ROWS)
    for index, letter in enumerate(lower_row)
)
_SIMILAR_PAIRS = _ADJACENT_ROW_KEY_PAIRS | _build_letter_pairs(_SIMILAR_SOUND_GROUPS)
_CONFUSABLE_PAIRS = _SAME_ROW_KEY_PAIRS | _build_letter_pairs(_SAME_SOUND_OR_SHAPE_GROUPS)


def get_max_edit_count(word: str) -> int:
    return 2 if len(word) >= MIN_TWO_EDIT_WORD_LENGTH else 1


def compute_brand_costs(word: str, brands: Collection[str], is_last_word: bool) -> dict[str, float]:
    """Return the spelling cost of each of `brands` that `word` may stand for, whole or in part."""
    costs = _compute_edit_costs(word, brands, get_max_edit_count(word))
    if len(word) < MIN_UNFINISHED_WORD_LENGTH:
        return costs
    if is_last_word:
        prefix_costs = _compute_unfinished_costs(word, brands)
    else:
        prefix_costs = [
            (brand, weights.ABBREVIATED_BRAND) for brand in brands if brand.startswith(word)
        ]
    for brand, cost in prefix_costs:
        costs[brand] = min(cost, costs.get(brand, cost))
    return costs


def compute_edit_cost(typed: str, intended: str, max_edit_count: int, start: int = 0) -> float:
    """Return the cheapest way to mistype `intended` as `typed[start:]`, or infinity."""
    common_length = Prefix.similarity(typed[start:], intended)
    index, intended = start + common_length, intended[common_length:]
    remainder = typed[index:]
    if remainder == intended:
        return 0.0
    costs = [
        cost + compute_edit_cost(typed, intended[intended_length:], max_edit_count - 1, end)
        for cost, end, intended_length in _list_edits(typed, index, intended)
        if OSA.distance(typed[end:], intended[intended_length:]) < max_edit_count
    ]
    return min(costs, default=float("inf"))


def _list_edits(typed: str, index: int, intended: str) -> list[tuple[float, int, int]]:
    """List the edits possible at `typed[index]` as (cost, end in `typed`, length in `intended`)."""
    edits = []
    letter = typed[index : index + 1]
    if intended:
        edits.append((weights.OMITTED_LETTER, index, 1))
    if letter:
        edits.append((_get_insertion_cost(typed, index), index + 1, 0))
    if letter and intended:
        edits.append((_get_substitution_cost(letter + intended[0]), index + 1, 1))
    if len(intended) >= 2 and typed[index : index + 2] == intended[1] + intended[0]:
        edits.append((weights.TRANSPOSED_LETTERS, index + 2, 2))
    return edits


def _get_substitution_cost(letter_pair: str) -> float:
    if letter_pair in _CONFUSABLE_PAIRS:
        return weights.CONFUSABLE_LETTER
    return weights.SIMILAR_LETTER if letter_pair in _SIMILAR_PAIRS else weights.UNRELATED_LETTER


def _get_insertion_cost(typed: str, index: int) -> float:
    """An extra letter is usually a doubled one, the key beside its neighbour, or a silent e."""
    pairs = (typed[index - 1 : index + 1], typed[index : index + 2])
    if typed[index:] == "e" or _SAME_ROW_KEY_PAIRS.intersection(pairs):
        return weights.EXTRA_ADJACENT_LETTER
    is_similar = _ADJACENT_ROW_KEY_PAIRS.intersection(pairs)
    return weights.SIMILAR_LETTER if is_similar else weights.UNRELATED_LETTER


def _compute_edit_costs(
    word: str, choices: Collection[str], max_edit_count: int
) -> dict[str, float]:
    similar_choices = process.extract(
        word, list(choices), scorer=OSA.distance, score_cutoff=max_edit_count, limit=None
    )
    return {
        choice: compute_edit_cost(word, choice, int(edit_count))
        for choice, edit_count, _ in similar_choices
    }


def _compute_unfinished_costs(word: str, brands: Collection[str]) -> list[tuple[str, float]]:
    costs = []
    for length in (len(word) - 1, len(word), len(word) + 1):
        prefixes = [brand[:length] for brand in brands]
        prefix_costs = _compute_edit_costs(word, set(prefixes), max_edit_count=1)
        costs += [
            (brand, prefix_costs[prefix] + weights.UNFINISHED_MISSPELT_BRAND)
            for brand, prefix in zip(brands, prefixes, strict=True)
            if prefix in prefix_costs
        ]
    return costs
