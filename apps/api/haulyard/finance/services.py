from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.core.errors import ConflictError
from haulyard.core.tasks import enqueue_on_commit
from haulyard.finance.models import FinanceApplication, FinanceApplicationStatus
from haulyard.finance.tasks import process_application, retry_due_applications
from haulyard.listings.choices import ListingStatus
from haulyard.listings.selectors import get_public_listing


@transaction.atomic
def submit_application(
    *, user: User | None, application_id: UUID | None, listing_id: UUID, **fields: Any
) -> FinanceApplication:
    """Store the application and queue its delivery. A repeated application_id changes nothing."""
    application_id = application_id or uuid4()
    if existing_application := FinanceApplication.objects.filter(id=application_id).first():
        return existing_application

    listing = get_public_listing(listing_id)
    if listing.status != ListingStatus.ACTIVE:
        raise ConflictError("This listing is no longer for sale.", code="listing_unavailable")

    # get_or_create resolves two concurrent requests with one application_id to one row.
    application, is_new = FinanceApplication.objects.get_or_create(
        id=application_id,
        defaults={"user": user, "listing": listing, "currency": listing.currency, **fields},
    )
    if is_new:
        enqueue_on_commit(process_application, str(application.id))
    return application


def retry_failed_applications(applications: QuerySet[FinanceApplication]) -> int:
    """Restart the backoff schedule of each failed application, and return their count."""
    retried_count = applications.filter(status=FinanceApplicationStatus.FAILED).update(
        status=FinanceApplicationStatus.SUBMITTED, attempt_count=0, next_attempt_at=timezone.now()
    )
    enqueue_on_commit(retry_due_applications)
    return retried_count


def delete_user_applications(*, user: User) -> None:
    user.finance_applications.all().delete()
