from typing import Any

from django.db import transaction

from haulyard.accounts.models import User
from haulyard.accounts.selectors import lock_user
from haulyard.accounts.services import save_dealer_profile
from haulyard.listings.location_changes import get_location
from haulyard.listings.services import assign_listings_to_dealer, move_yard_listings


@transaction.atomic
def save_dealer_profile_and_stock(*, user: User, fields: dict[str, Any]) -> None:
    # The lock makes a concurrent request find this one's dealer instead of creating another.
    lock_user(user)
    previous_yard = get_location(user.dealer) if user.dealer else None
    dealer = save_dealer_profile(user=user, fields=fields)
    if previous_yard is None:
        assign_listings_to_dealer(seller=user)
    elif previous_yard != get_location(dealer):
        move_yard_listings(seller=user, previous_yard=previous_yard)
