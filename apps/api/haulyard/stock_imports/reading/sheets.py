"""Reads the bytes of a CSV or XLSX file as sheets of text cells."""

import csv
import datetime
import io
import math
import re
import zipfile
import zlib
from dataclasses import dataclass
from itertools import islice

import charset_normalizer
from python_calamine import CalamineError, CalamineWorkbook, CellError, SheetVisibleEnum

from haulyard.media.limits import BYTES_PER_MEGABYTE
from haulyard.stock_imports.limits import (
    MAX_CELL_COUNT,
    MAX_FILE_BYTES,
    MAX_LINE_COUNT,
    MAX_UNPACKED_BYTES,
)
from haulyard.stock_imports.reading.errors import TooManyRowsError, UnreadableFileError
from haulyard.stock_imports.reading.header_row import HEADER_SEARCH_ROW_COUNT, count_fields
from haulyard.stock_imports.reading.text import decode_cell

# What Excel, Numbers, Google Sheets and Windows dealer systems write in Australia and NZ.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"

_ZIP_SIGNATURE = b"PK\x03\x04"
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_OTHER_SIGNATURES = (b"%PDF", b"\xff\xd8\xff", b"\x89PNG", b"<", b"{")
# The reference of a worksheet cell that has content. A cell that is only styled closes itself.
_FILLED_CELL_REFERENCE = re.compile(rb'<(?:\w+:)?c\s[^>]*?\br=["\']([A-Z]+)(\d+)["\'][^>/]*>')


@dataclass(frozen=True)
class Sheet:
    # Empty for a CSV file.
    name: str
    # Blank rows are included, so index + 1 is the row number that a spreadsheet shows.
    rows: list[list[str]]


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise UnreadableFileError(
            "file_too_large",
            f"This file is over {MAX_FILE_BYTES // BYTES_PER_MEGABYTE} MB. Remove any pictures from"
            " it, or split it and import each part.",
        )


def read_sheets(content: bytes) -> list[Sheet]:
    if content.startswith(_ZIP_SIGNATURE):
        return _read_workbook(content)
    if content.startswith(_OLE_SIGNATURE):
        raise UnreadableFileError(
            "unsupported_format",
            "This is an older Excel file (.xls) or has a password. Save it as XLSX or CSV without"
            " a password.",
        )
    return [Sheet(name="", rows=_read_csv(content))]


def _build_unsupported_format_error() -> UnreadableFileError:
    return UnreadableFileError(
        "unsupported_format",
        "This isn’t a CSV or XLSX file, or it’s damaged. Open it in your spreadsheet program and"
        " save it as XLSX.",
    )


def _read_csv(content: bytes) -> list[list[str]]:
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    # best() can prefer cp1252 for a short UTF-8 file, which garbles its symbols.
    decoded = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if decoded is None or content.startswith(_OTHER_SIGNATURES):
        raise _build_unsupported_format_error()
    text = str(decoded)
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    rows = _split_rows(text, delimiter, row_limit=MAX_LINE_COUNT + 1)
    if len(rows) > MAX_LINE_COUNT:
        raise TooManyRowsError
    _check_quotes_are_closed(rows, delimiter)
    return rows


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Rank `delimiter` by the column names that it reveals, then by the cells that it splits."""
    rows = _split_rows(text[:50_000], delimiter, row_limit=HEADER_SEARCH_ROW_COUNT)
    return max(map(count_fields, rows), default=0), sum(map(len, rows))


def _split_rows(text: str, delimiter: str, *, row_limit: int) -> list[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    rows: list[list[str]] = []
    try:
        for row in islice(reader, row_limit):
            rows.append([decode_cell(cell) for cell in row])
    except csv.Error as error:
        # The only error of a non-strict reader is a cell longer than csv.field_size_limit().
        raise _build_open_quote_error(row_number=len(rows) + 1) from error
    return rows


def _check_quotes_are_closed(rows: list[list[str]], delimiter: str) -> None:
    """Refuse a cell that has swallowed the rows below it, which would otherwise go missing."""
    widths = sorted(len(row) for row in rows)
    if not widths or widths[-1] < 3:
        return
    delimiter_count = widths[len(widths) * 3 // 4] - 1
    # Prose puts a space after a comma, and a row of cells does not.
    bare_delimiter = re.compile(re.escape(delimiter) + r"(?! )")
    for row_number, row in enumerate(rows, start=1):
        for cell in row:
            if "\n" in cell and any(
                len(bare_delimiter.findall(line)) == delimiter_count >= 2 and "://" not in line[:8]
                for line in cell.split("\n")[1:]
            ):
                raise _build_open_quote_error(row_number)


def _build_open_quote_error(row_number: int) -> UnreadableFileError:
    return UnreadableFileError(
        "unclosed_quote",
        f'Row {row_number} has a quotation mark (") that is never closed, so the rows below it'
        " can’t be read. Remove or close it.",
    )


def _read_workbook(content: bytes) -> list[Sheet]:
    try:
        _check_workbook_size(content)
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        return [
            _read_worksheet(workbook, metadata.name)
            for metadata in workbook.sheets_metadata
            if metadata.visible == SheetVisibleEnum.Visible
        ]
    # zipfile raises RuntimeError for an encrypted member or an unknown compression method.
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, CalamineError) as error:
        raise _build_unsupported_format_error() from error


def _check_workbook_size(content: bytes) -> None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if "xl/workbook.xml" not in archive.namelist():
            raise _build_unsupported_format_error()
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise UnreadableFileError(
                "workbook_too_large",
                f"This workbook unpacks to over {MAX_UNPACKED_BYTES // BYTES_PER_MEGABYTE} MB."
                " Save the stock sheet on its own as CSV.",
            )
        # Reading a member also fails its checksum if it is larger than its declared size.
        cell_count = sum(_count_used_cells(archive.read(member)) for member in archive.infolist())
    if cell_count > MAX_CELL_COUNT:
        raise UnreadableFileError(
            "workbook_too_large",
            "This workbook has values far below or to the right of the stock list. Copy the list"
            " into a new workbook.",
        )


def _count_used_cells(xml: bytes) -> int:
    """Return the area from A1 to the last filled row and column of a worksheet's XML."""
    last_row_number = 0
    column_names = set()
    for match in _FILLED_CELL_REFERENCE.finditer(xml):
        column_names.add(match[1])
        last_row_number = max(last_row_number, int(match[2]))
    return last_row_number * max(map(_parse_column_name, column_names), default=0)


def _parse_column_name(column_name: bytes) -> int:
    column_number = 0
    for letter in column_name:
        column_number = column_number * 26 + letter - ord("A") + 1
    return column_number


def _read_worksheet(workbook: CalamineWorkbook, name: str) -> Sheet:
    worksheet = workbook.get_sheet_by_name(name, load_merged_cells=True)
    values = worksheet.to_python(skip_empty_area=False, preserve_errors=True)
    rows = [[_format_value(value) for value in row] for row in values]
    # A cell merged down several rows, such as one make beside its trucks, applies to each.
    for (first_index, column_index), (last_index, _) in worksheet.merged_cell_ranges:
        for row in rows[first_index + 1 : last_index + 1]:
            if column_index < len(row):
                row[column_index] = rows[first_index][column_index]
    return Sheet(name=name, rows=rows)


def _format_value(value: object) -> str:
    if isinstance(value, str):
        return decode_cell(value)
    if isinstance(value, float):
        # Excel keeps 15 significant digits; any beyond them are binary rounding noise.
        return f"{value:.15g}"
    if isinstance(value, datetime.date):
        return f"{value:%Y-%m-%d}"
    if isinstance(value, CellError):
        return value.value
    return str(value)
