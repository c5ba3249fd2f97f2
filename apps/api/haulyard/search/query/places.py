"""Reads "near dubbo" and "within 100 km of 2830" as a position and a radius."""

import re
from dataclasses import dataclass

from haulyard.catalog.choices import Currency
from haulyard.core.choices import Country
from haulyard.locations.models import Locality
from haulyard.locations.regions import find_region
from haulyard.locations.selectors import match_locality_prefix
from haulyard.search.parameters import MAX_RADIUS_KM, SearchFilters

DEFAULT_RADIUS_KM = 250
# Only New Zealand lies east of this longitude or beyond the 180th meridian.
TASMAN_SEA_LNG = 162

_PREPOSITION_PATTERN = re.compile(
    r"(?<!\S)(?:(?:within )?(?P<radius_km>[0-9]{1,5}) ?kms? (?:of|from)"
    r"|(?P<near>near|around|close to)|(?P<in>in|at)) ",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class PlacePhrase:
    remaining_text: str
    filters: SearchFilters
    locality: Locality | None = None


def extract_place(text: str, given_filters: SearchFilters) -> PlacePhrase:
    for match in _PREPOSITION_PATTERN.finditer(text):
        before, words = text[: match.start()], text[match.end() :].split()
        default_radius_km = given_filters.get("radius_km", DEFAULT_RADIUS_KM)
        radius_km = min(max(int(match["radius_km"] or default_radius_km), 1), MAX_RADIUS_KM)
        if words[0].lower() in ("me", "here"):
            filters: SearchFilters = {"radius_km": radius_km} if "lat" in given_filters else {}
            return PlacePhrase(before + " ".join(words[1:]), filters)

        locality, word_count = match_locality_prefix(words, _guess_country(given_filters))
        # "in Victoria" means the state, which the vocabulary reads.
        region_word_count = next(
            (count for count in (3, 2, 1) if find_region(" ".join(words[:count]))), 0
        )
        is_city = locality and locality.name == locality.region and not match["in"]
        if region_word_count and region_word_count >= word_count and not is_city:
            return PlacePhrase(before + " ".join(words), {})
        if locality:
            filters = {"lat": locality.lat, "lng": locality.lng, "radius_km": radius_km}
            return PlacePhrase(before + " ".join(words[word_count:]), filters, locality)
    return PlacePhrase(text, {})


def _guess_country(filters: SearchFilters) -> str:
    """Decides between namesakes such as Hamilton, and between postcodes in both countries."""
    if len(filters.get("country", [])) == 1:
        return str(filters["country"][0])
    if "lng" in filters:
        return Country.NZ if abs(filters["lng"]) > TASMAN_SEA_LNG else Country.AU
    return Country.NZ if filters.get("price_currency") == Currency.NZD else ""
