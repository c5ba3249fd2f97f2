from django.db import models
from django.db.models import Q
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.catalog.choices import Currency
from haulyard.core.models import BaseModel
from haulyard.core.references import generate_reference
from haulyard.listings.models import Listing
from haulyard.listings.prices import format_price
from haulyard.orders.choices import (
    OrderFailureReason,
    OrderKind,
    OrderRole,
    OrderStatus,
    PaymentMethod,
)

# A pending order holds its listing and a paid order locks it.
EXCLUSIVE_STATUSES = [OrderStatus.PENDING, OrderStatus.PAID]


def generate_payment_reference() -> str:
    return generate_reference("HP")


class Order(BaseModel):
    listing = models.ForeignKey(Listing, on_delete=models.PROTECT, related_name="orders")
    buyer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="purchases")
    # A copy of listing.seller, so that a user's orders are found without a join.
    seller = models.ForeignKey(User, on_delete=models.PROTECT, related_name="sales")

    kind = models.CharField(max_length=10, choices=OrderKind)
    amount = models.DecimalField(max_digits=11, decimal_places=2)
    currency = models.CharField(max_length=3, choices=Currency)
    # The price when the order was placed. A deposit's balance is counted from it.
    listing_price = models.DecimalField(max_digits=11, decimal_places=2)

    status = models.CharField(max_length=10, choices=OrderStatus, default=OrderStatus.PENDING)
    failure_reason = models.CharField(max_length=20, choices=OrderFailureReason, blank=True)
    failed_at = models.DateTimeField(null=True, blank=True)

    payment_method = models.CharField(max_length=20, choices=PaymentMethod)
    payment_ref = models.CharField(
        "reference", max_length=12, unique=True, default=generate_payment_reference
    )
    checkout_url = models.URLField(max_length=2000, blank=True)
    expires_at = models.DateTimeField()

    # Set when money arrives, including money that is too late and must be refunded.
    paid_at = models.DateTimeField(null=True, blank=True)
    transaction_id = models.CharField(max_length=100, blank=True)
    # Copied when money arrives, so that staff can settle it after an account is deleted.
    buyer_contact = models.TextField(blank=True)
    seller_contact = models.TextField(blank=True)

    is_refund_due = models.BooleanField(default=False)
    refunded_at = models.DateTimeField(null=True, blank=True)
    paid_out_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(name="order_created", fields=["-created_at", "-id"]),
            models.Index(
                name="order_pending_expiry",
                fields=["expires_at"],
                condition=Q(status=OrderStatus.PENDING),
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="order_exclusive_per_listing",
                fields=["listing"],
                condition=Q(status__in=EXCLUSIVE_STATUSES),
            ),
            models.CheckConstraint(name="order_amount_positive", condition=Q(amount__gt=0)),
            models.CheckConstraint(
                name="order_settlement_follows_payment",
                condition=Q(paid_at__isnull=False)
                | Q(
                    status__in=[OrderStatus.PENDING, OrderStatus.FAILED],
                    is_refund_due=False,
                    paid_out_at=None,
                ),
            ),
        ]

    def __str__(self) -> str:
        return self.payment_ref

    @property
    def is_overdue(self) -> bool:
        return self.status == OrderStatus.PENDING and self.expires_at <= timezone.now()

    @property
    def is_payable(self) -> bool:
        return self.status == OrderStatus.PENDING and not self.is_overdue

    @property
    def formatted_amount(self) -> str:
        return format_price(self.amount, self.currency)


class PendingReceipt(BaseModel):
    """A receipt that one side of a paid order has yet to be mailed. Mailing it deletes the row."""

    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="pending_receipts")
    role = models.CharField(max_length=10, choices=OrderRole)

    def __str__(self) -> str:
        return f"Receipt for the {self.role} of {self.order_id}"


class DueRefund(Order):
    """Gives the refund queue its own admin page and permissions."""

    class Meta:
        proxy = True
        verbose_name = "refund due"
        verbose_name_plural = "refunds due"


class DuePayout(Order):
    """Gives the seller payout queue its own admin page and permissions."""

    class Meta:
        proxy = True
        verbose_name = "seller payout due"
        verbose_name_plural = "seller payouts due"
