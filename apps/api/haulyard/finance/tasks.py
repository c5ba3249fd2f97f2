from celery import shared_task

from haulyard.finance.forwarding import forward_if_due, get_due_applications
from haulyard.finance.mail import get_unmailed_applications, mail_confirmation_once


@shared_task
def process_application(application_id: str) -> None:
    """Make whichever of the confirmation mail and the forwarding attempt is still due."""
    mail_confirmation_once(application_id)
    forward_if_due(application_id)


@shared_task
def retry_due_applications() -> None:
    for application_id in get_due_applications().values_list("id", flat=True):
        process_application.delay(str(application_id))


@shared_task
def retry_confirmation_mails() -> None:
    for application_id in get_unmailed_applications().values_list("id", flat=True):
        process_application.delay(str(application_id))
