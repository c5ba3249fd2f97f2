from typing import Any
from uuid import UUID

from django.http import JsonResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

from haulyard.catalog.choices import Category
from haulyard.core.pagination import PageQuerySerializer, StandardPagination
from haulyard.core.validation import validate_input
from haulyard.search.choices import ListingSort
from haulyard.search.matching import resolve_search
from haulyard.search.parameters import ResultsQuerySerializer, SearchFilters
from haulyard.search.relaxations import find_relaxations
from haulyard.search.result_cards import read_result_cards
from haulyard.search.results import OrderedMatchIds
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
    def get(self, request: Request) -> JsonResponse:
        filters = validate_input(ResultsQuerySerializer, request.query_params) | self.fixed_filters
        query, requested_sort = filters.pop("q", ""), filters.pop("sort", None)
        search = resolve_search(query, filters)
        sort = requested_sort or search.default_sort
        if sort == ListingSort.DISTANCE and "lat" not in search.filters:
            raise ValidationError({"sort": "sort=distance requires lat and lng."})

        matches: Any = OrderedMatchIds(search.filters, sort, viewer=self.viewer)
        pagination = StandardPagination()
        page_ids: list[UUID] = pagination.paginate_queryset(matches, request) or []
        page = {
            "count": len(matches),
            "is_count_capped": matches.is_count_capped,
            "next": pagination.get_next_link(),
            "previous": pagination.get_previous_link(),
            "results": read_result_cards(page_ids, search.filters, request),
            "interpretation": {**vars(search), "sort": sort} if query else None,
            "relaxations": []
            if matches
            else list(map(vars, find_relaxations(search.filters, viewer=self.viewer))),
        }
        # The page is already JSON. A DRF Response would be rendered after one more thread switch.
        return JsonResponse(
            page, json_dumps_params={"separators": (",", ":"), "ensure_ascii": False}
        )


@extend_schema_view(get=extend_schema(operation_id="search_parts"))
class PartSearchView(ListingSearchView):
    """Active parts, 20 a page. `q` also matches part numbers."""

    fixed_filters = {"category": [Category.PARTS.value]}
