"""Describes a row's changes and errors in the dealer's words."""

from typing import TypedDict

from rest_framework.exceptions import APIException, ValidationError

from haulyard.catalog.selectors import get_subcategory
from haulyard.core.errors import get_first_message
from haulyard.listings.changes import ListingChange
from haulyard.listings.models import Listing
from haulyard.listings.prices import format_price
from haulyard.stock_imports.parsing.cells import Cell, InvalidCellError, Row
from haulyard.stock_imports.reading.fields import ImportField

MAX_SHOWN_LENGTH = 80

# The columns that a listing field can come from, most direct first.
_SOURCE_FIELDS = {
    "make": [ImportField.MAKE, ImportField.TITLE],
    "model": [ImportField.PART_NAME, ImportField.MODEL, ImportField.TITLE],
    "variant": [ImportField.VARIANT, ImportField.MODEL, ImportField.TITLE],
    "locality": [ImportField.LOCATION, ImportField.POSTCODE],
    "registration_expires_on": [ImportField.REGISTRATION_EXPIRY],
    "deposit_amount": [ImportField.PRICE],
    "ecommerce_enabled": [ImportField.PRICE],
    "includes_gst": [ImportField.CURRENCY, ImportField.PRICE],
}
_LABELS = {
    "stock_number": "Stock number",
    "category": "Category",
    "make": "Make",
    "model": "Model",
    "variant": "Variant",
    "year": "Year",
    "condition": "Condition",
    "odometer_km": "Kilometres",
    "hours": "Hours",
    "includes_gst": "Includes GST",
    "vin": "VIN",
    "part_number": "Part number",
    "fits_makes": "Fits",
    "gvm_kg": "GVM (kg)",
    "gcm_kg": "GCM (kg)",
    "atm_kg": "ATM (kg)",
    "power_hp": "Power (hp)",
    "axle_configuration": "Axles",
    "transmission": "Transmission",
    "registration_expires_on": "Rego expiry",
    "description": "Description",
}


class FieldChange(TypedDict):
    label: str
    before: str
    after: str


class RowError(TypedDict):
    column: str
    value: str
    message: str


def describe_price(listing: Listing) -> str:
    if listing.price is None and not listing.poa:
        return ""
    return format_price(listing.price, listing.currency, home_currency=listing.seller.home_currency)


def describe_changes(original: Listing, change: ListingChange) -> list[FieldChange]:
    before = _describe_fields(original, change.changed_fields)
    after = _describe_fields(change.listing, change.changed_fields)
    return [
        FieldChange(
            label=label,
            before=before.get(label, "")[:MAX_SHOWN_LENGTH],
            after=after.get(label, "")[:MAX_SHOWN_LENGTH],
        )
        for label in before | after
        if before.get(label) != after.get(label)
    ]


def _describe_fields(listing: Listing, names: frozenset[str]) -> dict[str, str]:
    subcategory = get_subcategory(listing.subcategory)
    return {
        "Price": describe_price(listing),
        **{
            label: _describe_value(listing, name)
            for name, label in _LABELS.items()
            if name in names
        },
        "Body type": subcategory.label if subcategory else "",
        "Location": f"{listing.locality} {listing.region} {listing.postcode}".strip(),
        **{f"{name} (specification)": value for name, value in listing.specs.items()},
    }


def _describe_value(listing: Listing, name: str) -> str:
    value = getattr(listing, name)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, int) and name != "year":
        return f"{value:,}"
    if isinstance(value, list):
        return ", ".join(value)
    if name in {"category", "condition", "transmission"}:
        return str(getattr(listing, f"get_{name}_display")())
    return "" if value is None else str(value)


def describe_cell_error(error: InvalidCellError) -> RowError:
    return _build_error(error.cell, str(error))


def describe_rule_errors(row: Row, error: APIException) -> list[RowError]:
    """Point each broken listing rule at the cell that the value came from."""
    if not isinstance(error, ValidationError) or not isinstance(error.detail, dict):
        return [RowError(column="", value="", message=get_first_message(error.detail))]
    row_errors = []
    for name, detail in error.detail.items():
        message = get_first_message(detail).rstrip(".") + "."
        cell = _find_source_cell(row, str(name))
        if cell is None:
            row_errors.append(RowError(column="", value="", message=message))
        else:
            subject = f"{cell.header} {cell.quoted_text if cell.text else 'is blank'}"
            row_errors.append(_build_error(cell, f"{subject}: {message}"))
    return row_errors


def _find_source_cell(row: Row, name: str) -> Cell | None:
    if name == "specs":
        cells = row.multi_cells.get(ImportField.SPECIFICATION, [])
        return max(cells, key=lambda cell: len(cell.text), default=None)
    fields = _SOURCE_FIELDS.get(name) or [field for field in ImportField if field.value == name]
    return next((row.cells[field] for field in fields if field in row.cells), None)


def _build_error(cell: Cell, message: str) -> RowError:
    return RowError(column=cell.header, value=cell.text[:MAX_SHOWN_LENGTH], message=message)
