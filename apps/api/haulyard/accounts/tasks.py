from datetime import timedelta

from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore
from django.utils import timezone

from haulyard.accounts.models import AuthorizationCode, DeviceSession, User

UNVERIFIED_USER_LIFETIME = timedelta(days=1)


@shared_task
def delete_expired_sign_in_data() -> None:
    now = timezone.now()
    AuthorizationCode.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(expires_at__lt=now).delete()
    SessionStore.clear_expired()
    # Addresses that were typed on the sign-in page and never confirmed.
    User.objects.filter(
        emailaddress__verified=False,
        last_login=None,
        created_at__lt=now - UNVERIFIED_USER_LIFETIME,
    ).delete()
