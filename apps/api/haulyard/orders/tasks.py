from celery import shared_task

from haulyard.orders.cancellation import fail_pending_orders
from haulyard.orders.choices import OrderFailureReason
from haulyard.orders.models import PendingReceipt
from haulyard.orders.receipts import mail_receipt_once
from haulyard.orders.selectors import get_overdue_orders


@shared_task
def expire_overdue_orders() -> None:
    fail_pending_orders(get_overdue_orders(), OrderFailureReason.EXPIRED)


@shared_task
def send_receipt(receipt_id: str) -> None:
    mail_receipt_once(receipt_id)


@shared_task
def retry_pending_receipts() -> None:
    for receipt_id in PendingReceipt.objects.values_list("id", flat=True):
        send_receipt.delay(str(receipt_id))
