import socket

import pytest
import time_machine
from django.utils import timezone

from haulyard.orders.receipts import MAIL_RETRY_PERIOD
from haulyard.orders.tasks import retry_pending_receipts
from haulyard.orders.tests.helpers import create_paid_order

pytestmark = pytest.mark.django_db


@pytest.fixture
def unreachable_mail_server(settings):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = closed_socket.getsockname()
        yield


def test_unsent_receipts_are_mailed_once_by_periodic_task(
    unreachable_mail_server, settings, mailoutbox
):
    order = create_paid_order()
    settings.EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"

    retry_pending_receipts()
    retry_pending_receipts()

    recipients = sorted(message.to[0] for message in mailoutbox)
    assert recipients == sorted([order.buyer.email, order.seller.email])


def test_receipts_are_abandoned_after_retry_period(unreachable_mail_server):
    order = create_paid_order()

    with time_machine.travel(timezone.now() + MAIL_RETRY_PERIOD):
        retry_pending_receipts()

    assert not order.pending_receipts.exists()
