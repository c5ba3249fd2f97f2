from datetime import UTC, datetime, timedelta

import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.orders.tests.factories import PayableListingFactory
from haulyard.orders.tests.helpers import BANK_TRANSFER_GATEWAY, post_order


@pytest.fixture
def create_order(create_client, settings):
    settings.PAYMENT_GATEWAY = BANK_TRANSFER_GATEWAY
    settings.BANK_ACCOUNTS = {
        "AUD": {"name": "Operator AU", "bsb": "000-000", "number": "1111 2222"},
        "NZD": {"name": "Operator NZ", "number": "00-0000-3333333-00"},
    }

    def place_order(**listing_fields):
        client = create_client(UserFactory(time_zone="Australia/Perth"))
        return post_order(client, PayableListingFactory(**listing_fields)).json()

    return place_order


@pytest.mark.parametrize(
    ("currency", "expected_account"), [("AUD", "1111 2222"), ("NZD", "00-0000-3333333-00")]
)
def test_page_shows_account_for_currency_and_reference(
    client, create_order, currency, expected_account
):
    order = create_order(currency=currency)

    page = client.get(order["checkout_url"]).text

    assert expected_account in page
    assert order["payment_ref"] in page


def test_page_shows_deadline_in_buyers_time_zone(client, create_order, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 2, 30, tzinfo=UTC), tick=False)

    page = client.get(create_order()["checkout_url"]).text

    assert "10:30 a.m., Wednesday 3 March" in page


def test_page_hides_account_after_expiry(client, create_order, time_machine):
    order = create_order()
    time_machine.move_to(datetime.fromisoformat(order["expires_at"]) + timedelta(seconds=1))

    page = client.get(order["checkout_url"]).text

    assert "This checkout has closed" in page
    assert "1111 2222" not in page


def test_page_needs_signed_reference(client, create_order):
    assert client.get(f"/checkout/{create_order()['payment_ref']}").status_code == 404


def test_page_escapes_listing_title(client, create_order):
    page = client.get(create_order(variant="<b>bold</b>")["checkout_url"]).text

    assert "&lt;b&gt;bold&lt;/b&gt;" in page
