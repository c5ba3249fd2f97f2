import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_result_ids
from haulyard.orders.tests.factories import OrderFactory
from haulyard.orders.tests.helpers import create_paid_order

pytestmark = pytest.mark.django_db


def get_order(client, order):
    return client.get(f"/api/v1/orders/{order.id}")


def test_role_separates_purchases_from_sales(create_client):
    user = UserFactory()
    purchase, sale = OrderFactory(buyer=user), OrderFactory(listing__seller=user)
    OrderFactory()
    client = create_client(user)

    assert get_result_ids(client.get("/api/v1/orders")) == [str(sale.id), str(purchase.id)]
    assert get_result_ids(client.get("/api/v1/orders?role=buyer")) == [str(purchase.id)]
    assert get_result_ids(client.get("/api/v1/orders?role=seller")) == [str(sale.id)]


def test_list_filters_by_listing(create_client):
    order, _ = OrderFactory.create_batch(2, buyer=UserFactory())

    response = create_client(order.buyer).get(f"/api/v1/orders?listing_id={order.listing_id}")

    assert get_result_ids(response) == [str(order.id)]


def test_list_takes_five_queries(create_client, django_assert_num_queries):
    buyer = UserFactory()
    for _ in range(3):
        create_paid_order(buyer=buyer)
    client = create_client(buyer)

    with django_assert_num_queries(5):
        client.get("/api/v1/orders")


def test_other_users_order_is_not_found(create_client):
    assert get_order(create_client(UserFactory()), OrderFactory()).status_code == 404


def test_only_buyer_gets_checkout_url(create_client):
    order = OrderFactory()

    assert get_order(create_client(order.buyer), order).json()["checkout_url"] == order.checkout_url
    assert get_order(create_client(order.seller), order).json()["checkout_url"] is None


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_pending_order_hides_contact(create_client, role):
    order = OrderFactory()

    assert get_order(create_client(getattr(order, role)), order).json()["contact"] is None


def test_paid_order_gives_each_side_contact_of_other(create_client):
    order = create_paid_order()
    buyer, seller = order.buyer, order.seller

    assert get_order(create_client(buyer), order).json()["contact"] == {
        "name": seller.dealer.business_name,
        "phone": seller.dealer.phone,
        "email": seller.email,
    }
    assert get_order(create_client(seller), order).json()["contact"] == {
        "name": buyer.name,
        "phone": buyer.phone,
        "email": buyer.email,
    }
