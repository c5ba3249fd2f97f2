from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from dev.demo.loader import load_demo_data
from haulyard.listings.models import Listing


class Command(BaseCommand):
    help = "Load the demo sellers and stock into a database that has no listings."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--photo-directory",
            type=Path,
            help="Use these JPEG files, named like prime-mover-01.jpg, in place of the drawings.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        photo_directory = options["photo_directory"]
        if photo_directory and not photo_directory.is_dir():
            raise CommandError(f"--photo-directory is not a directory: {photo_directory}")
        if Listing.objects.exists():
            raise CommandError(
                "The database already has listings; run prepare_database --reset to replace them"
            )
        self.stdout.write("Loading demo stock...")
        self.stdout.write(f"Loaded {load_demo_data(photo_directory)} demo listings")
