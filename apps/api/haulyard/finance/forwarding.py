import logging
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from haulyard.finance.models import FinanceApplication, FinanceApplicationStatus
from haulyard.finance.partner import PartnerError, post_application

logger = logging.getLogger(__name__)

# The delay doubles after each attempt, so the last attempt is about 34 hours after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12


def get_due_applications() -> QuerySet[FinanceApplication]:
    return FinanceApplication.objects.filter(
        status=FinanceApplicationStatus.SUBMITTED, next_attempt_at__lte=timezone.now()
    )


@transaction.atomic
def forward_if_due(application_id: str) -> None:
    """Make one attempt. The row lock keeps a second worker from posting the same application."""
    application = (
        get_due_applications().select_for_update(skip_locked=True).filter(id=application_id).first()
    )
    if application is None:
        return

    application.attempt_count += 1
    try:
        post_application(application)
    except PartnerError as error:
        set_failed_attempt(application, error)
    else:
        application.status = FinanceApplicationStatus.FORWARDED
        application.forwarded_at = timezone.now()
        application.last_error = ""
    application.save()


def set_failed_attempt(application: FinanceApplication, error: PartnerError) -> None:
    application.last_error = str(error)
    if error.is_retryable and application.attempt_count < MAX_ATTEMPT_COUNT:
        retry_delay = FIRST_RETRY_DELAY * 2 ** (application.attempt_count - 1)
        application.next_attempt_at = timezone.now() + retry_delay
        logger.warning("Finance application %s will be retried: %s", application.id, error)
    else:
        application.status = FinanceApplicationStatus.FAILED
        logger.error("Finance application %s was not forwarded: %s", application.id, error)
