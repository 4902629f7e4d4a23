"""The keys under which names are stored and looked up."""

from itertools import combinations

from dawakosh.catalogue.name_parser import ParsedName, TokenKind

MIN_BRAND_LENGTH = 3

OCR_CONFUSED_CHARACTERS = "01i58"
OCR_FOLDED_CHARACTERS = "ollsb"
_OCR_CONFUSIONS = str.maketrans(OCR_CONFUSED_CHARACTERS, OCR_FOLDED_CHARACTERS)

# Two spellings that are n edits apart become equal after at most n deletions from each. Only the
# leading characters take part, which bounds the variant count and suits unfinished words too.
_TWO_EDIT_WINDOW = 7
_ONE_EDIT_WINDOW = 5
_SHORT_BRAND_WINDOW = 4


def fold_ocr_confusions(text: str) -> str:
    """Map characters that a camera confuses (0/o, 1/i/l, 5/s, 8/b) to one; keeps the length."""
    return text.translate(_OCR_CONFUSIONS)


def join_tokens(name: ParsedName) -> str:
    return "".join([token.text for token in name.tokens])


def count_brand_tokens(name: ParsedName) -> int:
    """Count the leading tokens that form the brand: one in "Pan D", two in "Q Press H"."""
    brand_length = 0
    for index, token in enumerate(name.tokens):
        if brand_length >= MIN_BRAND_LENGTH or (index and token.kind is not TokenKind.WORD):
            return index
        brand_length += len(token.text)
    return len(name.tokens)


def extract_brand(name: ParsedName) -> str:
    return "".join([token.text for token in name.tokens[: count_brand_tokens(name)]])


def extract_name_prefix(name: ParsedName) -> str:
    """Join the leading words, and the number that follows them: "telmah40"."""
    prefix = ""
    for kind, text in name.tokens:
        if kind is not TokenKind.WORD:
            return prefix + text if kind is TokenKind.NUMBER else prefix
        prefix += text
    return prefix


def build_lookup_variants(word: str) -> set[str]:
    """Return the deletion variants under which brands similar to `word` are stored."""
    variants = _build_deletion_variants(word, _TWO_EDIT_WINDOW, deletion_count=2)
    for window in (_ONE_EDIT_WINDOW, _SHORT_BRAND_WINDOW):
        if len(word) <= window:
            variants |= _build_deletion_variants(word, window, deletion_count=1)
    return variants


def build_stored_variants(brand: str) -> set[str]:
    """Return the variants of `brand`, with those that a short unfinished word looks up."""
    prefix_variants = _build_deletion_variants(brand, _ONE_EDIT_WINDOW, deletion_count=1)
    return build_lookup_variants(brand) | prefix_variants


def _build_deletion_variants(word: str, window: int, deletion_count: int) -> set[str]:
    leading_characters = fold_ocr_confusions(word[:window])
    return set(map("".join, combinations(leading_characters, window - deletion_count)))
