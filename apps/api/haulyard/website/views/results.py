from typing import Any

from django.core.paginator import Page, Paginator
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from haulyard.catalog.choices import Category
from haulyard.catalog.selectors import get_subcategory
from haulyard.core.pagination import PAGE_SIZE
from haulyard.search.choices import ListingSort
from haulyard.search.labels import describe_filters
from haulyard.search.parameters import SearchFilters, is_parts_search, remove_filters
from haulyard.search.relaxations import find_relaxations
from haulyard.search.results import SearchResults
from haulyard.website.filter_form import build_filter_form
from haulyard.website.paths import build_search_path
from haulyard.website.searching import PageSearch, read_search


def get_results_page(request: HttpRequest, results: Any) -> Page[Any]:
    return Paginator(results, PAGE_SIZE).get_page(request.GET.get("page"))


@require_safe
def show_results(request: HttpRequest, category: str = "", subcategory: str = "") -> HttpResponse:
    heading, path_filters = read_path(category.replace("-", "_"), subcategory.replace("-", "_"))
    search = read_search(request.GET, path_filters)
    results = SearchResults(search.filters, search.sort)
    relaxations = [] if results else find_relaxations(search.filters, home_currency=None)
    context = {
        "heading": heading,
        "search": search,
        "is_parts": is_parts_search(search.filters),
        "results": results,
        "page": get_results_page(request, results),
        "form": build_filter_form(search),
        "chips": [
            (item.label, build_search_link(search, item.remaining_filters))
            for item in describe_filters(
                search.filters, place_label=search.place_label, home_currency=None
            )
        ],
        "sort_links": [
            (sort, build_search_link(search, search.filters, sort))
            for sort in list_sorts(search.filters)
        ],
        "relaxations": [(item, build_search_link(search, item.filters)) for item in relaxations],
    }
    status = 400 if search.error_message else 200
    return render(request, "website/results.html", context, status=status)


def list_sorts(filters: SearchFilters) -> list[ListingSort]:
    sorts = list(ListingSort)
    if "lat" not in filters:
        sorts.remove(ListingSort.DISTANCE)
    if is_parts_search(filters):
        sorts.remove(ListingSort.YEAR)
    return sorts


def read_path(category: str, subcategory_slug: str) -> tuple[str, SearchFilters]:
    """Return the heading and the filters of an address such as /trucks/tipper."""
    if not category:
        return "Trucks and trailers", {}
    if not subcategory_slug:
        return Category(category).label, {"category": [category]}
    subcategory = get_subcategory(subcategory_slug)
    if subcategory is None or subcategory.category != category:
        raise Http404(f"{category} has no subcategory {subcategory_slug}")
    return subcategory.plural_label, {"category": [category], "subcategory": [subcategory.slug]}


def build_search_link(search: PageSearch, filters: SearchFilters, sort: str = "") -> str:
    if search.place_label:
        filters = remove_filters(filters, "lat", "lng")
    return build_search_path(filters, near=search.place_label, sort=sort or search.sort)
