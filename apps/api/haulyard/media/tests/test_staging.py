from haulyard.core.tests.helpers import run_concurrently
from haulyard.media.staging import S3StagingStorage


def test_request_threads_share_one_s3_client():
    storage = S3StagingStorage(
        bucket_name="staging", access_key="key", secret_key="secret", region_name="us-east-1"
    )
    expected_client = storage.connection.meta.client

    clients = run_concurrently([lambda: storage.connection.meta.client] * 2)

    assert clients == [expected_client] * 2
