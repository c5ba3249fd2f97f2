import shutil
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from redis import Redis, RedisError

from dev.databases import create_database_if_missing, drop_database
from dev.management.arguments import parse_directory
from dev.redis_keys import delete_redis_keys
from haulyard.listings.models import Listing


def check_redis_connection() -> None:
    try:
        Redis.from_url(settings.CELERY_BROKER_URL, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise CommandError(f"Cannot reach Redis; set REDIS_URL ({error})") from None


class Command(BaseCommand):
    help = "Create the database if it is missing, migrate it, and load demo data if it is empty."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="First delete the database, media and Redis keys."
        )
        parser.add_argument(
            "--photo-directory", type=parse_directory, help="Passed to load_demo_data."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = str(settings.DATABASES["default"]["NAME"])
        check_redis_connection()
        if options["reset"]:
            drop_database(database_name)
            delete_redis_keys()
            shutil.rmtree(settings.VAR_DIRECTORY, ignore_errors=True)
        create_database_if_missing(database_name)
        settings.VAR_DIRECTORY.mkdir(parents=True, exist_ok=True)
        call_command("migrate", verbosity=0)
        if not Listing.objects.exists():
            call_command("load_demo_data", photo_directory=options["photo_directory"])
