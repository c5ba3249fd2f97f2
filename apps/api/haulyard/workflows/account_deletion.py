from django.db import transaction

from haulyard.accounts.models import User
from haulyard.accounts.services import anonymize_user
from haulyard.alerts.services import delete_user_saved_searches
from haulyard.enquiries.services import delete_user_enquiries
from haulyard.finance.services import delete_user_applications
from haulyard.listings.choices import ListingStatus
from haulyard.listings.transitions import remove_listings
from haulyard.moderation.services import detach_user_reports
from haulyard.notifications.services import delete_user_notifications
from haulyard.orders.cancellation import cancel_user_orders
from haulyard.stock_imports.services import delete_user_stock_imports
from haulyard.want_to_buy.services import delete_user_requests
from haulyard.watchlist.services import delete_user_watch_items


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user's data in every feature, withdraw their listings and end their sessions."""
    user.listings.filter(published_at=None).delete()
    active_listings = user.listings.filter(status=ListingStatus.ACTIVE).order_by("id")
    remove_listings(list(active_listings.select_for_update(no_key=True)))

    cancel_user_orders(user=user)
    delete_user_applications(user=user)
    delete_user_enquiries(user=user)
    delete_user_saved_searches(user=user)
    delete_user_requests(user=user)
    delete_user_watch_items(user=user)
    delete_user_notifications(user=user)
    delete_user_stock_imports(user=user)
    detach_user_reports(user=user)

    anonymize_user(user=user)
