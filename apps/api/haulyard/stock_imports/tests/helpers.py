import csv
import io
from pathlib import Path

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

IMPORTS_URL = "/api/v1/me/stock-imports"
FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
SUMMARY_ACTIONS = ["created", "updated", "unchanged", "invalid", "skipped", "removed"]


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def build_csv(*rows):
    """Write dictionaries with the same keys as a CSV file."""
    output = io.StringIO()
    writer = csv.DictWriter(output, fieldnames=rows[0])
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


def build_truck_row(stock_number="1042", **cells):
    return {
        "Stock": stock_number,
        "Make": "Kenworth",
        "Model": "T909",
        "Price": "100000",
        **cells,
    }


def build_workbook(rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def encode_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_file(client, content, **options):
    content = content.encode() if isinstance(content, str) else content
    file = SimpleUploadedFile("stock.csv", content)
    return client.post(IMPORTS_URL, {"file": file, **options}, format="multipart")


def get_import(client, stock_import):
    return client.get(f"{IMPORTS_URL}/{stock_import['id']}").json()


def preview_file(client, content, **options):
    response = upload_file(client, content, **options)
    assert response.status_code == 201, response.json()
    return get_import(client, response.json())


def update_import(client, stock_import, **changes):
    response = client.patch(f"{IMPORTS_URL}/{stock_import['id']}", changes)
    assert response.status_code == 200, response.json()
    return get_import(client, stock_import)


def answer_question(client, stock_import, value):
    [question] = stock_import["questions"]
    return update_import(client, stock_import, answers={question["key"]: value})


def commit_import(client, stock_import):
    response = client.post(f"{IMPORTS_URL}/{stock_import['id']}/commit")
    assert response.status_code == 200, response.json()
    return get_import(client, stock_import)


def import_file(client, content, **options):
    return commit_import(client, preview_file(client, content, **options))


def list_rows(client, stock_import, action):
    url = f"{IMPORTS_URL}/{stock_import['id']}/rows"
    return client.get(url, {"action": action}).json()["results"]


def get_counts(stock_import):
    """Return the summary's non-zero row counts by action."""
    counts = {action: stock_import["summary"][f"{action}_count"] for action in SUMMARY_ACTIONS}
    return {action: count for action, count in counts.items() if count}


def get_mapping(stock_import):
    return {column["header"]: column["field"] for column in stock_import["columns"]}


def list_values(seller, *field_names):
    listings = seller.listings.order_by("stock_number", "part_number", "make", "model")
    return list(listings.values_list(*field_names))


def import_cells(client, seller, cells, *field_names):
    stock_import = import_file(client, build_csv(build_truck_row(**cells)))
    assert stock_import["row_errors"] == []
    [values] = list_values(seller, *field_names)
    return values
