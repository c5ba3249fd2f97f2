from django.db import transaction

from haulyard.accounts.models import Dealer, User
from haulyard.accounts.services import PROFILE_TOPIC
from haulyard.core.realtime import publish_change
from haulyard.media.models import Media, MediaAsset
from haulyard.media.selectors import lock_dealer


@transaction.atomic
def remove_dealer_logo(*, dealer: Dealer) -> None:
    lock_dealer(dealer.id)
    dealer.logos.all().delete()
    refresh_logo_key(dealer)


def activate_logo(*, dealer: Dealer, logo: Media) -> None:
    """Replace the dealer's other logos with the processed `logo`. Needs the dealer's row lock."""
    dealer.logos.exclude(id=logo.id).delete()
    refresh_logo_key(dealer)


def refresh_logo_key(dealer: Dealer) -> None:
    asset = MediaAsset.objects.filter(media__dealer=dealer).first()
    dealer.logo_key = asset.card_key if asset else ""
    dealer.save(update_fields=["logo_key"])
    user_ids = User.objects.filter(dealer=dealer).values_list("id", flat=True)
    publish_change(user_ids=user_ids, topic=PROFILE_TOPIC)
