from django.apps import AppConfig
from django.conf import settings


class OperationsConfig(AppConfig):
    name = "haulyard.operations"

    def ready(self) -> None:
        if settings.SENTRY_DSN:
            # Imported only when used, since sentry_sdk adds to every process's start-up time.
            from haulyard.operations.crash_reports import start_crash_reports

            start_crash_reports(dsn=settings.SENTRY_DSN)
