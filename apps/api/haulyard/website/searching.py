"""Reads a results page's query string: the API's parameters, and a town in `near`."""

from dataclasses import dataclass, replace

from django.http import QueryDict
from rest_framework.exceptions import ValidationError

from haulyard.core.errors import get_first_message
from haulyard.core.validation import validate_input
from haulyard.locations.selectors import search_localities
from haulyard.search.choices import ListingSort
from haulyard.search.matching import resolve_search
from haulyard.search.parameters import (
    ResultsQuerySerializer,
    SearchFilters,
    normalize_filters,
    split_make_model,
)

MAX_PLACE_LENGTH = 80


@dataclass(frozen=True)
class PageSearch:
    filters: SearchFilters
    sort: ListingSort = ListingSort.NEWEST
    place_label: str | None = None
    corrected_query: str | None = None
    error_message: str = ""


def read_search(query_string: QueryDict, path_filters: SearchFilters) -> PageSearch:
    """A bad parameter is left out and explained in error_message. The others still apply."""
    try:
        return parse_search(query_string, path_filters)
    except ValidationError as error:
        valid_parameters = query_string.copy()
        for name in error.detail:
            valid_parameters.pop(str(name), None)
        if valid_parameters == query_string:
            valid_parameters.clear()
        search = read_search(valid_parameters, path_filters)
        return replace(search, error_message=get_first_message(error.detail))


def parse_search(query_string: QueryDict, path_filters: SearchFilters) -> PageSearch:
    """Raise ValidationError for a bad parameter or an unknown town."""
    parameters = query_string.copy()
    place_label = apply_place(parameters)
    filters = validate_input(ResultsQuerySerializer, parameters) | path_filters
    query, requested_sort = filters.pop("q", ""), filters.pop("sort", None)
    search = resolve_search(query, drop_makes_with_chosen_models(filters))

    default_sort = ListingSort.DISTANCE if place_label else search.default_sort
    sort = ListingSort(requested_sort or default_sort)
    if sort == ListingSort.DISTANCE and "lat" not in search.filters:
        sort = ListingSort.NEWEST
    return PageSearch(
        search.filters, sort, search.place_label or place_label, search.corrected_query
    )


def apply_place(parameters: QueryDict) -> str | None:
    """Set lat and lng from `near`, and return the town's label."""
    text = parameters.get("near", "").replace("\0", "").strip()[:MAX_PLACE_LENGTH]
    if not text:
        if not parameters.get("lat"):
            parameters.pop("radius_km", None)
        return None
    localities = search_localities(text)
    if not localities:
        raise ValidationError({"near": f"We couldn’t find “{text}”. Try a town or a postcode."})
    locality = localities[0]
    countries = {item.country: item.label for item in reversed(localities) if item.postcode == text}
    if len(countries) > 1:
        choices = " and ".join(sorted(countries.values()))
        raise ValidationError({"near": f"{text} is the postcode of {choices}. Enter the town."})
    parameters["lat"], parameters["lng"] = str(locality.lat), str(locality.lng)
    return locality.label


def drop_makes_with_chosen_models(filters: SearchFilters) -> SearchFilters:
    """The form ticks a model under its ticked make, which must narrow the make, not add to it."""
    narrowed_makes = {split_make_model(value)[0] for value in filters.get("make_model", [])}
    makes = [make for make in filters.get("make", []) if make not in narrowed_makes]
    return normalize_filters(filters | {"make": makes})
