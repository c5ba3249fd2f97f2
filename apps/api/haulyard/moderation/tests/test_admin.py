from decimal import Decimal

import pytest
from django.contrib import admin
from django.contrib.auth.models import Permission
from django.urls import reverse

from haulyard.accounts.tests.factories import UserFactory
from haulyard.accounts.tests.helpers import create_authenticated_client
from haulyard.listings.models import Listing
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.tests.factories import MediaFactory
from haulyard.moderation.models import ListingReport
from haulyard.want_to_buy.tests.factories import WantToBuyRequestFactory

LISTINGS_URL = "/admin/listings/listing/"
REPORTS_URL = "/admin/moderation/listingreport/"
USERS_URL = "/admin/accounts/user/"
MARKUP = "<script>alert(1)</script>"


@pytest.fixture
def staff_client(client, db):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def report(db):
    return ListingReport.objects.create(listing=ListingFactory(), reason="scam")


def run_action(client, url, action, row, **values):
    return client.post(url, {"action": action, "_selected_action": [row.id], **values})


def test_signed_in_user_who_is_not_staff_is_refused(client, db):
    client.force_login(UserFactory())

    assert client.get("/admin/").url.startswith(reverse("admin:login"))


@pytest.mark.parametrize("model", admin.site._registry, ids=lambda model: model._meta.label)
def test_every_list_opens(staff_client, report, model):
    url = reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")

    assert staff_client.get(url).status_code == 200


def test_removal_asks_for_reason_first(staff_client, report):
    response = run_action(staff_client, REPORTS_URL, "remove_reported_listings", report)

    assert "The seller is shown these words." in response.text
    assert Listing.objects.get().status == "active"


def test_removal_tells_seller_why(staff_client, report):
    run_action(staff_client, REPORTS_URL, "remove_reported_listings", report, reason="Not yours")

    assert report.listing.seller.notifications.get().body == "Not yours"


def test_removal_clears_listings_reports_from_queue(staff_client, report):
    run_action(staff_client, LISTINGS_URL, "remove_selected_listings", report.listing, reason="No")

    assert list(staff_client.get(REPORTS_URL).context["cl"].result_list) == []


def test_seller_cannot_republish_removed_listing(staff_client, create_client, report):
    listing = report.listing
    run_action(staff_client, LISTINGS_URL, "remove_selected_listings", listing, reason="No")

    response = create_client(listing.seller).post(f"/api/v1/me/listings/{listing.id}/publish")

    assert response.status_code == 409


def test_dismissal_leaves_listing_active(staff_client, report):
    run_action(staff_client, REPORTS_URL, "dismiss_reports", report)

    assert ListingReport.objects.get().resolved_at is not None
    assert Listing.objects.get().status == "active"


def test_suspension_ends_sessions(staff_client):
    user = UserFactory()
    user_client = create_authenticated_client(user)

    run_action(staff_client, USERS_URL, "suspend_users", user)

    assert user_client.get("/api/v1/me").status_code == 401


@pytest.mark.parametrize(
    ("status", "expected_status"), [("active", "removed"), ("sold", "removed"), ("draft", "draft")]
)
def test_suspension_removes_published_listings(staff_client, status, expected_status):
    run_action(staff_client, USERS_URL, "suspend_users", ListingFactory(status=status).seller)

    assert Listing.objects.get().status == expected_status


def test_moderator_cannot_grant_staff_access(client, db):
    moderator, user = UserFactory(is_staff=True), UserFactory()
    moderator.user_permissions.add(Permission.objects.get(codename="change_user"))
    client.force_login(moderator)

    client.post(f"{USERS_URL}{user.id}/change/", {"is_staff": "on"})

    user.refresh_from_db()
    assert user.is_staff is False


def test_verified_dealers_stock_has_badge(staff_client, guest_client):
    listing = ListingFactory()

    staff_client.post(f"/admin/accounts/dealer/{listing.dealer_id}/change/", {"is_verified": "on"})

    assert guest_client.get("/api/v1/listings").json()["results"][0]["is_verified"] is True


def test_listing_is_found_by_its_web_address(staff_client):
    listing, _ = ListingFactory.create_batch(2)

    response = staff_client.get(
        LISTINGS_URL, {"q": f"https://a.example{listing.get_absolute_url()}"}
    )

    assert list(response.context["cl"].result_list) == [listing]


def test_media_is_found_by_its_listing(staff_client):
    media, _ = MediaFactory.create_batch(2)

    response = staff_client.get("/admin/media/media/", {"q": media.listing_id})

    assert list(response.context["cl"].result_list) == [media]


def test_new_exchange_rate_reprices_listings(staff_client):
    ListingFactory(price=Decimal(1000), currency="USD")
    rate = {"currency": "USD", "aud_per_unit": "1.6", "quoted_on": "2026-06-01"}

    staff_client.post("/admin/listings/exchangerate/add/", rate)

    assert Listing.objects.get().price_aud == Decimal(1600)


def test_markup_stays_text(staff_client):
    listing = ListingFactory(model=MARKUP, description=MARKUP, seller__name=MARKUP)
    ListingReport.objects.create(listing=listing, reason="other", details=MARKUP)
    urls = [LISTINGS_URL, f"{LISTINGS_URL}{listing.id}/change/", REPORTS_URL, USERS_URL]

    pages = [staff_client.get(url).text for url in urls]

    assert all("&lt;script&gt;" in page and MARKUP not in page for page in pages)


def test_staff_close_want_to_buy_request(staff_client):
    request = WantToBuyRequestFactory()

    run_action(staff_client, "/admin/want_to_buy/wanttobuyrequest/", "close_requests", request)

    request.refresh_from_db()
    assert request.status == "closed"
