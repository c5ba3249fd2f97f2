"""Drives the upload contract as the app does."""

import io
from urllib.parse import urlsplit

import requests
from django.core.files.storage import default_storage
from django.test import Client
from PIL import Image

from haulyard.media.models import Media
from haulyard.media.tests.samples import encode_image

CONTENT_TYPES = {"photo": "image/jpeg", "logo": "image/jpeg", "video": "video/mp4"}


class Uploader:
    def __init__(self, client, listing=None):
        self.client = client
        self.listing = listing

    def request_url(self, *, media_type="photo", size_bytes=1000, **fields):
        body = {
            "listing_id": self.listing and self.listing.id,
            "type": media_type,
            "content_type": CONTENT_TYPES[media_type],
            "size_bytes": size_bytes,
        }
        return self.client.post("/api/v1/media/upload-url", body | fields)

    def stage(self, content=None, **fields):
        """Request a URL and PUT `content` to it. Return the upload-url response body."""
        content = content or encode_image()
        target = self.request_url(size_bytes=len(content), **fields).json()
        assert put_object(target, content) == 200
        return target

    def report(self, media_id, upload_state="uploaded"):
        return self.client.patch(f"/api/v1/media/{media_id}", {"upload_state": upload_state})

    def get_item(self, media_id):
        return self.client.get(f"/api/v1/media/{media_id}").json()

    def upload(self, content=None, **fields):
        """Run all three steps. Return the item as it is after processing."""
        media_id = self.stage(content, **fields)["id"]
        assert self.report(media_id).status_code == 200
        return self.get_item(media_id)


def put_object(target, content):
    """PUT `content` without credentials, to the stand-in or to S3. Return the status code."""
    url, headers = target["upload_url"], target["headers"]
    if urlsplit(url).hostname == "testserver":
        return Client().put(url, content, content_type=headers["Content-Type"]).status_code
    return requests.put(url, data=content, headers=headers, timeout=30).status_code


def get_asset(item):
    return Media.objects.get(id=item["id"]).asset


def read_public_file(key):
    with default_storage.open(key) as file:
        return file.read()


def open_public_image(key):
    return Image.open(io.BytesIO(read_public_file(key)))
