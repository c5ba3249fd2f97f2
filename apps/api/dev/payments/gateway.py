"""Stands in for a card provider: a hosted page and a signed confirmation."""

import json
from collections.abc import Mapping
from dataclasses import asdict
from decimal import Decimal

from django.http import HttpRequest
from django.utils.crypto import constant_time_compare, salted_hmac

from haulyard.orders.checkout_links import build_checkout_url
from haulyard.orders.choices import PaymentMethod
from haulyard.orders.gateways import InvalidConfirmationError, PaymentConfirmation, PaymentGateway
from haulyard.orders.models import Order

SIGNATURE_HEADER = "Test-Card-Signature"


def calculate_signature(body: bytes) -> str:
    return salted_hmac("dev.payments", body, algorithm="sha256").hexdigest()


def build_confirmation_request(confirmation: PaymentConfirmation) -> tuple[bytes, dict[str, str]]:
    """Return the body and headers of the webhook request that a provider would send."""
    body = json.dumps(asdict(confirmation), default=str).encode()
    return body, {SIGNATURE_HEADER: calculate_signature(body)}


class TestCardGateway(PaymentGateway):
    method = PaymentMethod.CARD

    def start_checkout(self, order: Order, request: HttpRequest) -> str:
        return build_checkout_url("test-card-checkout", order, request)

    def verify_confirmation(self, body: bytes, headers: Mapping[str, str]) -> PaymentConfirmation:
        if not constant_time_compare(headers.get(SIGNATURE_HEADER, ""), calculate_signature(body)):
            raise InvalidConfirmationError(f"{SIGNATURE_HEADER} does not match the body")
        fields = json.loads(body)
        return PaymentConfirmation(amount=Decimal(fields.pop("amount")), **fields)
