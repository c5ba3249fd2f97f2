"""A PushBackend for a self-hosted Gorush relay (github.com/appleboy/gorush)."""

import logging
from collections.abc import Sequence
from typing import Any

import requests
from django.conf import settings

from haulyard.notifications.choices import PushPlatform
from haulyard.notifications.push import PushMessage, PushUnavailableError

logger = logging.getLogger(__name__)

# Gorush's default `core.max_notification`; it refuses a longer request.
MAX_MESSAGES_PER_REQUEST = 100
REQUEST_TIMEOUT_SECONDS = 30
PLATFORM_CODES: dict[str, int] = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# The channel that the app creates in expoPushGateway.ts.
ANDROID_CHANNEL_ID = "alerts"

# Gorush passes on APNs's `reason` and FCM's error message.
INVALID_TOKEN_ERRORS = [
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
]


class GorushPushBackend:
    def send_messages(self, messages: Sequence[PushMessage]) -> set[str]:
        if not settings.PUSH_RELAY_URL:
            logger.warning("PUSH_RELAY_URL is not set; dropped %d pushes", len(messages))
            return set()
        invalid_tokens: set[str] = set()
        for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            invalid_tokens |= _post_messages(messages[start : start + MAX_MESSAGES_PER_REQUEST])
        return invalid_tokens


def _post_messages(messages: Sequence[PushMessage]) -> set[str]:
    # Gorush masks the tokens in its response, so a failure is traced through `notif_id`.
    messages_by_id = {str(index): message for index, message in enumerate(messages)}
    notifications = [
        {"notif_id": message_id, **_build_notification(message)}
        for message_id, message in messages_by_id.items()
    ]
    try:
        response = requests.post(
            f"{settings.PUSH_RELAY_URL}/api/push",
            json={"notifications": notifications},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        failures = response.json()["logs"]
    except requests.RequestException as error:
        raise PushUnavailableError(f"POST /api/push failed: {type(error).__name__}") from error

    invalid_tokens = set()
    for failure in failures:
        if any(text in failure["error"] for text in INVALID_TOKEN_ERRORS):
            invalid_tokens.add(messages_by_id[failure["notif_id"]].token)
        else:
            logger.error("Push to %s failed: %s", failure["platform"], failure["error"])
    return invalid_tokens


def _build_notification(message: PushMessage) -> dict[str, Any]:
    notification = {
        "tokens": [message.token],
        "platform": PLATFORM_CODES[message.platform],
        "title": message.title,
        "message": message.body,
        "sound": "default",
        "priority": "high",
        # expo-notifications reads custom data from `body`. For FCM, Gorush encodes it as JSON.
        "data": {"body": message.payload},
    }
    # With `collapse_id` or `tag`, a push that is sent again after a timeout replaces the first.
    if message.platform == PushPlatform.IOS:
        return {
            **notification,
            "topic": settings.PUSH_APNS_TOPIC,
            "collapse_id": message.notification_id,
        }
    return {
        **notification,
        "android": {
            "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.notification_id}
        },
    }
