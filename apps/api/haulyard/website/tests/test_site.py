from unittest import mock

import pytest

from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory
from haulyard.website.sitemaps import ListingSitemap

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("url", ["/privacy", "/terms", "/contact", "/safe-buying"])
def test_information_page_names_operators_email(client, settings, url):
    settings.OPERATOR = {**settings.OPERATOR, "email": "owner@example.com"}

    assert "mailto:owner@example.com" in client.get(url).text


def test_unknown_page_is_our_404(client):
    response = client.get("/nowhere")

    assert (response.status_code, "We couldn’t find that page" in response.text) == (404, True)


def test_unknown_api_path_is_json_404(client):
    assert client.get("/api/v1/nowhere").json()["errors"][0]["code"] == "not_found"


def test_server_error_is_our_500(client):
    client.raise_request_exception = False

    with mock.patch("haulyard.website.views.home.get_browse_page", side_effect=RuntimeError):
        response = client.get("/")

    assert (response.status_code, "Something went wrong" in response.text) == (500, True)


def test_robots_file_names_sitemap(client):
    assert "Sitemap: http://testserver/sitemap.xml" in client.get("/robots.txt").text


def test_sitemap_is_paged(client, monkeypatch):
    monkeypatch.setattr(ListingSitemap, "limit", 2)
    oldest, *_ = ListingFactory.create_batch(3)

    assert "/sitemap-listings.xml?p=2" in client.get("/sitemap.xml").text
    assert oldest.get_absolute_url() in client.get("/sitemap-listings.xml?p=2").text


def test_apple_association_names_app(client, settings):
    settings.APPLE_TEAM_ID = "TEAM123"

    details = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details[0]["appIDs"] == ["TEAM123.app.haulyard"]


def test_android_asset_links_name_certificate(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]


def test_account_deletion_needs_sign_in(client):
    assert client.post("/delete-account/confirm").url.startswith("/accounts/sign-in?next=")


def test_account_is_deleted_on_confirmation(client, listing):
    client.force_login(listing.seller)

    response = client.post("/delete-account/confirm")

    assert "Your account has been deleted" in response.text
    assert Listing.objects.values_list("status", "seller__is_active").get() == ("removed", False)


@pytest.mark.parametrize("url", ["/", "/listings", "/api/v1/listings"])
def test_search_answers_without_redis(client, listing, unreachable_redis, url):
    assert str(listing.id) in client.get(url).text


@pytest.mark.parametrize("prefix", ["/listings", "/api/v1/listings"])
def test_listing_answers_without_redis(client, listing, unreachable_redis, prefix):
    assert listing.title in client.get(f"{prefix}/{listing.id}", follow=True).text
