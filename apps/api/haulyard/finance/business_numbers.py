from rest_framework.exceptions import ValidationError
from stdnum import ean
from stdnum.au import abn

# An NZBN is a 13-digit GS1 number with New Zealand's prefix.
NZBN_LENGTH = 13
NZBN_PREFIX = "94"


def is_valid_nzbn(digits: str) -> bool:
    return len(digits) == NZBN_LENGTH and digits.startswith(NZBN_PREFIX) and ean.is_valid(digits)


def normalize_business_number(text: str) -> str:
    """Return the digits of an ABN or NZBN, which text may separate with spaces."""
    digits = abn.compact(text)
    if not (abn.is_valid(digits) or is_valid_nzbn(digits)):
        raise ValidationError(
            "That isn't a valid ABN or NZBN. Check the digits, or leave it blank.",
            code="invalid_business_number",
        )
    return digits
