"""Reads "near dubbo" and "within 100 km of 2830" as a position and a radius."""

import re
from dataclasses import dataclass

from haulyard.catalog.choices import Currency
from haulyard.core.choices import Country
from haulyard.core.text import build_lookup_key
from haulyard.locations.models import Locality
from haulyard.locations.names import build_place_key
from haulyard.locations.regions import find_region
from haulyard.locations.selectors import list_towns, match_address_suffix, match_locality_prefix
from haulyard.search.parameters import MAX_RADIUS_KM, SearchFilters, is_parts_search
from haulyard.search.query.ranges import is_year
from haulyard.search.query.vocabulary import Vocabulary

DEFAULT_RADIUS_KM = 250
# Smaller towns need "near", because many are ordinary words: Sale, Young, Cargo.
MIN_CITY_POPULATION = 25_000
# Only New Zealand lies east of this longitude or beyond the 180th meridian.
TASMAN_SEA_LNG = 162

_PREPOSITION_PATTERN = re.compile(
    r"(?<!\S)(?:(?:within )?(?P<radius_km>[0-9]{1,5}) ?kms? (?:of|from)"
    r"|near|close to|(?P<around>around)|(?P<in>in)|(?P<at>at)) ",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class PlacePhrase:
    remaining_text: str
    filters: SearchFilters
    locality: Locality | None = None


def extract_place(text: str, given_filters: SearchFilters, vocabulary: Vocabulary) -> PlacePhrase:
    for match in _PREPOSITION_PATTERN.finditer(text):
        if phrase := _read_place_after(match, given_filters):
            return phrase
    return (
        _read_trailing_address(text, given_filters)
        or _read_trailing_city(text, given_filters, vocabulary)
        or PlacePhrase(text, {})
    )


def _read_place_after(match: re.Match[str], given_filters: SearchFilters) -> PlacePhrase | None:
    leading_text, words = match.string[: match.start()], match.string[match.end() :].split()
    radius_km = _choose_radius_km(given_filters, match["radius_km"])
    if words[0].lower() in ("me", "here"):
        filters = {"radius_km": radius_km} if "lat" in given_filters else {}
        return PlacePhrase(leading_text + " ".join(words[1:]), filters)
    # These numbers are postcodes too: "built in 2018", "around 5000" and "at 3000 psi".
    if words[0].isdecimal() and (
        match["around"] or match["at"] or (match["in"] and is_year(int(words[0])))
    ):
        return None

    locality, word_count = match_locality_prefix(words, _guess_country(given_filters))
    region_word_count = next(
        (count for count in (3, 2, 1) if find_region(" ".join(words[:count]))), 0
    )
    # "in Auckland" and "near Victoria" mean the region, which the vocabulary reads.
    means_city = locality and locality.name == locality.region and not (match["in"] or match["at"])
    if region_word_count and region_word_count >= word_count and not means_city:
        return PlacePhrase(leading_text + " ".join(words), {})
    if locality is None:
        return None
    return _build_phrase(leading_text + " ".join(words[word_count:]), locality, radius_km)


def _read_trailing_address(text: str, given_filters: SearchFilters) -> PlacePhrase | None:
    """Reads "tipper young 2594". With its postcode, even a small town needs no "near"."""
    words = text.split()
    locality, word_count = match_address_suffix(words)
    if locality is None:
        return None
    return _build_phrase(" ".join(words[:-word_count]), locality, _choose_radius_km(given_filters))


def _read_trailing_city(
    text: str, given_filters: SearchFilters, vocabulary: Vocabulary
) -> PlacePhrase | None:
    """Reads "tipper brisbane" and "tipper sydney nsw". A part's name can be a town's: Reservoir."""
    words = text.split()
    region = find_region(words[-1]) if len(words) > 1 else None
    if region:
        words.pop()
    last_key = build_lookup_key(words[-1])
    if is_parts_search(given_filters) or not last_key.isalpha() or last_key in vocabulary.meanings:
        return None
    word_counts = {build_place_key(" ".join(words[-count:])): count for count in (2, 1)}
    cities = list_towns(list(word_counts), min_population=MIN_CITY_POPULATION)
    preferred_country = _guess_country(given_filters)
    city = max(
        (city for city in cities if region is None or city.region == region.value),
        key=lambda city: (len(city.name_key), city.country == preferred_country, city.population),
        default=None,
    )
    if city is None:
        return None
    remaining_text = " ".join(words[: -word_counts[city.name_key]])
    return _build_phrase(remaining_text, city, _choose_radius_km(given_filters))


def _choose_radius_km(given_filters: SearchFilters, typed_radius_km: str | None = None) -> int:
    radius_km = int(typed_radius_km or given_filters.get("radius_km", DEFAULT_RADIUS_KM))
    return min(max(radius_km, 1), MAX_RADIUS_KM)


def _build_phrase(remaining_text: str, locality: Locality, radius_km: int) -> PlacePhrase:
    filters = {"lat": locality.lat, "lng": locality.lng, "radius_km": radius_km}
    return PlacePhrase(remaining_text, filters, locality)


def _guess_country(filters: SearchFilters) -> str:
    """Decide between namesakes such as Hamilton, and between postcodes in both countries."""
    if len(filters.get("country", [])) == 1:
        return str(filters["country"][0])
    if "lng" in filters:
        return Country.NZ if abs(filters["lng"]) > TASMAN_SEA_LNG else Country.AU
    return Country.NZ if filters.get("price_currency") == Currency.NZD else ""
