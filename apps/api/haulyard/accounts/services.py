from typing import Any

from allauth.account.models import EmailAddress
from allauth.socialaccount.models import SocialAccount
from django.db import transaction
from django.db.models import Q

from haulyard.accounts.models import Dealer, SellerBlock, User
from haulyard.accounts.sessions import end_sessions
from haulyard.core.realtime import publish_change

PROFILE_TOPIC = "profile"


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


@transaction.atomic
def save_dealer_profile(*, user: User, fields: dict[str, Any]) -> Dealer:
    """Update the user's dealer profile, or create it and move their listings to it."""
    locked_user = User.objects.select_for_update(no_key=True).get(id=user.id)
    dealer, is_new = Dealer.objects.update_or_create(user=locked_user, defaults=fields)
    if is_new:
        locked_user.dealer = dealer
        locked_user.save(update_fields=["dealer"])
        locked_user.listings.update(dealer=dealer)
    publish_change(user_ids=[user.id], topic=PROFILE_TOPIC)
    return dealer


@transaction.atomic
def anonymize_user(*, user: User) -> None:
    """End every session and erase the personal fields. The row stays for listings and orders."""
    end_sessions(user.device_sessions.all())
    user.authorization_codes.all().delete()
    EmailAddress.objects.filter(user=user).delete()
    SocialAccount.objects.filter(user=user).delete()
    SellerBlock.objects.filter(Q(blocker=user) | Q(seller=user)).delete()
    Dealer.objects.filter(user=user).delete()

    user.email = f"{user.id}@deleted.invalid"
    user.name = ""
    user.phone = ""
    user.dealer = None
    user.is_active = False
    user.set_unusable_password()
    user.save()
