from typing import Any

import uvicorn
from django.conf import settings
from django.core.management import BaseCommand, CommandParser


class Command(BaseCommand):
    help = "Serve the API and website at API_HOST and API_PORT."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reload", action="store_true", help="Restart when the code changes.")

    def handle(self, *args: Any, **options: Any) -> None:
        uvicorn.run(
            "haulyard.asgi:application",
            host=settings.API_HOST,
            port=settings.API_PORT,
            reload=options["reload"],
            lifespan="off",
            access_log=False,
            # docs/deployment.md says why a shutdown needs a limit.
            timeout_graceful_shutdown=2,
        )
