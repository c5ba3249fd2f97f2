"""Reads whether a row is for sale. Selling closes a listing, so unclear text is asked about."""

import re

from haulyard.core.text import build_lookup_key
from haulyard.stock_imports.parsing.cells import Cell, Row
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import split_words
from haulyard.stock_imports.reading.vocabulary import (
    BOOLEANS,
    FOR_SALE,
    NOT_FOR_SALE,
    SALE_STATUSES,
    SOLD,
    YES,
)

# "Sold this month" heads sold stock, and "Sold with RWC" does not.
_SOLD_HEADING = re.compile(
    r"(recently )?sold( (stock|units|trucks|trailers|vehicles|this|last|week|month|year|\d+"
    r"|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*))*"
)
# "**SOLD** 2019 Hino FS" or "2019 Hino FS - sold", but not "must be sold".
_SOLD_TITLE = re.compile(r"^\W*sold\s*[^a-z\s]|(?<!\bbe )(?<!\bnot )\bsold\W*$", re.IGNORECASE)
_TICK_OR_DATE = re.compile(r"[✓✔☑✅]|\d[/. -]\w")
_STATUS_OPTIONS = (
    Option(FOR_SALE, "List it for sale"),
    Option(SOLD, "Treat it as sold"),
    Option(NOT_FOR_SALE, "Leave it out"),
)


def read_sale_status(row: Row) -> None:
    cell = row.cells.get(ImportField.STATUS)
    if cell and cell.text:
        row.sale_status, row.sale_status_cell = _parse_status_cell(row, cell), cell
    elif _SOLD_TITLE.search(row.get_text(ImportField.TITLE)):
        row.sale_status, row.sale_status_cell = SOLD, row.cells[ImportField.TITLE]
    else:
        row.sale_status = _parse_heading(row, row.source.heading)


def _parse_status_cell(row: Row, cell: Cell) -> str:
    key = build_lookup_key(cell.text)
    if key in SALE_STATUSES:
        return SALE_STATUSES[key]
    if build_lookup_key(cell.header) == SOLD:
        if key in BOOLEANS:
            return SOLD if BOOLEANS[key] == YES else FOR_SALE
        if _TICK_OR_DATE.search(cell.text):
            return SOLD
    question = Question(
        key=f"status:{key}",
        prompt=f"What should happen to stock with {cell.header} {cell.quoted_text}?",
        options=_STATUS_OPTIONS,
        default=SOLD if split_words(cell.text)[:1] == [SOLD] else FOR_SALE,
    )
    return row.questionnaire.ask(question) or FOR_SALE


def _parse_heading(row: Row, heading: str) -> str:
    words = split_words(heading)
    if SOLD not in words:
        return FOR_SALE
    if _SOLD_HEADING.fullmatch(" ".join(words)):
        return SOLD
    question = Question(
        key=f"heading:{build_lookup_key(heading)}",
        prompt=f"What should happen to the stock below “{heading}”?",
        options=_STATUS_OPTIONS,
        default=FOR_SALE,
    )
    return row.questionnaire.ask(question) or FOR_SALE
