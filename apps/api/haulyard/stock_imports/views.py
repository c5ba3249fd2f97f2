from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView, get_object_or_404
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.stock_imports import services
from haulyard.stock_imports.api_keys import StockImportKeyAuthentication, create_api_key
from haulyard.stock_imports.exports import export_stock
from haulyard.stock_imports.models import StockImport, StockImportKey, StockImportRow
from haulyard.stock_imports.selectors import get_dealer, get_import_or_404
from haulyard.stock_imports.serializers import (
    NewStockImportKeySerializer,
    StockImportHeadSerializer,
    StockImportKeySerializer,
    StockImportRowQuerySerializer,
    StockImportRowSerializer,
    StockImportSerializer,
    StockImportUpdateSerializer,
    StockImportUploadSerializer,
)

SESSION_OR_KEY = [*APIView.authentication_classes, StockImportKeyAuthentication]


def get_api_key(request: Request) -> StockImportKey | None:
    return request.auth if isinstance(request.auth, StockImportKey) else None


class IsDealer(BasePermission):
    """Also limits an API key to the methods in the view's `api_key_methods`."""

    message = "An API key can only upload a stock file and read its result."

    def has_permission(self, request: Request, view: APIView) -> bool:
        get_dealer(get_signed_in_user(request))
        return not get_api_key(request) or request.method in getattr(view, "api_key_methods", [])


class DealerView(APIView):
    permission_classes = [IsAuthenticated, IsDealer]
    api_key_methods: Sequence[str] = ()


def get_visible_imports(request: Request) -> QuerySet[StockImport]:
    """An API key sees only the imports that it uploaded."""
    imports = get_signed_in_user(request).stock_imports.select_related("api_key")
    api_key = get_api_key(request)
    return imports.filter(api_key=api_key) if api_key else imports


def build_import_response(
    request: Request, stock_import_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    stock_import = get_import_or_404(get_visible_imports(request), stock_import_id)
    return Response(StockImportSerializer(stock_import).data, status_code)


class StockImportListView(DealerView, ListAPIView[StockImport]):
    authentication_classes = SESSION_OR_KEY
    api_key_methods = ["POST"]
    parser_classes = [MultiPartParser]
    throttle_scope = "stock_import"
    serializer_class = StockImportHeadSerializer
    queryset = StockImport.objects.none()

    def get_queryset(self) -> QuerySet[StockImport]:
        return get_visible_imports(self.request)

    @extend_schema(request=StockImportUploadSerializer, responses={201: StockImportSerializer})
    def post(self, request: Request) -> Response:
        """Read a stock file and start its preview. Poll the import while it is `processing`."""
        options = validate_input(StockImportUploadSerializer, request.data)
        file, api_key = options.pop("file"), get_api_key(request)
        if options["commit"] is None:
            options["commit"] = api_key is not None
        stock_import = services.create_import(
            seller=get_signed_in_user(request), api_key=api_key, file=file, options=options
        )
        return build_import_response(request, stock_import.id, status.HTTP_201_CREATED)


class StockImportView(DealerView):
    authentication_classes = SESSION_OR_KEY
    api_key_methods = ["GET"]

    @extend_schema(responses=StockImportSerializer)
    def get(self, request: Request, stock_import_id: UUID) -> Response:
        return build_import_response(request, stock_import_id)

    @extend_schema(request=StockImportUpdateSerializer, responses=StockImportSerializer)
    def patch(self, request: Request, stock_import_id: UUID) -> Response:
        services.update_import(
            seller=get_signed_in_user(request),
            stock_import_id=stock_import_id,
            changes=validate_input(StockImportUpdateSerializer, request.data),
        )
        return build_import_response(request, stock_import_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, stock_import_id: UUID) -> Response:
        """Discard a preview and the cells kept for it."""
        services.discard_import(seller=get_signed_in_user(request), stock_import_id=stock_import_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema(parameters=[StockImportRowQuerySerializer])
class StockImportRowListView(DealerView, ListAPIView[StockImportRow]):
    authentication_classes = SESSION_OR_KEY
    api_key_methods = ["GET"]
    serializer_class = StockImportRowSerializer
    queryset = StockImportRow.objects.none()

    def get_queryset(self) -> QuerySet[StockImportRow]:
        imports = get_visible_imports(self.request)
        stock_import = get_import_or_404(imports, self.kwargs["stock_import_id"])
        query = validate_input(StockImportRowQuerySerializer, self.request.query_params)
        return stock_import.rows.filter(**query)


class CommitStockImportView(DealerView):
    @extend_schema(request=None, responses=StockImportSerializer)
    def post(self, request: Request, stock_import_id: UUID) -> Response:
        """Start saving the previewed changes. Poll the import while it is `processing`."""
        services.commit_import(seller=get_signed_in_user(request), stock_import_id=stock_import_id)
        return build_import_response(request, stock_import_id)


class RetryPhotosView(DealerView):
    throttle_scope = "stock_import"

    @extend_schema(request=None, responses=StockImportSerializer)
    def post(self, request: Request, stock_import_id: UUID) -> Response:
        seller = get_signed_in_user(request)
        services.retry_failed_photos(seller=seller, stock_import_id=stock_import_id)
        return build_import_response(request, stock_import_id)


class StockImportKeyListView(DealerView, ListAPIView[StockImportKey]):
    serializer_class = StockImportKeySerializer
    queryset = StockImportKey.objects.none()

    def get_queryset(self) -> QuerySet[StockImportKey]:
        return get_signed_in_user(self.request).stock_import_keys.all()

    @extend_schema(request=StockImportKeySerializer, responses={201: NewStockImportKeySerializer})
    def post(self, request: Request) -> Response:
        name = validate_input(StockImportKeySerializer, request.data)["name"]
        api_key, secret = create_api_key(seller=get_signed_in_user(request), name=name)
        serializer = NewStockImportKeySerializer({"key": api_key, "secret": secret})
        return Response(serializer.data, status.HTTP_201_CREATED)


class StockImportKeyView(DealerView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, key_id: UUID) -> Response:
        keys = get_signed_in_user(request).stock_import_keys.all()
        get_object_or_404(keys, id=key_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class StockExportView(DealerView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Accept `Accept: text/csv`, which no renderer offers: only errors are rendered."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> HttpResponse:
        file_name = f"haulyard-stock-{timezone.localdate()}.csv"
        return HttpResponse(
            export_stock(get_signed_in_user(request)),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, file_name)},
        )
