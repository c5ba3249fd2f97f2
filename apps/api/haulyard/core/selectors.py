from typing import TypeVar
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import Model, QuerySet
from rest_framework.exceptions import NotFound

Row = TypeVar("Row", bound=Model)


def get_row_or_404(rows: QuerySet[Row], row_id: UUID, *, noun: str) -> Row:
    """`noun` is the user's word for the row. `rows` holds only what the user may see."""
    try:
        return rows.get(pk=row_id)
    except ObjectDoesNotExist:
        raise NotFound(f"We couldn't find that {noun}.") from None
