from uuid import UUID

from django.db import transaction

from haulyard.accounts.models import User
from haulyard.accounts.selectors import lock_user
from haulyard.core.errors import ConflictError
from haulyard.core.idempotency import find_existing_row
from haulyard.listings.choices import ListingStatus
from haulyard.listings.inputs import ListingInputSerializer
from haulyard.listings.models import Listing
from haulyard.listings.selectors import is_stock_number_in_use, lock_own_listing
from haulyard.listings.services import create_listing
from haulyard.media.services import copy_listing_media

COPIED_FIELDS = [name for name in ListingInputSerializer.Meta.fields if name != "price_ex_gst"]
# These identify one vehicle: a relisting keeps them and a duplicate does not.
IDENTIFYING_FIELDS = ["stock_number", "vin", "registration_expires_on"]


@transaction.atomic
def copy_listing(*, seller: User, source_id: UUID, copy_id: UUID) -> Listing:
    """Relist a sold listing, or duplicate an open one, as a new draft with the same media."""
    lock_user(seller)
    source = lock_own_listing(seller=seller, listing_id=source_id)
    if existing_copy := find_existing_row(Listing, copy_id, seller_id=seller.id):
        return existing_copy
    if source.status == ListingStatus.REMOVED:
        raise ConflictError("A removed listing can’t be listed again.", code="listing_removed")

    values = {name: getattr(source, name) for name in COPIED_FIELDS}
    if source.status != ListingStatus.SOLD or is_stock_number_in_use(source):
        values = {name: value for name, value in values.items() if name not in IDENTIFYING_FIELDS}
    draft = create_listing(seller=seller, listing_id=copy_id, values=values)
    copy_listing_media(source=source, target=draft)
    return draft
