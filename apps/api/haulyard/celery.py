"""The Celery application. Periodic tasks are listed in settings/jobs.py."""

import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "haulyard.settings")

app = Celery("haulyard")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
