from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from haulyard.stock_imports.lifecycle import close_import
from haulyard.stock_imports.models import StockImport, StockImportStatus

# The cleanup task runs every 10 minutes, so no cell outlives 24 hours.
PREVIEW_RETENTION = timedelta(hours=24) - timedelta(minutes=10)
REPORT_RETENTION = timedelta(days=7)


@transaction.atomic
def expire_previews() -> None:
    expired_imports = StockImport.objects.filter(
        table__isnull=False,
        commit_requested_at=None,
        created_at__lt=timezone.now() - PREVIEW_RETENTION,
    )
    for stock_import in expired_imports.select_for_update(of=["self"], skip_locked=True):
        stock_import.rows.all().delete()
        close_import(
            stock_import,
            StockImportStatus.FAILED,
            "This preview has expired, and nothing was imported. Choose the file again.",
        )


def delete_old_imports() -> None:
    StockImport.objects.filter(created_at__lt=timezone.now() - REPORT_RETENTION).delete()
