"""Writes a dealer's stock as a CSV file that imports back unchanged."""

import csv
import io
from collections import Counter
from typing import Any

from haulyard.accounts.models import User
from haulyard.catalog.choices import Category, Condition, Transmission
from haulyard.catalog.selectors import get_subcategory
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import OPEN_STATUSES
from haulyard.stock_imports.reading.headers import SPECIFICATION_PREFIX
from haulyard.stock_imports.reading.text import escape_formula

# Keeps the file within MAX_COLUMN_COUNT. A specification without a column is left alone on import.
MAX_SPECIFICATION_COLUMN_COUNT = 150


# The `Listing` field behind each header. `_format_row` puts the coded ones into words.
FIELDS_BY_HEADER = {
    "Stock number": "stock_number",
    "Status": "status",
    "Category": "category",
    "Body type": "subcategory",
    "Year": "year",
    "Make": "make",
    "Model": "model",
    "Variant": "variant",
    "New or used": "condition",
    "Kilometres": "odometer_km",
    "Hours": "hours",
    "Price": "price",
    "Currency": "currency",
    "GST": "includes_gst",
    "Suburb": "locality",
    "State": "region",
    "Postcode": "postcode",
    "Country": "country",
    "VIN": "vin",
    "Part number": "part_number",
    "Fits": "fits_makes",
    "GVM (kg)": "gvm_kg",
    "GCM (kg)": "gcm_kg",
    "ATM (kg)": "atm_kg",
    "Power (hp)": "power_hp",
    "Axle configuration": "axle_configuration",
    "Transmission": "transmission",
    "Rego expiry": "registration_expires_on",
    "Description": "description",
    # Identifies the listings that have no stock number, VIN or part number.
    "Haulyard ID": "id",
}
_LABELS_BY_FIELD = {
    "status": dict(ListingStatus.choices),
    "category": dict(Category.choices),
    "condition": dict(Condition.choices),
    "transmission": dict(Transmission.choices),
}


def export_stock(seller: User) -> bytes:
    listings = seller.listings.filter(status__in=OPEN_STATUSES).order_by("stock_number", "id")
    rows = listings.values(*FIELDS_BY_HEADER.values(), "poa", "specs")
    name_counts = Counter(name for row in rows for name in row["specs"])
    specification_names = sorted(dict(name_counts.most_common(MAX_SPECIFICATION_COLUMN_COUNT)))

    output = io.StringIO()
    # Quoting every cell keeps it whole in a spreadsheet that splits at semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(
        [*FIELDS_BY_HEADER, *(SPECIFICATION_PREFIX + name for name in specification_names)]
    )
    writer.writerows(_format_row(row, specification_names) for row in rows)
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _format_row(row: dict[str, Any], specification_names: list[str]) -> list[object]:
    subcategory = get_subcategory(row["subcategory"])
    shown_values = row | {
        **{name: labels.get(row[name]) for name, labels in _LABELS_BY_FIELD.items()},
        "subcategory": subcategory.label if subcategory else "",
        "price": "POA" if row["poa"] else row["price"],
        "includes_gst": "Included" if row["includes_gst"] else "No GST",
        "fits_makes": ", ".join(row["fits_makes"]),
    }
    cells = [shown_values[name] for name in FIELDS_BY_HEADER.values()]
    cells += [row["specs"].get(name) for name in specification_names]
    return [escape_formula(cell) if isinstance(cell, str) else cell for cell in cells]
