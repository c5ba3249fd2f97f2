from datetime import date

import pytest

from haulyard.stock_imports.tests.helpers import (
    build_csv,
    build_truck_row,
    import_cells,
    import_file,
    list_values,
    preview_file,
)


@pytest.mark.parametrize(
    ("header", "text"),
    [
        ("Price", "-5000"),
        ("Price", "(5,000)"),
        ("Price", "$1,200 per week"),
        ("Price", "was 90,000 now 85,000"),
        ("Price", "80-90k"),
        ("Price", "1,85,000"),
        ("Price", "€50,000"),
        ("Price", "#REF!"),
        ("Price", "1e99"),
        ("Kms", "lots"),
        ("Kms", "120,000 / 4,500"),
        ("Kms", "99999999999"),
        ("Year", "late model"),
        ("Year", "1066"),
        ("Postcode", "0001"),
        ("GVM", "12 pallets"),
        ("Rego expiry", "31/02/2027"),
        ("VIN", "?!"),
    ],
)
def test_unreadable_cell_is_an_error_that_names_it(client, header, text):
    preview = preview_file(client, build_csv(build_truck_row(**{header: text})))

    [error] = preview["row_errors"]
    assert (error["row"], error["column"], error["value"]) == (2, header, text)


@pytest.mark.parametrize(
    ("cells", "expected_values"),
    [
        ({"Kms": "612,400kms"}, (612_400, None)),
        ({"Kms": "approx. 301k km"}, (301_000, None)),
        ({"Kms": "100,000 miles"}, (160_934, None)),
        ({"Kms": "1.2m"}, (1_200_000, None)),
        ({"Miles": "100000"}, (160_934, None)),
        ({"Odometer (mi)": "100000"}, (160_934, None)),
        ({"mileage.value": "100000", "mileage.unit": "MI"}, (160_934, None)),
        ({"Kms/Hrs": "4,500 hrs"}, (None, 4500)),
        ({"Kms/Hrs": "612,400 km / 9,100 hrs"}, (612_400, 9100)),
        ({"Kms": "TBA", "Engine Hours": "1200.0"}, (None, 1200)),
    ],
)
def test_reading_is_converted_to_km_and_hours(client, seller, cells, expected_values):
    assert import_cells(client, seller, cells, "odometer_km", "hours") == expected_values


@pytest.mark.parametrize(
    "text",
    ["2019.0", "2,019", "19", "MY19", "2019/2020", "2019-20", "03/2019", "Mar-19", "2019-03-01"],
)
def test_year_is_read_from_each_notation(client, seller, text):
    assert import_cells(client, seller, {"Year": text}, "year") == (2019,)


@pytest.mark.parametrize(
    ("cells", "field_name", "expected_value"),
    [
        ({"Stock": "1042.0"}, "stock_number", "1042"),
        ({"Stock": "1042,0"}, "stock_number", "1042"),
        ({"Stock": "1.042E+03"}, "stock_number", "1042"),
        ({"Stock": '="0012"'}, "stock_number", "0012"),
        ({"GVM": "26.5t"}, "gvm_kg", 26_500),
        ({"GCM": "90"}, "gcm_kg", 90_000),
        ({"GVM (kg)": "4,495"}, "gvm_kg", 4495),
        ({"Power (kW)": "448"}, "power_hp", 601),
        ({"Drive": "6 X 4"}, "axle_configuration", "6x4"),
        ({"Drive": "Bogie drive"}, "axle_configuration", "6x4"),
        ({"Gearbox": "Auto"}, "transmission", "automatic"),
        ({"Gearbox": "6 speed manual"}, "transmission", "manual_synchromesh"),
        ({"Gearbox": "18 spd Road Ranger"}, "transmission", "manual_constant_mesh"),
        ({"Gearbox": "18 speed UltraShift"}, "transmission", "automated_manual"),
        ({"Rego Exp": "01/02/2027"}, "registration_expires_on", date(2027, 2, 1)),
        ({"Rego Exp": "3rd March 2027"}, "registration_expires_on", date(2027, 3, 3)),
        ({"Rego Exp": "5 Sept 2027"}, "registration_expires_on", date(2027, 9, 5)),
        ({"New/Used": "Demo"}, "specs", {"Condition detail": "Demo"}),
        ({"Rego No": "XN12AB"}, "specs", {"Registration number": "XN12AB"}),
        ({"Type": "New"}, "condition", "new"),
    ],
)
def test_cell_fills_its_field(client, seller, cells, field_name, expected_value):
    assert import_cells(client, seller, cells, field_name) == (expected_value,)


@pytest.mark.parametrize(
    ("title", "expected_values"),
    [
        ("KENWORTH T 909 (2019)", (2019, "Kenworth", "T909", "")),
        ("Used 2018 Western Star 4900 FXT", (2018, "Western Star", "4900", "FXT")),
        ("2016 Hino 500 Series FG 1628", (2016, "Hino", "FG", "1628")),
        ("2015 Mitsubishi Canter 515", (2015, "Fuso", "Canter", "515")),
        ("2022 HiLux SR5", (2022, "Toyota", "HiLux", "SR5")),
        ("Volvo FH540 2020", (2020, "Volvo", "FH", "540")),
        ("2005 Kenwoth T404", (2005, "Kenworth", "T404", "")),
        ("2020 M-Benz Actros 2653", (2020, "Mercedes-Benz", "Actros", "2653")),
        ("2001 Smithco Tri-axle", (2001, "Smithco", "Tri-axle", "")),
    ],
)
def test_title_is_split(client, seller, title, expected_values):
    import_file(client, build_csv({"Stock": "1", "Title": title}))

    assert list_values(seller, "year", "make", "model", "variant") == [expected_values]


@pytest.mark.parametrize(
    ("make", "model", "body", "expected_subcategory"),
    [
        ("Hino", "FS", "Bogie Tipper", "tipper"),
        ("Hino", "FD", "4x2 Pantech with tail lift", "pantech"),
        ("Isuzu", "FRR", "HIAB", "crane_truck"),
        ("Isuzu", "FRR", "Table Top", "tray"),
        ("Isuzu", "D-MAX", "Cab Chassis", "cab_chassis_ute"),
        ("Toyota", "HiLux", "Tray", "cab_chassis_ute"),
        ("Mercedes-Benz", "Sprinter", "Tilt tray", "tilt_tray"),
        ("Vawdrey", "Tri-axle", "Tautliner", "curtainsider_trailer"),
        ("Hamelex White", "Quad dog", "Tipper", "tipper_trailer"),
        ("Domett", "5 axle", "Flat deck trailer", "flat_top_trailer"),
        ("Smithco", "Tri-axle", "Side Tipper", "side_tipper_trailer"),
        ("Smithco", "Tri-axle", "Tipper Trailer", "tipper_trailer"),
        ("Kenworth", "T909", "P/Mover", "prime_mover"),
        ("FTE", "3A", "Fridge Van Trailer", "refrigerated_trailer"),
        ("FTE", "3A", "Refrigerated Van", "refrigerated_trailer"),
        ("Smithco", "Tri-axle", "Refrigerated Van Trailer", "refrigerated_trailer"),
        ("Isuzu", "FRR", "Fridge Van", "refrigerated"),
        ("Isuzu", "FRR", "Refrigerated Pantech", "refrigerated"),
        ("FTE", "3A", "Fridge Pan", "refrigerated_trailer"),
        ("Isuzu", "FRR", "Pantech Van", "pantech"),
        ("Mack", "Trident", "Tipper & Quad Dog", "tipper"),
        ("Mack", "Trident", "Tipper and dog trailer", "tipper"),
        ("Mack", "Trident", "Tipper c/w dog trailer", "tipper"),
        ("Mack", "Trident", "Tipper/dog trailer", "tipper"),
        ("Mack", "Trident", "Tipper plus trailer", "tipper"),
        ("Kenworth", "T909", "Prime mover, no trailer", "prime_mover"),
        ("Smithco", "SX", "Prime mover c/w trailer", "prime_mover"),
        ("Smithco", "SX", "Prime mover no trailer", "prime_mover"),
        ("Toyota", "Custom", "Box trailer", "box_trailer"),
        ("MaxiTRANS", "Custom", "Tipper truck", "tipper"),
    ],
)
def test_trade_word_gives_its_body_type(client, seller, make, model, body, expected_subcategory):
    cells = {"Make": make, "Model": model, "Body": body}

    assert import_cells(client, seller, cells, "subcategory") == (expected_subcategory,)


@pytest.mark.parametrize("header", ["Description", "Details"])
def test_description_column_of_vehicle_names_is_the_title(client, seller, header):
    import_file(client, build_csv({"Stock": "1", header: "2019 KENWORTH T909"}))

    assert list_values(seller, "make", "model", "description") == [("Kenworth", "T909", "")]


@pytest.mark.parametrize(
    ("content", "expected_model"),
    [
        ("Part number,Details,Price\nHX55,Turbocharger,900\n", "Turbocharger"),
        ("Stock,Make,Details\n1,Kenworth,T909 prime mover\n", "T909"),
        ("Stock,Make,Notes,Details\n1,Kenworth,New tyres,T909 prime mover\n", "T909"),
    ],
)
def test_details_column_names_stock_that_has_no_model(client, seller, content, expected_model):
    import_file(client, content)

    assert list_values(seller, "model") == [(expected_model,)]


def test_dealers_name_in_the_title_row_does_not_make_a_trailer_a_truck(client, seller):
    import_file(client, "Riverina Truck Sales\nStock,Make,Body\n1,MaxiTRANS,Curtainsider\n")

    assert list_values(seller, "subcategory") == [("curtainsider_trailer",)]


def test_application_column_of_body_types_is_not_read_as_fitment(client, seller):
    values = import_cells(
        client, seller, {"Application": "Prime Mover"}, "subcategory", "fits_makes"
    )

    assert values == ("prime_mover", [])


def test_wreckers_part_is_named_after_its_donor_and_group(client, seller):
    cells = {"Make": "Isuzu", "Model": "FRR", "Part Type": "Door LH"}

    values = import_cells(client, seller, cells, "subcategory", "model", "variant", "fits_makes")

    assert values == ("cabs_panels", "FRR", "Door LH", ["Isuzu"])


@pytest.mark.parametrize(
    ("cells", "expected_values"),
    [
        ({"Location": "Wagga Wagga"}, ("Wagga Wagga", "NSW")),
        ({"Location": "Mt Isa"}, ("Mount Isa", "QLD")),
        ({"Location": "PERTH"}, ("Perth", "WA")),
        ({"Location": "Tamworth Branch"}, ("Tamworth", "NSW")),
        ({"Location": "Richmond (VIC)"}, ("Richmond", "VIC")),
        ({"Location": "Mount Gambier, South Australia"}, ("Mount Gambier", "SA")),
        ({"Location": "12 Boundary Rd, Rocklea QLD 4106"}, ("Rocklea", "QLD")),
        ({"Location": "Whangārei, NZ"}, ("Whangarei", "Northland")),
        ({"Suburb": "Laverton North", "State": "Vic", "Postcode": ""}, ("Laverton North", "VIC")),
    ],
)
def test_location_gives_its_town_and_region(client, seller, cells, expected_values):
    assert import_cells(client, seller, cells, "locality", "region") == expected_values


@pytest.mark.parametrize(
    "cells", [{}, {"Location": ""}, {"Location": "Yard 2"}, {"Postcode": "2830"}]
)
def test_missing_or_local_location_is_the_yard(client, seller, cells):
    values = import_cells(client, seller, cells, "street_address", "lat", "lng")

    assert values == (seller.dealer.street_address, seller.dealer.lat, seller.dealer.lng)
