import json
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from haulyard.notifications.gorush import GorushPushBackend
from haulyard.notifications.push import PushMessage, PushUnavailableError

IOS_MESSAGE = PushMessage(
    token="ios-token",
    platform="ios",
    notification_id="notification-1",
    title="Kenworth prime movers",
    body="2019 Kenworth T909",
    target_type="listing",
    target_id="listing-1",
)
ANDROID_MESSAGE = replace(IOS_MESSAGE, token="android-token", platform="android")
EXPECTED_COMMON_FIELDS = {
    "notif_id": "0",
    "title": "Kenworth prime movers",
    "message": "2019 Kenworth T909",
    "sound": "default",
    "priority": "high",
    "data": {
        "body": {
            "notification_id": "notification-1",
            "target_type": "listing",
            "target_id": "listing-1",
        }
    },
}


class MockRelayHandler(BaseHTTPRequestHandler):
    """POST /api/push as Gorush's router/server.go answers it with `core.sync` on."""

    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        notifications = request_body["notifications"]
        if self.server.is_unavailable:
            self.send_json(502, {})
        elif self.path != "/api/push" or not 1 <= len(notifications) <= 100:
            self.send_json(400, {"code": 400, "message": "Invalid request."})
        else:
            self.server.notifications += notifications
            logs = self.build_failure_logs(notifications)
            self.send_json(200, {"success": "ok", "counts": len(notifications), "logs": logs})

    def build_failure_logs(self, notifications):
        return [
            {
                "notif_id": notification["notif_id"],
                "type": "failed-push",
                "platform": {1: "ios", 2: "android"}[notification["platform"]],
                "token": "*" * len(token),
                "message": notification["message"],
                "error": self.server.errors_by_token[token],
            }
            for notification in notifications
            for token in notification["tokens"]
            if token in self.server.errors_by_token
        ]

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def relay(settings):
    with HTTPServer(("127.0.0.1", 0), MockRelayHandler) as server:
        server.notifications, server.errors_by_token, server.is_unavailable = [], {}, False
        settings.PUSH_RELAY_URL = f"http://127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def test_ios_push_names_the_apns_topic(relay):
    GorushPushBackend().send_messages([IOS_MESSAGE])

    assert relay.notifications == [
        {
            **EXPECTED_COMMON_FIELDS,
            "tokens": ["ios-token"],
            "platform": 1,
            "topic": "app.haulyard",
            "collapse_id": "notification-1",
        }
    ]


def test_android_push_names_the_channel_and_no_fcm_topic(relay):
    GorushPushBackend().send_messages([ANDROID_MESSAGE])

    assert relay.notifications == [
        {
            **EXPECTED_COMMON_FIELDS,
            "tokens": ["android-token"],
            "platform": 2,
            "android": {"notification": {"channel_id": "alerts", "tag": "notification-1"}},
        }
    ]


def test_long_batch_is_split_at_the_relays_limit(relay):
    tokens = [f"token-{index}" for index in range(250)]

    GorushPushBackend().send_messages([replace(IOS_MESSAGE, token=token) for token in tokens])

    assert [notification["tokens"][0] for notification in relay.notifications] == tokens


@pytest.mark.parametrize(
    ("token", "error", "expected_invalid_tokens"),
    [
        ("ios-token", "Unregistered", {"ios-token"}),
        ("ios-token", "BadDeviceToken", {"ios-token"}),
        ("android-token", "Requested entity was not found.", {"android-token"}),
        ("android-token", "NotRegistered", {"android-token"}),
        ("ios-token", "ExpiredProviderToken", set()),
        ("ios-token", "TooManyRequests", set()),
    ],
)
def test_only_a_token_error_marks_the_token_invalid(relay, token, error, expected_invalid_tokens):
    relay.errors_by_token[token] = error

    invalid_tokens = GorushPushBackend().send_messages([IOS_MESSAGE, ANDROID_MESSAGE])

    assert invalid_tokens == expected_invalid_tokens


def test_relay_error_asks_for_a_retry(relay):
    relay.is_unavailable = True

    with pytest.raises(PushUnavailableError):
        GorushPushBackend().send_messages([IOS_MESSAGE])


def test_missing_relay_url_is_logged(settings, caplog):
    settings.PUSH_RELAY_URL = ""

    GorushPushBackend().send_messages([IOS_MESSAGE])

    assert "PUSH_RELAY_URL is not set" in caplog.text
