from decimal import ROUND_HALF_UP, Decimal

from haulyard.catalog.choices import Currency

MAX_PRICE = Decimal(99_999_999)
MIN_DEPOSIT_FRACTION = Decimal("0.01")
MAX_DEPOSIT_FRACTION = Decimal("0.5")
ECOMMERCE_CURRENCIES = [Currency.AUD, Currency.NZD]
CURRENCY_SYMBOLS: dict[str, str] = {Currency.AUD: "A$", Currency.NZD: "NZ$", Currency.USD: "US$"}
GST_RATES: dict[str, Decimal] = {Currency.AUD: Decimal("0.10"), Currency.NZD: Decimal("0.15")}


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.01"), rounding=ROUND_HALF_UP)


def add_gst(amount: Decimal, currency: str) -> Decimal:
    return round_to_cents(amount * (1 + GST_RATES[currency]))


def subtract_gst(amount: Decimal, currency: str) -> Decimal:
    return round_to_cents(amount / (1 + GST_RATES[currency]))


def format_price(
    amount: Decimal | None, currency: str, *, home_currency: str | None = Currency.AUD
) -> str:
    """Return the price as users read it: "$379,500", "NZ$742.50" or "POA".

    Only the reader's home_currency is a bare "$". None marks every currency.
    """
    if amount is None:
        return "POA"
    symbol = "$" if currency == home_currency else CURRENCY_SYMBOLS[currency]
    return f"{symbol}{amount:,.2f}".removesuffix(".00")
