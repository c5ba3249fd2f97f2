from dev.payments.gateway import build_confirmation_request
from haulyard.core.tests.helpers import CommittingClient
from haulyard.orders.gateways import PaymentConfirmation
from haulyard.orders.tests.factories import OrderFactory

BANK_TRANSFER_GATEWAY = "haulyard.orders.bank_transfer.BankTransferGateway"


def post_order(client, listing, **fields):
    return client.post(
        "/api/v1/orders",
        {"listing_id": listing.id, "kind": "deposit", "expected_amount": "5000", **fields},
    )


def post_confirmation(order, *, headers=None, **fields):
    """Send the test gateway's webhook request, then reload the order and its listing."""
    default_fields = {
        "payment_ref": order.payment_ref,
        "is_approved": True,
        "amount": order.amount,
        "currency": order.currency,
        "transaction_id": "transaction-1",
    }
    body, signed_headers = build_confirmation_request(
        PaymentConfirmation(**default_fields | fields)
    )
    response = CommittingClient().post(
        "/api/v1/payment-confirmations",
        body,
        content_type="application/json",
        headers=signed_headers if headers is None else headers,
    )
    reload_order(order)
    return response


def create_paid_order(**fields):
    order = OrderFactory(**fields)
    post_confirmation(order)
    return order


def reload_order(order):
    order.refresh_from_db()
    order.listing.refresh_from_db()


def get_refusal(response):
    """Return an error response's status code and error code."""
    return response.status_code, response.json()["errors"][0]["code"]
