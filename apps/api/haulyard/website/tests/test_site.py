from datetime import UTC, datetime
from unittest import mock
from xml.etree import ElementTree

import pytest

from haulyard.accounts.tests.factories import DealerUserFactory
from haulyard.listings.tests.factories import ListingFactory
from haulyard.website.paths import build_dealer_path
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


def test_sitemap_entry_has_address_and_time_of_last_change(client):
    listing = ListingFactory(updated_at=datetime(2027, 3, 1, 2, 30, tzinfo=UTC))

    [entry] = ElementTree.fromstring(client.get("/sitemap-listings.xml").content)

    assert [element.text for element in entry] == [
        f"http://testserver{listing.get_absolute_url()}",
        "2027-03-01T02:30:00+00:00",
    ]


def test_dealer_sitemap_omits_suspended_dealers(client):
    dealer, suspended_dealer = DealerUserFactory().dealer, DealerUserFactory(is_active=False).dealer

    sitemap = client.get("/sitemap-dealers.xml").text

    assert build_dealer_path(dealer) in sitemap
    assert str(suspended_dealer.id) not in sitemap


def test_apple_association_names_app(client, settings):
    settings.APPLE_TEAM_ID = "TEAM123"

    details = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details[0]["appIDs"] == ["TEAM123.app.haulyard"]


def test_android_asset_links_name_certificate(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]


@pytest.mark.parametrize("url", ["/", "/listings", "/api/v1/listings"])
def test_search_answers_without_redis(client, listing, unreachable_redis, url):
    assert str(listing.id) in client.get(url).text


@pytest.mark.parametrize("prefix", ["/listings", "/api/v1/listings"])
def test_listing_answers_without_redis(client, listing, unreachable_redis, prefix):
    assert listing.title in client.get(f"{prefix}/{listing.id}", follow=True).text
