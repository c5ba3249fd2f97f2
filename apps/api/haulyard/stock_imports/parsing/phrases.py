from functools import lru_cache

from haulyard.stock_imports.reading.text import split_words

MAX_PHRASE_WORD_COUNT = 4
# A body type or gearbox is named early; the rest of a long cell is sales copy.
MAX_WORD_COUNT = 24


@lru_cache(maxsize=1024)
def list_phrase_keys(text: str) -> tuple[str, ...]:
    """Return the lookup key of each run of words in `text`: longest first, then last first."""
    words = split_words(text)[:MAX_WORD_COUNT]
    return tuple(
        "".join(words[start : start + length])
        for length in range(min(MAX_PHRASE_WORD_COUNT, len(words)), 0, -1)
        for start in range(len(words) - length, -1, -1)
    )
