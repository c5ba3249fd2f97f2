from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from dev.demo.loader import load_demo_data
from dev.management.arguments import parse_directory
from haulyard.listings.models import Listing


class Command(BaseCommand):
    help = "Load the demo sellers and stock into a database that has no listings."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--photo-directory",
            type=parse_directory,
            help="Use these JPEG files, named like prime-mover-01.jpg, in place of the drawings.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if Listing.objects.exists():
            raise CommandError(
                "The database already has listings; run prepare_database --reset to replace them"
            )
        self.stdout.write("Loading demo stock...")
        listing_count = load_demo_data(options["photo_directory"])
        self.stdout.write(f"Loaded {listing_count} demo listings")
