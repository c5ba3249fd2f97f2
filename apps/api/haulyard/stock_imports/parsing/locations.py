"""Reads a location from any mix of town, state, postcode and address columns."""

import re
from dataclasses import dataclass, field
from typing import NamedTuple

from haulyard.accounts.models import Dealer
from haulyard.core.choices import Country
from haulyard.core.text import build_lookup_key
from haulyard.listings.models import Listing
from haulyard.locations.geometry import calculate_distance_km
from haulyard.locations.models import Locality
from haulyard.locations.regions import COUNTRY_NAMES, find_region
from haulyard.locations.selectors import find_locality, search_localities
from haulyard.stock_imports.parsing.attributes import is_same_text
from haulyard.stock_imports.parsing.cells import InvalidCellError, Row
from haulyard.stock_imports.parsing.phrases import list_phrase_keys
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import fold_text

# "Sydney 2170" names the city around a postcode; a town further off contradicts the postcode.
MAX_POSTCODE_DISTANCE_KM = 80
# Perth means the one in WA, but Richmond has to be asked about.
DOMINANT_POPULATION_RATIO = 10
MAX_SUGGESTION_COUNT = 5
YARD = "yard"

_STORED_NAMES = {
    ImportField.LOCATION: "locality",
    ImportField.REGION: "region",
    ImportField.POSTCODE: "postcode",
    ImportField.COUNTRY: "country",
}
_COUNTRY_BY_KEY = {
    build_lookup_key(name): code for code, full in COUNTRY_NAMES.items() for name in (code, full)
} | {"aus": "AU", "nzl": "NZ"}
_TRAILING_COUNTRY = re.compile(r"[\s,]+(australia|aus|au|new zealand|nz)$")
_TRAILING_POSTCODE = re.compile(r"(?:^|[\s,])(\d{4}|[289]\d\d)(?=(?:[\s,]+[a-z]{2,3})?$)")
_POSTCODE = re.compile(r"'?(\d[, ]?\d{3}|\d{3})(?:\.0+)?")
_SITE_WORDS = re.compile(r"\b(yard|branch|depot|dealership|site|store|office|showroom|lot)\b ?\d*")
_ABBREVIATIONS = {"mt": "mount", "pt": "port", "nth": "north", "sth": "south", "ck": "creek"}
_YARD_KEYS = frozenset({"", "main", "head", "ho", "our", "on", "onsite", "front", "back", "here"})


class Address(NamedTuple):
    country: str
    region: str
    postcode: str
    # The rest of the text, folded: a town, a street address or the name of a branch.
    place: str


@dataclass
class LocationReader:
    """Caches its queries, because a file repeats a few locations on every row."""

    dealer: Dealer
    _localities_by_address: dict[Address, list[Locality]] = field(default_factory=dict)
    _suggestions_by_address: dict[Address, list[Locality]] = field(default_factory=dict)

    def read_location(self, row: Row) -> None:
        cells = [row.cells[name] for name in _STORED_NAMES if row.get_text(name)]
        if row.listing and all(
            is_same_text(getattr(row.listing, _STORED_NAMES[cell.field]), cell.text)
            for cell in cells
        ):
            return
        address = _parse_address(row)
        if _is_at(address, row.listing):
            return
        if _is_at(address, self.dealer) or not any(address):
            _set_locality(row, None)
            return

        if address not in self._localities_by_address:
            self._localities_by_address[address] = self._find_localities(address)
        localities = self._localities_by_address[address]
        if len(localities) == 1:
            _set_locality(row, localities[0])
            return
        options = localities or self._list_suggestions(address)
        answer = row.questionnaire.ask(_build_question(row, address, options))
        if answer is None:
            problem = "could be several towns." if localities else "isn’t a place that we know."
            raise InvalidCellError(
                cells[0]._replace(text=" ".join(cell.text for cell in cells)),
                f"{problem} Give a town with its state or postcode.",
            )
        _set_locality(row, next((item for item in options if str(item) == answer), None))

    def _find_localities(self, address: Address) -> list[Locality]:
        """Return the one locality that `address` means, else each that it could mean."""
        countries = [address.country] if address.country else self._list_countries()
        for country in countries:
            find = _find_by_postcode if address.postcode else self._find_by_name
            if localities := find(address._replace(country=country)):
                return localities
            if address.postcode and not address.place:
                # A mistyped postcode is more likely than stock in the other country.
                break
        return []

    def _list_suggestions(self, address: Address) -> list[Locality]:
        """Return the towns whose names begin with an unknown place, such as "Wagga"."""
        if address not in self._suggestions_by_address:
            localities = search_localities(address.place, preferred_country=self.dealer.country)
            self._suggestions_by_address[address] = localities[:MAX_SUGGESTION_COUNT]
        return self._suggestions_by_address[address]

    def _list_countries(self) -> list[str]:
        return sorted(COUNTRY_NAMES, key=lambda country: country != self.dealer.country)

    def _find_by_name(self, address: Address) -> list[Locality]:
        segments = [address.place, *reversed(re.split(r",| - |/", address.place))]
        keys = [build_lookup_key(segment) for segment in segments]
        if address.region:
            # With a state to check against, the town may also end a street address.
            keys += [key for key in list_phrase_keys(address.place) if keys[0].endswith(key)]
        localities = _list_named_localities(address, keys)
        if len(localities) > 1:
            if localities[0].population > DOMINANT_POPULATION_RATIO * max(
                localities[1].population, 1000
            ):
                return localities[:1]
            return [item for item in localities if item.region == self.dealer.region] or localities
        return localities


def _set_locality(row: Row, locality: Locality | None) -> None:
    """None is the yard, which the listing services use for a blank locality and postcode."""
    if locality is None:
        row.values.update(locality="", postcode="")
    else:
        row.values.update(
            country=locality.country,
            region=locality.region,
            locality=locality.name,
            postcode=locality.postcode,
        )


def _is_at(address: Address, site: Dealer | Listing | None) -> bool:
    """Return whether `address` is given, and each part of it agrees with `site`."""
    return (
        site is not None
        and any(address)
        and address.country in {"", site.country}
        and address.region in {"", site.region}
        and address.postcode in {"", site.postcode}
        and build_lookup_key(address.place) in {"", build_lookup_key(site.locality)}
    )


def _parse_address(row: Row) -> Address:
    place = fold_text(row.get_text(ImportField.LOCATION)).strip(" .")
    country = _COUNTRY_BY_KEY.get(build_lookup_key(row.get_text(ImportField.COUNTRY)), "")
    if row.get_text(ImportField.COUNTRY) and not country:
        country = Country.OTHER.value
    region = find_region(row.get_text(ImportField.REGION))
    postcode = _parse_postcode_cell(row)

    if (match := _TRAILING_COUNTRY.search(place)) and not place.endswith(
        ("south australia", "western australia")
    ):
        country, place = _COUNTRY_BY_KEY[build_lookup_key(match[1])], place[: match.start()]
    if match := _TRAILING_POSTCODE.search(place):
        postcode, place = postcode or match[1], place[: match.start()] + place[match.end() :]
    words = re.sub(r"[()]", " ", place).replace(",", " , ").strip(" ,").split()
    for word_count in (3, 2, 1):
        trailing_region = find_region(" ".join(words[-word_count:]))
        # Auckland, Nelson and Wellington are towns as well as regions.
        if trailing_region and (len(words) > word_count or trailing_region.country == Country.AU):
            region, words = trailing_region, words[:-word_count]
            break
    spelt_out = " ".join(_ABBREVIATIONS.get(word.rstrip("."), word) for word in words)
    place = _SITE_WORDS.sub("", spelt_out).strip(" ,-")
    return Address(
        country=country or (region.country if region else ""),
        region=region.value if region else "",
        postcode=postcode.zfill(4) if postcode else "",
        place="" if build_lookup_key(place) in _YARD_KEYS else place,
    )


def _parse_postcode_cell(row: Row) -> str:
    cell = row.cells.get(ImportField.POSTCODE)
    if cell is None or cell.text in {"", "0"}:
        return ""
    match = _POSTCODE.fullmatch(fold_text(cell.text))
    if match is None:
        raise InvalidCellError(cell, "isn’t an Australian or New Zealand postcode.")
    return re.sub(r"\D", "", match[1])


def _find_by_postcode(address: Address) -> list[Locality]:
    main_locality = find_locality(address.country, address.postcode, region=address.region)
    if main_locality is None or not address.place:
        return [main_locality] if main_locality else []
    keys = [build_lookup_key(address.place), *list_phrase_keys(address.place)]
    named = Locality.objects.filter(
        country=address.country, postcode=address.postcode, name_key__in=keys
    )
    if locality := min(named, key=lambda item: keys.index(item.name_key), default=None):
        return [locality]
    namesakes = _list_named_localities(address, keys[:1])
    is_nearby = any(
        calculate_distance_km(item.lat, item.lng, main_locality.lat, main_locality.lng)
        <= MAX_POSTCODE_DISTANCE_KM
        for item in namesakes
    )
    return [main_locality] if is_nearby or not namesakes else [main_locality, *namesakes]


def _list_named_localities(address: Address, keys: list[str]) -> list[Locality]:
    """Return the localities with the first of `keys` that names any, largest first."""
    localities = Locality.objects.filter(
        country=address.country, name_key__in=keys, is_suggested=True
    ).order_by("-population", "postcode")
    if address.region:
        localities = localities.filter(region=address.region)
    best_key = min((item.name_key for item in localities), key=keys.index, default="")
    return [item for item in localities if item.name_key == best_key]


def _build_question(row: Row, address: Address, localities: list[Locality]) -> Question:
    text = " ".join(row.get_text(name) for name in _STORED_NAMES if row.get_text(name))
    return Question(
        key="location:" + ":".join(build_lookup_key(part) for part in address),
        prompt=f"Where is “{text[:60]}”?",
        options=(
            *(Option(str(item), str(item)) for item in localities),
            Option(YARD, "At my yard"),
        ),
    )
