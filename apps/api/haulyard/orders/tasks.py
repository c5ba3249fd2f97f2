from celery import shared_task

from haulyard.orders.cancellation import fail_pending_orders
from haulyard.orders.choices import OrderFailureReason
from haulyard.orders.selectors import get_overdue_orders


@shared_task
def expire_overdue_orders() -> None:
    fail_pending_orders(get_overdue_orders(), OrderFailureReason.EXPIRED)
