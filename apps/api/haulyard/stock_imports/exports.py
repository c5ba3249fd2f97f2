"""Writes a dealer's stock as a CSV file that imports back unchanged."""

import csv
import io
from collections import Counter
from collections.abc import Callable

from haulyard.accounts.models import User
from haulyard.catalog.selectors import get_subcategory
from haulyard.listings.models import OPEN_STATUSES, Listing
from haulyard.stock_imports.reading.headers import SPECIFICATION_PREFIX
from haulyard.stock_imports.reading.text import escape_formula

# Keeps the file within MAX_COLUMN_COUNT. A specification without a column is left alone on import.
MAX_SPECIFICATION_COLUMN_COUNT = 150


def _get_body_type(listing: Listing) -> str:
    subcategory = get_subcategory(listing.subcategory)
    return subcategory.label if subcategory else ""


COLUMNS: dict[str, Callable[[Listing], object]] = {
    "Stock number": lambda listing: listing.stock_number,
    "Status": lambda listing: listing.get_status_display(),
    "Category": lambda listing: listing.get_category_display(),
    "Body type": _get_body_type,
    "Year": lambda listing: listing.year,
    "Make": lambda listing: listing.make,
    "Model": lambda listing: listing.model,
    "Variant": lambda listing: listing.variant,
    "New or used": lambda listing: listing.get_condition_display(),
    "Kilometres": lambda listing: listing.odometer_km,
    "Hours": lambda listing: listing.hours,
    "Price": lambda listing: "POA" if listing.poa else listing.price,
    "Currency": lambda listing: listing.currency,
    "GST": lambda listing: "Included" if listing.includes_gst else "No GST",
    "Suburb": lambda listing: listing.locality,
    "State": lambda listing: listing.region,
    "Postcode": lambda listing: listing.postcode,
    "Country": lambda listing: listing.country,
    "VIN": lambda listing: listing.vin,
    "Part number": lambda listing: listing.part_number,
    "Fits": lambda listing: ", ".join(listing.fits_makes),
    "GVM (kg)": lambda listing: listing.gvm_kg,
    "GCM (kg)": lambda listing: listing.gcm_kg,
    "ATM (kg)": lambda listing: listing.atm_kg,
    "Power (hp)": lambda listing: listing.power_hp,
    "Axle configuration": lambda listing: listing.axle_configuration,
    "Transmission": lambda listing: listing.get_transmission_display(),
    "Rego expiry": lambda listing: listing.registration_expires_on,
    "Description": lambda listing: listing.description,
    # Identifies the listings that have no stock number, VIN or part number.
    "Haulyard ID": lambda listing: listing.id,
}


def export_stock(seller: User) -> bytes:
    listings = seller.listings.filter(status__in=OPEN_STATUSES).order_by("stock_number", "id")
    name_counts = Counter(
        name for specs in listings.values_list("specs", flat=True) for name in specs
    )
    specification_names = sorted(dict(name_counts.most_common(MAX_SPECIFICATION_COLUMN_COUNT)))

    output = io.StringIO()
    # Quoting every cell keeps it whole in a spreadsheet that splits at semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow([*COLUMNS, *(SPECIFICATION_PREFIX + name for name in specification_names)])
    for listing in listings.defer("search_vector").iterator():
        values = [get_value(listing) for get_value in COLUMNS.values()]
        values += [listing.specs.get(name) for name in specification_names]
        writer.writerow("" if value is None else escape_formula(str(value)) for value in values)
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
