from typing import Any

from haulyard.settings.environment import env

# sentry-sdk also reads SENTRY_RELEASE and SENTRY_ENVIRONMENT.
SENTRY_DSN = env.str("SENTRY_DSN", default="")

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "haulyard.operations.logs.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "django": {"level": "ERROR"},
        "haulyard": {"level": env.str("LOG_LEVEL", default="INFO")},
        # At INFO, uvicorn logs the client's address and the query string.
        "uvicorn": {"level": "WARNING", "propagate": True},
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# The limit of a request body in bytes, unless REQUEST_BODY_LIMITS has a prefix of its path.
DATA_UPLOAD_MAX_MEMORY_SIZE = 2**20
# 20 MB of file, and room for its multipart framing.
REQUEST_BODY_LIMITS = {"/api/v1/me/stock-imports": 20 * 2**20 + 2**16}
