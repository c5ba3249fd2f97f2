"""Makes a create with a client-generated id safe to repeat."""

from typing import TypeVar
from uuid import UUID

from django.db import connection

from haulyard.core.errors import ConflictError
from haulyard.core.models import BaseModel

Row = TypeVar("Row", bound=BaseModel)


def find_existing_row(model: type[Row], row_id: UUID, **expected_values: object) -> Row | None:
    """Return the row that an earlier request created with row_id, or None if row_id is unused.

    Call it in the transaction that creates the row: a concurrent repeat waits for that to end.
    A row that differs from expected_values, such as another user's, is a 409.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [row_id.int % 2**63])
    row = model._default_manager.filter(id=row_id).first()
    if row and any(getattr(row, name) != value for name, value in expected_values.items()):
        raise ConflictError(f"id {row_id} is already in use.", code="id_in_use")
    return row
