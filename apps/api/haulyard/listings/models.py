from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.text import slugify

from haulyard.accounts.models import Dealer, User
from haulyard.catalog.choices import AxleConfiguration, Category, Condition, Currency, Transmission
from haulyard.core.choices import Country
from haulyard.core.models import BaseModel
from haulyard.listings.choices import ListingEventKind, ListingKind, ListingStatus, SellerType
from haulyard.listings.indexes import SEARCH_INDEXES
from haulyard.listings.prices import (
    ECOMMERCE_CURRENCIES,
    MAX_DEPOSIT_FRACTION,
    MIN_DEPOSIT_FRACTION,
    subtract_gst,
)

OPEN_STATUSES = [ListingStatus.DRAFT, ListingStatus.ACTIVE]
KINDS_BY_CATEGORY: dict[str, ListingKind] = {
    Category.TRUCKS: ListingKind.VEHICLE,
    Category.LIGHT_COMMERCIAL: ListingKind.VEHICLE,
    Category.TRAILERS: ListingKind.TRAILER,
    Category.PARTS: ListingKind.PART,
}


def build_title(year: int | None, make: str, model: str, variant: str) -> str:
    return " ".join(word for word in (str(year or ""), make, model, variant) if word)


class Listing(BaseModel):
    seller = models.ForeignKey(User, on_delete=models.PROTECT, related_name="listings")
    # A copy of seller.dealer, so that search filters on it without a join.
    dealer = models.ForeignKey(
        Dealer, null=True, blank=True, on_delete=models.SET_NULL, related_name="listings"
    )
    status = models.CharField(max_length=10, choices=ListingStatus, default=ListingStatus.DRAFT)
    # Set when staff removed the listing; the seller sees it.
    removal_reason = models.CharField(max_length=500, blank=True)
    # The seller has since deleted it from their list.
    is_removal_dismissed = models.BooleanField(default=False, db_default=False)
    updated_at = models.DateTimeField(default=timezone.now)
    # Null until first published. A listing is public exactly when this is set.
    published_at = models.DateTimeField(null=True, blank=True)

    category = models.CharField(max_length=20, choices=Category, default=Category.TRUCKS)
    subcategory = models.CharField(max_length=40, blank=True)
    make = models.CharField(max_length=60, blank=True)
    # For a part, its name.
    model = models.CharField(max_length=100, blank=True)
    variant = models.CharField(max_length=80, blank=True)
    year = models.PositiveSmallIntegerField(null=True, blank=True)
    condition = models.CharField(max_length=4, choices=Condition, default=Condition.USED)
    description = models.TextField(max_length=5000, blank=True)

    odometer_km = models.PositiveIntegerField(null=True, blank=True)
    hours = models.PositiveIntegerField(null=True, blank=True)
    gvm_kg = models.PositiveIntegerField(null=True, blank=True)
    gcm_kg = models.PositiveIntegerField(null=True, blank=True)
    atm_kg = models.PositiveIntegerField(null=True, blank=True)
    power_hp = models.PositiveSmallIntegerField(null=True, blank=True)
    axle_configuration = models.CharField(max_length=4, choices=AxleConfiguration, blank=True)
    transmission = models.CharField(max_length=20, choices=Transmission, blank=True)
    vin = models.CharField(max_length=30, blank=True)
    stock_number = models.CharField(max_length=40, blank=True)
    registration_expires_on = models.DateField(null=True, blank=True)
    part_number = models.CharField(max_length=60, blank=True)
    fits_makes = ArrayField(models.CharField(max_length=60), default=list, blank=True)
    specs = models.JSONField(default=dict, blank=True)

    # The total that a buyer pays. Null for POA, and for a draft without a price.
    price = models.DecimalField(max_digits=11, decimal_places=2, null=True, blank=True)
    poa = models.BooleanField(default=False)
    currency = models.CharField(max_length=3, choices=Currency, default=Currency.AUD)
    includes_gst = models.BooleanField(default=False)
    # The price before the last change while active, if that was in the same currency.
    previous_price = models.DecimalField(max_digits=11, decimal_places=2, null=True, blank=True)
    price_changed_at = models.DateTimeField(null=True, blank=True)
    ecommerce_enabled = models.BooleanField(default=False)
    deposit_amount = models.DecimalField(max_digits=11, decimal_places=2, null=True, blank=True)
    deposit_paid = models.BooleanField(default=False)

    country = models.CharField(max_length=5, choices=Country, blank=True)
    region = models.CharField(max_length=60, blank=True)
    locality = models.CharField(max_length=80, blank=True)
    postcode = models.CharField(max_length=10, blank=True)
    # Stored for dealers only.
    street_address = models.CharField(max_length=120, blank=True)
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)

    # Search columns, written by derived_fields.set_derived_fields.
    make_key = models.TextField(blank=True)
    model_key = models.TextField(blank=True)
    part_number_key = models.TextField(blank=True)
    fits_make_keys = ArrayField(models.TextField(), default=list, blank=True)
    price_aud = models.DecimalField(max_digits=12, decimal_places=2, null=True, blank=True)
    search_vector = SearchVectorField(default="", editable=False)

    # Written by the media services, so that a card needs no second query.
    cover_key = models.CharField(max_length=200, blank=True)
    cover_placeholder = models.CharField(max_length=60, blank=True)
    photo_count = models.PositiveSmallIntegerField(default=0)
    video_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(name="listing_seller_created", fields=["seller", "-created_at", "id"]),
            models.Index(name="listing_created", fields=["-created_at", "-id"]),
            *SEARCH_INDEXES,
        ]
        constraints = [
            models.CheckConstraint(name="listing_price_positive", condition=Q(price__gt=0)),
            models.CheckConstraint(
                name="listing_poa_has_no_price", condition=Q(poa=False) | Q(price=None)
            ),
            models.CheckConstraint(
                name="listing_position_in_range",
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
            ),
            models.CheckConstraint(
                name="listing_active_is_complete",
                condition=~Q(status=ListingStatus.ACTIVE)
                | (
                    ~Q(make="")
                    & ~Q(model="")
                    & Q(lat__isnull=False, lng__isnull=False, published_at__isnull=False)
                    & (Q(poa=True) | Q(price__isnull=False))
                ),
            ),
            models.CheckConstraint(
                name="listing_draft_is_private",
                condition=~Q(status=ListingStatus.DRAFT) | Q(published_at=None),
            ),
            models.CheckConstraint(
                name="listing_ecommerce_is_payable",
                condition=Q(ecommerce_enabled=False)
                | Q(poa=False, currency__in=ECOMMERCE_CURRENCIES),
            ),
            models.CheckConstraint(
                name="listing_deposit_in_range",
                condition=Q(ecommerce_enabled=False)
                | Q(
                    deposit_amount__gte=F("price") * MIN_DEPOSIT_FRACTION,
                    deposit_amount__lte=F("price") * MAX_DEPOSIT_FRACTION,
                ),
            ),
            models.UniqueConstraint(
                name="listing_stock_number_unique",
                fields=["seller", "stock_number"],
                condition=Q(status__in=OPEN_STATUSES) & ~Q(stock_number=""),
            ),
        ]

    def __str__(self) -> str:
        return self.title

    def get_absolute_url(self) -> str:
        return f"/listings/{slugify(self.title) or 'listing'}/{self.id}"

    @property
    def title(self) -> str:
        return build_title(self.year, self.make, self.model, self.variant)

    @property
    def kind(self) -> ListingKind:
        return KINDS_BY_CATEGORY[self.category]

    @property
    def seller_type(self) -> SellerType:
        return SellerType.DEALER if self.dealer_id else SellerType.PRIVATE

    @property
    def price_ex_gst(self) -> Decimal | None:
        if self.price is None or not self.includes_gst:
            return None
        return subtract_gst(self.price, self.currency)


class ListingEvent(models.Model):
    """A change to a public listing that the features have yet to react to.

    It is written in the change's transaction and deleted once dispatched.
    """

    listing = models.ForeignKey(Listing, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20, choices=ListingEventKind)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.kind} {self.listing_id}"


class ExchangeRate(models.Model):
    """The value in AUD of one unit of currency. Each currency's latest row applies."""

    currency = models.CharField(max_length=3, choices=Currency)
    aud_per_unit = models.DecimalField(max_digits=7, decimal_places=6)
    quoted_on = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["currency", "quoted_on"], name="exchange_rate_unique"),
            models.CheckConstraint(
                name="exchange_rate_is_foreign_and_positive",
                condition=Q(aud_per_unit__gt=0) & ~Q(currency=Currency.AUD),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.currency} {self.aud_per_unit} on {self.quoted_on}"
