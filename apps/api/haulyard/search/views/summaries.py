from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from haulyard.core.validation import validate_input
from haulyard.search.browse import get_browse_page
from haulyard.search.facets import get_facets
from haulyard.search.parameters import SearchQuerySerializer
from haulyard.search.pins import get_pin_map
from haulyard.search.serializers.summaries import (
    BrowsePageSerializer,
    BrowseQuerySerializer,
    FacetsSerializer,
    PinMapSerializer,
    SuggestionListSerializer,
)
from haulyard.search.suggestions import list_suggestions
from haulyard.search.views.base import PublicView


class BrowseView(PublicView):
    """One level's count and its children. Without parameters, the four categories."""

    @extend_schema(
        operation_id="browse_listings",
        parameters=[BrowseQuerySerializer],
        responses=BrowsePageSerializer,
    )
    def get(self, request: Request) -> Response:
        level = validate_input(BrowseQuerySerializer, request.query_params)
        return Response(BrowsePageSerializer(get_browse_page(**level, viewer=self.viewer)).data)


class FacetsView(PublicView):
    """Each count is the number of results with that value in place of the facet's selection."""

    @extend_schema(
        operation_id="get_listing_facets",
        parameters=[SearchQuerySerializer],
        responses=FacetsSerializer,
    )
    def get(self, request: Request) -> Response:
        facets = get_facets(self.resolve_query_parameters().filters, viewer=self.viewer)
        return Response(FacetsSerializer(facets).data)


class PinsView(PublicView):
    """Every match, clustered for the map box if there is one, or else for the matches' bounds."""

    @extend_schema(
        operation_id="get_listing_pins",
        parameters=[SearchQuerySerializer],
        responses=PinMapSerializer,
    )
    def get(self, request: Request) -> Response:
        pin_map = get_pin_map(self.resolve_query_parameters().filters, viewer=self.viewer)
        return Response(PinMapSerializer(pin_map).data)


class SuggestionsView(PublicView):
    """Completions of `q` that have stock within the other filters."""

    @extend_schema(
        operation_id="list_search_suggestions",
        parameters=[SearchQuerySerializer],
        responses=SuggestionListSerializer,
    )
    def get(self, request: Request) -> Response:
        filters = validate_input(SearchQuerySerializer, request.query_params)
        suggestions = list_suggestions(filters.pop("q", ""), filters, viewer=self.viewer)
        return Response(SuggestionListSerializer({"results": suggestions}).data)
