import hashlib
import json
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import User
from haulyard.accounts.selectors import lock_user
from haulyard.alerts.candidates import build_search_keys
from haulyard.alerts.models import SavedSearch
from haulyard.alerts.naming import suggest_name
from haulyard.alerts.selectors import get_saved_search_or_404
from haulyard.alerts.topics import LIVE_TOPIC
from haulyard.core.idempotency import find_existing_row
from haulyard.core.realtime import publish_change
from haulyard.locations.selectors import find_nearest_locality
from haulyard.search.matching import resolve_search
from haulyard.search.parameters import SearchFilters, remove_filters

MAX_SAVED_SEARCH_COUNT = 25
# About 1 km, so that a device's position error does not make a second search.
FINGERPRINT_POSITION_DECIMALS = 2


@transaction.atomic
def save_search(
    *,
    user: User,
    search_id: UUID,
    query: str,
    filters: SearchFilters,
    name: str,
    instant_push: bool,
    weekly_digest: bool,
) -> tuple[SavedSearch, bool]:
    """Return the user's search with this meaning, and whether this call created it."""
    resolved_search = resolve_search(query, filters)
    filters = _remove_unused_filters(resolved_search.filters)
    fingerprint = calculate_fingerprint(filters)

    # The lock makes concurrent requests of one user count each other.
    lock_user(user)
    repeated_search = find_existing_row(SavedSearch, search_id, user_id=user.id)
    if (
        existing_search := repeated_search
        or user.saved_searches.filter(fingerprint=fingerprint).first()
    ):
        return existing_search, False
    if user.saved_searches.count() >= MAX_SAVED_SEARCH_COUNT:
        raise ValidationError(
            f"You can save up to {MAX_SAVED_SEARCH_COUNT} searches. Delete one first.",
            code="limit_reached",
        )

    locality = find_nearest_locality(filters["lat"], filters["lng"]) if "lat" in filters else None
    locality_name = locality.name if locality else ""
    search = user.saved_searches.create(
        id=search_id,
        name=name or suggest_name(filters, locality_name),
        query=resolved_search.corrected_query or query,
        filters=filters,
        locality_name=locality_name,
        fingerprint=fingerprint,
        candidate_keys=build_search_keys(filters),
        instant_push=instant_push,
        weekly_digest=weekly_digest,
    )
    publish_change(user_ids=[user.id], topic=LIVE_TOPIC)
    return search, True


@transaction.atomic
def update_saved_search(*, user: User, search_id: UUID, values: dict[str, Any]) -> SavedSearch:
    search = get_saved_search_or_404(user.saved_searches.select_for_update(no_key=True), search_id)
    if values.get("instant_push", search.instant_push) != search.instant_push:
        search.match_batches.filter(is_alert_pending=True).update(is_alert_pending=False)
    for name, value in values.items():
        setattr(search, name, value)
    search.save(update_fields=values)
    publish_change(user_ids=[user.id], topic=LIVE_TOPIC)
    return search


def mark_saved_search_viewed(*, user: User, search_id: UUID) -> SavedSearch:
    values = {"last_viewed_at": timezone.now()}
    return update_saved_search(user=user, search_id=search_id, values=values)


@transaction.atomic
def delete_saved_search(*, user: User, search_id: UUID) -> None:
    get_saved_search_or_404(user.saved_searches.select_for_update(), search_id).delete()
    publish_change(user_ids=[user.id], topic=LIVE_TOPIC)


def delete_user_saved_searches(*, user: User) -> None:
    user.saved_searches.all().delete()
    user.digest_runs.all().delete()


def calculate_fingerprint(filters: SearchFilters) -> str:
    position = {
        name: round(filters[name], FINGERPRINT_POSITION_DECIMALS)
        for name in ("lat", "lng")
        if name in filters
    }
    canonical_text = json.dumps(filters | position, sort_keys=True).casefold()
    return hashlib.sha256(canonical_text.encode()).hexdigest()


def _remove_unused_filters(filters: SearchFilters) -> SearchFilters:
    """Drop the parameters that the app always sends and that narrow nothing by themselves."""
    if "radius_km" not in filters:
        filters = remove_filters(filters, "lat", "lng")
    if "price_min" not in filters and "price_max" not in filters:
        filters = remove_filters(filters, "price_currency")
    return filters
