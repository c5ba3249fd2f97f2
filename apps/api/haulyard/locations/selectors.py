import re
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

    The words are a postcode, or a town with an optional region after it.
    """
    word_counts = {
        build_place_key(" ".join(words[:count])): count
        for count in range(1, min(len(words), _MAX_NAME_WORD_COUNT) + 1)
    }
    is_postcode = re.fullmatch("[0-9]{4}", words[0])
    is_named = (
        Q(postcode=words[0], is_main=True)
        if is_postcode
        else Q(name_key__in=word_counts, is_suggested=True)
    )

    def count_matched_words(locality: Locality) -> int:
        name_word_count = word_counts.get(locality.name_key, 1)
        for count in range(_MAX_REGION_WORD_COUNT, 0, -1):
            region_words = words[name_word_count : name_word_count + count]
            region = find_region(" ".join(region_words))
            if region and region.value == locality.region:
                return name_word_count + len(region_words)
        return name_word_count

    locality = max(
        Locality.objects.filter(is_named).order_by("country", "postcode"),
        key=lambda item: (
            count_matched_words(item),
            item.country == preferred_country,
            item.population,
        ),
        default=None,
    )
    return locality, count_matched_words(locality) if locality else 0
