"""The cost of reading a word as a misspelling of another. Frequent mistakes cost less."""

from collections.abc import Collection

from rapidfuzz import process
from rapidfuzz.distance import OSA, Prefix

from dawakosh.search import weights

MIN_UNFINISHED_WORD_LENGTH = 4
MIN_TWO_EDIT_WORD_LENGTH = 5

_KEYBOARD_ROWS = ("qwertyuiop", "asdfghjkl", "zxcvbnm")
_KEY_COORDINATES = {
    letter: (row_index, column_index)
    for row_index, row in enumerate(_KEYBOARD_ROWS)
    for column_index, letter in enumerate(row)
}
_ADJACENT_KEY_PAIRS = frozenset(
    first + second
    for first, (first_row, first_column) in _KEY_COORDINATES.items()
    for second, (second_row, second_column) in _KEY_COORDINATES.items()
    if abs(first_row - second_row) <= 1 and abs(first_column - second_column) <= 1
)
_SIMILAR_SOUND_GROUPS = ("ck", "cs", "sz", "jz", "gj", "vw", "kq", "eiy", "ae", "ao", "ou")
_SIMILAR_SOUND_PAIRS = frozenset(
    first + second for group in _SIMILAR_SOUND_GROUPS for first in group for second in group
)
_CONFUSABLE_PAIRS = _ADJACENT_KEY_PAIRS | _SIMILAR_SOUND_PAIRS


def compute_brand_costs(word: str, brands: Collection[str], is_last_word: bool) -> dict[str, float]:
    """Return the spelling cost of each of `brands` that `word` may stand for, whole or in part."""
    max_edit_count = 2 if len(word) >= MIN_TWO_EDIT_WORD_LENGTH else 1
    costs = _compute_edit_costs(word, brands, max_edit_count)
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
        is_confusable = letter + intended[0] in _CONFUSABLE_PAIRS
        cost = weights.CONFUSABLE_LETTER if is_confusable else weights.UNRELATED_LETTER
        edits.append((cost, index + 1, 1))
    if len(intended) >= 2 and typed[index : index + 2] == intended[1] + intended[0]:
        edits.append((weights.TRANSPOSED_LETTERS, index + 2, 2))
    return edits


def _get_insertion_cost(typed: str, index: int) -> float:
    """An extra letter usually repeats a neighbour or lies next to it on the keyboard."""
    pairs = (typed[index - 1 : index + 1], typed[index : index + 2])
    is_unrelated = _ADJACENT_KEY_PAIRS.isdisjoint(pairs)
    return weights.UNRELATED_LETTER if is_unrelated else weights.EXTRA_ADJACENT_LETTER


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
