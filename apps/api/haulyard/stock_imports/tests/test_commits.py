import multiprocessing
import os
import signal
from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from haulyard.core.tests.helpers import run_concurrently
from haulyard.listings.tests.factories import ListingFactory
from haulyard.stock_imports import tasks
from haulyard.stock_imports.models import StockImport, StockImportRow, StockImportTable
from haulyard.stock_imports.planning import BATCH_SIZE
from haulyard.stock_imports.tests.helpers import (
    IMPORTS_URL,
    build_csv,
    build_truck_row,
    commit_import,
    get_counts,
    get_import,
    import_file,
    list_values,
    preview_file,
)

ROW_COUNT = BATCH_SIZE * 2 + 50
# Without identifiers, no database constraint would stop a row from being applied twice.
LARGE_FILE = "Make,Model,Kms\n" + "".join(f"Hino,FS,{number}\n" for number in range(ROW_COUNT))


def request_commit_without_a_worker(stock_import):
    StockImport.objects.filter(id=stock_import["id"]).update(
        status="processing", commit_requested_at=timezone.now()
    )


def commit_until_killed(seller_id):
    """Die without warning inside the second batch, after its listings were inserted."""
    insert_count = 0

    def kill_after_second_insert(execute, sql, *args):
        nonlocal insert_count
        result = execute(sql, *args)
        insert_count += sql.startswith('INSERT INTO "listings_listing"')
        if insert_count == 2:
            os.kill(os.getpid(), signal.SIGKILL)
        return result

    with connection.execute_wrapper(kill_after_second_insert):
        tasks.commit_imports(seller_id)


def run_periodic_task_after(task, delay):
    with time_machine.travel(timezone.now() + delay):
        task()


@pytest.mark.django_db(transaction=True)
def test_commit_whose_worker_is_killed_finishes_once(client, seller):
    preview = preview_file(client, LARGE_FILE)
    request_commit_without_a_worker(preview)
    # The forked worker must not share this process's connections.
    connection.close()
    connection.close_pool()
    worker = multiprocessing.get_context("fork").Process(
        target=commit_until_killed, args=[str(seller.id)]
    )
    worker.start()
    worker.join()
    interrupted = get_import(client, preview)

    run_periodic_task_after(tasks.resume_stalled_imports, tasks.STALL_TIMEOUT * 2)

    assert worker.exitcode == -signal.SIGKILL
    assert interrupted["summary"]["applied_count"] == BATCH_SIZE
    assert get_import(client, preview)["status"] == "committed"
    assert sorted(list_values(seller, "odometer_km")) == [(km,) for km in range(ROW_COUNT)]


@pytest.mark.django_db(transaction=True)
def test_two_workers_apply_each_row_once(client, seller):
    preview = preview_file(client, LARGE_FILE)
    request_commit_without_a_worker(preview)

    run_concurrently([lambda: tasks.commit_imports(str(seller.id))] * 2)

    assert get_import(client, preview)["status"] == "committed"
    assert seller.listings.count() == ROW_COUNT


def test_repeated_commit_request_changes_nothing(client, seller):
    stock_import = import_file(client, "Make,Model\nHino,FS\n")

    repeated = commit_import(client, stock_import)

    assert (repeated["status"], seller.listings.count()) == ("committed", 1)


def test_two_previews_of_one_file_create_its_stock_once(client, seller):
    previews = [preview_file(client, build_csv(build_truck_row())) for _ in range(2)]

    results = [get_counts(commit_import(client, preview)) for preview in previews]

    assert results == [{"created": 1}, {"unchanged": 1}]


def test_listing_sold_after_the_preview_is_left_sold(client, seller):
    listing = ListingFactory(seller=seller, stock_number="1042")
    preview = preview_file(client, build_csv(build_truck_row(Price="90000")))
    client.post(f"/api/v1/me/listings/{listing.id}/mark-sold")

    stock_import = commit_import(client, preview)

    assert get_counts(stock_import) == {"skipped": 1}
    assert list_values(seller, "status", "price") == [("sold", 100_000)]


def test_row_previewed_as_unchanged_does_not_undo_a_later_edit(client, seller):
    listing = ListingFactory(seller=seller, stock_number="1042")
    preview = preview_file(client, build_csv(build_truck_row()))
    client.patch(f"/api/v1/me/listings/{listing.id}", {"price": "95000"})

    commit_import(client, preview)

    assert list_values(seller, "price") == [(95_000,)]


def test_commit_deletes_the_files_cells(client):
    stock_import = import_file(client, build_csv(build_truck_row(Salesperson="Jo Bloggs")))

    assert not StockImportTable.objects.exists()
    assert "Jo Bloggs" not in str(list(StockImport.objects.values())) + str(stock_import)


def test_discarding_a_preview_deletes_the_files_cells(client):
    preview = preview_file(client, build_csv(build_truck_row()))

    client.delete(f"{IMPORTS_URL}/{preview['id']}")

    assert not StockImportTable.objects.exists()


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 0)])
def test_uncommitted_cells_are_kept_for_24_hours(client, hours, expected_count):
    preview_file(client, build_csv(build_truck_row()))

    run_periodic_task_after(tasks.delete_expired_imports, timedelta(hours=hours))

    assert StockImportTable.objects.count() == expected_count
    assert StockImportRow.objects.count() == expected_count


def test_expired_preview_cannot_be_committed(client):
    preview = preview_file(client, build_csv(build_truck_row()))
    run_periodic_task_after(tasks.delete_expired_imports, timedelta(days=1))

    response = client.post(f"{IMPORTS_URL}/{preview['id']}/commit")

    assert response.status_code == 409
    assert "expired" in response.json()["errors"][0]["detail"]


def test_old_report_is_deleted_and_its_listings_stay(client, seller):
    import_file(client, build_csv(build_truck_row()))

    run_periodic_task_after(tasks.delete_expired_imports, timedelta(days=8))

    assert (StockImport.objects.count(), seller.listings.count()) == (0, 1)


def test_import_that_never_progresses_is_failed(client):
    preview = preview_file(client, build_csv(build_truck_row()))
    StockImport.objects.update(status="processing", resume_count=tasks.MAX_RESUME_COUNT)

    run_periodic_task_after(tasks.resume_stalled_imports, tasks.STALL_TIMEOUT * 2)

    assert get_import(client, preview)["status"] == "failed"
