from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.catalog.choices import Currency
from haulyard.core.models import BaseModel
from haulyard.core.references import generate_reference
from haulyard.listings.models import Listing

MIN_AMOUNT = 1_000
MAX_AMOUNT = 5_000_000
MIN_TERM_MONTHS = 12
MAX_TERM_MONTHS = 84


class BusinessType(models.TextChoices):
    SOLE_TRADER = "sole_trader", "Sole trader"
    COMPANY = "company", "Company"


class FinanceApplicationStatus(models.TextChoices):
    SUBMITTED = "submitted"
    FORWARDED = "forwarded"
    FAILED = "failed"


def generate_application_reference() -> str:
    return generate_reference("HF")


class FinanceApplication(BaseModel):
    listing = models.ForeignKey(Listing, on_delete=models.PROTECT, related_name="+")
    user = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.CASCADE, related_name="finance_applications"
    )
    reference = models.CharField(max_length=12, unique=True, default=generate_application_reference)

    name = models.CharField(max_length=100)
    phone = models.CharField(max_length=20)
    email = models.EmailField()
    business_type = models.CharField(max_length=12, choices=BusinessType)
    business_number = models.CharField(max_length=13, blank=True)
    amount = models.DecimalField(max_digits=9, decimal_places=2)
    deposit = models.DecimalField(max_digits=9, decimal_places=2)
    currency = models.CharField(max_length=3, choices=Currency)
    term_months = models.PositiveSmallIntegerField()
    consent = models.BooleanField()

    status = models.CharField(
        max_length=10, choices=FinanceApplicationStatus, default=FinanceApplicationStatus.SUBMITTED
    )
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    # An HTTP status or an exception's class name, never a response body.
    last_error = models.CharField(max_length=100, blank=True)
    forwarded_at = models.DateTimeField(null=True, blank=True)
    confirmation_mailed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(name="finance_created", fields=["-created_at", "-id"]),
            models.Index(
                name="finance_due",
                fields=["next_attempt_at"],
                condition=Q(status=FinanceApplicationStatus.SUBMITTED),
            ),
            models.Index(
                name="finance_unmailed",
                fields=["created_at"],
                condition=Q(confirmation_mailed_at=None),
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="finance_terms_in_range",
                condition=Q(
                    amount__range=(MIN_AMOUNT, MAX_AMOUNT),
                    deposit__gte=0,
                    deposit__lte=F("amount"),
                    term_months__range=(MIN_TERM_MONTHS, MAX_TERM_MONTHS),
                ),
            ),
            models.CheckConstraint(name="finance_has_consent", condition=Q(consent=True)),
        ]

    def __str__(self) -> str:
        return self.reference
