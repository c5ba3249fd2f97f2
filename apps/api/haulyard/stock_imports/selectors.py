from uuid import UUID

from django.db.models import Count, Q, QuerySet
from rest_framework.exceptions import PermissionDenied

from haulyard.accounts.models import Dealer, User
from haulyard.core.selectors import get_row_or_404
from haulyard.stock_imports.models import PhotoState, RowAction, StockImport


def get_dealer(seller: User) -> Dealer:
    if seller.dealer is None:
        raise PermissionDenied("Set up a dealer profile to import and export stock.")
    return seller.dealer


def get_import_or_404(imports: QuerySet[StockImport], stock_import_id: UUID) -> StockImport:
    return get_row_or_404(imports, stock_import_id, noun="import")


def count_rows(stock_import: StockImport) -> dict[str, int]:
    return stock_import.rows.aggregate(
        **{f"{action}_count": Count("id", filter=Q(action=action)) for action in RowAction.values},
        draft_count=Count("id", filter=Q(is_draft=True)),
        applied_count=Count("id", filter=Q(is_applied=True)),
        total_count=Count("id"),
    )


def count_photos(stock_import: StockImport) -> dict[str, int]:
    return stock_import.photos.aggregate(
        pending_count=Count("id", filter=Q(state=PhotoState.PENDING)),
        attached_count=Count("id", filter=Q(state=PhotoState.ATTACHED)),
        failed_count=Count("id", filter=Q(state__in=[PhotoState.FAILED, PhotoState.REFUSED])),
    )
