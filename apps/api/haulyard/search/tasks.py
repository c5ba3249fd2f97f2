from celery import shared_task
from django.db import connection

from haulyard.search.models import COUNTED_COLUMNS, ListingCount


@shared_task
def compact_listing_counts() -> None:
    """Replace rows with equal column values by their sum, in one statement."""
    table, columns = ListingCount._meta.db_table, ", ".join(COUNTED_COLUMNS)
    # The ORM cannot read the rows that a DELETE returns.
    sql = f"""
        WITH deleted_rows AS (
            DELETE FROM {table} WHERE ({columns}) IN (
                SELECT {columns} FROM {table} GROUP BY {columns} HAVING COUNT(*) > 1
            )
            RETURNING {columns}, count
        )
        INSERT INTO {table} ({columns}, count)
        SELECT {columns}, SUM(count) FROM deleted_rows GROUP BY {columns} HAVING SUM(count) <> 0
    """  # noqa: S608 (only constants are interpolated)
    with connection.cursor() as cursor:
        cursor.execute(sql)
