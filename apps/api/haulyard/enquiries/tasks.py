from celery import shared_task

from haulyard.enquiries.mail import get_unmailed_enquiries, mail_enquiry_once


@shared_task
def mail_enquiry(enquiry_id: str) -> None:
    mail_enquiry_once(enquiry_id)


@shared_task
def retry_unmailed_enquiries() -> None:
    for enquiry_id in get_unmailed_enquiries().values_list("id", flat=True):
        mail_enquiry.delay(str(enquiry_id))
