from decimal import ROUND_HALF_UP, Decimal

from haulyard.catalog.choices import Currency

MAX_PRICE = Decimal(99_999_999)
MIN_DEPOSIT_FRACTION = Decimal("0.01")
MAX_DEPOSIT_FRACTION = Decimal("0.5")
ECOMMERCE_CURRENCIES = [Currency.AUD, Currency.NZD]
GST_RATES: dict[str, Decimal] = {Currency.AUD: Decimal("0.10"), Currency.NZD: Decimal("0.15")}


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.01"), rounding=ROUND_HALF_UP)


def add_gst(amount: Decimal, currency: str) -> Decimal:
    return round_to_cents(amount * (1 + GST_RATES[currency]))


def subtract_gst(amount: Decimal, currency: str) -> Decimal:
    return round_to_cents(amount / (1 + GST_RATES[currency]))


def format_price(amount: Decimal | None, currency: str) -> str:
    """Return the price as users read it: "$379,500", "NZ$742.50" or "POA"."""
    if amount is None:
        return "POA"
    symbol = {"AUD": "$", "NZD": "NZ$", "USD": "US$"}[currency]
    return f"{symbol}{amount:,.2f}".removesuffix(".00")
