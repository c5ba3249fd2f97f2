from decimal import Decimal

import pytest
from django.apps import apps
from django.core import serializers

from haulyard.stock_imports.tests.helpers import (
    commit_import,
    get_counts,
    import_file,
    list_values,
    preview_file,
    read_fixture,
)

TRUCK_SAMPLES = [
    "clean.csv",
    "dealer-system-export.csv",
    "title-rows-semicolons.csv",
    "title-column.csv",
]
TRUCK_FIELDS = ["stock_number", "year", "make", "model", "variant", "subcategory", "condition"]
EXPECTED_TRUCKS = [
    ("1042", 2019, "Kenworth", "T909", "", "prime_mover", "used"),
    ("1043", 2021, "Isuzu", "NPR", "45-155", "tipper", "used"),
    ("1044", 2017, "Mercedes-Benz", "Atego", "", "curtainsider", "used"),
    ("1045", 2026, "Isuzu", "D-MAX", "", "ute", "new"),
]
SALE_FIELDS = ["price", "poa", "postcode", "description"]
EXPECTED_SALE_VALUES = [
    (Decimal("379500.00"), False, "2830", "One owner – full history"),
    (Decimal("58300.00"), False, "0810", "Car licence, 3 m³ body"),
    (None, True, "3175", "Tail lift"),
    (Decimal("61600.00"), False, "4350", "Tow pack"),
]
CLEAN_TEXT = read_fixture("clean.csv").decode()


def assert_has_sample_trucks(seller):
    assert list_values(seller, *TRUCK_FIELDS) == EXPECTED_TRUCKS
    assert list_values(seller, *SALE_FIELDS) == EXPECTED_SALE_VALUES
    odometers = [odometer_km or 0 for (odometer_km,) in list_values(seller, "odometer_km")]
    assert odometers == [612_400, 48_200, 301_000, 0]


def dump_stored_data():
    models = [
        *apps.get_app_config("stock_imports").get_models(),
        apps.get_model("listings.Listing"),
    ]
    return serializers.serialize("json", [row for model in models for row in model.objects.all()])


@pytest.mark.parametrize("file_name", TRUCK_SAMPLES)
def test_truck_sample_gives_the_four_trucks_without_questions(client, seller, file_name):
    preview = preview_file(client, read_fixture(file_name))
    commit_import(client, preview)

    assert preview["questions"] == []
    assert_has_sample_trucks(seller)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n").encode("cp1252"), id="windows-1252"),
        pytest.param(CLEAN_TEXT.encode("utf-8-sig"), id="utf-8-bom"),
        pytest.param(CLEAN_TEXT.encode("utf-16"), id="utf-16"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r"), id="carriage-returns"),
        pytest.param(CLEAN_TEXT.replace(",", "\t").replace("\t 3", ", 3"), id="tabs"),
        pytest.param(CLEAN_TEXT.replace(",", "|").replace("| 3", ", 3"), id="pipes"),
        pytest.param(CLEAN_TEXT.replace(",", ", ").replace(",  3", ", 3"), id="spaced-commas"),
        pytest.param(f"sep=,\n{CLEAN_TEXT}", id="separator-line"),
        pytest.param(f"Exported by,Jo\nDate,10/01/2027\n\n{CLEAN_TEXT}", id="metadata-rows"),
        pytest.param(f"{CLEAN_TEXT},,,\nTotal,,,,,,,,499400,,\nPage 1 of 1\n", id="footer-rows"),
        pytest.param(CLEAN_TEXT.replace("\n", "\n,,,,,,,km,AUD,,\n", 1), id="units-row"),
        pytest.param(CLEAN_TEXT.replace("stock_number", "STOCK NUMBER "), id="header-case"),
    ],
)
def test_clean_sample_saved_another_way_gives_the_same_trucks(client, seller, content):
    stock_import = import_file(client, content)

    assert get_counts(stock_import) == {"created": 4}
    assert_has_sample_trucks(seller)


def test_cost_and_wholesale_figures_are_stored_nowhere(client):
    preview = preview_file(client, read_fixture("dealer-system-export.csv"))

    stored_data = dump_stored_data()
    assert preview["private_columns"] == ["Cost", "Wholesale"]
    assert "345000.00" in stored_data
    assert [cost for cost in ("290000.00", "310000.00", "41000.00") if cost in stored_data] == []


def test_parts_sample_gives_three_parts(client, seller):
    import_file(client, read_fixture("parts.csv"))

    assert list_values(seller, "part_number", "make", "model", "subcategory", "price") == [
        ("0001231034", "Bosch", "Starter motor", "electrical_lighting", Decimal("742.50")),
        ("RTLO 20918B", "Eaton", "18-speed gearbox", "transmissions", Decimal(9350)),
        ("SB-3030/LS", "Bendix", "Spring brake chamber 30/30", "brakes_air", Decimal(189)),
    ]
    assert list_values(seller, "fits_makes", "description") == [
        (["Scania"], "24 V"),
        (["Kenworth", "Western Star"], "Bench tested"),
        (["Kenworth", "Mack"], "Long stroke\nSealed"),
    ]


def test_row_errors_sample_imports_its_valid_row(client, seller):
    import_file(client, read_fixture("row-errors.csv"))

    assert list_values(seller, "stock_number", "description") == [
        ("2001", "=SUM(A1:A2) <b>bold</b>")
    ]


def test_row_errors_sample_names_each_row_column_and_value(client):
    preview = preview_file(client, read_fixture("row-errors.csv"))

    assert [(error["row"], error["column"], error["value"]) for error in preview["row_errors"]] == [
        (3, "price", "ask Sales"),
        (4, "stock_number", "2001"),
        (5, "year", "20020"),
        (6, "stock_number", "1.23E+11"),
    ]
