from anymail.exceptions import AnymailError
from celery import shared_task

from haulyard.core.mail import send_templated_mail
from haulyard.orders.cancellation import fail_pending_orders
from haulyard.orders.choices import OrderFailureReason, OrderRole
from haulyard.orders.models import Order
from haulyard.orders.selectors import get_overdue_orders


class ReceiptMailError(Exception):
    """Replaces a mail backend's exception, whose message can hold the recipient's address."""


@shared_task
def expire_overdue_orders() -> None:
    fail_pending_orders(get_overdue_orders(), OrderFailureReason.EXPIRED)


@shared_task(autoretry_for=(ReceiptMailError,), retry_backoff=30, max_retries=8)
def send_receipt(order_id: str, role: str) -> None:
    """Mail one side of a paid order. The in-app notification is the durable record."""
    order = Order.objects.get(id=order_id)
    is_buyer = role == OrderRole.BUYER
    recipient = order.buyer if is_buyer else order.seller
    if not recipient.is_active:
        return
    try:
        send_templated_mail(
            recipient=recipient.email,
            subject=f"Payment received for the {order.listing.title}",
            template_name="orders/mail/receipt",
            context={
                "order": order,
                "contact_label": "Seller" if is_buyer else "Buyer",
                "contact": order.seller_contact if is_buyer else order.buyer_contact,
            },
        )
    except (OSError, AnymailError) as error:
        raise ReceiptMailError(type(error).__name__) from None
