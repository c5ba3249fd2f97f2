"""Reads whether a row is for sale. Selling closes a listing, so unclear text is asked about."""

import re

from haulyard.catalog.selectors import find_subcategories
from haulyard.core.text import build_lookup_key
from haulyard.stock_imports.parsing.cells import Cell, Row
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import split_words
from haulyard.stock_imports.reading.vocabulary import (
    BOOLEANS,
    CATEGORIES,
    FOR_SALE,
    INACTIVE_STATUSES,
    NOT_FOR_SALE,
    SALE_STATUSES,
    SOLD,
    YES,
)

_MONTH = (
    r"jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?"
    r"|oct(ober)?|nov(ember)?|dec(ember)?"
)
# "**SOLD**", "(sold)", "SOLD -" or "- sold" at either end of the text, but not "(trailer sold)".
_SOLD_MARKER = re.compile(
    r"^[*(\[]+ ?sold!* ?[*)\]]|^sold([:!*]| [-–—] )"
    r"|[*(\[] ?sold!* ?[*)\]]+$| [-–—] ?sold[.!]*$",
    re.IGNORECASE,
)
# "Sold with RWC" and "Sold as is" describe stock that is still for sale.
_TERM_OF_SALE = re.compile(
    r"\bsold\W+(with|without|as|where|separately|individually|together|(un)?registered)\b",
    re.IGNORECASE,
)
# What a heading of sold stock may have besides a body type: "Sold units in January 2027".
_SOLD_HEADING_WORD = re.compile(
    r"sold|recently|out|new|used|stock|units|vehicles|items|trucks|trailers|and"
    r"|awaiting|pickup|collection|delivery"
    rf"|in|since|this|last|week|month|year|ytd|\d+|{_MONTH}"
)
_TICK_OR_DATE = re.compile(
    rf"[✓✔☑✅]|\d[/. -]\w|^\d{{4,8}}$|(?<![a-z])({_MONTH})(?![a-z])", re.IGNORECASE
)
_NEGATIVE_REPLY = re.compile(r"not?\b|☐", re.IGNORECASE)
_POSITIVE_REPLY = re.compile(r"(y|yes|sold)\b", re.IGNORECASE)
_STATUS_OPTIONS = (
    Option(FOR_SALE, "List it for sale"),
    Option(SOLD, "Treat it as sold"),
    Option(NOT_FOR_SALE, "Leave it out"),
)


def read_sale_status(row: Row) -> None:
    cell = row.cells.get(ImportField.STATUS)
    if cell and cell.text:
        row.sale_status, row.sale_status_cell = _parse_status_cell(row, cell), cell
    elif _has_sold_marker(row.get_text(ImportField.TITLE)):
        row.sale_status, row.sale_status_cell = SOLD, row.cells[ImportField.TITLE]
    else:
        row.sale_status = _parse_heading(row, row.source.heading)


def _has_sold_marker(text: str) -> bool:
    return bool(_SOLD_MARKER.search(text)) and not _TERM_OF_SALE.search(text)


def _parse_status_cell(row: Row, cell: Cell) -> str:
    key = build_lookup_key(cell.text)
    if key in SALE_STATUSES:
        return SALE_STATUSES[key]
    if build_lookup_key(cell.header) == SOLD:
        return _parse_sold_column_cell(row, cell)
    if key in INACTIVE_STATUSES:
        return _ask_about_cell(row, cell, default=NOT_FOR_SALE)
    starts_with_sold = split_words(cell.text)[:1] == [SOLD]
    return _ask_about_cell(row, cell, default=SOLD if starts_with_sold else FOR_SALE)


def _parse_sold_column_cell(row: Row, cell: Cell) -> str:
    if boolean := BOOLEANS.get(build_lookup_key(cell.text)):
        return SOLD if boolean == YES else FOR_SALE
    if _NEGATIVE_REPLY.match(cell.text):
        return FOR_SALE
    if _POSITIVE_REPLY.match(cell.text) or _TICK_OR_DATE.search(cell.text):
        return SOLD
    return _ask_about_cell(row, cell, default=NOT_FOR_SALE)


def _ask_about_cell(row: Row, cell: Cell, *, default: str) -> str:
    question = Question(
        key=f"status:{build_lookup_key(cell.text)}",
        prompt=f"What should happen to stock with {cell.header} {cell.quoted_text}?",
        options=_STATUS_OPTIONS,
        default=default,
    )
    return row.questionnaire.ask(question) or default


def _parse_heading(row: Row, heading: str) -> str:
    words = split_words(heading)
    if SOLD not in words:
        return FOR_SALE
    if _has_sold_marker(heading) or _names_sold_stock(words):
        return SOLD
    may_be_sold = words[0] == SOLD and not _TERM_OF_SALE.search(heading)
    default = NOT_FOR_SALE if may_be_sold else FOR_SALE
    question = Question(
        key=f"heading:{build_lookup_key(heading)}",
        prompt=f"What should happen to the stock below “{heading}”?",
        options=_STATUS_OPTIONS,
        default=default,
    )
    return row.questionnaire.ask(question) or default


def _names_sold_stock(words: list[str]) -> bool:
    """Return whether a heading's `words` are "Sold", then only a period or a kind of stock."""
    if words[0] != SOLD and words[:2] != ["recently", SOLD]:
        return False
    key = "".join(word for word in words if not _SOLD_HEADING_WORD.fullmatch(word))
    return not key or key in CATEGORIES or bool(find_subcategories(key))
