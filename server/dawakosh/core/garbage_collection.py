import gc

ALLOCATION_THRESHOLD = 50_000


def raise_collection_threshold() -> None:
    """At Python's default of 700 allocations, collections take a tenth of a large file import."""
    gc.set_threshold(ALLOCATION_THRESHOLD)
