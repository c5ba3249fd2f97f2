import json
import re
import uuid

import pytest

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.tests.factories import MediaFactory
from haulyard.website.paths import build_dealer_path

pytestmark = pytest.mark.django_db

MARKUP = '"></script><img src=x onerror=alert(1)>'


def get_structured_data(response):
    return json.loads(re.search(r'ld\+json">(.*?)</script>', response.text)[1])


def send_enquiry(client, listing, **values):
    body = {"name": "Pat", "contact": "pat@example.com", "message": "Available?", **values}
    return client.post(listing.get_absolute_url(), body)


def test_page_offers_call_and_directions(client, listing):
    page = client.get(listing.get_absolute_url()).text

    assert 'href="tel:+61255501234"' in page
    assert "destination=-32.2312,148.6213" in page


def test_outdated_address_redirects_to_canonical_one(client, listing):
    response = client.get(f"/listings/old-title/{listing.id}")

    assert response.url == f"/listings/2019-kenworth-t909/{listing.id}"


def test_draft_is_not_found(client):
    assert client.get(ListingFactory(status="draft").get_absolute_url()).status_code == 404


@pytest.mark.parametrize("status", ["sold", "removed"])
def test_closed_listing_says_so_and_takes_no_calls(client, status):
    page = client.get(ListingFactory(status=status).get_absolute_url()).text

    assert f"This listing has been {status}." in page
    assert "tel:" not in page


def test_link_preview_has_title_price_and_photo(client, listing):
    media = MediaFactory(listing=listing)

    page = client.get(listing.get_absolute_url()).text

    assert 'og:title" content="2019 Kenworth T909 · A$100,000"' in page
    assert f'og:image" content="http://testserver/media/{media.asset.gallery_key}"' in page


def test_structured_data_states_offer(client, listing):
    offer = get_structured_data(client.get(listing.get_absolute_url()))["offers"]

    assert (offer["price"], offer["priceCurrency"]) == ("100000.00", "AUD")


def test_poa_listing_has_no_offer(client):
    response = client.get(ListingFactory(poa=True).get_absolute_url())

    assert "offers" not in get_structured_data(response)


def test_private_sellers_email_is_not_shown(client):
    listing = ListingFactory(seller=UserFactory())

    assert listing.seller.email not in client.get(listing.get_absolute_url()).text


def test_markup_stays_text_on_every_page(client):
    seller = DealerUserFactory(dealer__business_name=MARKUP, dealer__street_address=MARKUP)
    listing = ListingFactory(
        seller=seller, make=MARKUP, description=MARKUP, specs={MARKUP: MARKUP}, region=MARKUP
    )
    urls = ["/", "/listings", listing.get_absolute_url(), build_dealer_path(seller.dealer)]

    pages = [client.get(url, {"q": MARKUP, "near": MARKUP}).text for url in urls]

    assert all("&lt;img src=x" in page and "<img src=x" not in page for page in pages)


def test_markup_stays_text_in_structured_data(client):
    response = client.get(ListingFactory(description=MARKUP).get_absolute_url())

    assert get_structured_data(response)["description"] == MARKUP


def test_enquiry_form_submitted_twice_stores_one_enquiry(client, listing):
    enquiry_id = uuid.uuid4()
    send_enquiry(client, listing, id=enquiry_id)

    response = send_enquiry(client, listing, id=enquiry_id)

    assert listing.enquiries.count() == 1
    assert "Message sent" in client.get(response.url).text


def test_refused_enquiry_keeps_typed_text(client, listing):
    response = send_enquiry(client, listing, contact="soon", message="Two trucks please")

    assert "Enter a phone number with its area code" in response.text
    assert "Two trucks please</textarea>" in response.text


def test_enquiry_form_is_rate_limited(client, listing):
    status_codes = {send_enquiry(client, listing).status_code for _ in range(31)}

    assert status_codes == {302, 429}


def test_dealer_page_lists_only_that_dealers_stock(client, listing):
    ListingFactory()

    assert list(client.get(build_dealer_path(listing.dealer)).context["page"]) == [listing]
