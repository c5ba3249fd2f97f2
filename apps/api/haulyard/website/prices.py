from decimal import Decimal

from haulyard.listings.prices import format_price


def format_marked_price(amount: Decimal | None, currency: str) -> str:
    """A visitor may be in either country, so no currency is a bare "$"."""
    return format_price(amount, currency, home_currency=None)
