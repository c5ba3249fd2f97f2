from typing import Any

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from haulyard.catalog.choices import Category
from haulyard.core.pagination import PageQuerySerializer, StandardPagination
from haulyard.core.validation import validate_input
from haulyard.listings.models import Listing
from haulyard.search.choices import ListingSort
from haulyard.search.matching import resolve_search
from haulyard.search.parameters import ResultsQuerySerializer, SearchFilters
from haulyard.search.relaxations import find_relaxations
from haulyard.search.results import SearchResults
from haulyard.search.serializers.results import SearchPageSerializer
from haulyard.search.views.base import PublicView


class ListingSearchView(PublicView):
    """Active vehicles and trailers, 20 a page."""

    fixed_filters: SearchFilters = {}

    @extend_schema(
        operation_id="search_listings",
        parameters=[ResultsQuerySerializer, PageQuerySerializer],
        responses=SearchPageSerializer,
    )
    def get(self, request: Request) -> Response:
        filters = validate_input(ResultsQuerySerializer, request.query_params) | self.fixed_filters
        query, requested_sort = filters.pop("q", ""), filters.pop("sort", None)
        search = resolve_search(query, filters)
        sort = requested_sort or search.default_sort
        if sort == ListingSort.DISTANCE and "lat" not in search.filters:
            raise ValidationError({"sort": "sort=distance requires lat and lng."})

        results: Any = SearchResults(search.filters, sort, viewer=self.viewer)
        pagination = StandardPagination()
        listings: list[Listing] | None = pagination.paginate_queryset(results, request)
        page = {
            "count": len(results),
            "is_count_capped": results.is_count_capped,
            "next": pagination.get_next_link(),
            "previous": pagination.get_previous_link(),
            "results": listings,
            "interpretation": {**vars(search), "sort": sort} if query else None,
            "relaxations": [] if results else find_relaxations(search.filters, viewer=self.viewer),
        }
        context = {"request": request, "filters": search.filters}
        return Response(SearchPageSerializer(page, context=context).data)


@extend_schema_view(get=extend_schema(operation_id="search_parts"))
class PartSearchView(ListingSearchView):
    """Active parts, 20 a page. `q` also matches part numbers."""

    fixed_filters = {"category": [Category.PARTS.value]}
