"""State changes that the preview, the commit and the periodic tasks share."""

from uuid import UUID

from django.utils import timezone

from haulyard.accounts.models import User
from haulyard.stock_imports.models import StockImport, StockImportStatus, StockImportTable


def lock_processing_import(stock_import_id: UUID, *, is_committing: bool) -> StockImport | None:
    """Lock the import if it still awaits that step, so that a repeated task does nothing."""
    return (
        StockImport.objects.select_for_update(of=["self"], no_key=True)
        .select_related("seller__dealer")
        .filter(
            id=stock_import_id,
            status=StockImportStatus.PROCESSING,
            commit_requested_at__isnull=not is_committing,
        )
        .first()
    )


def request_commit(stock_import: StockImport) -> None:
    """Put a locked, ready import at the end of its seller's queue of commits."""
    # With the seller locked, the queue's order is the order in which requests become visible.
    User.objects.select_for_update(no_key=True).get(id=stock_import.seller_id)
    stock_import.status = StockImportStatus.PROCESSING
    stock_import.commit_requested_at = stock_import.progressed_at = timezone.now()
    stock_import.save(update_fields=["status", "commit_requested_at", "progressed_at"])


def close_import(stock_import: StockImport, status: StockImportStatus, message: str = "") -> None:
    """End the import, and delete what it kept of the file's cells."""
    StockImportTable.objects.filter(stock_import=stock_import).delete()
    stock_import.columns = [column | {"example": ""} for column in stock_import.columns]
    stock_import.questions = []
    stock_import.status, stock_import.failure_message = status, message
    stock_import.save(update_fields=["columns", "questions", "status", "failure_message"])
