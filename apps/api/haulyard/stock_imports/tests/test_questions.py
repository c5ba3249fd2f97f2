from datetime import date
from decimal import Decimal

import pytest

from haulyard.core.tests.helpers import get_errors
from haulyard.stock_imports.tests.helpers import (
    IMPORTS_URL,
    answer_question,
    build_csv,
    build_truck_row,
    commit_import,
    get_counts,
    get_mapping,
    import_file,
    list_values,
    preview_file,
    update_import,
)

TWO_PRICE_FILE = "Stock,Make,Retail,Web Price\n1,Hino,90000,85000\n2,Hino,70000,\n"
UNFAMILIAR_FILE = "Our No,Maker,Ticket\n1,Hino,90000\n"
UNFAMILIAR_MAPPING = {"Our No": "stock_number", "Maker": "make", "Ticket": "price_ex_gst"}


def test_two_price_columns_block_the_commit(client, seller):
    preview = preview_file(client, TWO_PRICE_FILE)

    response = client.post(f"{IMPORTS_URL}/{preview['id']}/commit")

    assert (response.status_code, seller.listings.count()) == (409, 0)
    assert [question["is_required"] for question in preview["questions"]] == [True]


@pytest.mark.parametrize(
    ("answer", "expected_prices"),
    [
        ("Retail", [90_000, 70_000]),
        ("Web Price", [85_000, None]),
        ("Web Price|Retail", [85_000, 70_000]),
    ],
)
def test_answer_chooses_the_price_column(client, seller, answer, expected_prices):
    commit_import(client, answer_question(client, preview_file(client, TWO_PRICE_FILE), answer))

    assert [price for (price,) in list_values(seller, "price")] == expected_prices


def test_answer_is_remembered_for_the_next_file(client, seller):
    answer_question(client, preview_file(client, TWO_PRICE_FILE), "Retail")

    import_file(client, TWO_PRICE_FILE)

    assert list_values(seller, "price") == [(90_000,), (70_000,)]


def test_column_passed_over_once_is_used_when_it_is_the_only_price(client):
    answer_question(client, preview_file(client, TWO_PRICE_FILE), "Retail")

    preview = preview_file(client, "Stock,Make,Web Price\n1,Hino,85000\n")

    assert get_mapping(preview)["Web Price"] == "price"


def test_description_wins_over_notes_without_a_question(client):
    preview = preview_file(client, build_csv(build_truck_row(Notes="Rusty", Description="Tidy")))

    assert preview["questions"] == []
    assert get_mapping(preview)["Notes"] == "ignored"


@pytest.mark.parametrize(("answer", "expected_price"), [(",", "185000"), (".", "185")])
def test_ambiguous_separator_is_asked_about(client, seller, answer, expected_price):
    preview = preview_file(client, build_csv(build_truck_row(Price="185.000")))

    commit_import(client, answer_question(client, preview, answer))

    assert list_values(seller, "price") == [(Decimal(expected_price),)]


@pytest.mark.parametrize(
    "content",
    [
        "Stock,Make,Price\n1,Hino,100000\nAll prices exclude GST\n",
        "Stock,Make,Price\n1,Hino,100000\nGST not included\n",
        "Stock,Make,Price\n1,Hino,100000\nNote:,GST to be added\n",
        "Stock,Make,Price,GST\n1,Hino,100000,10000\n",
        'Stock,Make,Price,GST\n1,Hino,"$100,000","$10,000.00"\n',
        "Stock,Make,Net Price\n1,Hino,100000\n",
        "Stock,Make,Price (no GST)\n1,Hino,100000\n",
    ],
)
def test_sign_that_prices_exclude_gst_is_asked_about(client, seller, content):
    commit_import(client, answer_question(client, preview_file(client, content), "price_ex_gst"))

    assert list_values(seller, "price") == [(110_000,)]


@pytest.mark.parametrize("gst_text", ["9090.91", "0.00", "10%"])
def test_gst_column_that_adds_nothing_to_the_price_is_not_asked_about(client, gst_text):
    preview = preview_file(client, build_csv(build_truck_row(GST=gst_text)))

    assert preview["questions"] == []


@pytest.mark.parametrize("gst_text", ["Taxable", "10000"])
def test_gst_column_that_the_dealer_ignores_is_not_asked_about(client, gst_text):
    preview = preview_file(client, build_csv(build_truck_row(GST=gst_text)))

    corrected = update_import(client, preview, mapping={"GST": "ignored"})

    assert corrected["questions"] == []


def test_price_in_thousands_is_not_read_as_dollars(client):
    preview = preview_file(client, "Stock,Make,Model,Price $k\n1,Hino,FS,185\n")

    assert get_mapping(preview)["Price $k"] == "ignored"


@pytest.mark.parametrize(("header", "text"), [("Price $k", "185k"), ("K&S price", "185000")])
def test_full_price_under_a_header_with_k_is_read(client, seller, header, text):
    import_file(client, build_csv({"Stock": "1", "Make": "Hino", header: text}))

    assert list_values(seller, "price") == [(185_000,)]


def test_month_first_dates_are_asked_about(client, seller):
    content = "Stock,Make,Rego expiry\n1,Hino,02/01/2027\n2,Hino,12/31/2027\n"

    commit_import(client, answer_question(client, preview_file(client, content), "month_first"))

    assert list_values(seller, "registration_expires_on") == [
        (date(2027, 2, 1),),
        (date(2027, 12, 31),),
    ]


def test_trade_word_with_several_meanings_is_asked_about(client, seller):
    preview = preview_file(client, build_csv(build_truck_row(Make="Smithco", Body="Float")))

    commit_import(client, answer_question(client, preview, "horse_float"))

    assert list_values(seller, "category", "subcategory") == [("trailers", "horse_float")]


def test_unknown_body_type_imports_without_one_until_answered(client, seller):
    preview = preview_file(client, build_csv(build_truck_row(Body="HVY-07")))

    commit_import(client, preview)

    assert [question["is_required"] for question in preview["questions"]] == [False]
    assert list_values(seller, "category", "subcategory") == [("trucks", "")]


def test_one_answer_says_that_a_file_holds_parts(client, seller):
    preview = preview_file(client, "Code,Name,Price\n1,Holset HX55 turbo,900\n2,Kenworth door,50\n")

    commit_import(client, answer_question(client, preview, "parts"))

    assert list_values(seller, "category", "model") == [
        ("parts", "Holset HX55 turbo"),
        ("parts", "Kenworth door"),
    ]


def test_unknown_place_is_invalid_until_answered(client):
    preview = preview_file(client, build_csv(build_truck_row(Location="Workshop")))

    answered = answer_question(client, preview, "yard")

    assert (get_counts(preview), get_counts(answered)) == ({"invalid": 1}, {"created": 1})


def test_shortened_town_is_offered_in_full(client, seller):
    preview = preview_file(client, build_csv(build_truck_row(Branch="Wagga")))

    commit_import(client, answer_question(client, preview, "Wagga Wagga, NSW 2650"))

    assert list_values(seller, "locality") == [("Wagga Wagga",)]


def test_town_that_contradicts_its_postcode_is_asked_about(client):
    preview = preview_file(client, build_csv(build_truck_row(Location="Tamworth 2650")))

    [question] = preview["questions"]
    assert "Tamworth, NSW 2340" in [option["value"] for option in question["options"]]


def test_unfamiliar_columns_are_mapped_by_the_dealer(client, seller):
    preview = preview_file(client, UNFAMILIAR_FILE)

    commit_import(client, update_import(client, preview, mapping=UNFAMILIAR_MAPPING))

    assert list_values(seller, "stock_number", "make", "price") == [("1", "Hino", 99_000)]


def test_mapping_is_remembered_for_the_next_file(client):
    update_import(client, preview_file(client, UNFAMILIAR_FILE), mapping=UNFAMILIAR_MAPPING)

    assert get_mapping(preview_file(client, UNFAMILIAR_FILE)) == UNFAMILIAR_MAPPING


def test_corrected_column_replaces_the_suggested_one(client, seller):
    preview = preview_file(client, build_csv(build_truck_row(Ticket="95000")))

    commit_import(client, update_import(client, preview, mapping={"Ticket": "price"}))

    assert list_values(seller, "price") == [(95_000,)]


def test_cost_column_cannot_be_mapped(client):
    preview = preview_file(client, build_csv(build_truck_row(Cost="80000")))

    response = client.patch(f"{IMPORTS_URL}/{preview['id']}", {"mapping": {"Cost": "price"}})

    assert get_errors(response) == {"mapping": "The file has no column “Cost” to import."}


def test_answer_must_be_one_of_the_options(client):
    preview = preview_file(client, TWO_PRICE_FILE)
    answers = {preview["questions"][0]["key"]: "Stock"}

    response = client.patch(f"{IMPORTS_URL}/{preview['id']}", {"answers": answers})

    assert list(get_errors(response)) == ["answers"]
