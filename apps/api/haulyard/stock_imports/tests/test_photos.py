"""Every link here points at this module's own loopback server."""

import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
import time_machine
from django.test import TestCase
from django.utils import timezone

from haulyard.media.limits import MAX_IMAGE_BYTES
from haulyard.media.tests.samples import encode_image
from haulyard.stock_imports import downloads, tasks
from haulyard.stock_imports.photos import MAX_ATTEMPT_COUNT, RETRY_DELAY
from haulyard.stock_imports.tests.helpers import (
    IMPORTS_URL,
    build_csv,
    build_truck_row,
    get_counts,
    get_import,
    import_file,
    list_values,
    preview_file,
)


class PhotoHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        self.server.on_request()
        status, headers, body = self.server.responses.get(self.path, (200, {}, encode_image()))
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *args):
        pass


@pytest.fixture
def server(settings):
    settings.STOCK_IMPORT_ALLOWS_LOOPBACK_PHOTOS = True
    with ThreadingHTTPServer(("127.0.0.1", 0), PhotoHandler) as photo_server:
        photo_server.origin = f"http://127.0.0.1:{photo_server.server_port}"
        photo_server.requested_paths, photo_server.responses = [], {}
        photo_server.on_request = lambda: None
        threading.Thread(target=photo_server.serve_forever, args=[0.01]).start()
        yield photo_server
        photo_server.shutdown()


def build_photo_row(server, *paths, stock_number="1042"):
    return build_truck_row(stock_number, Photos=" | ".join(server.origin + path for path in paths))


def import_photos(client, server, *paths, **options):
    return import_file(client, build_csv(build_photo_row(server, *paths)), **options)


def get_failure_messages(stock_import):
    return [failure["failure_message"] for failure in stock_import["photos"]["failures"]]


def list_source_paths(seller, server):
    return [
        media.source_url.removeprefix(server.origin) for media in seller.listings.get().media.all()
    ]


def test_photos_are_attached_in_file_order(client, seller, server):
    import_photos(client, server, "/b.jpg", "/a.jpg", "/c.jpg")

    assert list_source_paths(seller, server) == ["/b.jpg", "/a.jpg", "/c.jpg"]


@pytest.mark.parametrize(
    "cells",
    [
        {"Images": "{0}/w_800,h_600/a.jpg,{0}/b.jpg"},
        {"Photo URLs": "{0}/w_800,h_600/a.jpg; {0}/b.jpg"},
        {"Image 1": "{0}/w_800,h_600/a.jpg", "Image 2": "{0}/b.jpg", "Image 3": ""},
        {"image[0].url": "{0}/w_800,h_600/a.jpg", "image[1].url": "{0}/b.jpg"},
        {"image": '[{{"url": "{0}/w_800,h_600/a.jpg"}}, {{"url": "{0}/b.jpg"}}]'},
    ],
)
def test_photo_columns_as_feeds_write_them(client, seller, server, cells):
    filled_cells = {header: text.format(server.origin) for header, text in cells.items()}

    import_file(client, build_csv(build_truck_row(**filled_cells)))

    assert list_source_paths(seller, server) == ["/w_800,h_600/a.jpg", "/b.jpg"]


def test_preview_fetches_nothing(client, server):
    preview_file(client, build_csv(build_photo_row(server, "/a.jpg")))

    assert server.requested_paths == []


def test_second_import_fetches_only_the_new_link(client, server):
    import_photos(client, server, "/a.jpg")

    stock_import = import_photos(client, server, "/a.jpg", "/b.jpg")

    assert get_counts(stock_import) == {"updated": 1}
    assert server.requested_paths == ["/a.jpg", "/b.jpg"]


def test_link_shared_by_many_rows_is_fetched_once(client, seller, server):
    rows = [build_photo_row(server, "/a.jpg", stock_number=f"S{index}") for index in range(20)]

    import_file(client, build_csv(*rows))

    assert server.requested_paths == ["/a.jpg"]
    assert list_values(seller, "photo_count") == [(1,)] * 20


@pytest.mark.parametrize(("publish", "expected_status"), [(False, "draft"), (True, "active")])
def test_draft_is_published_after_its_photos_only_on_request(
    client, seller, server, publish, expected_status
):
    import_photos(client, server, "/a.jpg", "/b.jpg", publish=publish)

    assert list_values(seller, "status", "photo_count") == [(expected_status, 2)]


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        pytest.param((404, {}, b""), "The website answered with error 404.", id="missing"),
        pytest.param((200, {}, b"<html>"), "This file isn’t a JPEG, PNG or WebP photo.", id="html"),
        pytest.param(
            (200, {}, bytes(MAX_IMAGE_BYTES + 1)), "This photo is over 20 MB.", id="large"
        ),
        pytest.param(
            (302, {"Location": "/bad"}, b""), "This link redirects too many times.", id="loop"
        ),
    ],
)
def test_bad_link_fails_and_the_other_photos_arrive(
    client, seller, server, response, expected_message
):
    server.responses["/bad"] = response

    stock_import = import_photos(client, server, "/bad", "/a.jpg")

    assert get_failure_messages(stock_import) == [expected_message]
    assert list_source_paths(seller, server) == ["/a.jpg"]


def test_redirect_is_followed(client, seller, server):
    server.responses["/old.jpg"] = (301, {"Location": "/new.jpg"}, b"")

    import_photos(client, server, "/old.jpg")

    assert list_values(seller, "photo_count") == [(1,)]


def test_non_public_address_is_never_contacted(client, server, settings):
    settings.STOCK_IMPORT_ALLOWS_LOOPBACK_PHOTOS = False

    stock_import = import_photos(client, server, "/a.jpg")

    assert get_failure_messages(stock_import) == ["This link isn’t on the public internet."]
    assert server.requested_paths == []


def test_redirect_to_a_non_public_address_is_not_followed(client, server, settings):
    server.responses["/public.jpg"] = (302, {"Location": f"{server.origin}/private.jpg"}, b"")
    # The first request stands for a public host; from then on the server is what it really is.
    server.on_request = lambda: setattr(settings, "STOCK_IMPORT_ALLOWS_LOOPBACK_PHOTOS", False)

    stock_import = import_photos(client, server, "/public.jpg")

    assert get_failure_messages(stock_import) == ["This link isn’t on the public internet."]
    assert server.requested_paths == ["/public.jpg"]


def test_download_stops_at_its_time_limit(server, monkeypatch):
    monkeypatch.setattr(downloads, "MAX_DOWNLOAD_SECONDS", -1)

    with pytest.raises(downloads.DownloadError, match="too slow"):
        downloads.download_photo(f"{server.origin}/a.jpg")


def test_server_error_is_retried_and_then_reported(client, server):
    server.responses["/a.jpg"] = (503, {}, b"")
    stock_import = import_photos(client, server, "/a.jpg")

    for attempt_index in range(1, MAX_ATTEMPT_COUNT + 1):
        with (
            time_machine.travel(timezone.now() + RETRY_DELAY * 2 * attempt_index),
            TestCase.captureOnCommitCallbacks(execute=True),
        ):
            tasks.resume_stalled_imports()

    assert len(server.requested_paths) == MAX_ATTEMPT_COUNT
    assert get_import(client, stock_import)["photos"]["failed_count"] == 1


def test_dealer_retries_a_link_after_fixing_it(client, seller, server):
    server.responses["/a.jpg"] = (404, {}, b"")
    stock_import = import_photos(client, server, "/a.jpg")
    server.responses.clear()

    client.post(f"{IMPORTS_URL}/{stock_import['id']}/retry-photos")

    assert list_values(seller, "photo_count") == [(1,)]
