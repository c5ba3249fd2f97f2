from collections.abc import Mapping

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from haulyard.orders.checkout_links import build_checkout_url, get_checkout_order_or_404
from haulyard.orders.choices import PaymentMethod
from haulyard.orders.gateways import InvalidConfirmationError, PaymentConfirmation, PaymentGateway
from haulyard.orders.models import Order


class BankTransferGateway(PaymentGateway):
    """The buyer pays the operator's account, and staff confirm receipt in Django admin."""

    method = PaymentMethod.BANK_TRANSFER

    def start_checkout(self, order: Order, request: HttpRequest) -> str:
        return build_checkout_url("bank-transfer-checkout", order, request)

    def verify_confirmation(self, body: bytes, headers: Mapping[str, str]) -> PaymentConfirmation:
        raise InvalidConfirmationError("A bank transfer is confirmed only in Django admin")


@require_safe
@never_cache
def show_bank_transfer_page(request: HttpRequest, signed_reference: str) -> HttpResponse:
    order = get_checkout_order_or_404(signed_reference)
    account = settings.BANK_ACCOUNTS.get(order.currency)
    if not order.is_payable or account is None:
        return render(request, "orders/checkout_result.html", {"order": order})
    return render(request, "orders/bank_transfer.html", {"order": order, "account": account})
