from decimal import Decimal

import pytest

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.listings.models import ListingEvent
from haulyard.listings.tests.factories import ListingFactory
from haulyard.stock_imports.tests.helpers import (
    IMPORTS_URL,
    build_csv,
    build_truck_row,
    commit_import,
    get_counts,
    import_file,
    list_rows,
    list_values,
    preview_file,
    read_fixture,
    update_import,
    upload_file,
)


@pytest.fixture
def listing(seller):
    return ListingFactory(seller=seller, stock_number="1042", description="One owner")


@pytest.fixture
def undispatched_events(settings):
    """Keep listing events, which are the source of every alert, in their table."""
    settings.LISTING_EVENT_TASK = "haulyard.stock_imports.tasks.delete_expired_imports"
    return ListingEvent.objects


def test_preview_changes_no_listing(client, seller, listing):
    preview = preview_file(client, build_csv(build_truck_row(Price="1"), build_truck_row("7")))

    assert get_counts(preview) == {"created": 1, "updated": 1}
    assert list_values(seller, "price") == [(100_000,)]


def test_preview_describes_each_change(client, listing):
    preview = preview_file(client, build_csv(build_truck_row(Price="90000")))

    [row] = list_rows(client, preview, "updated")
    assert row["changes"] == [{"label": "Price", "before": "$100,000", "after": "$90,000"}]


def test_preview_marks_a_foreign_currency(create_client):
    client = create_client(DealerUserFactory(time_zone="Pacific/Auckland"))

    preview = preview_file(client, build_csv(build_truck_row(Price="90000 AUD")))

    assert list_rows(client, preview, "created")[0]["note"] == "A$90,000 · Dubbo"


def test_new_rows_are_drafts(client, seller):
    import_file(client, read_fixture("clean.csv"), publish=True)

    assert set(list_values(seller, "status")) == {("draft",)}


@pytest.mark.parametrize("file_name", ["dealer-system-export.csv", "title-column.csv", "parts.csv"])
def test_second_import_of_a_file_changes_nothing(client, seller, file_name):
    import_file(client, read_fixture(file_name))
    expected_rows = list(seller.listings.order_by("id").values())

    stock_import = import_file(client, read_fixture(file_name))

    assert get_counts(stock_import) == {"unchanged": len(expected_rows)}
    assert list(seller.listings.order_by("id").values()) == expected_rows


def test_price_change_is_announced_once(client, listing, undispatched_events):
    content = build_csv(build_truck_row(Price="90000"))

    import_file(client, content)
    import_file(client, content)

    assert list(undispatched_events.values_list("kind", flat=True)) == ["price_changed"]


def test_absent_column_leaves_its_field_alone(client, seller, listing):
    import_file(client, "Stock,Price\n1042,90000\n")

    assert list_values(seller, "price", "model", "odometer_km", "description") == [
        (90_000, "T909", 612_400, "One owner")
    ]


def test_comments_in_a_file_without_models_do_not_rename_the_listing(client, seller, listing):
    import_file(client, "Stock,Make,Comments\n1042,Kenworth,New tyres\n")

    assert list_values(seller, "model", "description") == [("T909", "New tyres")]


def test_blank_cell_clears_its_field(client, seller, listing):
    import_file(client, build_csv(build_truck_row(Description="")))

    assert list_values(seller, "description") == [("",)]


def test_row_cannot_leave_an_active_listing_unpublishable(client, seller, listing):
    stock_import = import_file(client, build_csv(build_truck_row(Price="")))

    [error] = stock_import["row_errors"]
    assert error["message"] == "Price is blank: Add a price, or choose POA."
    assert list_values(seller, "price") == [(100_000,)]


def test_row_obeys_the_deposit_rule(client, seller):
    ListingFactory(
        seller=seller, stock_number="1042", ecommerce_enabled=True, deposit_amount=Decimal(5000)
    )

    preview = preview_file(client, build_csv(build_truck_row(Price="6000")))

    assert "between 1% and 50%" in preview["row_errors"][0]["message"]


@pytest.mark.parametrize(
    ("fields", "cells"),
    [
        ({"stock_number": "T-12a"}, {"Stock": "t-12A"}),
        ({"stock_number": "1042"}, {"Stock": "1 042"}),
        ({"stock_number": "0012"}, {"Stock": "12"}),
        ({"vin": "6F5000000KA123456"}, {"Stock": "", "VIN": "6f5000000ka123456"}),
        ({"vin": "6F5000000KA123456"}, {"Stock": "77", "VIN": "6F5000000KA123456"}),
        ({"part_number": "RTLO 20918B"}, {"Stock": "", "Part #": "RTLO-20918B"}),
    ],
)
def test_row_matches_its_listing(client, seller, fields, cells):
    ListingFactory(seller=seller, **fields)

    import_file(client, build_csv(build_truck_row(Price="90000") | cells))

    assert list_values(seller, "price") == [(90_000,)]


def test_part_number_does_not_override_a_different_stock_number(client, seller):
    ListingFactory(seller=seller, stock_number="1", part_number="SB-3030")

    preview = preview_file(client, build_csv(build_truck_row("2", **{"Part #": "SB-3030"})))

    assert get_counts(preview) == {"created": 1}


def test_file_without_identifiers_adds_nothing_the_second_time(client, seller):
    content = "Make,Model,Price\nVawdrey,Tri-axle,90000\nVawdrey,Tri-axle,90000\nHino,FS,5\n"
    import_file(client, content)

    stock_import = import_file(client, content)

    assert (get_counts(stock_import), seller.listings.count()) == ({"unchanged": 3}, 3)


def test_row_without_an_identifier_can_be_repriced(client, seller):
    import_file(client, "Make,Model,Price\nHino,FS,90000\n")

    import_file(client, "Make,Model,Price\nHino,FS,85000\n")

    assert list_values(seller, "price") == [(85_000,)]


def test_sold_row_creates_no_listing(client, seller):
    stock_import = import_file(client, build_csv(build_truck_row(Status="Sold")))

    assert (get_counts(stock_import), seller.listings.count()) == ({"skipped": 1}, 0)


@pytest.mark.parametrize(
    "fields", [{"status": "sold"}, {"status": "removed", "removal_reason": "Misleading"}]
)
def test_stale_file_does_not_revive_a_closed_listing(client, seller, fields):
    ListingFactory(seller=seller, stock_number="1042", **fields)

    stock_import = import_file(client, build_csv(build_truck_row()))

    assert (get_counts(stock_import), seller.listings.count()) == ({"skipped": 1}, 1)


def test_publish_option_publishes_a_draft_that_has_a_photo(client, seller):
    ListingFactory(seller=seller, stock_number="1042", status="draft")

    import_file(client, build_csv(build_truck_row()), publish=True)

    assert list_values(seller, "status") == [("active",)]


def test_missing_stock_is_listed_but_kept_by_default(client, seller, listing):
    stock_import = import_file(client, build_csv(build_truck_row("7")))

    assert [row["identifier"] for row in list_rows(client, stock_import, "missing")] == ["1042"]
    assert list_values(seller, "status") == [("active",), ("draft",)]


def test_missing_stock_is_removed_on_request(client, seller, listing):
    preview = preview_file(client, build_csv(build_truck_row("7")))

    stock_import = commit_import(client, update_import(client, preview, remove_missing=True))

    assert get_counts(stock_import) == {"created": 1, "removed": 1}
    assert list_values(seller, "status") == [("removed",), ("draft",)]


def test_invalid_row_keeps_its_listing_from_removal(client, seller, listing):
    import_file(client, build_csv(build_truck_row(Price="ask")), remove_missing=True)

    assert list_values(seller, "status") == [("active",)]


def test_listing_with_a_paid_deposit_is_not_removed(client, seller):
    ListingFactory(seller=seller, stock_number="1042", deposit_paid=True)

    stock_import = import_file(client, build_csv(build_truck_row("7")), remove_missing=True)

    assert get_counts(stock_import) == {"created": 1}


def test_listing_added_after_the_preview_is_not_removed(client, seller):
    preview = preview_file(client, build_csv(build_truck_row("7")), remove_missing=True)
    ListingFactory(seller=seller, stock_number="1042")

    commit_import(client, preview)

    assert list_values(seller, "status") == [("active",), ("draft",)]


def test_file_never_touches_another_dealers_stock(client):
    other = ListingFactory(stock_number="1042", vin="6F5000000KA123456")
    expected_rows = list(other.seller.listings.values())
    cells = {"Price": "5", "VIN": other.vin, "Haulyard ID": other.id}

    stock_import = import_file(client, build_csv(build_truck_row(**cells)), remove_missing=True)

    assert get_counts(stock_import) == {"created": 1}
    assert list(other.seller.listings.values()) == expected_rows


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("patch", ""),
        ("delete", ""),
        ("get", "/rows"),
        ("post", "/commit"),
        ("post", "/retry-photos"),
    ],
)
def test_another_dealers_import_is_not_found(client, create_client, method, suffix):
    preview = preview_file(client, read_fixture("clean.csv"))
    other_client = create_client(ListingFactory().seller)

    response = getattr(other_client, method)(f"{IMPORTS_URL}/{preview['id']}{suffix}")

    assert response.status_code == 404


def test_private_seller_cannot_import(create_client):
    response = upload_file(create_client(UserFactory()), read_fixture("clean.csv"))

    assert response.status_code == 403
