import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from haulyard.core.mail import MailError, send_templated_mail
from haulyard.orders.choices import OrderRole
from haulyard.orders.models import PendingReceipt

logger = logging.getLogger(__name__)

# After this, the in-app notification is that side's only notice of the payment.
MAIL_RETRY_PERIOD = timedelta(days=3)


@transaction.atomic
def mail_receipt_once(receipt_id: str) -> None:
    """Make one attempt. The row lock keeps a second worker from mailing the same receipt."""
    receipt = (
        PendingReceipt.objects.select_for_update(skip_locked=True).filter(id=receipt_id).first()
    )
    if receipt is None:
        return
    try:
        _mail_receipt(receipt)
    except MailError as error:
        logger.warning("%s was not mailed: %s", receipt, error)
        if receipt.created_at > timezone.now() - MAIL_RETRY_PERIOD:
            return
    receipt.delete()


def _mail_receipt(receipt: PendingReceipt) -> None:
    order = receipt.order
    is_buyer = receipt.role == OrderRole.BUYER
    recipient = order.buyer if is_buyer else order.seller
    if not recipient.is_active:
        return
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
