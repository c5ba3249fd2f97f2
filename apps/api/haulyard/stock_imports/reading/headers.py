"""Recognises what a column holds from its name."""

import re
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from haulyard.core.text import build_lookup_key
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.header_aliases import (
    HEADER_ALIASES,
    PRIVATE_NAMES,
    PRIVATE_PHRASES,
    SPECIFICATION_ALIASES,
)
from haulyard.stock_imports.reading.text import split_header_words, split_words

# The export names a column of `Listing.specs` with this prefix.
SPECIFICATION_PREFIX = "Spec: "
# Shorter names are one edit away from other words: "price" and "prime".
MIN_TYPO_LENGTH = 7

_NUMBER_WORDS = frozenset({"no", "nr", "num", "nbr"})
_GENERIC_PREFIXES = frozenset(
    {"vehicle", "veh", "unit", "item", "truck", "trailer", "product", "asset", "listing", "stock"}
    | {"current", "approx", "equipment"}
)
_UNIT_WORDS = frozenset(
    {"km", "kms", "mi", "miles", "kg", "kgs", "t", "tonnes", "hp", "kw", "hrs", "mm", "m", "ft"}
    | {"name", "in"}
)
_PRICE_WORDS = frozenset({"price", "prices", "pricing", "retail", "rrp", "asking", "ask", "sell"})
_PRICE_NAME = re.compile(
    r"(total|amount|advertised|list|selling|egc|dap|driveaway)?"
    r"((inc|incl|including|ex|exc|excl|excluding|plus)gst)?(aud|nzd|usd)?"
)
_NOT_AN_AMOUNT_WORDS = frozenset(
    {"date", "changed", "updated", "was", "old", "previous", "original", "week", "weekly", "month"}
    | {"monthly", "hire", "rental", "rent", "sold", "notes", "comment", "level", "code", "000"}
    | {"compare"}
)
_EX_GST = re.compile(
    r"(ex|exc|excl|excluding|exclusive(of)?|plus|before|pre|without|wo)(gst|tax)|gst(ex|notinc)"
    # "Price excl." leaves out GST, but "Price (on-roads excl.)" does not.
    rf"|({'|'.join(sorted(_PRICE_WORDS))})(ex|exc|excl|exclusive)$"
)
_PHOTO_NAME = re.compile(
    r"(main|additional|other|primary)?(photo|image|img|pic|picture|gallery)s?"
    r"\d*(url|link|list|src)?s?\d*"
)


@dataclass(frozen=True)
class HeaderMatch:
    field: ImportField
    is_fallback: bool = False


def _split_aliases(aliases: str) -> list[str]:
    return [build_lookup_key(alias) for alias in aliases.split(",") if alias]


_MATCH_BY_KEY = {
    key: HeaderMatch(field, is_fallback)
    for field, (primary_aliases, fallback_aliases) in HEADER_ALIASES.items()
    for is_fallback, aliases in ((False, primary_aliases), (True, fallback_aliases))
    for key in _split_aliases(aliases)
}
_SPECIFICATION_NAME_BY_KEY = {
    key: name for name, aliases in SPECIFICATION_ALIASES.items() for key in _split_aliases(aliases)
}
_LONG_KEYS = [key for key in _MATCH_BY_KEY if len(key) >= MIN_TYPO_LENGTH]
_PRIVATE_KEYS = frozenset(_split_aliases(PRIVATE_NAMES))
_PRIVATE_PHRASE = re.compile(
    r"\b({})\b|cost(price|ex|inc)|(unit|total|avg|dealer)cost|wholesale|margin"
    r"|\bgross\b(?! (vehicle|combin|train|trailer|mass|weight))".format(
        "|".join(" ".join(split_words(phrase)) for phrase in PRIVATE_PHRASES.split(","))
    )
)


def is_private_header(header: str) -> bool:
    if header.startswith(SPECIFICATION_PREFIX):
        return False
    words = split_header_words(header)
    return "".join(words) in _PRIVATE_KEYS or bool(_PRIVATE_PHRASE.search(" ".join(words)))


@lru_cache(maxsize=4096)
def match_header(header: str) -> HeaderMatch | None:
    if header.startswith(SPECIFICATION_PREFIX):
        return HeaderMatch(ImportField.SPECIFICATION)
    words = _normalize_words(header)
    if not words or is_private_header(header):
        return None
    candidate_keys = _list_candidate_keys(words)
    for key in candidate_keys:
        if key in _MATCH_BY_KEY:
            return _apply_unit(_MATCH_BY_KEY[key], words)
        if key in _SPECIFICATION_NAME_BY_KEY:
            return HeaderMatch(ImportField.SPECIFICATION)
        if _PHOTO_NAME.fullmatch(key):
            return HeaderMatch(ImportField.PHOTOS)
    return _match_price_header(words) or _match_misspelt_header(candidate_keys[0])


def get_specification_name(header: str) -> str:
    """Return the key under which the column's cells are kept in `Listing.specs`."""
    if header.startswith(SPECIFICATION_PREFIX):
        return header.removeprefix(SPECIFICATION_PREFIX)
    # A name that carries a unit, such as "Length (m)", is kept whole.
    return _SPECIFICATION_NAME_BY_KEY.get("".join(_normalize_words(header)), header)


def _normalize_words(header: str) -> list[str]:
    if header.strip() in {"#", "+"}:
        return []
    spelt_out = header.replace("#", " number ").replace("+", " plus ")
    words = split_header_words(spelt_out) or (["price"] if "$" in header else [])
    return ["number" if word in _NUMBER_WORDS else word for word in words]


def _list_candidate_keys(words: list[str]) -> list[str]:
    """Return the key of `words`, then its keys without trailing units and a generic prefix."""
    without_units = list(words)
    while len(without_units) > 1 and without_units[-1] in _UNIT_WORDS:
        without_units.pop()
    candidates = [words, without_units]
    if words[0] in _GENERIC_PREFIXES:
        candidates += [words[1:], without_units[1:]]
    return ["".join(candidate) for candidate in candidates if candidate]


def _apply_unit(match: HeaderMatch, words: list[str]) -> HeaderMatch:
    if match.field == ImportField.ODOMETER_KM and words[-1] in {"mi", "miles"}:
        return HeaderMatch(ImportField.ODOMETER_MILES, match.is_fallback)
    if match.field == ImportField.POWER_HP and words[-1] == "kw":
        return HeaderMatch(ImportField.POWER_KW, match.is_fallback)
    return match


def _match_price_header(words: list[str]) -> HeaderMatch | None:
    key = "".join(words)
    is_price = (
        not _PRICE_WORDS.isdisjoint(words) or "price" in key or bool(_PRICE_NAME.fullmatch(key))
    )
    if not is_price or not _NOT_AN_AMOUNT_WORDS.isdisjoint(words):
        return None
    return HeaderMatch(ImportField.PRICE_EX_GST if _EX_GST.search(key) else ImportField.PRICE)


def _match_misspelt_header(key: str) -> HeaderMatch | None:
    if len(key) < MIN_TYPO_LENGTH or not key.isalpha():
        return None
    nearest = process.extractOne(key, _LONG_KEYS, scorer=OSA.distance, score_cutoff=1)
    return HeaderMatch(_MATCH_BY_KEY[nearest[0]].field, is_fallback=True) if nearest else None
