import pytest

from haulyard.listings.tests.factories import ListingFactory
from haulyard.stock_imports.models import StockImportPreferences
from haulyard.stock_imports.tests.helpers import (
    answer_question,
    build_csv,
    build_truck_row,
    commit_import,
    get_counts,
    import_file,
    list_rows,
    list_values,
    preview_file,
)


@pytest.fixture
def listing(seller):
    return ListingFactory(seller=seller, stock_number="1042", make="Kenworth", model="T909")


def build_section(heading):
    return f"Stock,Make,Model\n{heading}\n1042,Kenworth,T909\n"


@pytest.mark.parametrize(
    "cells",
    [
        {"Status": "Sold"},
        {"Price": "SOLD"},
        {"Sold": "12/01/2027"},
        {"Sold": "Jan-27"},
        {"Sold": "Jan 2027"},
        {"Sold": "12Jan27"},
        {"Sold": "20270112"},
        {"Sold": "Y"},
        {"Sold": "Yes - John"},
        {"Sold": "Sold to John"},
        {"Sold": "✓"},
        {"Title": "**SOLD** 2019 Kenworth T909"},
        {"Title": "SOLD - 2019 Kenworth T909"},
        {"Title": "2019 Kenworth T909 - Sold"},
        {"Title": "2019 Kenworth T909 (sold)"},
    ],
)
def test_sold_row_marks_its_listing_sold(client, seller, listing, cells):
    import_file(client, build_csv(build_truck_row(**cells)))

    assert list_values(seller, "status") == [("sold",)]


@pytest.mark.parametrize(
    "cells",
    [
        {"Sold": "N"},
        {"Sold": "Not yet"},
        {"Sold": "No - due 12/01"},
        {"Sold": "☐"},
        {"Title": "2019 Kenworth T909 MUST BE SOLD!"},
        {"Title": "Sold with RWC: Kenworth T909"},
        {"Title": "2019 Kenworth T909 (trailer sold)"},
        {"Title": "3 available, 2 sold"},
        {"Title": 'Sold "as is" 2005 Hino'},
        {"Title": "Sold - as is, 2005 Hino"},
    ],
)
def test_other_use_of_the_word_sold_is_for_sale(client, cells):
    preview = preview_file(client, build_csv(build_truck_row(**cells)))

    assert get_counts(preview) == {"created": 1}


@pytest.mark.parametrize(
    "heading",
    [
        "SOLD",
        "Recently sold",
        "Sold - January 2027",
        "Sold in January",
        "Sold prime movers",
        "Sold trucks and trailers",
        "Sold tippers this month",
        "Sold awaiting pickup",
        "SOLD - do not advertise",
    ],
)
def test_heading_of_sold_stock_marks_its_rows_sold(client, seller, listing, heading):
    import_file(client, build_section(heading))

    assert list_values(seller, "status") == [("sold",)]


@pytest.mark.parametrize(
    "heading", ["Sold with RWC", "Sold as is", "SOLD - AS IS", "Must be sold by June"]
)
def test_stock_below_a_term_of_sale_is_for_sale(client, heading):
    assert get_counts(preview_file(client, build_section(heading))) == {"created": 1}


@pytest.mark.parametrize("labelled_row", ["Subtotal:,185000", "Updated:,10 Jan"])
def test_labelled_row_does_not_end_a_sold_section(client, seller, listing, labelled_row):
    import_file(client, f"Stock,Make,Model\nSOLD\n{labelled_row}\n1042,Kenworth,T909\n")

    assert list_values(seller, "status") == [("sold",)]


@pytest.mark.parametrize(
    "content",
    [
        build_section("Sold subject to finance"),
        build_csv(build_truck_row(Sold="John")),
        build_csv(build_truck_row(Status="Inactive")),
    ],
    ids=["heading", "sold column", "status column"],
)
class TestUnclearStatus:
    def test_creates_no_listing(self, client, seller, content):
        stock_import = import_file(client, content)

        assert (get_counts(stock_import), seller.listings.count()) == ({"skipped": 1}, 0)

    def test_leaves_its_listing_active(self, client, seller, listing, content):
        import_file(client, content)

        assert list_values(seller, "status") == [("active",)]

    def test_can_be_answered_as_sold(self, client, seller, listing, content):
        commit_import(client, answer_question(client, preview_file(client, content), "sold"))

        assert list_values(seller, "status") == [("sold",)]


@pytest.mark.parametrize("status", ["Inactive", "Archived", "Deleted"])
def test_stored_answer_decides_an_inactive_status(client, seller, listing, status):
    StockImportPreferences.objects.create(
        seller=seller, answers={f"status:{status.lower()}": "sold"}
    )

    import_file(client, build_csv(build_truck_row(Status=status)))

    assert list_values(seller, "status") == [("sold",)]


@pytest.mark.parametrize(
    ("cells", "expected_note"),
    [
        ({"Status": "Deposit taken"}, "Not for sale in your file: Status is “Deposit taken”."),
        ({"Price": "SOLD"}, "Sold in your file: Price is “SOLD”."),
    ],
)
def test_skipped_row_names_the_cell_that_caused_it(client, cells, expected_note):
    preview = preview_file(client, build_csv(build_truck_row(**cells)))

    assert [row["note"] for row in list_rows(client, preview, "skipped")] == [expected_note]
