import re
from decimal import ROUND_HALF_UP, Decimal

from price_parser.parser import parse_number

from haulyard.stock_imports.parsing.cells import Cell
from haulyard.stock_imports.questions import Option, Question, Questionnaire

# Digits with their separators, then an optional exponent or "k" for thousands.
NUMBER_PATTERN = r"(?:\d(?:[\d,.'’ ]{0,24}\d)?|\.\d+)(?:e\+?\d{1,2}| ?k(?![a-z]))?"

_PARTS = re.compile(r"(?P<digits>.*?)(?:e\+?(?P<exponent>\d+)| ?(?P<thousands>k))?")
# price-parser accepts any arrangement of separators, so the arrangement is checked first.
_DIGITS_BY_DECIMAL_MARK = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}([,'’ ]\d{3})+)(\.\d+)?"),
    ",": re.compile(r"\d+,\d{1,2}|[1-9]\d{0,2}([. ]\d{3})+(,\d+)?"),
}
# "185.000" could be 185 or 185,000, and "185,00" could be 185 or a mistyped 185,000.
_AMBIGUOUS_DIGITS = re.compile(r"[1-9]\d{0,2}(\.\d{3}|,\d{1,2})")


def parse_decimal(text: str, cell: Cell, questionnaire: Questionnaire) -> Decimal | None:
    """Parse a lowercase match of NUMBER_PATTERN. Return None if its separators make no sense."""
    if text.isdecimal():
        return Decimal(text)
    parts = _PARTS.fullmatch(text)
    if parts is None:
        return None
    digits = parts["digits"]
    exponent = 3 if parts["thousands"] else int(parts["exponent"] or 0)
    decimal_marks = list(_DIGITS_BY_DECIMAL_MARK)
    if not exponent and _AMBIGUOUS_DIGITS.fullmatch(digits):
        answer = questionnaire.ask(_build_decimal_mark_question(cell))
        decimal_marks = [answer] if answer else decimal_marks
    for decimal_mark in decimal_marks:
        if _DIGITS_BY_DECIMAL_MARK[decimal_mark].fullmatch(digits):
            amount = parse_number(re.sub("['’]", "", digits), decimal_separator=decimal_mark)
            return None if amount is None else amount * 10**exponent
    return None


def round_to_integer(amount: Decimal) -> int:
    return int(amount.to_integral_value(rounding=ROUND_HALF_UP))


def _build_decimal_mark_question(cell: Cell) -> Question:
    return Question(
        key="decimal_mark",
        prompt=f"{cell.header} {cell.quoted_text} can be read two ways. How does your file write"
        " numbers?",
        options=(
            Option(".", "1,234.50 (point before the cents)"),
            Option(",", "1.234,50 (comma before the cents)"),
        ),
        is_required=True,
    )
