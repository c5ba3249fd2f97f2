from typing import Any

from django.core.management import BaseCommand

from haulyard.celery import app


class Command(BaseCommand):
    help = "Run a Celery worker together with the scheduler of periodic tasks."

    def handle(self, *args: Any, **options: Any) -> None:
        app.worker_main(["--quiet", "worker", "--beat", "--concurrency=2", "--loglevel=WARNING"])
