from django.db import models


class OrderKind(models.TextChoices):
    DEPOSIT = "deposit", "Deposit"
    FULL = "full", "Full payment"


class OrderStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class OrderFailureReason(models.TextChoices):
    DECLINED = "declined"
    EXPIRED = "expired"
    CANCELLED_BY_BUYER = "cancelled_by_buyer"
    CANCELLED_BY_SELLER = "cancelled_by_seller"
    LISTING_UNAVAILABLE = "listing_unavailable"


class OrderRole(models.TextChoices):
    BUYER = "buyer"
    SELLER = "seller"


class PaymentMethod(models.TextChoices):
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"
