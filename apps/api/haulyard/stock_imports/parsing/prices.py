import re
from decimal import Decimal

from haulyard.catalog.choices import Currency
from haulyard.core.text import build_lookup_key
from haulyard.listings.changes import CURRENCIES_BY_COUNTRY
from haulyard.listings.prices import GST_RATES, MAX_PRICE, add_gst, format_price, round_to_cents
from haulyard.stock_imports.parsing.cells import Cell, InvalidCellError, Row
from haulyard.stock_imports.parsing.numbers import NUMBER_PATTERN, parse_decimal
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import fold_text
from haulyard.stock_imports.reading.vocabulary import (
    BOOLEANS,
    GST_EXTRA,
    GST_INCLUDED,
    GST_NONE,
    GST_TREATMENTS,
    NOT_FOR_SALE,
    SALE_STATUSES,
    SOLD,
    YES,
)

_POA_KEY = re.compile(
    r"poa|por|pricepoa|(price)?(up)?on(application|request|enquiry|asking)"
    r"|(please)?(call|phone|ring|contact|enquire|inquire)(us|dealer|seller|now)?(for(a)?pric(e|ing))?"
    r"|eoi|expressionsofinterest|(by)?negotiation|tender|auction|(all)?offers|makeanoffer"
)
_GST_KEY_SUFFIX = re.compile(r"(ex|excl|inc|incl|plus)?gst$")
_CURRENCY_MARKS = {
    Currency.AUD: re.compile(r"(?<![a-z])(aud|au ?\$|a ?\$)|\$au?(?![a-z])"),
    Currency.NZD: re.compile(r"(?<![a-z])(nzd|nz ?\$)|\$nz(?![a-z])"),
    Currency.USD: re.compile(r"(?<![a-z])(usd|us ?\$)|\$us(?![a-z])"),
}
# Terms of sale that leave the amount as it is.
_SALE_TERMS = re.compile(
    r"(?:\+|plus|excl?\.?|incl?\.?|&|and)? ?\b(?:orcs?|on[ -]?roads?(?: costs)?)\b"
    r"|(?<![a-z])(?:o\.?n\.?o\.?|or near(?:est)? offer|neg(?:otiable)?\.?|firm|drive ?away|d/a|dap"
    r"|egc|each|ea|(?:the )?(?:pair|set)|as is|now|only|dollars)(?![a-z])|[$()*]|[.,]-$"
)
_AMOUNT = re.compile(rf"(?P<number>{NUMBER_PATTERN})(?P<suffix>\D*)")
_ZERO_AS_DASH = re.compile(r"\$ *-+")


def read_price(row: Row) -> None:
    cell = row.cells.get(ImportField.PRICE)
    is_flagged_poa = BOOLEANS.get(build_lookup_key(row.get_text(ImportField.POA))) == YES
    if currency := _read_currency(row, cell):
        row.values["currency"] = currency
    elif row.listing is None:
        row.values["currency"] = CURRENCIES_BY_COUNTRY.get(row.dealer.country, Currency.AUD)

    if is_flagged_poa or (cell and _is_poa(cell.text)):
        row.values.update(price=None, poa=True)
    elif cell is None:
        return
    elif not cell.text:
        # A POA listing has no price to clear.
        row.values["price"] = None
    elif (sale_status := SALE_STATUSES.get(build_lookup_key(cell.text))) in {SOLD, NOT_FOR_SALE}:
        row.sale_status, row.sale_status_cell = sale_status, cell
    else:
        _read_amount(row, cell)


def _is_poa(text: str) -> bool:
    key = _GST_KEY_SUFFIX.sub("", build_lookup_key(text))
    return bool(_POA_KEY.fullmatch(key) or _ZERO_AS_DASH.fullmatch(text))


def _read_currency(row: Row, price_cell: Cell | None) -> str:
    """Take the currency from the price, else the currency column, else the price's header."""
    if price_cell and (currency := _find_currency_mark(price_cell.text)):
        return currency
    cell = row.cells.get(ImportField.CURRENCY)
    if cell and cell.text not in {"", "$"}:
        if currency := _find_currency_mark(cell.text):
            return currency
        raise InvalidCellError(cell, "isn’t AUD, NZD or USD.")
    return _find_currency_mark(price_cell.header) if price_cell else ""


def _find_currency_mark(text: str) -> str:
    folded = fold_text(text)
    return next((code for code, mark in _CURRENCY_MARKS.items() if mark.search(folded)), "")


def _read_amount(row: Row, cell: Cell) -> None:
    amount, gst_treatment = _parse_amount(row, cell)
    if amount == 0:
        row.values.update(price=None, poa=True)
        return
    currency = row.get_value("currency")
    if amount > MAX_PRICE:
        raise InvalidCellError(cell, f"is over {format_price(MAX_PRICE, currency)}.")

    gst_treatment = gst_treatment or _read_gst_column(row)
    if not gst_treatment and cell.field == ImportField.PRICE_EX_GST:
        gst_treatment = GST_EXTRA
    if gst_treatment == GST_EXTRA:
        if currency not in GST_RATES:
            raise InvalidCellError(cell, f"is ex GST, but {currency} prices have no GST rate.")
        amount = add_gst(amount, currency)
    row.values.update(price=round_to_cents(amount), poa=False)
    if gst_treatment or row.listing is None:
        row.values["includes_gst"] = gst_treatment != GST_NONE and currency in GST_RATES


def _parse_amount(row: Row, cell: Cell) -> tuple[Decimal, str]:
    """Return the amount of the cell, and the GST treatment written after it, if any."""
    text = fold_text(cell.text)
    is_negative = text.startswith("(")
    for mark in _CURRENCY_MARKS.values():
        text = mark.sub("", text)
    match = _AMOUNT.fullmatch(_SALE_TERMS.sub("", text).strip())
    if match and not is_negative:
        amount = parse_decimal(match["number"], cell, row.questionnaire)
        gst_treatment = _find_gst_treatment(match["suffix"])
        if amount is not None and (gst_treatment or not match["suffix"].strip(" .,")):
            return amount, gst_treatment
    raise InvalidCellError(cell, "isn’t an amount or POA.")


def _find_gst_treatment(text: str) -> str:
    return GST_TREATMENTS.get(build_lookup_key(text.replace("+", "plus")), "")


def _read_gst_column(row: Row) -> str:
    cell = row.cells.get(ImportField.GST)
    if cell is None or not cell.text:
        return ""
    # "Yes" could mean that GST applies, or that it is included.
    question = Question(
        key=f"gst:{build_lookup_key(cell.header)}:{build_lookup_key(cell.text)}",
        prompt=f"What does {cell.header} {cell.quoted_text} say about the price?",
        options=(
            Option(GST_INCLUDED, "It includes GST"),
            Option(GST_EXTRA, "Add GST to it"),
            Option(GST_NONE, "No GST applies"),
        ),
    )
    gst_treatment = _find_gst_treatment(cell.text) or row.questionnaire.ask(question)
    if not gst_treatment:
        raise InvalidCellError(cell, "doesn’t say whether the price includes GST.")
    return gst_treatment
