"""The boundary between the server and whatever carries pushes to phones."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class PushMessage:
    """One notification, addressed to one device."""

    token: str
    platform: str
    notification_id: str
    title: str
    body: str
    target_type: str
    target_id: str

    @property
    def payload(self) -> dict[str, str]:
        """The data that the app reads when the push is tapped."""
        return {
            "notification_id": self.notification_id,
            "target_type": self.target_type,
            "target_id": self.target_id,
        }


class PushUnavailableError(Exception):
    """The messages were not accepted, and may be sent again."""


class PushBackend(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> set[str]:
        """Send messages and return the tokens that are no longer valid.

        Raises PushUnavailableError if the messages should be sent again later.
        """


def get_push_backend() -> PushBackend:
    backend: PushBackend = import_string(settings.PUSH_BACKEND)()
    return backend
