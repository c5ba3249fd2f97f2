"""Builds a page's cards straight from table rows.

Model instances and serializer fields would cost more than the rest of the request. A test keeps
the output equal to `SearchResultSerializer`'s, which describes it.
"""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.http import HttpRequest

from haulyard.core.storage import build_media_url
from haulyard.listings.cards import CARD_COLUMNS
from haulyard.listings.choices import SellerType
from haulyard.listings.models import Listing, build_title
from haulyard.locations.geometry import calculate_distance_km
from haulyard.search.parameters import SearchFilters

_CARD_ROWS = Listing.objects.values(*CARD_COLUMNS, "dealer__is_verified")


def read_result_cards(
    ids: list[UUID], filters: SearchFilters, request: HttpRequest
) -> list[dict[str, Any]]:
    rows_by_id: dict[UUID, Any] = {row["id"]: row for row in _CARD_ROWS.filter(id__in=ids)}
    return [
        _build_card(rows_by_id[listing_id], filters, request)
        for listing_id in ids
        if listing_id in rows_by_id
    ]


def _build_card(
    row: dict[str, Any], filters: SearchFilters, request: HttpRequest
) -> dict[str, Any]:
    variant, cover_key, placeholder = (
        row.pop("variant"),
        row.pop("cover_key"),
        row.pop("cover_placeholder"),
    )
    position = row.pop("lat"), row.pop("lng")
    # Null when the listing has no dealer.
    is_verified = row.pop("dealer__is_verified")
    return row | {
        "id": str(row["id"]),
        "title": build_title(row["year"], row["make"], row["model"], variant),
        "price": _format_amount(row["price"]),
        "previous_price": _format_amount(row["previous_price"]),
        "seller_type": SellerType.PRIVATE if is_verified is None else SellerType.DEALER,
        "is_verified": bool(is_verified),
        "photo_url": build_media_url(cover_key, request) if cover_key else None,
        "placeholder": placeholder,
        "distance_km": round(calculate_distance_km(filters["lat"], filters["lng"], *position), 2)
        if "lat" in filters
        else None,
    }


def _format_amount(amount: Decimal | None) -> str | None:
    return None if amount is None else f"{amount:.2f}"
