"""The website's readable addresses. A listing's own is Listing.get_absolute_url."""

from urllib.parse import urlencode

from django.utils.text import slugify

from haulyard.accounts.models import Dealer
from haulyard.search.parameters import SearchFilters, is_parts_search, remove_filters


def build_browse_path(category: str, subcategory: str = "") -> str:
    return f"/{category}/{subcategory}".rstrip("/").replace("_", "-")


def build_dealer_path(dealer: Dealer) -> str:
    return f"/dealers/{slugify(dealer.business_name) or 'dealer'}/{dealer.id}"


def build_search_path(filters: SearchFilters, **extra_parameters: str | int | None) -> str:
    is_parts = is_parts_search(filters)
    parameters = {
        **(remove_filters(filters, "category") if is_parts else filters),
        **{name: value for name, value in extra_parameters.items() if value},
    }
    path = "/parts" if is_parts else "/listings"
    return f"{path}?{urlencode(parameters, doseq=True)}".rstrip("?")
