"""Signed links to the checkout pages, which open in a browser that is not signed in."""

from django.core.signing import BadSignature, Signer
from django.http import Http404, HttpRequest
from django.shortcuts import get_object_or_404
from django.urls import reverse

from haulyard.core.links import build_public_url
from haulyard.orders.models import Order

SIGNATURE_SALT = "orders.checkout"


def build_checkout_url(view_name: str, order: Order, request: HttpRequest) -> str:
    signed_reference = Signer(salt=SIGNATURE_SALT).sign(order.payment_ref)
    return build_public_url(reverse(view_name, args=[signed_reference]), request)


def get_checkout_order_or_404(signed_reference: str) -> Order:
    try:
        payment_ref = Signer(salt=SIGNATURE_SALT).unsign(signed_reference)
    except BadSignature:
        raise Http404 from None
    return get_object_or_404(Order.objects.select_related("listing"), payment_ref=payment_ref)
