import pytest

from haulyard.accounts.tests.factories import UserFactory
from haulyard.orders.tasks import expire_overdue_orders
from haulyard.orders.tests.factories import OrderFactory, OverdueOrderFactory
from haulyard.orders.tests.helpers import create_paid_order, get_refusal, post_order, reload_order

pytestmark = pytest.mark.django_db


def post_cancellation(client, order):
    return client.post(f"/api/v1/orders/{order.id}/cancel")


@pytest.mark.parametrize(("role", "other_role"), [("buyer", "seller"), ("seller", "buyer")])
def test_either_side_cancels_and_other_is_notified(create_client, role, other_role):
    order = OrderFactory()

    response = post_cancellation(create_client(getattr(order, role)), order)

    assert response.json()["failure_reason"] == f"cancelled_by_{role}"
    assert getattr(order, other_role).notifications.get().title == f"The {role} cancelled"


def test_cancellation_releases_listing(create_client):
    order = OrderFactory()
    post_cancellation(create_client(order.buyer), order)

    assert post_order(create_client(UserFactory()), order.listing).status_code == 201


def test_second_cancellation_keeps_first_reason(create_client):
    order = OrderFactory()
    post_cancellation(create_client(order.seller), order)

    response = post_cancellation(create_client(order.buyer), order)

    assert response.json()["failure_reason"] == "cancelled_by_seller"


def test_cancelling_overdue_order_records_expiry(create_client):
    order = OverdueOrderFactory()

    assert (
        post_cancellation(create_client(order.buyer), order).json()["failure_reason"] == "expired"
    )


def test_paid_order_cannot_be_cancelled(create_client):
    order = create_paid_order()

    response = post_cancellation(create_client(order.buyer), order)

    assert get_refusal(response) == (409, "already_paid")


def test_other_user_cannot_cancel(create_client):
    assert post_cancellation(create_client(UserFactory()), OrderFactory()).status_code == 404


def test_expiry_task_fails_only_overdue_orders():
    overdue_order, current_order = OverdueOrderFactory(), OrderFactory()

    expire_overdue_orders()

    reload_order(overdue_order)
    reload_order(current_order)
    assert (overdue_order.failure_reason, current_order.status) == ("expired", "pending")


@pytest.mark.parametrize(("method", "path_suffix"), [("delete", ""), ("post", "/mark-sold")])
def test_closing_listing_cancels_pending_order(create_client, method, path_suffix):
    order = OrderFactory()
    send_request = getattr(create_client(order.seller), method)

    send_request(f"/api/v1/me/listings/{order.listing_id}{path_suffix}")

    reload_order(order)
    assert (order.status, order.failure_reason) == ("failed", "listing_unavailable")


def test_deleting_listing_keeps_paid_order(create_client):
    order = create_paid_order()

    create_client(order.seller).delete(f"/api/v1/me/listings/{order.listing_id}")

    reload_order(order)
    assert (order.status, order.listing.status) == ("paid", "removed")


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_deleting_account_cancels_pending_order(create_client, role):
    order = OrderFactory()

    create_client(getattr(order, role)).delete("/api/v1/me")

    reload_order(order)
    assert order.status == "failed"


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_deleting_account_keeps_paid_order_and_contact_for_staff(create_client, role):
    order = create_paid_order()
    email = getattr(order, role).email

    response = create_client(getattr(order, role)).delete("/api/v1/me")

    reload_order(order)
    assert (response.status_code, order.status) == (204, "paid")
    assert email in getattr(order, f"{role}_contact")


def test_deleted_accounts_contact_is_hidden_from_other_side(create_client):
    order = create_paid_order()
    create_client(order.buyer).delete("/api/v1/me")

    assert create_client(order.seller).get(f"/api/v1/orders/{order.id}").json()["contact"] is None
