"""Ranking weights. Each is a cost: a match adds up those that apply, and the lowest total wins."""

# Typing mistakes.
OMITTED_LETTER = 7.0
TRANSPOSED_LETTERS = 7.0
CONFUSABLE_LETTER = 8.0
EXTRA_ADJACENT_LETTER = 8.5
UNRELATED_LETTER = 12.0
CHEAPEST_EDIT = min(OMITTED_LETTER, TRANSPOSED_LETTERS, CONFUSABLE_LETTER, EXTRA_ADJACENT_LETTER)
UNFINISHED_MISSPELT_BRAND = 1.5
ABBREVIATED_BRAND = 11.0

# Other ways to read the query.
MISREAD_CHARACTER = 2.5
SKIPPED_ITEM_CODE = 5.0
SKIPPED_FIRST_WORD = 12.0

# Query text that the entry has in another shape.
MOVED_WORD_BOUNDARY = 1.0
UNFINISHED_WORD = 4.0
UNFINISHED_NUMBER = 6.0
STRENGTH_OUTSIDE_NAME = 2.5

# Query text that the entry lacks.
UNMATCHED_WORD = 12.0
UNMATCHED_NUMBER = 12.0
MISSPELT_WORD = 7.0
UNMATCHED_PACK = 2.0
UNMATCHED_REMARK = 3.0
UNMATCHED_QUALIFIER = 1.0
DIFFERENT_UNIT = 1.0
RELATED_FORM = 3.5
DIFFERENT_FORM = 6.0

# Entry text that the query lacks.
UNSTATED_VARIANT = 3.0
UNSTATED_STRENGTH = 1.5
UNSTATED_DETAIL = 0.2

# The part of the medicine that matched, when it is not the start of its name.
SINGLE_SALT = 4.5
INNER_WORD = 5.0
COMBINED_SALT = 5.5

# Subtracted: for the very text of the name, and per doubling of a misspelt brand's product count.
IDENTICAL_TEXT_BONUS = 0.1
BRAND_SIZE_BONUS = 0.6

# Relevance cut-offs.
MAX_ERROR_COST_PER_MATCHED_CHARACTER = 3.0
MAX_COST_ABOVE_BEST = 15.0
