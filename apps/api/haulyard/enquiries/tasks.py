from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from haulyard.core.links import build_public_url
from haulyard.core.mail import send_templated_mail
from haulyard.enquiries.models import Enquiry

# After this, an enquiry that could not be mailed stays in the seller's inbox only.
MAIL_RETRY_PERIOD = timedelta(days=3)


@shared_task
@transaction.atomic
def mail_enquiry(enquiry_id: str) -> None:
    enquiry = (
        Enquiry.objects.select_for_update(skip_locked=True, of=["self"])
        .select_related("listing", "seller")
        .filter(id=enquiry_id, mailed_at=None)
        .first()
    )
    if enquiry is None:
        return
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
    enquiry.mailed_at = timezone.now()
    enquiry.save(update_fields=["mailed_at"])


@shared_task
def retry_unmailed_enquiries() -> None:
    unmailed = Enquiry.objects.filter(
        mailed_at=None, created_at__gt=timezone.now() - MAIL_RETRY_PERIOD
    )
    for enquiry_id in unmailed.values_list("id", flat=True):
        mail_enquiry.delay(str(enquiry_id))
