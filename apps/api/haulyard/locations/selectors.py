import re
from collections.abc import Callable
from dataclasses import dataclass

from django.db.models import Case, Q, QuerySet, When

from haulyard.core.aggregates import Percentile
from haulyard.core.text import build_lookup_key
from haulyard.locations.geometry import DistanceKm, build_enclosing_box_condition
from haulyard.locations.models import Locality
from haulyard.locations.names import build_place_key
from haulyard.locations.regions import REGIONS, Region, find_region

# The last radius spans the emptiest parts of Australia; beyond it a position is overseas.
NEAREST_SEARCH_RADII_KM = (10, 60, 400)
MAX_SEARCH_RESULT_COUNT = 20
_MAX_REGION_WORD_COUNT = 3
_MAX_NAME_WORD_COUNT = 4
_POSTCODE_PATTERN = re.compile("[0-9]{4}")


@dataclass(frozen=True)
class RegionCentre:
    region: Region
    lat: float
    lng: float


def find_locality(
    country: str, postcode: str = "", name: str = "", region: str = ""
) -> Locality | None:
    """Return the locality that matches every given value; an empty `country` means either.

    A bare postcode means its main town, and a bare name the largest town of that name.
    """
    if not postcode and not name:
        return None
    localities = Locality.objects.filter(country=country) if country else Locality.objects.all()
    if postcode:
        # Spreadsheets drop the leading zero of 0810.
        localities = localities.filter(postcode=postcode.strip().zfill(4))
    if name:
        localities = localities.filter(name_key=build_place_key(name))
    if region:
        known_region = find_region(region)
        localities = localities.filter(region=known_region.value if known_region else region)
    first_ordering = "-is_suggested" if name else "-is_main"
    return localities.order_by(first_ordering, "-population", "-is_main", "postcode").first()


def list_towns(name_keys: list[str], *, min_population: int) -> list[Locality]:
    towns = Locality.objects.filter(name_key__in=name_keys, is_suggested=True)
    return list(towns.filter(population__gte=min_population))


def find_nearest_locality(lat: float, lng: float) -> Locality | None:
    """Return None for a position outside Australia and New Zealand."""
    for radius_km in NEAREST_SEARCH_RADII_KM:
        locality = (
            Locality.objects.filter(build_enclosing_box_condition(lat, lng, radius_km))
            .alias(distance_km=DistanceKm(lat, lng))
            .filter(is_suggested=True, distance_km__lte=radius_km)
            .order_by("distance_km", "-population", "name")
            .first()
        )
        if locality:
            return locality
    return None


def get_region_centre(region: Region) -> RegionCentre:
    """The median position of the region's localities."""
    centre = Locality.objects.filter(region=region.value, is_suggested=True).aggregate(
        median_lat=Percentile("lat", 0.5), median_lng=Percentile("lng", 0.5)
    )
    return RegionCentre(region, round(centre["median_lat"], 4), round(centre["median_lng"], 4))


def search_places(text: str, *, preferred_country: str = "") -> list[Locality | RegionCentre]:
    """Regions come first, unless a city has the region's name: "Auckland" means the city."""
    localities = search_localities(text, preferred_country=preferred_country)
    centres = [get_region_centre(region) for region in _search_regions(text)]
    region_names = {centre.region.name for centre in centres}
    cities = [item for item in localities if item.name == item.region and item.name in region_names]
    others = [item for item in localities if item not in cities]
    places: list[Locality | RegionCentre] = [*cities, *centres, *others]
    return places[:MAX_SEARCH_RESULT_COUNT]


def _search_regions(text: str) -> list[Region]:
    key = build_lookup_key(text)
    return [
        region
        for region in REGIONS
        if region == find_region(text)
        or (len(key) >= 3 and build_lookup_key(region.name).startswith(key))
    ]


def search_localities(text: str, *, preferred_country: str = "") -> list[Locality]:
    """Complete a postcode, a town, or both with a region: "28", "dubbo", "Richmond, VIC 3121"."""
    postcode = "".join(re.findall(r"\b[0-9]+\b", text))
    name = re.sub(r"\b[0-9]+\b", "", text)
    name_key = build_place_key(name)
    if not postcode and not name_key:
        return []

    localities: QuerySet[Locality] = Locality.objects.filter(postcode__startswith=postcode)
    is_preferred = Case(When(country=preferred_country, then=0), default=1)
    if name_key:
        is_exact = Case(When(name_key=name_key, then=0), default=1)
        localities = localities.filter(_build_name_condition(name)).order_by(
            is_exact, "-population", is_preferred, "name", "postcode"
        )
    else:
        localities = localities.order_by(
            "-is_main", "postcode", is_preferred, "-population", "name"
        )
    is_offered = Q(is_suggested=True) | Q(is_main=True) if postcode else Q(is_suggested=True)
    return list(localities.filter(is_offered)[:MAX_SEARCH_RESULT_COUNT])


def _build_name_condition(text: str) -> Q:
    condition = Q(name_key__startswith=build_place_key(text))
    words = text.replace(",", " ").split()
    for word_count in range(1, min(_MAX_REGION_WORD_COUNT + 1, len(words))):
        if region := find_region(" ".join(words[-word_count:])):
            name_key = build_place_key(" ".join(words[:-word_count]))
            condition |= Q(name_key__startswith=name_key, region=region.value)
    return condition


def match_locality_prefix(
    words: list[str], preferred_country: str = ""
) -> tuple[Locality | None, int]:
    """Return the locality that the most leading `words` name, and the number of those words.

    The words are a postcode or a town, with an optional region and postcode after it.
    """
    if _POSTCODE_PATTERN.fullmatch(words[0]):
        is_named = Q(postcode=words[0], is_main=True)
    else:
        name_word_counts = range(1, _MAX_NAME_WORD_COUNT + 1)
        name_keys = {build_place_key(" ".join(words[:count])) for count in name_word_counts}
        is_named = Q(name_key__in=name_keys) & (Q(is_suggested=True) | Q(postcode__in=words))
    matches = [
        (locality, _count_address_words(words, locality))
        for locality in Locality.objects.filter(is_named).order_by("country", "postcode")
    ]
    return max(
        matches,
        key=lambda match: (match[1], match[0].country == preferred_country, match[0].population),
        default=(None, 0),
    )


def match_address_suffix(words: list[str]) -> tuple[Locality | None, int]:
    """As `match_locality_prefix`, for last words such as "Dubbo 2830" or "Dubbo NSW 2830"."""
    if len(words) < 2 or not _POSTCODE_PATTERN.fullmatch(words[-1]):
        return None, 0
    localities = list(Locality.objects.filter(postcode=words[-1]).order_by("country", "name"))
    max_word_count = min(len(words), _MAX_NAME_WORD_COUNT + _MAX_REGION_WORD_COUNT + 1)
    for word_count in range(max_word_count, 1, -1):
        for locality in localities:
            if _count_address_words(words[-word_count:], locality) == word_count:
                return locality, word_count
    return None, 0


def _count_address_words(words: list[str], locality: Locality) -> int:
    """Count the leading `words` that name locality, then its region, then its postcode."""
    names = (locality.name_key, locality.postcode)
    word_count = _count_leading_words(
        words, _MAX_NAME_WORD_COUNT, lambda text: build_place_key(text) in names
    )
    if not word_count:
        return 0
    word_count += _count_leading_words(
        words[word_count:],
        _MAX_REGION_WORD_COUNT,
        lambda text: (region := find_region(text)) is not None and region.value == locality.region,
    )
    has_postcode = words[word_count : word_count + 1] == [locality.postcode]
    return word_count + 1 if has_postcode else word_count


def _count_leading_words(words: list[str], max_count: int, is_match: Callable[[str], bool]) -> int:
    counts = range(min(len(words), max_count), 0, -1)
    return next((count for count in counts if is_match(" ".join(words[:count]))), 0)
