from django.db import models


class ImportField(models.TextChoices):
    """What a column of a stock file holds."""

    IGNORED = "ignored", "Not imported"
    STOCK_NUMBER = "stock_number", "Stock number"
    VIN = "vin", "VIN or chassis number"
    TITLE = "title", "Year, make and model"
    MAKE = "make", "Make"
    MODEL = "model", "Model"
    VARIANT = "variant", "Variant"
    YEAR = "year", "Year"
    BODY = "body", "Body type"
    CONDITION = "condition", "New or used"
    STATUS = "status", "Sold or for sale"
    PRICE = "price", "Price, inc GST"
    PRICE_EX_GST = "price_ex_gst", "Price, ex GST"
    GST = "gst", "GST included or extra"
    POA = "poa", "POA, yes or no"
    CURRENCY = "currency", "Currency"
    ODOMETER_KM = "odometer_km", "Kilometres"
    ODOMETER_MILES = "odometer_miles", "Miles"
    ODOMETER_UNIT = "odometer_unit", "Odometer unit"
    HOURS = "hours", "Hours"
    LOCATION = "location", "Location"
    POSTCODE = "postcode", "Postcode"
    REGION = "region", "State or region"
    COUNTRY = "country", "Country"
    DESCRIPTION = "description", "Description"
    PHOTOS = "photos", "Photo links"
    GVM = "gvm_kg", "GVM"
    GCM = "gcm_kg", "GCM"
    ATM = "atm_kg", "ATM"
    AXLE_CONFIGURATION = "axle_configuration", "Axle configuration"
    TRANSMISSION = "transmission", "Transmission"
    POWER_HP = "power_hp", "Power, hp"
    POWER_KW = "power_kw", "Power, kW"
    REGISTRATION_EXPIRY = "registration_expiry", "Rego expiry"
    PART_NAME = "part_name", "Part name"
    PART_NUMBER = "part_number", "Part number"
    FITS_MAKES = "fits_makes", "Fits makes"
    SPECIFICATION = "specification", "Extra specification"
    LISTING_ID = "listing_id", "Haulyard ID"


# Several columns can contribute to these. Any other field takes one value per row.
MULTI_COLUMN_FIELDS = frozenset(
    {ImportField.IGNORED, ImportField.BODY, ImportField.PHOTOS, ImportField.SPECIFICATION}
)

_BASE_FIELDS = {
    ImportField.PRICE_EX_GST: ImportField.PRICE,
    ImportField.ODOMETER_MILES: ImportField.ODOMETER_KM,
    ImportField.POWER_KW: ImportField.POWER_HP,
}


def get_base_field(field: ImportField) -> ImportField:
    """Return the field that `field` is another unit of, or `field` itself."""
    return _BASE_FIELDS.get(field, field)
