from pathlib import Path
from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand, CommandError, CommandParser

from haulyard.locations.corrections import build_locality_rows
from haulyard.locations.geonames import Town, read_cities_file, read_postal_file
from haulyard.locations.table import read_table, replace_localities, write_table


class Command(BaseCommand):
    help = "Rebuilds the localities of each country found in the given GeoNames postal files."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("postal_files", nargs="+", type=Path, help="AU.txt, NZ.txt or both")
        parser.add_argument(
            "--cities-file",
            type=Path,
            help="GeoNames cities500.txt (default: the towns of the bundled table)",
        )
        parser.add_argument(
            "--output", type=Path, help="Write this CSV file instead of updating the database"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        cities_path = options["cities_file"]
        try:
            records = [
                record for path in options["postal_files"] for record in read_postal_file(path)
            ]
            towns = read_cities_file(cities_path) if cities_path else _read_bundled_towns()
        except (OSError, ValueError) as error:
            raise CommandError(str(error)) from error
        if not records:
            raise CommandError("postal_files must contain AU or NZ rows, got none")

        rows = build_locality_rows(records, towns)
        if options["output"]:
            write_table(rows, options["output"])
        else:
            replace_localities(apps, rows)
        self.stdout.write(f"Wrote {len(rows)} localities.")


def _read_bundled_towns() -> list[Town]:
    return [
        Town(row.country, row.name, row.region, row.lat, row.lng, row.population)
        for row in read_table()
        if row.population and row.is_suggested
    ]
