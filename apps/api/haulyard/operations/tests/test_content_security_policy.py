import pytest


@pytest.mark.django_db
def test_page_has_policy_that_allows_only_own_scripts(client):
    policy = client.get("/accounts/sign-in").headers["Content-Security-Policy"]

    assert "default-src 'self'" in policy
    assert "unsafe" not in policy


def test_policy_allows_images_from_media_origin(client, settings):
    settings.MEDIA_URL = "https://media.haulyard.example/public/"

    policy = client.get("/health/live").headers["Content-Security-Policy"]

    assert "img-src 'self' data: https://media.haulyard.example;" in policy
