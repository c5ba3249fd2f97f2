import re

from haulyard.core.text import build_lookup_key

_ABBREVIATIONS = {"mt": "mount", "pt": "port", "nth": "north", "sth": "south", "ck": "creek"}


def build_place_key(name: str) -> str:
    """Return a lookup key that is equal for "Mt Gambier" and "Mount Gambier"."""
    words = map(build_lookup_key, re.split(r"[\s.,]+", name))
    return "".join(_ABBREVIATIONS.get(word, word) for word in words)
