import pytest

from dev.payments.views import APPROVED_CARD, DECLINED_CARD
from haulyard.accounts.tests.factories import UserFactory
from haulyard.orders.tests.factories import PayableListingFactory
from haulyard.orders.tests.helpers import post_order


@pytest.mark.parametrize(
    ("card_number", "expected_text", "expected_status"),
    [
        (APPROVED_CARD, "Payment received", "paid"),
        (DECLINED_CARD, "Payment declined", "failed"),
        ("1234", "Use one of the test cards", "pending"),
    ],
)
def test_card_number_decides_order_status(
    create_client, client, card_number, expected_text, expected_status
):
    listing = PayableListingFactory()
    checkout_url = post_order(create_client(UserFactory()), listing).json()["checkout_url"]

    response = client.post(checkout_url, {"card_number": card_number}, follow=True)

    assert expected_text in response.text
    assert listing.orders.get().status == expected_status
