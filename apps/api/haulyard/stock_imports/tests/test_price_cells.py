from decimal import Decimal

import pytest

from haulyard.accounts.tests.factories import DealerUserFactory
from haulyard.stock_imports.tests.helpers import (
    build_csv,
    import_cells,
    import_file,
    list_values,
)


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("$185,000", "185000"),
        ("185 000", "185000"),
        ("185\u00a0000,50", "185000.50"),
        ("1.234,50", "1234.50"),
        ("1.85E+05", "185000"),
        ("450k", "450000"),
        ("$92.5K ono", "92500"),
        ("$185,000 + GST", "203500"),
        ("185000+gst", "203500"),
        ("$185,000 (ex. GST)", "203500"),
        ("$185,000 plus GST & ORC", "203500"),
        ("$185,000 incl. GST", "185000"),
        ("$61,990 drive away", "61990"),
        ("185000.00 AUD", "185000"),
    ],
)
def test_price_is_the_total_that_a_buyer_pays(client, seller, text, expected_price):
    values = import_cells(client, seller, {"Price": text}, "price", "includes_gst")

    assert values == (Decimal(expected_price), True)


@pytest.mark.parametrize(
    ("header", "expected_price"),
    [
        ("Price excl", 110_000),
        ("Price Ex.", 110_000),
        ("Price w/o GST", 110_000),
        ("Price (GST not included)", 110_000),
        ("Price ex yard", 100_000),
        ("Price excl. on-roads", 100_000),
        ("Price (on-roads excl.)", 100_000),
        ("Price online exclusive", 100_000),
        ("Net price inc GST", 100_000),
    ],
)
def test_price_header_says_whether_gst_is_extra(client, seller, header, expected_price):
    import_file(client, build_csv({"Stock": "1", "Make": "Hino", header: "100000"}))

    assert list_values(seller, "price") == [(expected_price,)]


@pytest.mark.parametrize(
    "text", ["0", "$0.00", "$ -", "P.O.A.", "poa", "POA ex GST", "Call for price", "EOI"]
)
def test_zero_or_an_invitation_to_call_is_poa(client, seller, text):
    assert import_cells(client, seller, {"Price": text}, "price", "poa") == (None, True)


def test_price_in_new_zealand_dollars_takes_that_gst_rate(client, seller):
    values = import_cells(client, seller, {"Price": "NZ$100,000 + GST"}, "price", "currency")

    assert values == (Decimal(115_000), "NZD")


def test_new_zealand_dealer_prices_in_nzd(create_client):
    seller = DealerUserFactory(dealer__country="NZ", dealer__region="Waikato")

    values = import_cells(
        create_client(seller), seller, {"Price": "$100 + GST"}, "price", "currency"
    )

    assert values == (Decimal(115), "NZD")
