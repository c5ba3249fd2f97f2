"""Reads and writes the locality table, as the bundled CSV file and in the database."""

import csv
from collections.abc import Iterable
from dataclasses import asdict, dataclass, fields
from pathlib import Path

from django.apps.registry import Apps
from django.db import transaction

from haulyard.locations.names import build_place_key

BUNDLED_TABLE_PATH = Path(__file__).parent / "data" / "localities.csv"


@dataclass
class LocalityRow:
    country: str
    postcode: str
    name: str
    region: str
    lat: float
    lng: float
    population: int = 0
    is_main: bool = False
    is_suggested: bool = True


def read_table(path: Path = BUNDLED_TABLE_PATH) -> list[LocalityRow]:
    with path.open(encoding="utf-8", newline="") as file:
        return [
            LocalityRow(
                country=row["country"],
                postcode=row["postcode"],
                name=row["name"],
                region=row["region"],
                lat=float(row["lat"]),
                lng=float(row["lng"]),
                population=int(row["population"]),
                is_main=row["is_main"] == "1",
                is_suggested=row["is_suggested"] == "1",
            )
            for row in csv.DictReader(file)
        ]


def write_table(rows: Iterable[LocalityRow], path: Path) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        column_names = [field.name for field in fields(LocalityRow)]
        writer = csv.DictWriter(file, column_names, lineterminator="\n")
        writer.writeheader()
        for row in rows:
            flags = {"is_main": int(row.is_main), "is_suggested": int(row.is_suggested)}
            writer.writerow(asdict(row) | flags)


@transaction.atomic
def replace_localities(apps: Apps, rows: list[LocalityRow]) -> None:
    """Replaces every locality of the countries in `rows`. A migration passes its own `apps`."""
    locality_model = apps.get_model("locations", "Locality")
    locality_model.objects.filter(country__in={row.country for row in rows}).delete()
    locality_model.objects.bulk_create(
        locality_model(name_key=build_place_key(row.name), **vars(row)) for row in rows
    )
