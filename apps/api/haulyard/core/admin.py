from functools import cached_property
from typing import Any, TypeVar

from django.contrib import admin
from django.core.paginator import Paginator
from django.db.models import Model, QuerySet
from django.http import HttpRequest

ModelType = TypeVar("ModelType", bound=Model)

MAX_COUNTED_ROWS = 10_000


class CappedPaginator(Paginator[Any]):
    object_list: QuerySet[Any]

    @cached_property
    def count(self) -> int:
        return self.object_list.order_by()[:MAX_COUNTED_ROWS].count()


class RecordAdmin(admin.ModelAdmin[ModelType]):
    """For rows that users create: staff neither add nor delete them, and the table may be large."""

    paginator = CappedPaginator
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER
    list_per_page = 50

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ModelType | None = None) -> bool:
        return False


class ActionOnlyAdmin(RecordAdmin[ModelType]):
    """Rows change only through actions, which need the model's change permission.

    The form is read-only, because saving it would bypass the services and their row locks.
    """

    def has_change_permission(self, request: HttpRequest, obj: ModelType | None = None) -> bool:
        return obj is None and super().has_change_permission(request)
