import logging
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from haulyard.core.links import build_public_url
from haulyard.core.mail import MailError, send_templated_mail
from haulyard.enquiries.models import Enquiry

logger = logging.getLogger(__name__)

# After this, an enquiry that could not be mailed stays in the seller's inbox only.
MAIL_RETRY_PERIOD = timedelta(days=3)


def get_unmailed_enquiries() -> QuerySet[Enquiry]:
    return Enquiry.objects.filter(
        mailed_at=None, created_at__gt=timezone.now() - MAIL_RETRY_PERIOD, seller__is_active=True
    )


@transaction.atomic
def mail_enquiry_once(enquiry_id: str) -> None:
    """Make one attempt. The row lock keeps a second worker from mailing the same enquiry."""
    enquiries = get_unmailed_enquiries().select_for_update(skip_locked=True, of=["self"])
    enquiry = enquiries.select_related("listing", "seller").filter(id=enquiry_id).first()
    if enquiry is None:
        return
    try:
        send_templated_mail(
            recipient=enquiry.seller.email,
            subject=f"Enquiry about your {enquiry.listing.title}",
            template_name="enquiries/enquiry_mail",
            context={
                "enquiry": enquiry,
                "listing_url": build_public_url(enquiry.listing.get_absolute_url()),
            },
            reply_to=enquiry.contact if enquiry.has_email_contact else None,
        )
    except MailError as error:
        logger.warning("%s was not mailed: %s", enquiry, error)
        return
    enquiry.mailed_at = timezone.now()
    enquiry.save(update_fields=["mailed_at"])
