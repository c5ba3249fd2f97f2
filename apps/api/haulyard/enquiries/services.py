from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from haulyard.accounts.models import User
from haulyard.core.idempotency import find_existing_row
from haulyard.core.realtime import publish_change
from haulyard.core.tasks import enqueue_on_commit
from haulyard.enquiries.models import Enquiry
from haulyard.enquiries.tasks import mail_enquiry
from haulyard.listings.models import Listing
from haulyard.listings.selectors import ensure_listing_is_for_sale
from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.services import notify_user

LIVE_TOPIC = "enquiries"


@transaction.atomic
def create_enquiry(*, listing: Listing, from_user: User | None, values: dict[str, Any]) -> None:
    """Take EnquiryInputSerializer's values. A repeat of the same id changes nothing."""
    if find_existing_row(Enquiry, values["id"], listing_id=listing.id):
        return
    ensure_listing_is_for_sale(listing)
    enquiry = listing.enquiries.create(seller_id=listing.seller_id, from_user=from_user, **values)
    notify_user(
        user_id=listing.seller_id,
        kind=NotificationKind.ENQUIRY,
        title="New enquiry",
        body=f"A buyer asked about your {listing.title}.",
        target_type=NotificationTarget.ENQUIRIES,
        target_id=listing.id,
    )
    publish_change(user_ids=[listing.seller_id], topic=LIVE_TOPIC)
    enqueue_on_commit(mail_enquiry, str(enquiry.id))


def mark_enquiries_read(*, seller: User, enquiry_ids: Sequence[UUID]) -> None:
    if seller.received_enquiries.filter(id__in=enquiry_ids, read=False).update(read=True):
        publish_change(user_ids=[seller.id], topic=LIVE_TOPIC)


def delete_user_enquiries(*, user: User) -> None:
    Enquiry.objects.filter(Q(seller=user) | Q(from_user=user)).delete()
