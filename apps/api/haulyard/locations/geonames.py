"""Parses GeoNames' tab-separated postal and cities files (https://download.geonames.org/export)."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from haulyard.locations.regions import COUNTRY_NAMES, find_region

POSTAL_COLUMN_COUNT = 12
CITIES_COLUMN_COUNT = 19
# In the postal file's accuracy column, lower values mark coordinates that GeoNames estimated.
MIN_GAZETTEER_ACCURACY = 4

_REGIONS_BY_ADMIN_CODE = {
    "AU.01": "ACT",
    "AU.02": "NSW",
    "AU.03": "NT",
    "AU.04": "QLD",
    "AU.05": "SA",
    "AU.06": "TAS",
    "AU.07": "VIC",
    "AU.08": "WA",
    "NZ.10": "Chatham Islands",
    "NZ.E7": "Auckland",
    "NZ.E8": "Bay of Plenty",
    "NZ.E9": "Canterbury",
    "NZ.F1": "Gisborne",
    "NZ.F2": "Hawke's Bay",
    "NZ.F3": "Manawatū-Whanganui",
    "NZ.F4": "Marlborough",
    "NZ.F5": "Nelson",
    "NZ.F6": "Northland",
    "NZ.F7": "Otago",
    "NZ.F8": "Southland",
    "NZ.F9": "Taranaki",
    "NZ.G1": "Waikato",
    "NZ.G2": "Wellington",
    "NZ.G3": "West Coast",
    "NZ.TAS": "Tasman",
}


@dataclass(frozen=True)
class PostalRecord:
    country: str
    postcode: str
    name: str
    region: str
    lat: float
    lng: float
    is_estimated: bool


@dataclass(frozen=True)
class Town:
    country: str
    name: str
    region: str
    lat: float
    lng: float
    population: int


def read_postal_file(path: Path) -> list[PostalRecord]:
    records = []
    for row in _read_rows(path, POSTAL_COLUMN_COUNT):
        if row[0] in COUNTRY_NAMES:
            region = find_region(row[3])
            records.append(
                PostalRecord(
                    country=row[0],
                    postcode=row[1],
                    name=row[2],
                    region=region.value if region else "",
                    lat=float(row[9]),
                    lng=float(row[10]),
                    is_estimated=int(row[11] or 0) < MIN_GAZETTEER_ACCURACY,
                )
            )
    return records


def read_cities_file(path: Path) -> list[Town]:
    return [
        Town(
            country=row[8],
            name=row[1],
            region=region,
            lat=round(float(row[4]), 4),
            lng=round(float(row[5]), 4),
            population=int(row[14]),
        )
        for row in _read_rows(path, CITIES_COLUMN_COUNT)
        if (region := _REGIONS_BY_ADMIN_CODE.get(f"{row[8]}.{row[10]}"))
    ]


def _read_rows(path: Path, column_count: int) -> Iterator[list[str]]:
    with path.open(encoding="utf-8", newline="") as file:
        rows = csv.reader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        for line_number, row in enumerate(rows, start=1):
            if len(row) != column_count:
                raise ValueError(
                    f"{path}:{line_number} must have {column_count} columns, got {len(row)}"
                )
            yield row
