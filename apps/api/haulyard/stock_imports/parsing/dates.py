import re
from datetime import date, datetime

from django.utils import timezone

from haulyard.catalog.choices import Condition
from haulyard.stock_imports.parsing.cells import Cell, InvalidCellError, Row
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import fold_text

_YEAR = re.compile(
    r"(?:my ?|circa |c\.? ?)?(\d)[,. ]?(\d{3})(?:[.,]0+|[/-](?:19|20)?\d\d| model| ?my ?\d\d)?"
)
_TWO_DIGIT_YEAR = re.compile(r"(?:my ?|['’])?(\d\d)(?:\.[05])?")
_TIME_OF_DAY = re.compile(r"[ t]\d{1,2}:\d\d.*")
_NO_REGISTRATION = re.compile(r"expired|unreg(istered)?|no( rego)?|on hold")

# Formats of a date whose separators have been replaced with spaces.
_NAMED_MONTH_FORMATS = ["%Y %m %d", "%d %b %Y", "%d %B %Y", "%d %b %y", "%b %d %Y", "%B %d %Y"]
_DAY_FIRST_FORMATS = ["%d %m %Y", "%d %m %y"]
_MONTH_FIRST_FORMATS = ["%m %d %Y", "%m %d %y"]
_MONTH_FORMATS = ["%m %Y", "%Y %m", "%m %y", "%b %Y", "%B %Y", "%b %y", "%B %y"]

_DATE_ORDER_QUESTION = Question(
    key="date_order",
    prompt="Some dates in this file have the month first. How does it write 1 February 2027?",
    options=(Option("day_first", "01/02/2027"), Option("month_first", "02/01/2027")),
    is_required=True,
)


def read_year(row: Row) -> None:
    cell = row.cells.get(ImportField.YEAR)
    if cell and cell.text.lower() == Condition.NEW:
        row.values["condition"] = Condition.NEW.value
    elif cell:
        # Dealer systems write 0 for a year that nobody entered.
        year = _parse_year(cell) if cell.text not in {"", "0"} else None
        if year or "year" not in row.values:
            row.values["year"] = year


def _parse_year(cell: Cell) -> int:
    text = fold_text(cell.text)
    if match := _YEAR.fullmatch(text):
        return int(match[1] + match[2])
    if match := _TWO_DIGIT_YEAR.fullmatch(text):
        year = 2000 + int(match[1])
        return year if year <= timezone.now().year + 1 else year - 100
    formats = _NAMED_MONTH_FORMATS + _DAY_FIRST_FORMATS + _MONTH_FIRST_FORMATS + _MONTH_FORMATS
    parsed = _parse_date(text, formats)
    if parsed is None:
        raise InvalidCellError(cell, "isn’t a year. Write it like 2019.")
    return parsed.year


def read_registration_expiry(row: Row) -> None:
    cell = row.cells.get(ImportField.REGISTRATION_EXPIRY)
    if cell is None:
        return
    text = fold_text(cell.text)
    if not text or _NO_REGISTRATION.fullmatch(text):
        row.values["registration_expires_on"] = None
        return

    day_first = _parse_date(text, _NAMED_MONTH_FORMATS + _DAY_FIRST_FORMATS)
    month_first = _parse_date(text, _NAMED_MONTH_FORMATS + _MONTH_FIRST_FORMATS)
    if month_first and not day_first:
        row.questionnaire.ask(_DATE_ORDER_QUESTION)
    is_month_first = row.questionnaire.get_answer(_DATE_ORDER_QUESTION) == "month_first"
    if expires_on := month_first if is_month_first else day_first:
        row.values["registration_expires_on"] = expires_on
    elif _parse_date(text, _MONTH_FORMATS):
        # A month without a day is kept as written rather than given a day.
        row.specs["Registration expiry"] = cell.text
    else:
        raise InvalidCellError(cell, "isn’t a date. Write it like 31/03/2027.")


def _parse_date(text: str, formats: list[str]) -> date | None:
    spaced = " ".join(re.split(r"(?:(?<=\d)(?:st|nd|rd|th))?[\s/.,-]+", _TIME_OF_DAY.sub("", text)))
    # Australian and New Zealand locales abbreviate September to "Sept", which %b does not match.
    spaced = re.sub(r"\bsept\b", "sep", spaced)
    for date_format in formats:
        try:
            return datetime.strptime(spaced, date_format).date()  # noqa: DTZ007 - a date only
        except ValueError:
            continue
    return None
