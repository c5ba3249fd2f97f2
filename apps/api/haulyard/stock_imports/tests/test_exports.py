import csv
import io
from datetime import date
from decimal import Decimal

import pytest
from django.db import transaction
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from haulyard.accounts.tests.factories import DealerUserFactory
from haulyard.catalog.choices import AxleConfiguration, Category, Transmission
from haulyard.catalog.models import Subcategory
from haulyard.listings.tests.factories import ListingFactory
from haulyard.stock_imports.tests.helpers import (
    get_counts,
    import_file,
    list_rows,
    list_values,
    preview_file,
    read_fixture,
)

AWKWARD_TEXTS = ["=1+1", "+61 2", "-", "'=A1", "@home", '="07"', "N/A", "a,b;c", 'say "hi"', "0012"]


def generate_text(max_size):
    characters = st.characters(exclude_categories=["Cs"], exclude_characters="\x00")
    return st.sampled_from(AWKWARD_TEXTS) | st.text(characters, max_size=max_size)


LOCATIONS = [
    {"postcode": "0810"},
    {"locality": "Richmond", "region": "VIC"},
    {"country": "NZ", "locality": "Whangarei"},
    {
        "country": "AU",
        "locality": "Dubbo",
        "street_address": "1 Side St",
        "lat": -32.3,
        "lng": 148.6,
    },
    {"country": "other", "locality": "Port Moresby", "lat": -9.4, "lng": 147.2},
]
EDITOR_VALUES = st.fixed_dictionaries(
    {"category": st.sampled_from(Category.values)},
    optional={
        "make": st.sampled_from(["Kenworth", "Mitsubishi", "isuzu"]) | generate_text(20),
        "model": st.sampled_from(["T909", "Canter", "NPR 45-155"]) | generate_text(20),
        "variant": generate_text(20),
        "description": generate_text(200),
        "stock_number": st.sampled_from(["12", "0012", "1042.0", "a1", "A1"]) | generate_text(10),
        "part_number": generate_text(10),
        "vin": st.from_regex(r"[A-Z0-9]{3,17}", fullmatch=True),
        "fits_makes": st.lists(st.sampled_from(["Mack", "UD", "Smith & Sons"]), max_size=3),
        "specs": st.dictionaries(
            st.sampled_from(["Engine", "Cost to run", "Price", "Tare  (kg)", "colour", "Colour"]),
            generate_text(20).filter(str.strip),
            max_size=3,
        ),
        "year": st.integers(1900, 2026),
        "condition": st.sampled_from(["new", "used"]),
        "odometer_km": st.integers(0, 9_999_999),
        "hours": st.integers(0, 999_999),
        "gvm_kg": st.integers(0, 999_999),
        "atm_kg": st.integers(0, 999_999),
        "power_hp": st.integers(0, 5000),
        "axle_configuration": st.sampled_from(AxleConfiguration.values),
        "transmission": st.sampled_from(Transmission.values),
        "registration_expires_on": st.dates(date(2000, 1, 1), date(2040, 1, 1)),
        "price": st.decimals(Decimal("0.01"), Decimal(99_999_999), places=2),
        "poa": st.booleans(),
        "currency": st.sampled_from(["AUD", "NZD", "USD"]),
        "includes_gst": st.booleans(),
    },
)
EDITOR_LISTINGS = st.builds(dict.__or__, EDITOR_VALUES, st.sampled_from([{}, *LOCATIONS]))


def export_stock(client):
    return client.get("/api/v1/me/stock-export", HTTP_ACCEPT="text/csv").content


def read_cells(content):
    return [cell for row in csv.reader(io.StringIO(content.decode("utf-8-sig"))) for cell in row]


@seed(8)
@settings(
    max_examples=30,
    deadline=None,
    database=None,
    # Each example is several requests, so shrinking a failure would take minutes.
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(bodies=st.lists(EDITOR_LISTINGS, max_size=5))
def test_export_of_any_stock_imports_back_unchanged(create_client, bodies):
    with transaction.atomic():
        seller = DealerUserFactory()
        client = create_client(seller)
        ListingFactory(seller=seller)
        # The editor refuses some bodies, such as a repeated stock number.
        for body in bodies:
            client.post("/api/v1/me/listings", body)

        preview = preview_file(client, export_stock(client))

        assert preview["row_errors"] == []
        assert [row["changes"] for row in list_rows(client, preview, "updated")] == []
        assert get_counts(preview) == {"unchanged": seller.listings.count()}
        assert (preview["questions"], preview["summary"]["missing_count"]) == ([], 0)
        transaction.set_rollback(True)


def test_export_gives_another_dealer_every_body_type(client, seller, create_client):
    for subcategory in Subcategory.objects.all():
        ListingFactory(
            seller=seller,
            stock_number=subcategory.slug,
            category=subcategory.category,
            subcategory=subcategory.slug,
        )
    other_seller = DealerUserFactory()

    import_file(create_client(other_seller), export_stock(client))

    assert list_values(other_seller, "subcategory") == list_values(seller, "subcategory")


def test_price_edited_in_the_export_updates_a_listing_without_a_stock_number(client, seller):
    ListingFactory(seller=seller)

    import_file(client, export_stock(client).replace(b"100000.00", b"95000"))

    assert list_values(seller, "price") == [(95_000,)]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1+1", "＝1+1"])
def test_exported_cell_never_runs_as_a_formula(client, seller, text):
    ListingFactory(seller=seller, description=text, variant=text, specs={"Engine": text})

    cells = read_cells(export_stock(client))

    assert (cells.count(f"'{text}"), cells.count(text)) == (3, 0)


def test_imported_formula_is_exported_as_text(client):
    import_file(client, read_fixture("row-errors.csv"))

    assert "'=SUM(A1:A2) <b>bold</b>" in read_cells(export_stock(client))


def test_export_holds_only_the_dealers_open_stock(client, seller):
    for status in ("draft", "active", "sold", "removed"):
        ListingFactory(seller=seller, status=status, stock_number=f"own-{status}")
    ListingFactory(stock_number="own-by-another")

    cells = read_cells(export_stock(client))

    assert [cell for cell in cells if cell.startswith("own-")] == ["own-active", "own-draft"]
