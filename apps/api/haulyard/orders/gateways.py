"""The interface to whatever takes the money. docs/payments.md says how to add a provider."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from django.conf import settings
from django.http import HttpRequest
from django.utils.module_loading import import_string

from haulyard.orders.choices import PaymentMethod
from haulyard.orders.models import Order

CHECKOUT_DURATIONS = {
    PaymentMethod.CARD: timedelta(minutes=15),
    PaymentMethod.BANK_TRANSFER: timedelta(days=2),
}


@dataclass(frozen=True)
class PaymentConfirmation:
    """The verified outcome of one payment attempt."""

    payment_ref: str
    is_approved: bool
    amount: Decimal
    currency: str
    transaction_id: str


class InvalidConfirmationError(Exception):
    """The message did not come from the gateway's provider."""


class PaymentGateway(ABC):
    method: PaymentMethod

    @abstractmethod
    def start_checkout(self, order: Order, request: HttpRequest) -> str:
        """Return the URL at which the buyer pays. An exception rolls the order back."""

    @abstractmethod
    def verify_confirmation(self, body: bytes, headers: Mapping[str, str]) -> PaymentConfirmation:
        """Parse the provider's webhook request, or raise InvalidConfirmationError."""


def get_payment_gateway() -> PaymentGateway:
    gateway: PaymentGateway = import_string(settings.PAYMENT_GATEWAY)()
    return gateway
