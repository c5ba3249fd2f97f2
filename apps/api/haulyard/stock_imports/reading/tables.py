"""Combines the sheets of a file into one table of stock rows, without its private columns."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any, NamedTuple, Self

from haulyard.stock_imports.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from haulyard.stock_imports.reading.errors import TooManyRowsError, UnreadableFileError
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.header_row import MIN_FIELD_COUNT, HeaderRow, find_header_row
from haulyard.stock_imports.reading.headers import is_private_header
from haulyard.stock_imports.reading.sheets import Sheet, read_sheets

MAX_HEADING_LENGTH = 60

# A sheet with none of these lists something else, such as contacts.
_STOCK_FIELDS = {ImportField.MAKE, ImportField.MODEL, ImportField.PART_NUMBER, ImportField.PRICE}
_TOTAL_LABEL = re.compile(
    r"(sub|grand)?[ -]?totals?( (stock|units|value|retail|for|of)\b.*)?[:\s\d$,.]*"
    r"|.* (sub[ -]?)?totals?:?|(average|count|sum):?",
    re.IGNORECASE,
)
_EX_GST_NOTE = re.compile(
    r"(\bex|\bexcl\w*|\bexclusive of|\bplus|\+|not includ\w+)[\s.-]*gst"
    r"|gst[\s-]*(is )?(excl|extra|not incl|(to|will) be added)",
    re.IGNORECASE,
)
_IDENTIFIER = re.compile(r"\S*\d\S*")


class TableRow(NamedTuple):
    sheet_name: str
    number: int
    # The nearest heading above the row, such as "Prime movers" or "Sold".
    heading: str
    # One per column. None where the row's sheet lacks the column, or the row ends before it.
    cells: list[str | None]
    # An unquoted separator inside a value has pushed the later values into the wrong columns.
    is_shifted: bool


@dataclass
class Table:
    headers: list[str] = field(default_factory=list)
    rows: list[TableRow] = field(default_factory=list)
    private_headers: list[str] = field(default_factory=list)
    # Headings, totals and repeated headers below the column names.
    omitted_row_count: int = 0
    # A title or footnote says that the prices exclude GST.
    has_ex_gst_note: bool = False

    def to_json(self) -> dict[str, Any]:
        return vars(self)

    @classmethod
    def from_json(cls, data: dict[str, Any]) -> Self:
        table = cls(**data)
        table.rows = [TableRow(*row) for row in data["rows"]]
        return table


def read_table(content: bytes) -> Table:
    table = Table()
    for sheet, header_row in _find_stock_sheets(read_sheets(content)):
        _append_sheet(table, sheet, header_row)
    if not table.rows:
        raise UnreadableFileError("no_rows", "This file has column names but no stock below them.")
    for row in table.rows:
        row.cells.extend([None] * (len(table.headers) - len(row.cells)))
    return table


def _find_stock_sheets(sheets: list[Sheet]) -> list[tuple[Sheet, HeaderRow]]:
    if not any(any(row) for sheet in sheets for row in sheet.rows):
        raise UnreadableFileError("empty_file", "This file is empty. Export your stock again.")
    found = [(sheet, header) for sheet in sheets if (header := find_header_row(sheet.rows))]
    if not found:
        raise UnreadableFileError(
            "no_header",
            "This file has no column names. Add a row at the top with names such as Stock number,"
            " Make, Model and Price.",
        )
    recognised = [
        (sheet, header)
        for sheet, header in found
        if len(header.fields) >= MIN_FIELD_COUNT and header.fields & _STOCK_FIELDS
    ]
    return recognised or [max(found, key=lambda pair: len(pair[0].rows))]


def _append_sheet(table: Table, sheet: Sheet, header_row: HeaderRow) -> None:
    names = header_row.names
    data_rows = sheet.rows[header_row.first_data_index :]
    private_indexes = [index for index, name in enumerate(names) if is_private_header(name)]
    table.private_headers += [
        names[index] for index in private_indexes if names[index] not in table.private_headers
    ]
    column_indexes = {
        source_index: _add_column(table, header)
        for source_index, header in _name_columns(names, data_rows)
        if source_index not in private_indexes
    }
    for title_row in sheet.rows[: header_row.first_data_index - 1]:
        table.has_ex_gst_note |= any(_EX_GST_NOTE.search(cell) for cell in title_row)

    widths = Counter(len(row) for row in data_rows if any(row))
    usual_width = max([len(names), *(width for width, _ in widths.most_common(1))])
    heading = _find_first_heading(sheet, header_row)
    for number, row in enumerate(data_rows, start=header_row.first_data_index + 1):
        filled_cells = [cell for cell in row if cell]
        if not filled_cells:
            continue
        is_note = _is_note(filled_cells, column_count=len(column_indexes))
        if is_note:
            table.has_ex_gst_note |= any(_EX_GST_NOTE.search(cell) for cell in filled_cells)
        if is_note and len(filled_cells) == 1:
            heading = _to_heading(filled_cells[0])
        if is_note or _is_total(filled_cells, names) or _is_repeated_header(filled_cells, names):
            table.omitted_row_count += 1
            continue
        is_shifted = len(row) > usual_width or any(row[len(names) :])
        # A private value of a shifted row could be in any column from its own onwards.
        readable_cells = row[: private_indexes[0]] if is_shifted and private_indexes else row
        cells: list[str | None] = [None] * len(table.headers)
        for source_index, column_index in column_indexes.items():
            if source_index < len(readable_cells):
                cells[column_index] = readable_cells[source_index]
        table.rows.append(TableRow(sheet.name, number, heading, cells, is_shifted))
        if len(table.rows) > MAX_ROW_COUNT:
            raise TooManyRowsError


def _name_columns(names: list[str], data_rows: list[list[str]]) -> Iterator[tuple[int, str]]:
    """Yield the index and a unique header of each column that has a name or a value."""
    name_counts: Counter[str] = Counter()
    for index, name in enumerate(names):
        if name or any(index < len(row) and row[index] for row in data_rows):
            header = name or f"Column {index + 1}"
            name_counts[header] += 1
            yield index, header if name_counts[header] == 1 else f"{header} ({name_counts[header]})"


def _add_column(table: Table, header: str) -> int:
    """Return the index of `header`. Sheets share the columns that they name alike."""
    if header not in table.headers:
        table.headers.append(header)
    if len(table.headers) > MAX_COLUMN_COUNT:
        raise UnreadableFileError(
            "too_many_columns",
            f"This file has more than {MAX_COLUMN_COUNT} columns. Delete the ones that buyers"
            " don’t need.",
        )
    return table.headers.index(header)


def _find_first_heading(sheet: Sheet, header_row: HeaderRow) -> str:
    """Return the heading above the column names, where each section repeats them."""
    for row in reversed(sheet.rows[: header_row.first_data_index - 1]):
        filled_cells = [cell for cell in row if cell]
        if len(filled_cells) == 1:
            return _to_heading(filled_cells[0])
    return ""


def _to_heading(note: str) -> str:
    return note if len(note) <= MAX_HEADING_LENGTH and not is_private_header(note) else ""


def _is_note(filled_cells: list[str], *, column_count: int) -> bool:
    """Return whether the row is a heading or footnote: one cell that is not a stock number."""
    if len(filled_cells) == 2 and filled_cells[0].endswith(":"):
        # A label, such as "Note:", in a cell of its own.
        return True
    return (
        len(filled_cells) == 1
        and column_count > 2
        and not _IDENTIFIER.fullmatch(filled_cells[0])
        # A title such as "2019 Kenworth T909" is stock, even with nothing beside it.
        and not re.match(r"(19|20)\d\d [A-Za-z]+ \S*\d", filled_cells[0])
    )


def _is_total(filled_cells: list[str], names: list[str]) -> bool:
    return len(filled_cells) < len(names) and bool(_TOTAL_LABEL.fullmatch(filled_cells[0][:80]))


def _is_repeated_header(filled_cells: list[str], names: list[str]) -> bool:
    return all(cell in names for cell in filled_cells)
