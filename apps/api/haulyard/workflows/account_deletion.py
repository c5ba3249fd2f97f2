from django.db import transaction

from haulyard.accounts.models import User
from haulyard.accounts.selectors import lock_user
from haulyard.accounts.services import anonymize_user
from haulyard.alerts.services import delete_user_saved_searches
from haulyard.enquiries.services import delete_user_enquiries
from haulyard.finance.services import delete_user_applications
from haulyard.listings.choices import ListingStatus
from haulyard.listings.selectors import lock_listings
from haulyard.listings.services import erase_seller_listings
from haulyard.listings.transitions import remove_listings
from haulyard.media.services import delete_listing_media
from haulyard.moderation.services import detach_user_reports
from haulyard.notifications.services import delete_user_notifications
from haulyard.orders.cancellation import cancel_user_orders
from haulyard.stock_imports.services import delete_user_stock_imports
from haulyard.want_to_buy.services import delete_user_requests
from haulyard.watchlist.services import delete_user_watch_items


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user's data in every feature, withdraw their listings and end their sessions."""
    # First, because an import locks its own row before the user's and the listings'.
    delete_user_stock_imports(user=user)
    lock_user(user)
    listings = lock_listings(user.listings.only("seller", "status", "published_at"))
    # Before the other updates, because each update of an active row rewrites the search indexes.
    remove_listings([listing for listing in listings if listing.status == ListingStatus.ACTIVE])
    erase_seller_listings(seller=user)
    delete_listing_media([listing.id for listing in listings if listing.published_at])
    cancel_user_orders(user=user)
    delete_user_applications(user=user)
    delete_user_enquiries(user=user)
    delete_user_saved_searches(user=user)
    delete_user_requests(user=user)
    delete_user_watch_items(user=user)
    delete_user_notifications(user=user)
    detach_user_reports(user=user)

    anonymize_user(user=user)
