"""The dev settings on their own database and Redis namespace, with mail written to files."""

import os

from dev.environment import load_dev_environment

load_dev_environment()
# uvicorn and Celery import this module again in child processes, which inherit the environment.
os.environ["REDIS_NAMESPACE"] = os.environ["REDIS_NAMESPACE"].removesuffix("-e2e") + "-e2e"
os.environ["VAR_DIRECTORY_NAME"] = "e2e"

from dev.settings import *

DATABASES["default"]["NAME"] += "_e2e"
# Serves the real 404 and 500 pages.
DEBUG = False
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
