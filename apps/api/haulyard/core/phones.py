from typing import Any

import phonenumbers
from rest_framework.exceptions import ValidationError

from haulyard.core.choices import Country

PHONE_INPUT_MAX_LENGTH = 30


def normalize_phone_number(text: str, *, country: str = Country.AU) -> str:
    """Return text in E.164 form. A national number is tried in country, then across the Tasman."""
    region_codes = ["NZ", "AU"] if country == Country.NZ else ["AU", "NZ"]
    for region_code in region_codes:
        try:
            number = phonenumbers.parse(text, region_code)
        except phonenumbers.NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    raise ValidationError("Enter a phone number with its area code.", code="invalid_phone")


def normalize_phone_field(values: dict[str, Any], *, country: str) -> dict[str, Any]:
    """Return a serializer's values with `phone` in E.164 form, or raise that field's error."""
    try:
        return {**values, "phone": normalize_phone_number(values["phone"], country=country)}
    except ValidationError as error:
        raise ValidationError({"phone": error.detail}) from None
