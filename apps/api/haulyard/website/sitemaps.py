from collections.abc import Sequence
from datetime import datetime
from typing import Any

from django.contrib.sitemaps import Sitemap
from django.core.paginator import Page, Paginator
from django.db.models import QuerySet

from haulyard.accounts.models import Dealer
from haulyard.catalog.choices import Category
from haulyard.catalog.selectors import list_subcategories
from haulyard.listings.models import Listing
from haulyard.search.choices import ListingSort
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import SearchFilters
from haulyard.search.results import ORDERINGS
from haulyard.website.paths import build_browse_path, build_dealer_path

SITEMAP_PAGE_SIZE = 1_000
INFORMATION_PATHS = ["/", "/safe-buying", "/contact", "/terms", "/privacy"]


class PageSitemap(Sitemap[str]):
    def items(self) -> Sequence[str]:
        browse_paths = [
            build_browse_path(category, slug)
            for category in Category
            for slug in ["", *(item.slug for item in list_subcategories(category))]
        ]
        return INFORMATION_PATHS + browse_paths

    def location(self, item: str) -> str:
        return item


class DealerSitemap(Sitemap[Dealer]):
    limit = SITEMAP_PAGE_SIZE

    def items(self) -> QuerySet[Dealer]:
        return Dealer.objects.filter(user__is_active=True).only("business_name").order_by("id")

    def location(self, item: Dealer) -> str:
        return build_dealer_path(item)


class ListingPaginator(Paginator[Any]):
    """Skips to a page in the index of ids, and then reads only that page's rows."""

    def page(self, number: int | str) -> Page[Any]:
        page = super().page(number)
        listings = Listing.objects.filter(id__in=list(page.object_list))
        page.object_list = list(listings.only("year", "make", "model", "variant", "updated_at"))
        return page


class ListingSitemap(Sitemap[Any]):
    limit = SITEMAP_PAGE_SIZE

    def __init__(self, filters: SearchFilters) -> None:
        self.filters = filters

    @property
    def paginator(self) -> Paginator[Any]:
        listings = filter_listings(self.filters).order_by(*ORDERINGS[ListingSort.NEWEST])
        return ListingPaginator(listings.values_list("id", flat=True), self.limit)

    def lastmod(self, listing: Listing) -> datetime:
        return listing.updated_at


SITEMAPS: dict[str, Any] = {
    "pages": PageSitemap,
    "dealers": DealerSitemap,
    "listings": ListingSitemap({}),
    "parts": ListingSitemap({"category": [Category.PARTS]}),
}
