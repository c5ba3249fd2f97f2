from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.core.idempotency import find_existing_row
from haulyard.core.tasks import enqueue_on_commit
from haulyard.finance.models import FinanceApplication, FinanceApplicationStatus
from haulyard.finance.tasks import process_application, retry_due_applications
from haulyard.listings.selectors import ensure_listing_is_for_sale, get_public_listing


@transaction.atomic
def submit_application(
    *, user: User | None, application_id: UUID, listing_id: UUID, **fields: Any
) -> FinanceApplication:
    """Store the application and queue its delivery. A repeated application_id changes nothing."""
    if existing_application := find_existing_row(
        FinanceApplication, application_id, listing_id=listing_id
    ):
        return existing_application
    listing = get_public_listing(listing_id)
    ensure_listing_is_for_sale(listing)
    application = FinanceApplication.objects.create(
        id=application_id, user=user, listing=listing, currency=listing.currency, **fields
    )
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
