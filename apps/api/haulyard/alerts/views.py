from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.alerts import services
from haulyard.alerts.models import SavedSearch
from haulyard.alerts.selectors import get_saved_search_or_404
from haulyard.alerts.serializers import (
    SavedSearchCreateSerializer,
    SavedSearchSerializer,
    SavedSearchUpdateSerializer,
    build_serializer_context,
)
from haulyard.core.validation import validate_input


def build_search_response(search: SavedSearch, status_code: int = status.HTTP_200_OK) -> Response:
    serializer = SavedSearchSerializer(search, context=build_serializer_context([search]))
    return Response(serializer.data, status=status_code)


class SavedSearchListView(GenericAPIView[SavedSearch]):
    @extend_schema(responses=SavedSearchSerializer(many=True))
    def get(self, request: Request) -> Response:
        searches = get_signed_in_user(request).saved_searches.order_by("-created_at", "id")
        page = self.paginate_queryset(searches) or []
        serializer = SavedSearchSerializer(page, many=True, context=build_serializer_context(page))
        return self.get_paginated_response(serializer.data)

    @extend_schema(
        request=SavedSearchCreateSerializer,
        responses={200: SavedSearchSerializer, 201: SavedSearchSerializer},
    )
    def post(self, request: Request) -> Response:
        """Save a search. If the user already has one with the same meaning, return it with 200."""
        values = validate_input(SavedSearchCreateSerializer, request.data)
        search, is_created = services.save_search(
            user=get_signed_in_user(request), search_id=values.pop("id"), **values
        )
        return build_search_response(
            search, status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        )


class SavedSearchDetailView(APIView):
    @extend_schema(responses=SavedSearchSerializer)
    def get(self, request: Request, search_id: UUID) -> Response:
        searches = get_signed_in_user(request).saved_searches.all()
        return build_search_response(get_saved_search_or_404(searches, search_id))

    @extend_schema(request=SavedSearchUpdateSerializer, responses=SavedSearchSerializer)
    def patch(self, request: Request, search_id: UUID) -> Response:
        search = services.update_saved_search(
            user=get_signed_in_user(request),
            search_id=search_id,
            values=validate_input(SavedSearchUpdateSerializer, request.data),
        )
        return build_search_response(search)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, search_id: UUID) -> Response:
        services.delete_saved_search(user=get_signed_in_user(request), search_id=search_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MarkSavedSearchViewedView(APIView):
    @extend_schema(request=None, responses=SavedSearchSerializer)
    def post(self, request: Request, search_id: UUID) -> Response:
        """Reset `new_match_count`."""
        user = get_signed_in_user(request)
        search = services.mark_saved_search_viewed(user=user, search_id=search_id)
        return build_search_response(search)
