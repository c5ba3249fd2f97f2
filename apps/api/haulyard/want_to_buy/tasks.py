from celery import shared_task

from haulyard.accounts.models import User
from haulyard.core.realtime import publish_change

FEED_LIVE_TOPIC = "buyer-requests"


@shared_task
def publish_feed_change(category: str) -> None:
    """Tell every dealer in category to refetch their feed."""
    dealer_users = User.objects.filter(is_active=True, dealer__categories__contains=[category])
    publish_change(user_ids=dealer_users.values_list("id", flat=True), topic=FEED_LIVE_TOPIC)
