import re
import unicodedata

from haulyard.core.text import build_lookup_key, collapse_whitespace
from haulyard.stock_imports.parsing.cells import Cell, InvalidCellError, Row
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import clean_text, fold_text

IDENTIFIER_FIELDS = (ImportField.STOCK_NUMBER, ImportField.VIN, ImportField.PART_NUMBER)

_SCIENTIFIC_NOTATION = re.compile(r"(\d)(?:[.,](\d+))?e\+(\d{1,3})", re.IGNORECASE)
# A whole number that a spreadsheet has formatted: "1042.0", "1,042", "'0012".
_FORMATTED_INTEGER = re.compile(r"'?(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:[.,]00?)?")
# Kept as written, because "26.001" may be the first stock of 2026, but matched without separators.
_GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}([. ]\d{3})+")


def parse_identifier(cell: Cell) -> str:
    text = collapse_whitespace(unicodedata.normalize("NFKC", cell.text))
    if match := _SCIENTIFIC_NOTATION.fullmatch(text):
        digits = match[1] + (match[2] or "")
        if len(digits) == int(match[3]) + 1:
            return digits
        raise InvalidCellError(
            cell,
            "was shortened by a spreadsheet and has lost digits. Format the column as text and"
            " enter it again.",
        )
    match = _FORMATTED_INTEGER.fullmatch(text)
    return match[1].replace(",", "") if match else text


def build_identifier_key(field: ImportField, identifier: str) -> str:
    """Ignore letter case, and the leading zeros that a spreadsheet drops.

    Separators tell stock numbers apart ("1-12", "11-2"), but not VINs or part numbers.
    """
    key = collapse_whitespace(fold_text(clean_text(identifier)))
    if field != ImportField.STOCK_NUMBER or _GROUPED_INTEGER.fullmatch(key):
        key = build_lookup_key(key) or key
    return key.lstrip("0") or key


def read_identifiers(row: Row) -> None:
    for field in IDENTIFIER_FIELDS:
        cell = row.cells.get(field)
        # A blank cell does not clear an identifier, which a later file may match on.
        if cell and cell.text:
            identifier = parse_identifier(cell)
            current_key = build_identifier_key(field, getattr(row.listing, field.value, ""))
            if current_key not in {
                build_identifier_key(field, identifier),
                build_identifier_key(field, cell.text),
            }:
                row.values[field.value] = identifier
