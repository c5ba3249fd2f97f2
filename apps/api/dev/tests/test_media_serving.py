import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


@pytest.mark.parametrize(
    ("byte_range", "expected_content", "expected_content_range"),
    [
        ("0-1", b"01", "bytes 0-1/10"),
        ("7-", b"789", "bytes 7-9/10"),
        ("8-99", b"89", "bytes 8-9/10"),
    ],
)
def test_byte_range_is_served(guest_client, byte_range, expected_content, expected_content_range):
    default_storage.save("video.mp4", ContentFile(b"0123456789"))

    response = guest_client.get("/media/video.mp4", headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, expected_content)
    assert response["Content-Range"] == expected_content_range
