"""Imports that nobody is watching: those that a dealer's system sends on a schedule."""

from django.utils import timezone

from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.services import notify_user
from haulyard.stock_imports.lifecycle import request_commit
from haulyard.stock_imports.models import StockImport
from haulyard.stock_imports.selectors import count_rows


def commit_unless_review_is_needed(stock_import: StockImport) -> bool:
    """Request the commit of a locked, ready import. Return False if it waits for the dealer."""
    reason = find_review_reason(stock_import)
    if not reason:
        request_commit(stock_import)
        return True
    notify_user(
        user_id=stock_import.seller_id,
        kind=NotificationKind.STOCK_IMPORT,
        title="Your stock file is waiting for you",
        body=reason,
        target_type=NotificationTarget.STOCK_IMPORT,
        target_id=stock_import.id,
        # An hourly feed would otherwise send the same notification 24 times a day.
        deduplication_key=f"stock-import-review:{timezone.localdate()}",
    )
    return False


def find_review_reason(stock_import: StockImport) -> str:
    if stock_import.has_open_required_question:
        return "Answer a question about it, and later files will import by themselves."
    counts = count_rows(stock_import)
    # A failed or filtered export looks like a yard that has sold most of its stock.
    kept_count = counts["updated_count"] + counts["unchanged_count"]
    if stock_import.remove_missing and counts["missing_count"] > kept_count:
        return "It would remove more than half of your stock. Check it before it’s imported."
    return ""
