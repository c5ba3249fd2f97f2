from dataclasses import dataclass

from haulyard.core.text import build_lookup_key

COUNTRY_NAMES = {"AU": "Australia", "NZ": "New Zealand"}


@dataclass(frozen=True)
class Region:
    country: str
    # What localities, dealers and listings store as their `region`.
    value: str
    name: str


_AUSTRALIAN_STATES = {
    "ACT": "Australian Capital Territory",
    "NSW": "New South Wales",
    "NT": "Northern Territory",
    "QLD": "Queensland",
    "SA": "South Australia",
    "TAS": "Tasmania",
    "VIC": "Victoria",
    "WA": "Western Australia",
}
_NEW_ZEALAND_REGIONS = [
    "Northland",
    "Auckland",
    "Waikato",
    "Bay of Plenty",
    "Gisborne",
    "Hawke's Bay",
    "Taranaki",
    "Manawatū-Whanganui",
    "Wellington",
    "Tasman",
    "Nelson",
    "Marlborough",
    "West Coast",
    "Canterbury",
    "Otago",
    "Southland",
    "Chatham Islands",
]
REGIONS = [
    *(Region("AU", value, name) for value, name in _AUSTRALIAN_STATES.items()),
    *(Region("NZ", name, name) for name in _NEW_ZEALAND_REGIONS),
]
_REGIONS_BY_KEY = {
    build_lookup_key(text): region for region in REGIONS for text in (region.value, region.name)
}
# The spelling until 2019, which GeoNames still uses.
_REGIONS_BY_KEY["manawatuwanganui"] = _REGIONS_BY_KEY["manawatuwhanganui"]


def find_region(text: str) -> Region | None:
    """Find a region by abbreviation or name, without regard to case, separators or macrons."""
    return _REGIONS_BY_KEY.get(build_lookup_key(text))
