"""Saves a previewed import, one batch of rows per transaction.

A batch's listings and its rows' `is_applied` flags are saved together, so a commit whose worker
died continues from the first unapplied row and applies no row twice.
"""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from haulyard.listings.models import OPEN_STATUSES, Listing
from haulyard.listings.services import save_listing_changes
from haulyard.listings.transitions import mark_listings_sold, remove_listings
from haulyard.stock_imports.lifecycle import close_import, lock_processing_import
from haulyard.stock_imports.models import (
    RowAction,
    RowFingerprint,
    StockImport,
    StockImportRow,
    StockImportStatus,
)
from haulyard.stock_imports.photos import publish_drafts_without_pending_photos, queue_photos
from haulyard.stock_imports.planning import BATCH_SIZE, ImportPlanner, RowPlan

REPORT_FIELDS = ["action", "listing_id", "title", "note", "changes", "errors"]


def get_next_commit(seller_id: UUID) -> StockImport | None:
    """A seller's imports are saved in the order requested, each on the previous one's stock."""
    return (
        StockImport.objects.filter(
            seller_id=seller_id,
            status=StockImportStatus.PROCESSING,
            commit_requested_at__isnull=False,
        )
        .select_related("seller__dealer", "table")
        .order_by("commit_requested_at")
        .first()
    )


def run_commit(stock_import: StockImport) -> bool:
    """Return False if another worker finished the import first."""
    planner = ImportPlanner(stock_import)
    last_position = _get_first_unapplied_position(stock_import)
    while True:
        with transaction.atomic():
            if lock_processing_import(stock_import.id, is_committing=True) is None:
                return False
            position = _get_first_unapplied_position(stock_import)
            if position is None:
                close_import(stock_import, StockImportStatus.COMMITTED)
                return True
            if position != last_position:
                # Another worker has taken over, and this planner has not seen its listings.
                return False
            _apply_next_batch(stock_import, planner)
            last_position = _get_first_unapplied_position(stock_import)
            StockImport.objects.filter(id=stock_import.id).update(
                progressed_at=timezone.now(), resume_count=0
            )


def _get_first_unapplied_position(stock_import: StockImport) -> int | None:
    return stock_import.rows.filter(is_applied=False).values_list("position", flat=True).first()


def _apply_next_batch(stock_import: StockImport, planner: ImportPlanner) -> None:
    batch = list(stock_import.rows.filter(is_applied=False)[:BATCH_SIZE])
    locked_listings = stock_import.seller.listings.select_for_update(no_key=True).order_by("id")

    # Only what the dealer previewed as a change is written, against the listings as they are now.
    changing_actions = {RowAction.CREATED, RowAction.UPDATED}
    plans = planner.plan_rows(
        [row.position for row in batch if row.action in changing_actions], locked_listings
    )
    _save_plans(plans, locked_listings)
    queue_photos(
        stock_import,
        {plan.change.listing.id: plan.photo_urls for plan in plans if plan.change},
    )
    if stock_import.publish:
        draft_ids = [plan.change.listing.id for plan in plans if plan.change] + [
            row.listing_id
            for row in batch
            if row.action == RowAction.UNCHANGED and row.is_draft and row.listing_id
        ]
        publish_drafts_without_pending_photos(draft_ids)
    if stock_import.remove_missing:
        _remove_missing_listings(batch, locked_listings)
    stock_import.rows.filter(position__range=(batch[0].position, batch[-1].position)).update(
        is_applied=True
    )


def _save_plans(plans: list[RowPlan], locked_listings: QuerySet[Listing]) -> None:
    save_listing_changes([plan.change for plan in plans if plan.change])
    sold_ids = [plan.report.listing_id for plan in plans if plan.is_sold and plan.report.listing_id]
    mark_listings_sold(list(locked_listings.filter(id__in=sold_ids)))
    RowFingerprint.objects.bulk_create(
        RowFingerprint(listing=plan.change.listing, value=plan.fingerprint)
        for plan in plans
        if plan.change and plan.change.is_new and plan.fingerprint
    )
    for plan in plans:
        if plan.change:
            plan.report.listing_id = plan.change.listing.id
    StockImportRow.objects.bulk_create(
        [plan.report for plan in plans],
        update_conflicts=True,
        unique_fields=["stock_import", "position"],
        update_fields=REPORT_FIELDS,
    )


def _remove_missing_listings(batch: list[StockImportRow], listings: QuerySet[Listing]) -> None:
    missing_rows = {
        row.listing_id: row for row in batch if row.action == RowAction.MISSING and row.listing_id
    }
    removable = list(
        listings.filter(id__in=missing_rows, status__in=OPEN_STATUSES, deposit_paid=False)
    )
    remove_listings(removable)
    StockImportRow.objects.filter(id__in=[missing_rows[item.id].id for item in removable]).update(
        action=RowAction.REMOVED
    )
