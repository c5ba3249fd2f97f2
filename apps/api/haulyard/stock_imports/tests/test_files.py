import io
import zipfile
from datetime import date

import pytest

from haulyard.stock_imports.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES
from haulyard.stock_imports.models import StockImport, StockImportTable
from haulyard.stock_imports.tests.helpers import (
    answer_question,
    build_workbook,
    encode_workbook,
    get_counts,
    import_file,
    list_values,
    preview_file,
    upload_file,
)

HEADER = ["Stock", "Make", "Model", "Price"]


def get_refusal_code(client, content):
    response = upload_file(client, content)
    [error] = response.json()["errors"]
    assert (response.status_code, error["attr"]) == (400, "file")
    assert not StockImport.objects.exists()
    return error["code"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b"Stock,Make,Model\n", "no_rows", id="header-only"),
        pytest.param(b"1042,Kenworth,T909\n1043,Isuzu,NPR\n", "no_header", id="no-header"),
        pytest.param(b"%PDF-1.7\n", "unsupported_format", id="pdf"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", "unsupported_format", id="xls"),
        pytest.param(b"PK\x03\x04 truncated", "unsupported_format", id="damaged-xlsx"),
        pytest.param(
            b'Stock,Make,Model,Notes\n1,Hino,FS,"22 ft tray\n2,Hino,FD,Clean\n3,Hino,FG,Tidy\n',
            "unclosed_quote",
            id="unclosed-quote",
        ),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(client, content, expected_code):
    assert get_refusal_code(client, content) == expected_code


def test_file_over_the_size_limit_is_refused(client):
    assert get_refusal_code(client, b"x" * (MAX_FILE_BYTES + 1)) == "file_too_large"


def test_file_over_the_row_limit_is_refused(client):
    rows = "".join(f"{number},Hino,FS\n" for number in range(MAX_ROW_COUNT + 1))

    assert get_refusal_code(client, f"Stock,Make,Model\n{rows}") == "too_many_rows"


def test_workbook_that_unpacks_past_the_limit_is_refused(client):
    content = io.BytesIO(encode_workbook(build_workbook({"Stock": [HEADER]})))
    with zipfile.ZipFile(content, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/padding.xml", b" " * MAX_UNPACKED_BYTES)

    assert get_refusal_code(client, content.getvalue()) == "workbook_too_large"


def test_workbook_with_a_value_in_a_far_corner_is_refused(client):
    workbook = build_workbook({"Stock": [HEADER, [1, "Hino", "FS", 1000]]})
    workbook.active["ZZ10000"] = "stray"

    assert get_refusal_code(client, encode_workbook(workbook)) == "workbook_too_large"


def test_workbook_numbers_and_dates_are_read_as_shown(client, seller):
    rows = [
        [*HEADER, "Postcode", "Rego expiry"],
        [1042, "Western Star", 4900, 345_000 * 1.1, 810, date(2027, 2, 1)],
    ]

    import_file(client, encode_workbook(build_workbook({"Stock": rows})))

    assert list_values(
        seller, "stock_number", "model", "price", "postcode", "registration_expires_on"
    ) == [("1042", "4900", 379_500, "0810", date(2027, 2, 1))]


def test_workbook_error_names_the_row_as_the_spreadsheet_numbers_it(client):
    rows = [[], [], [None, *HEADER], [None, 1, "Hino", "FS", "#REF!"]]

    preview = preview_file(client, encode_workbook(build_workbook({"Stock": rows})))

    assert [(error["sheet"], error["row"]) for error in preview["row_errors"]] == [("Stock", 4)]


def test_cell_merged_down_applies_to_each_row(client, seller):
    workbook = build_workbook({"Stock": [HEADER, [1, "Hino", "FS", 5], [2, None, "FD", 5]]})
    workbook.active.merge_cells("B2:B3")

    import_file(client, encode_workbook(workbook))

    assert list_values(seller, "make") == [("Hino",), ("Hino",)]


def test_sheets_with_different_columns_are_imported_together(client, seller):
    workbook = build_workbook(
        {
            "Cover": [["Central West Trucks"]],
            "Contacts": [["Name", "Suburb", "State"], ["Jo Bloggs", "Dubbo", "NSW"]],
            "Trucks": [HEADER, [1, "Hino", "FS", 90_000]],
            "Trailers": [["Stock No", "Make", "Type", "Asking"], [2, "Smithco", "Tipper", 40_000]],
        }
    )

    import_file(client, encode_workbook(workbook))

    assert list_values(seller, "stock_number", "category", "price") == [
        ("1", "trucks", 90_000),
        ("2", "trailers", 40_000),
    ]


def test_hidden_sheet_is_not_read(client):
    workbook = build_workbook(
        {"Stock": [HEADER, [1, "Hino", "FS", 5]], "Working": [HEADER, [2, "Hino", "FD", 5]]}
    )
    workbook["Working"].sheet_state = "hidden"

    assert get_counts(preview_file(client, encode_workbook(workbook))) == {"created": 1}


def test_sheet_of_sold_stock_is_left_out_until_the_dealer_includes_it(client):
    workbook = build_workbook(
        {"Stock": [HEADER, [1, "Hino", "FS", 5]], "Sold 2026": [HEADER, [2, "Hino", "FD", 5]]}
    )
    preview = preview_file(client, encode_workbook(workbook))
    sold_question = preview["questions"][1]

    answered = answer_question(client, preview | {"questions": [sold_question]}, "yes")

    assert (get_counts(preview), get_counts(answered)) == ({"created": 1}, {"created": 2})


def test_section_headings_give_body_types_and_sold_stock(client, seller):
    content = (
        "TIPPERS\nStock,Make,Model,Price\n1,Hino,FS,5\nSubtotal,,,5\n\n"
        "PRIME MOVERS\nStock,Make,Model,Price\n2,Mack,Titan,5\n"
        "SOLD THIS MONTH\n3,Mack,Titan,5\n"
    )

    stock_import = import_file(client, content)

    assert list_values(seller, "stock_number", "subcategory") == [
        ("1", "tipper"),
        ("2", "prime_mover"),
    ]
    assert get_counts(stock_import) == {"created": 2, "skipped": 1}


def test_cost_named_in_the_row_above_the_header_is_dropped(client, seller):
    content = (
        "Unit,,,Cost,,Retail\nStock,Make,Model,ex GST,inc GST,ex GST\n1,Hino,FS,700,770,1000\n"
    )

    stock_import = import_file(client, content)

    assert stock_import["private_columns"] == ["Cost ex GST", "Cost inc GST"]
    assert list_values(seller, "price") == [(1100,)]


@pytest.mark.parametrize(
    "header",
    [
        "Unit Cost",
        "price_wholesale",
        "GP %",
        "Stand In Value",
        "Purchase Price",
        "TradePrice",
        "Est. Gross",
        "PurchasesUnitPrice",
    ],
)
def test_private_column_is_dropped(client, header):
    preview = preview_file(client, f"Stock,Make,{header}\n1,Hino,77777\n")

    assert preview["private_columns"] == [header]
    assert "77777" not in str(StockImportTable.objects.get().content)


def test_row_shifted_by_an_unquoted_comma_is_invalid_and_leaks_no_cost(client):
    content = "Stock,Make,Cost,Price\n1,Hino,77,777,90000\n2,Hino,5,9\n3,Hino,5,9\n"

    preview = preview_file(client, content)

    assert get_counts(preview) == {"created": 2, "invalid": 1}
    assert "777" not in str(StockImportTable.objects.get().content)
