from collections.abc import Callable
from uuid import UUID

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from rest_framework.exceptions import ValidationError

from haulyard.core.admin import ActionOnlyAdmin
from haulyard.orders.choices import OrderStatus, PaymentMethod
from haulyard.orders.gateways import PaymentConfirmation
from haulyard.orders.models import DuePayout, DueRefund, Order
from haulyard.orders.settlement import (
    apply_confirmation,
    mark_refund_due,
    record_payout,
    record_refund,
)


class BankReceiptForm(forms.Form):
    """Staff copy these from the bank statement, so the order's own amount is not prefilled."""

    amount = forms.DecimalField(label="Amount received", max_digits=11, decimal_places=2)
    transaction_id = forms.CharField(label="Bank's transaction ID", max_length=100)


class BaseOrderAdmin(ActionOnlyAdmin[Order]):
    list_select_related = ["listing"]
    search_fields = ["=payment_ref"]
    search_help_text = "The full reference"
    readonly_fields = [field.name for field in Order._meta.fields]

    @admin.display(description="Listing status")
    def get_listing_status(self, order: Order) -> str:
        return order.listing.get_status_display()

    def apply_transition(
        self,
        request: HttpRequest,
        orders: QuerySet[Order],
        transition: Callable[[UUID], bool],
        description: str,
    ) -> None:
        for order in orders:
            if transition(order.id):
                self.log_change(request, order, description)
                self.message_user(request, f"{order}: {description}.")
            else:
                self.message_user(request, f"{order}: not changed.", messages.WARNING)

    @admin.action(description="Move to refunds due", permissions=["change"])
    def queue_refunds(self, request: HttpRequest, orders: QuerySet[Order]) -> None:
        self.apply_transition(request, orders, mark_refund_due, "moved to refunds due")


@admin.register(Order)
class OrderAdmin(BaseOrderAdmin):
    list_display = ["payment_ref", "created_at", "listing", "kind", "amount", "currency", "status"]
    list_filter = ["status", "kind", "payment_method"]
    ordering = ["-created_at"]
    actions = ["confirm_bank_transfer", "queue_refunds"]

    @admin.action(description="Confirm that a bank transfer arrived", permissions=["change"])
    def confirm_bank_transfer(
        self, request: HttpRequest, orders: QuerySet[Order]
    ) -> HttpResponse | None:
        order = orders.filter(payment_method=PaymentMethod.BANK_TRANSFER, paid_at=None).first()
        if order is None or orders.count() != 1:
            self.message_user(request, "Select one unpaid bank transfer order.", messages.ERROR)
            return None

        form = BankReceiptForm(request.POST if "confirm" in request.POST else None)
        if form.is_valid():
            try:
                self.record_bank_receipt(request, order, form)
            except ValidationError:
                form.add_error("amount", f"The order is for {order.formatted_amount}.")
            else:
                return None
        context = {
            **self.admin_site.each_context(request),
            "title": f"Confirm bank transfer {order}",
            "order": order,
            "form": form,
        }
        return TemplateResponse(request, "orders/admin/confirm_bank_transfer.html", context)

    def record_bank_receipt(
        self, request: HttpRequest, order: Order, form: BankReceiptForm
    ) -> None:
        order = apply_confirmation(
            PaymentConfirmation(
                payment_ref=order.payment_ref,
                is_approved=True,
                currency=order.currency,
                **form.cleaned_data,
            )
        )
        self.log_change(request, order, "bank transfer confirmed")
        if order.is_refund_due:
            message = f"{order} had closed, so its payment is now in refunds due."
            self.message_user(request, message, messages.WARNING)
        else:
            self.message_user(request, f"{order} is paid.")


@admin.register(DueRefund)
class DueRefundAdmin(BaseOrderAdmin):
    list_display = [
        "payment_ref",
        "paid_at",
        "amount",
        "currency",
        "buyer_contact",
        "transaction_id",
        "failure_reason",
        "paid_out_at",
    ]
    ordering = ["paid_at"]
    actions = ["record_refunds"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Order]:
        return super().get_queryset(request).filter(is_refund_due=True)

    @admin.action(description="Record that the refund was sent", permissions=["change"])
    def record_refunds(self, request: HttpRequest, orders: QuerySet[Order]) -> None:
        self.apply_transition(request, orders, record_refund, "refund recorded")


@admin.register(DuePayout)
class DuePayoutAdmin(BaseOrderAdmin):
    list_display = [
        "payment_ref",
        "paid_at",
        "kind",
        "amount",
        "currency",
        "seller_contact",
        "listing",
        "get_listing_status",
    ]
    ordering = ["paid_at"]
    actions = ["record_payouts", "queue_refunds"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Order]:
        orders = super().get_queryset(request)
        return orders.filter(status=OrderStatus.PAID, is_refund_due=False, paid_out_at=None)

    @admin.action(description="Record that the seller was paid", permissions=["change"])
    def record_payouts(self, request: HttpRequest, orders: QuerySet[Order]) -> None:
        self.apply_transition(request, orders, record_payout, "payout recorded")
