import os
import uuid

import boto3
import pytest

from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.tests.uploader import Uploader
from haulyard.settings import storage as production_settings

# The credentials that the test S3 server is started with.
S3_CREDENTIALS = {
    "aws_access_key_id": "haulyard",
    "aws_secret_access_key": "haulyard-test-secret",
    "region_name": "us-east-1",
}


@pytest.fixture
def draft(db):
    return ListingFactory(status="draft", cover_key="", photo_count=0)


@pytest.fixture
def seller_client(create_client, draft):
    return create_client(draft.seller)


@pytest.fixture
def uploader(seller_client, draft):
    return Uploader(seller_client, draft)


@pytest.fixture
def s3_storages(settings):
    """Point the production storage settings at new buckets on the test S3 server."""
    endpoint_url = os.environ.get("TEST_S3_ENDPOINT_URL")
    if not endpoint_url:
        pytest.skip("TEST_S3_ENDPOINT_URL does not name an S3 server")
    s3 = boto3.resource("s3", endpoint_url=endpoint_url, **S3_CREDENTIALS)
    buckets = {
        alias: s3.create_bucket(Bucket=f"test-{uuid.uuid4()}") for alias in ("default", "staging")
    }
    storages = dict(settings.STORAGES)
    for alias, bucket in buckets.items():
        production_storage = production_settings.STORAGES[alias]
        options = {
            **production_storage["OPTIONS"],
            "bucket_name": bucket.name,
            "endpoint_url": endpoint_url,
            "access_key": S3_CREDENTIALS["aws_access_key_id"],
            "secret_key": S3_CREDENTIALS["aws_secret_access_key"],
            "region_name": S3_CREDENTIALS["region_name"],
        }
        storages[alias] = {**production_storage, "OPTIONS": options}
    settings.STORAGES = storages
    yield
    for bucket in buckets.values():
        bucket.objects.delete()
        bucket.delete()


@pytest.fixture(params=["stand-in", "s3"])
def storage_backend(request):
    """Run the test on the dev stand-in, and again on the production storages."""
    if request.param == "s3":
        request.getfixturevalue("s3_storages")
