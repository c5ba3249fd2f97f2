import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower

from haulyard.catalog.choices import Category, Currency
from haulyard.core.choices import Country
from haulyard.core.models import BaseModel

NEW_ZEALAND_TIME_ZONES = {"Pacific/Auckland", "Pacific/Chatham"}
# What staff check before they verify a dealer.
VERIFIED_DEALER_FIELDS = [
    "business_name",
    "phone",
    "street_address",
    "locality",
    "region",
    "country",
]


class Role(models.TextChoices):
    BUYER = "buyer"
    SELLER = "seller"
    DEALER = "dealer"


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        user = self.model(email=email.lower(), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class Dealer(BaseModel):
    business_name = models.CharField(max_length=100)
    phone = models.CharField(max_length=20)
    categories = ArrayField(models.CharField(max_length=20, choices=Category), default=list)
    logo_key = models.CharField(max_length=200, blank=True)
    is_verified = models.BooleanField(default=False)

    # The yard, which is the default location of the dealer's listings.
    country = models.CharField(max_length=5, choices=Country)
    region = models.CharField(max_length=60)
    locality = models.CharField(max_length=80)
    postcode = models.CharField(max_length=10, blank=True)
    street_address = models.CharField(max_length=120, blank=True)
    lat = models.FloatField()
    lng = models.FloatField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="dealer_position_in_range",
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
            ),
        ]

    def __str__(self) -> str:
        return self.business_name


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=100, blank=True)
    phone = models.CharField(max_length=20, blank=True)
    time_zone = models.CharField(max_length=64, default="Australia/Sydney")
    dealer = models.OneToOneField(
        Dealer, null=True, blank=True, on_delete=models.SET_NULL, related_name="user"
    )
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)

    notify_price_drops = models.BooleanField(default=True)
    notify_enquiries = models.BooleanField(default=True)
    notify_dealer_responses = models.BooleanField(default=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [models.UniqueConstraint(Lower("email"), name="user_email_unique")]

    def __str__(self) -> str:
        return self.email

    @property
    def public_name(self) -> str:
        """What buyers see this user called as a seller."""
        return self.dealer.business_name if self.dealer else self.name or "Private seller"

    @property
    def home_country(self) -> Country:
        return Country.NZ if self.time_zone in NEW_ZEALAND_TIME_ZONES else Country.AU

    @property
    def home_currency(self) -> Currency:
        return Currency.NZD if self.home_country == Country.NZ else Currency.AUD

    @property
    def role(self) -> Role:
        if self.dealer_id:
            return Role.DEALER
        return Role.SELLER if self.listings.exists() else Role.BUYER


class DeviceSession(BaseModel):
    """One signed-in device. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    # The `jti` claims of the current refresh token and of the one that it replaced.
    refresh_token_id = models.UUIDField(default=uuid.uuid4)
    previous_refresh_token_id = models.UUIDField(null=True, blank=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Session {self.id} of {self.user_id}"


class AuthorizationCode(BaseModel):
    """A finished hosted sign-in that the app has yet to exchange for tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="authorization_codes")
    code_hash = models.CharField(max_length=64, unique=True)
    code_challenge = models.CharField(max_length=43)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Authorization code of {self.user_id}"


class SellerBlock(BaseModel):
    """Hides the seller's listings, alerts and responses from the blocker."""

    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="seller_blocks")
    seller = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "seller"], name="seller_block_unique"),
            models.CheckConstraint(name="seller_block_not_self", condition=~Q(blocker=F("seller"))),
        ]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.seller_id}"
