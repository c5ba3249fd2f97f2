"""The stored counts follow every kind of write to the listings table."""

import pytest
from django.core.management import call_command

from haulyard.accounts.models import SellerBlock
from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory
from haulyard.listings.models import Listing
from haulyard.listings.services import update_listing
from haulyard.search.counting import count_by
from haulyard.search.models import ListingCount
from haulyard.search.tasks import compact_listing_counts

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("category", "trailers"),
        ("subcategory", "tipper"),
        ("make_key", "volvo"),
        ("condition", "new"),
        ("country", "NZ"),
        ("region", "VIC"),
    ],
)
def test_count_moves_to_updated_value(create_listing, column, value):
    create_listing()

    Listing.objects.update(**{column: value})

    assert count_by(column, {}) == {value: 1}


def test_count_follows_sellers_edit(create_listing):
    listing = create_listing()

    update_listing(seller=listing.seller, listing_id=listing.id, values={"make": "Volvo"})

    assert count_by("make_key", {}) == {"volvo": 1}


@pytest.mark.parametrize(
    ("old_status", "new_status", "expected_counts"),
    [("active", "sold", {}), ("sold", "active", {"kenworth": 1}), ("sold", "removed", {})],
)
def test_count_follows_status(create_listing, old_status, new_status, expected_counts):
    create_listing(status=old_status)

    Listing.objects.update(status=new_status)

    assert count_by("make_key", {}) == expected_counts


def test_deleted_listing_is_not_counted(create_listing):
    create_listing().delete()

    assert count_by("make_key", {}) == {}


@pytest.mark.parametrize("parameters", [{}, {"year_min": 2000}], ids=["stored", "scanned"])
def test_facets_subtract_blocked_sellers_stock(create_listing, create_client, parameters):
    blocker, blocked_seller = UserFactory(), DealerUserFactory()
    SellerBlock.objects.create(blocker=blocker, seller=blocked_seller)
    create_listing("Kenworth")
    create_listing("Kenworth", seller=blocked_seller)
    create_listing("Volvo", seller=blocked_seller)

    facets = create_client(blocker).get("/api/v1/listings/facets", parameters).json()

    assert [(item["value"], item["count"]) for item in facets["makes"]] == [("Kenworth", 1)]


def test_compaction_leaves_one_row_for_each_group_with_stock(create_listing):
    for make in ("Kenworth", "Kenworth", "Volvo", "Mack"):
        create_listing(make)
    Listing.objects.filter(make="Mack").update(status="sold")

    compact_listing_counts()

    rows = ListingCount.objects.values_list("make_key", "count")
    assert sorted(rows) == [("kenworth", 2), ("volvo", 1)]


@pytest.mark.django_db(transaction=True)
def test_migration_counts_existing_listings(create_listing):
    call_command("migrate", "search", "zero", verbosity=0)
    create_listing()
    create_listing(status="sold")

    call_command("migrate", "search", verbosity=0)

    assert count_by("make_key", {}) == {"kenworth": 1}
