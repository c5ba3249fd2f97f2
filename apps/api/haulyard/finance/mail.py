import logging
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from haulyard.core.mail import MailError, send_templated_mail
from haulyard.finance.models import FinanceApplication
from haulyard.listings.prices import format_price

logger = logging.getLogger(__name__)

# An address that refuses mail for this long is taken to be wrong.
MAIL_RETRY_PERIOD = timedelta(days=1)


def get_unmailed_applications() -> QuerySet[FinanceApplication]:
    return FinanceApplication.objects.filter(
        confirmation_mailed_at=None, created_at__gt=timezone.now() - MAIL_RETRY_PERIOD
    )


@transaction.atomic
def mail_confirmation_once(application_id: str) -> None:
    applications = get_unmailed_applications().select_for_update(skip_locked=True)
    application = applications.filter(id=application_id).first()
    if application is None:
        return

    currency = application.currency
    try:
        # A guest can give any address, so the message repeats none of the form's free text.
        send_templated_mail(
            recipient=application.email,
            subject=f"Your finance application {application.reference}",
            template_name="finance/mail/confirmation",
            context={
                "reference": application.reference,
                "listing": application.listing,
                "amount": format_price(application.amount, currency, home_currency=None),
                "deposit": format_price(application.deposit, currency, home_currency=None),
                "term_months": application.term_months,
            },
        )
    except MailError as error:
        logger.warning("Finance application %s was not mailed: %s", application.id, error)
        return
    application.confirmation_mailed_at = timezone.now()
    application.save(update_fields=["confirmation_mailed_at"])
