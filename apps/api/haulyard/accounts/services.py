from typing import Any
from uuid import uuid4

from allauth.account.models import EmailAddress
from allauth.socialaccount.models import SocialAccount
from django.db import transaction
from django.db.models import Q

from haulyard.accounts.models import VERIFIED_DEALER_FIELDS, Dealer, SellerBlock, User
from haulyard.accounts.sessions import end_sessions
from haulyard.core.realtime import publish_change

PROFILE_TOPIC = "profile"
DELETED_EMAIL_SUFFIX = "@deleted.invalid"


@transaction.atomic
def register_email(*, email: str) -> None:
    """Create the address's user if it has none. The emailed code then verifies the address."""
    user, is_new = User.objects.get_or_create(email=email.lower())
    if is_new:
        user.set_unusable_password()
        user.save(update_fields=["password"])
        EmailAddress.objects.create(user=user, email=user.email, primary=True)


def update_profile(*, user: User, changes: dict[str, Any]) -> None:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())
    publish_change(user_ids=[user.id], topic=PROFILE_TOPIC)


def save_dealer_profile(*, user: User, fields: dict[str, Any]) -> Dealer:
    """Create or update user.dealer. Needs the user's row lock.

    A change to a verified field ends the verification.
    """
    if user.dealer and has_verified_field_changed(user.dealer, fields):
        fields = {**fields, "is_verified": False}
    dealer, _ = Dealer.objects.update_or_create(id=user.dealer_id or uuid4(), defaults=fields)
    user.dealer = dealer
    user.save(update_fields=["dealer"])
    publish_change(user_ids=[user.id], topic=PROFILE_TOPIC)
    return dealer


def has_verified_field_changed(dealer: Dealer, fields: dict[str, Any]) -> bool:
    return any(
        value != getattr(dealer, name)
        for name, value in fields.items()
        if name in VERIFIED_DEALER_FIELDS
    )


@transaction.atomic
def anonymize_user(*, user: User) -> None:
    """End every session and erase the personal fields. The row stays for listings and orders."""
    end_sessions(user.device_sessions.all())
    user.authorization_codes.all().delete()
    EmailAddress.objects.filter(user=user).delete()
    SocialAccount.objects.filter(user=user).delete()
    SellerBlock.objects.filter(Q(blocker=user) | Q(seller=user)).delete()
    Dealer.objects.filter(user=user).delete()

    user.email = f"{user.id}{DELETED_EMAIL_SUFFIX}"
    user.name = ""
    user.phone = ""
    user.dealer = None
    user.is_active = False
    user.set_unusable_password()
    user.save()
