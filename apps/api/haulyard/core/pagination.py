from typing import Any

from django.core.paginator import Paginator
from rest_framework import serializers
from rest_framework.pagination import PageNumberPagination
from rest_framework.request import Request

from haulyard.core.validation import validate_input

PAGE_SIZE = 20


class PageQuerySerializer(serializers.Serializer[Any]):
    page = serializers.IntegerField(min_value=1, max_value=100_000, default=1)


class StandardPagination(PageNumberPagination):
    page_size = PAGE_SIZE
    invalid_page_message = "page {page_number} is past the last page."

    def get_page_number(self, request: Request, paginator: Paginator[Any]) -> int:
        """Refuse a malformed `page` with a 400 that names it, in place of DRF's bare 404."""
        page_number: int = validate_input(PageQuerySerializer, request.query_params)["page"]
        return page_number
