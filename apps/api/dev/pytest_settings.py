"""The dev settings, with a Redis namespace per test process and tasks that run in the caller."""

import os

from dev.environment import load_dev_environment

load_dev_environment()
os.environ["REDIS_NAMESPACE"] += f"-pytest-{os.getpid()}"

from dev.settings import *

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
