from uuid import uuid4

from django import forms
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.cache import never_cache

from dev.payments.gateway import build_confirmation_request
from haulyard.orders.checkout_links import get_checkout_order_or_404
from haulyard.orders.gateways import PaymentConfirmation
from haulyard.orders.settlement import receive_confirmation

APPROVED_CARD = "4242 4242 4242 4242"
DECLINED_CARD = "4000 0000 0000 0002"


class CardForm(forms.Form):
    card_number = forms.CharField(
        max_length=23, widget=forms.TextInput({"inputmode": "numeric", "autocomplete": "off"})
    )

    def clean_card_number(self) -> str:
        digits = self.cleaned_data["card_number"].replace(" ", "")
        for card_number in [APPROVED_CARD, DECLINED_CARD]:
            if digits == card_number.replace(" ", ""):
                return card_number
        raise forms.ValidationError("Use one of the test cards below.")


@never_cache
def show_test_card_page(request: HttpRequest, signed_reference: str) -> HttpResponse:
    order = get_checkout_order_or_404(signed_reference)
    if not order.is_payable:
        return render(request, "orders/checkout_result.html", {"order": order})

    form = CardForm(request.POST or None)
    if form.is_valid():
        body, headers = build_confirmation_request(
            PaymentConfirmation(
                payment_ref=order.payment_ref,
                is_approved=form.cleaned_data["card_number"] == APPROVED_CARD,
                amount=order.amount,
                currency=order.currency,
                transaction_id=f"test-{uuid4()}",
            )
        )
        receive_confirmation(body=body, headers=headers)
        return redirect(request.path)
    return render(
        request,
        "dev/test_card.html",
        {
            "order": order,
            "form": form,
            "approved_card": APPROVED_CARD,
            "declined_card": DECLINED_CARD,
        },
    )
