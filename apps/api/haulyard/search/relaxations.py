"""For a search without results, the nearest searches that have some."""

from dataclasses import dataclass

from haulyard.accounts.models import User
from haulyard.catalog.choices import Category, Currency
from haulyard.search.choices import RADIUS_CHOICES_KM
from haulyard.search.labels import describe_filters
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import (
    MODIFIER_NAMES,
    SearchFilters,
    is_parts_search,
    normalize_filters,
    remove_filters,
    split_make_model,
)
from haulyard.search.results import MAX_EXACT_COUNT, count_up_to_cap

MAX_RELAXATION_COUNT = 4

# A label that reads on from a count ("12 within 250 km"), and its search.
_Candidate = tuple[str, SearchFilters]


@dataclass(frozen=True)
class Relaxation:
    label: str
    count: int
    is_count_capped: bool
    filters: SearchFilters


def find_relaxations(
    filters: SearchFilters, *, viewer: User | None = None, home_currency: str | None = Currency.AUD
) -> list[Relaxation]:
    descriptions = describe_filters(filters, home_currency=home_currency)
    # Of each group, only the first candidate with results is offered.
    groups = [
        _list_wider_radii(filters),
        _list_parts_searches(filters),
        _list_whole_makes(filters),
        *(
            [(f"without {_quote(item.label)}", item.remaining_filters)]
            for item in descriptions
            if item.names != ("radius_km",)
        ),
    ]
    relaxations = []
    for candidates in groups:
        if relaxation := _find_first_with_results(candidates, viewer):
            relaxations.append(relaxation)
        if len(relaxations) == MAX_RELAXATION_COUNT:
            break
    if relaxations or len(descriptions) < 2:
        return relaxations

    # No single change helps, so offer the most significant filter on its own.
    all_names = {name for item in descriptions for name in item.names}
    fallbacks = [
        (f"with only {_quote(item.label)}", remove_filters(filters, *(all_names - set(item.names))))
        for item in descriptions
    ]
    fallback = _find_first_with_results(fallbacks, viewer)
    return [fallback] if fallback else []


def _find_first_with_results(
    candidates: list[_Candidate], viewer: User | None
) -> Relaxation | None:
    for label, filters in candidates:
        if count := count_up_to_cap(filter_listings(filters, viewer=viewer)):
            return Relaxation(label, min(count, MAX_EXACT_COUNT), count > MAX_EXACT_COUNT, filters)
    return None


def _list_wider_radii(filters: SearchFilters) -> list[_Candidate]:
    if "radius_km" not in filters:
        return []
    wider_radii_km = [
        radius_km for radius_km in RADIUS_CHOICES_KM if radius_km > filters["radius_km"]
    ]
    return [
        *(
            (f"within {radius_km} km", filters | {"radius_km": radius_km})
            for radius_km in wider_radii_km
        ),
        ("at any distance", remove_filters(filters, "radius_km")),
    ]


def _list_parts_searches(filters: SearchFilters) -> list[_Candidate]:
    """Home has one search box, and "turbo" typed into it means a part."""
    if "keywords" not in filters or is_parts_search(filters):
        return []
    names = [
        value.replace(":", " ")
        for name in ("make", "make_model", "model")
        for value in filters.get(name, [])
    ]
    keywords = " ".join([*names[:1], filters["keywords"]])
    modifiers = {name: filters[name] for name in MODIFIER_NAMES if name in filters}
    return [("in Parts", {"category": [Category.PARTS.value], "keywords": keywords, **modifiers})]


def _list_whole_makes(filters: SearchFilters) -> list[_Candidate]:
    if "make_model" not in filters:
        return []
    makes = [
        *filters.get("make", []),
        *(split_make_model(value)[0] for value in filters["make_model"]),
    ]
    whole_makes = normalize_filters(remove_filters(filters, "make_model") | {"make": makes})
    return [(f"of any {' or '.join(whole_makes['make'])} model", whole_makes)]


def _quote(label: str) -> str:
    return label if label.startswith("“") else f"“{label}”"
