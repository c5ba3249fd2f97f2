"""Reads phrases such as "under 150k", "2015-2020" and "over 500 hp" as range filters."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal

from django.utils import timezone

from haulyard.search.parameters import MAX_MEASUREMENT, SearchFilters

# A smaller or later number is a model, such as the RAM 1500 and the Western Star 4800.
MIN_YEAR = 1950

_MULTIPLIERS = {"k": 1_000, "grand": 1_000, "m": 1_000_000, "million": 1_000_000}
# Each unit's filter, and its size in that filter's unit.
_UNITS = {
    "km": ("odometer_km", 1),
    "klm": ("odometer_km", 1),
    "kilometre": ("odometer_km", 1),
    "kilometer": ("odometer_km", 1),
    "hp": ("power_hp", 1),
    "kg": ("gvm_kg", 1),
    "kg gvm": ("gvm_kg", 1),
    "t gvm": ("gvm_kg", 1_000),
    "tonne gvm": ("gvm_kg", 1_000),
    "dollar": ("price", 1),
}
_UPPER_BOUND_WORDS = r"under|below|less than|up to|max|maximum|cheaper than|before|older than|<"
_LOWER_BOUND_WORDS = r"over|above|more than|at least|min|minimum|from|since|after|newer than|>"
_EXCLUSIVE_YEAR_WORDS = {"before": -1, "older than": -1, "after": 1, "newer than": 1}
_YEAR_WORDS = {"from", "since", *_EXCLUSIVE_YEAR_WORDS}


def _build_amount_pattern(name: str) -> str:
    units = "|".join(sorted(_UNITS, key=len, reverse=True))
    return (
        rf"(?P<{name}_symbol>(?:au?|nz)?\$ ?)?"
        rf"(?P<{name}_number>(?:[0-9]{{1,3}}(?:[, ][0-9]{{3}})+|[0-9]+)(?:\.[0-9]+)?)"
        # A detached "m" is metres.
        rf"(?P<{name}_multiplier> ?k| ?grand|m| ?million)?"
        rf"(?: ?(?P<{name}_unit>{units})s?)?"
    )


def _compile_phrase(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"(?<![^\s,]){pattern}(?![^\s,])", re.IGNORECASE)


_FIRST, _SECOND = _build_amount_pattern("first"), _build_amount_pattern("second")
_INTERVAL_PATTERN = _compile_phrase(
    rf"(?P<word>between |from )?{_FIRST}(?: ?[-–] ?| to | and ){_SECOND}"
)
_BOUND_PATTERN = _compile_phrase(
    rf"(?:(?P<upper>{_UPPER_BOUND_WORDS})|(?P<lower>{_LOWER_BOUND_WORDS})) ?{_FIRST}"
)
_OPEN_ENDED_PATTERN = _compile_phrase(
    rf"{_FIRST}(?:(?P<lower>\+| onwards?| or (?:newer|later|more))| or (?:older|earlier|less))"
)
# A space is not a thousands separator here: "2018 150k" is a year and a price.
_SINGLE_PATTERN = _compile_phrase(_FIRST.replace("[, ]", ","))


@dataclass(frozen=True)
class _Amount:
    number: Decimal
    multiplier: int | None
    # The filter that a symbol or unit names, without its "_min" or "_max".
    quantity: str | None

    @property
    def value(self) -> int:
        return min(int(self.number * (self.multiplier or 1)), MAX_MEASUREMENT)

    @property
    def is_bare(self) -> bool:
        return self.multiplier is None and self.quantity is None

    @property
    def is_year(self) -> bool:
        return self.is_bare and self.number == self.value and is_year(self.value)


def is_year(number: int) -> bool:
    return MIN_YEAR <= number <= timezone.now().year + 1


def extract_ranges(text: str, *, is_parts: bool) -> tuple[str, SearchFilters]:
    """Return `text` without its range phrases, and their filters.

    In a parts search a number may be a part number, so only "under 500" and the like count.
    """
    filters: SearchFilters = {}
    readers: list[tuple[re.Pattern[str], Callable[[re.Match[str]], SearchFilters]]] = [
        (_INTERVAL_PATTERN, _read_interval),
        (_BOUND_PATTERN, _read_bound),
        (_OPEN_ENDED_PATTERN, _read_open_ended),
        (_SINGLE_PATTERN, _read_single),
    ]
    for pattern, read_phrase in readers[1:2] if is_parts else readers:
        for match in reversed(list(pattern.finditer(text))):
            if bounds := read_phrase(match):
                filters |= bounds
                text = text[: match.start()] + text[match.end() :]
    return text, filters


def _read_amount(match: re.Match[str], name: str = "first") -> _Amount:
    quantity, unit_size = _UNITS.get((match[f"{name}_unit"] or "").lower(), (None, 1))
    return _Amount(
        number=Decimal(re.sub("[, ]", "", match[f"{name}_number"])) * unit_size,
        multiplier=_MULTIPLIERS.get((match[f"{name}_multiplier"] or "").strip().lower()),
        quantity="price" if match[f"{name}_symbol"] else quantity,
    )


def _read_interval(match: re.Match[str]) -> SearchFilters:
    first, second = _read_amount(match), _read_amount(match, "second")
    if first.is_year and second.is_year:
        return {
            "year_min": min(first.value, second.value),
            "year_max": max(first.value, second.value),
        }
    # "45-155" is a variant, and "2018 - 150k" is not an interval.
    if (first.is_bare and second.is_bare and not match["word"]) or first.is_year:
        return {}
    # "50-80k" has one multiplier for both numbers.
    if first.multiplier is None and first.number <= second.number:
        first = _Amount(first.number, second.multiplier, first.quantity)
    quantity = second.quantity or first.quantity or "price"
    lower, upper = sorted([first.value, second.value])
    return {f"{quantity}_min": lower, f"{quantity}_max": upper}


def _read_bound(match: re.Match[str]) -> SearchFilters:
    amount = _read_amount(match)
    word, suffix = (
        (match["upper"].lower(), "max") if match["upper"] else (match["lower"].lower(), "min")
    )
    if amount.is_year and word in _YEAR_WORDS:
        return {f"year_{suffix}": amount.value + _EXCLUSIVE_YEAR_WORDS.get(word, 0)}
    # "under 5 tonne" and "d max 4x4" name no price.
    if amount.is_bare and (amount.value < 100 or (amount.is_year and word in ("max", "min"))):
        return {}
    return {f"{amount.quantity or 'price'}_{suffix}": amount.value}


def _read_open_ended(match: re.Match[str]) -> SearchFilters:
    amount, suffix = _read_amount(match), "min" if match["lower"] else "max"
    if amount.is_year:
        return {f"year_{suffix}": amount.value}
    return {} if amount.is_bare else {f"{amount.quantity or 'price'}_{suffix}": amount.value}


def _read_single(match: re.Match[str]) -> SearchFilters:
    amount = _read_amount(match)
    if amount.is_year:
        return {"year_min": amount.value, "year_max": amount.value}
    if amount.quantity == "power_hp":
        return {"power_hp_min": amount.value}
    # A lone "12m" is a length and a lone "2000 kg" a payload, so neither is a filter.
    is_budget = amount.quantity is None and amount.multiplier == _MULTIPLIERS["k"]
    if is_budget or amount.quantity in ("price", "odometer_km"):
        return {f"{amount.quantity or 'price'}_max": amount.value}
    return {}
