"""Decides which field each column of a table fills."""

import math
import re
from collections import defaultdict
from dataclasses import dataclass
from itertools import combinations, islice, permutations

from haulyard.catalog.selectors import find_make, find_subcategories, split_title
from haulyard.core.text import build_lookup_key
from haulyard.listings.prices import GST_RATES
from haulyard.stock_imports.questions import Option, Question, Questionnaire
from haulyard.stock_imports.reading.fields import MULTI_COLUMN_FIELDS, ImportField, get_base_field
from haulyard.stock_imports.reading.headers import match_header
from haulyard.stock_imports.reading.tables import Table
from haulyard.stock_imports.reading.text import is_placeholder, split_header_words
from haulyard.stock_imports.reading.vocabulary import BOOLEANS, CONDITION_DETAILS, CONDITIONS

SAMPLE_SIZE = 200
MAX_EXAMPLE_LENGTH = 60
MAX_NAME_LENGTH = 100
MAX_PRICE_IN_THOUSANDS = 2_000

_NAMING_FIELDS = {ImportField.TITLE, ImportField.MODEL, ImportField.PART_NAME}
_CONDITION_KEYS = CONDITIONS.keys() | CONDITION_DETAILS.keys()
# Either may mean that GST is extra, or that there is nothing to add.
_UNCLEAR_GST_HEADER = re.compile(r"\bnett?\b(?!.*\binc)|\bno gst", re.IGNORECASE)
_NOTES_HEADER = re.compile(r"note|comment|remark", re.IGNORECASE)
_PLAIN_AMOUNT = re.compile(r"\$? ?(\d[\d,]*(?:\.\d+)?)")


@dataclass
class Column:
    index: int
    header: str
    field: ImportField
    samples: list[str]
    # Among columns of one field, a higher priority wins.
    priority: int

    @property
    def example(self) -> str:
        return self.samples[0][:MAX_EXAMPLE_LENGTH] if self.samples else ""


FALLBACK_PRIORITY, PRIMARY_PRIORITY, DEALER_PRIORITY = range(3)


def build_correction_key(header: str) -> str:
    return header.casefold()


def map_columns(
    table: Table, *, corrections: dict[str, str], questionnaire: Questionnaire
) -> list[Column]:
    """`corrections` holds the dealer's own choice of field by `build_correction_key`."""
    columns = [_suggest_column(table, index) for index in range(len(table.headers))]
    _use_description_as_name(columns)
    for column in columns:
        if corrected_field := corrections.get(build_correction_key(column.header)):
            column.field, column.priority = ImportField(corrected_field), DEALER_PRIORITY

    columns_by_field = defaultdict(list)
    for column in columns:
        if column.field not in MULTI_COLUMN_FIELDS:
            columns_by_field[get_base_field(column.field)].append(column)
    for field, candidates in columns_by_field.items():
        if len(candidates) > 1:
            _choose_between_columns(table, field, candidates, questionnaire)
    _confirm_gst_of_prices(table, columns, questionnaire)
    return columns


def _suggest_column(table: Table, index: int) -> Column:
    header = table.headers[index]
    cells = (row.cells[index] for row in table.rows)
    samples = list(
        islice((cell for cell in cells if cell and not is_placeholder(cell)), SAMPLE_SIZE)
    )
    match = match_header(header)
    field = _check_against_samples(match.field if match else ImportField.IGNORED, samples)
    if get_base_field(field) == ImportField.PRICE and _is_in_thousands(header, samples):
        field = ImportField.IGNORED
    is_primary = match is not None and not match.is_fallback
    return Column(
        index, header, field, samples, PRIMARY_PRIORITY if is_primary else FALLBACK_PRIORITY
    )


def _check_against_samples(field: ImportField, samples: list[str]) -> ImportField:
    """Correct `field` where a vague name, such as "Type" or "GST", holds something else."""
    if not samples:
        return field
    keys = {build_lookup_key(sample) for sample in samples}
    is_boolean = keys <= BOOLEANS.keys()
    match field:
        case ImportField.BODY | ImportField.STATUS if keys <= _CONDITION_KEYS and not is_boolean:
            return ImportField.CONDITION
        case ImportField.PHOTOS if not any("://" in sample for sample in samples):
            return ImportField.IGNORED
        case ImportField.GST if not is_boolean and all(key.isdigit() for key in keys):
            return ImportField.IGNORED
        case ImportField.PRICE if is_boolean and not keys <= {"0", "1"}:
            return ImportField.IGNORED
        # A truck's "Application" is its body type, and a part's is the make that it fits.
        case ImportField.FITS_MAKES if all(find_subcategories(key) for key in keys):
            return ImportField.BODY
        # "Stock" also names a quantity on hand, whose few values repeat.
        case ImportField.STOCK_NUMBER if _is_quantity(samples):
            return ImportField.IGNORED
    return field


def _is_in_thousands(header: str, samples: list[str]) -> bool:
    """Return whether the column is like "Price $k" holding 185, which is not $185."""
    if {"k", "thousands"}.isdisjoint(split_header_words(header)):
        return False
    amounts = filter(None, map(_parse_plain_amount, samples))
    return any(amount < MAX_PRICE_IN_THOUSANDS for amount in amounts)


def _is_quantity(samples: list[str]) -> bool:
    is_small_number = all(sample.isdigit() and len(sample) <= 2 for sample in samples)
    return is_small_number and len(set(samples)) < len(samples) * 0.8


def _use_description_as_name(columns: list[Column]) -> None:
    """Accounting systems put "2019 KENWORTH T909", or a part's name, under "Description"."""
    fields = {column.field for column in columns}
    descriptions = [column for column in columns if column.field == ImportField.DESCRIPTION]
    if not descriptions or fields & _NAMING_FIELDS:
        return
    column = min(
        descriptions, key=lambda item: ("desc" not in item.header.lower(), _is_notes_column(item))
    )
    # A file of stock numbers and long descriptions only updates the descriptions.
    if any(len(sample) > MAX_NAME_LENGTH for sample in column.samples):
        return
    # "Comments" and "Notes" name a vehicle only if their cells show it.
    is_description = not _is_notes_column(column)
    if is_description and ImportField.PART_NUMBER in fields:
        column.field = ImportField.PART_NAME
    elif (is_description and ImportField.MAKE in fields) or _mostly_name_makes(column.samples):
        column.field = ImportField.TITLE


def _is_notes_column(column: Column) -> bool:
    return bool(_NOTES_HEADER.search(column.header))


def _mostly_name_makes(samples: list[str]) -> bool:
    make_count = sum(1 for sample in samples if find_make(split_title(sample).make))
    return make_count > len(samples) / 2


def _choose_between_columns(
    table: Table, field: ImportField, candidates: list[Column], questionnaire: Questionnaire
) -> None:
    for column, other in permutations(candidates, 2):
        if (
            column.priority < other.priority
            and other.samples
            and _share_sheet(table, column, other)
        ):
            column.field = ImportField.IGNORED
    tied_columns = [column for column in candidates if column.field != ImportField.IGNORED]
    if not any(_disagree(table, *pair) for pair in combinations(tied_columns, 2)):
        return

    tied_columns = [column for column in tied_columns if column.samples]
    choices = [[column] for column in tied_columns] + [
        list(pair) for pair in permutations(tied_columns, 2) if _fills_gaps(table, *pair)
    ]
    options = tuple(_build_column_option(choice) for choice in choices)
    subject = "price" if field == ImportField.PRICE else field.label.lower()
    answer = questionnaire.ask(
        Question(
            key=f"column:{field}:" + "|".join(sorted(column.header for column in tied_columns)),
            prompt=f"Which column is the {subject} that buyers should see?",
            options=options,
            is_required=True,
        )
    )
    chosen_columns = dict(zip((option.value for option in options), choices, strict=True)).get(
        answer or "", []
    )
    for column in candidates:
        if column not in chosen_columns:
            column.field = ImportField.IGNORED
    if chosen_columns:
        chosen_columns[0].priority += 1


def _build_column_option(columns: list[Column]) -> Option:
    value = "|".join(column.header for column in columns)
    if len(columns) == 1:
        return Option(value, f"{columns[0].header}, such as {columns[0].example}")
    return Option(value, f"{columns[0].header}, or {columns[1].header} where that is blank")


def _list_cell_pairs(table: Table, first: Column, second: Column) -> list[tuple[str, str]]:
    """Return both columns' cells in the rows that have both columns, with "" for a placeholder."""
    pairs = ((row.cells[first.index], row.cells[second.index]) for row in table.rows)
    return [
        ("" if is_placeholder(left) else left, "" if is_placeholder(right) else right)
        for left, right in pairs
        if left is not None and right is not None
    ]


def _share_sheet(table: Table, first: Column, second: Column) -> bool:
    return bool(_list_cell_pairs(table, first, second))


def _disagree(table: Table, first: Column, second: Column) -> bool:
    return any(
        left and right and (left != right or first.field != second.field)
        for left, right in _list_cell_pairs(table, first, second)
    )


def _fills_gaps(table: Table, first: Column, second: Column) -> bool:
    return any(right and not left for left, right in _list_cell_pairs(table, first, second))


def _confirm_gst_of_prices(
    table: Table, columns: list[Column], questionnaire: Questionnaire
) -> None:
    """Ask whether to add GST where a note, a column of GST amounts or the header suggests it."""
    gst_columns = [column for column in columns if _is_unread_gst_column(column)]
    for column in columns:
        if column.field != ImportField.PRICE or column.priority >= DEALER_PRIORITY:
            continue
        may_exclude_gst = table.has_ex_gst_note or any(
            _holds_extra_gst(table, gst_column, column) for gst_column in gst_columns
        )
        is_unqualified = "gst" not in column.header.lower()
        if (may_exclude_gst and is_unqualified) or _UNCLEAR_GST_HEADER.search(column.header):
            question = Question(
                key=f"gst_note:{column.header}",
                prompt=f"This file suggests that GST may be extra. Add GST to “{column.header}”?",
                options=(
                    Option(ImportField.PRICE_EX_GST, "Yes, add GST"),
                    Option(ImportField.PRICE, "No, it’s the full price"),
                ),
                is_required=True,
            )
            column.field = ImportField(questionnaire.ask(question) or column.field)


def _is_unread_gst_column(column: Column) -> bool:
    """Return whether `column` is named for GST, and ignored other than by the dealer's choice."""
    match = match_header(column.header)
    if match is None or match.field != ImportField.GST:
        return False
    return column.field == ImportField.IGNORED and column.priority < DEALER_PRIORITY


def _holds_extra_gst(table: Table, gst_column: Column, price_column: Column) -> bool:
    """Return whether most GST amounts are a GST rate of the price: 10%, not the included 1/11."""
    amount_pairs = (
        (_parse_plain_amount(gst_text), _parse_plain_amount(price_text))
        for gst_text, price_text in _list_cell_pairs(table, gst_column, price_column)
    )
    ratios = [gst / price for gst, price in amount_pairs if gst and price]
    extra_count = sum(
        math.isclose(ratio, rate, rel_tol=0.01) for ratio in ratios for rate in GST_RATES.values()
    )
    return extra_count > len(ratios) / 2


def _parse_plain_amount(text: str) -> float | None:
    match = _PLAIN_AMOUNT.fullmatch(text)
    return float(match[1].replace(",", "")) if match else None
