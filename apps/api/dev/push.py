"""Stands in for the push relay: pushes go to a file, which the app's fakePush.ts polls."""

import json
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from django.conf import settings
from django.http import HttpRequest, JsonResponse

from haulyard.notifications.push import PushMessage


class FilePushBackend:
    def send_messages(self, messages: Sequence[PushMessage]) -> set[str]:
        path = get_push_log_path()
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("a") as push_log:
            for message in messages:
                push = {"title": message.title, "body": message.body, "data": message.payload}
                push_log.write(json.dumps({"token": message.token, **push}) + "\n")
                push_log.flush()
        return set()


def get_push_log_path() -> Path:
    return Path(settings.VAR_DIRECTORY, "pushes.jsonl")


def read_pushes(token: str) -> list[dict[str, Any]]:
    """Return every push sent to token, oldest first."""
    path = get_push_log_path()
    pushes = map(json.loads, path.read_text().splitlines()) if path.exists() else []
    return [push for push in pushes if push["token"] == token]


def list_pushes(request: HttpRequest, token: str) -> JsonResponse:
    return JsonResponse({"pushes": read_pushes(token)})
