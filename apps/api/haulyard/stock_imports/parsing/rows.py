import re
from collections import defaultdict
from collections.abc import Callable

from haulyard.accounts.models import Dealer
from haulyard.stock_imports.parsing.attributes import (
    read_axle_configuration,
    read_condition,
    read_description,
    read_fits_makes,
    read_photo_urls,
    read_specifications,
    read_transmission,
)
from haulyard.stock_imports.parsing.body_types import read_body_type
from haulyard.stock_imports.parsing.cells import Cell, InvalidCellError, Row
from haulyard.stock_imports.parsing.dates import read_registration_expiry, read_year
from haulyard.stock_imports.parsing.identifiers import read_identifiers
from haulyard.stock_imports.parsing.locations import LocationReader
from haulyard.stock_imports.parsing.measurements import (
    read_hours,
    read_masses,
    read_odometer,
    read_power,
)
from haulyard.stock_imports.parsing.names import read_names
from haulyard.stock_imports.parsing.prices import read_price
from haulyard.stock_imports.parsing.sale_statuses import read_sale_status
from haulyard.stock_imports.questions import Questionnaire
from haulyard.stock_imports.reading.fields import MULTI_COLUMN_FIELDS, ImportField, get_base_field
from haulyard.stock_imports.reading.mapping import Column
from haulyard.stock_imports.reading.tables import TableRow
from haulyard.stock_imports.reading.text import is_placeholder

_SPREADSHEET_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|SPILL!|CALC!|##+)")


class RowParser:
    def __init__(self, dealer: Dealer, columns: list[Column], questionnaire: Questionnaire) -> None:
        self.dealer = dealer
        self.questionnaire = questionnaire
        mapped_columns = [column for column in columns if column.field != ImportField.IGNORED]
        self.multi_columns = [
            column for column in mapped_columns if column.field in MULTI_COLUMN_FIELDS
        ]
        self.single_columns = [
            (get_base_field(column.field), column)
            for column in sorted(mapped_columns, key=lambda column: -column.priority)
            if column.field not in MULTI_COLUMN_FIELDS
        ]
        # Later readers use what earlier ones found: the body type depends on the make.
        self.readers: list[Callable[[Row], None]] = [
            read_identifiers,
            read_sale_status,
            read_names,
            read_year,
            read_odometer,
            read_hours,
            read_body_type,
            read_condition,
            read_price,
            LocationReader(dealer).read_location,
            read_masses,
            read_power,
            read_axle_configuration,
            read_transmission,
            read_registration_expiry,
            read_fits_makes,
            read_description,
            read_specifications,
            read_photo_urls,
        ]

    def build_row(self, source: TableRow) -> Row:
        """Sort the cells by field. Of two columns for one field, the first with a value wins."""
        cells: dict[ImportField, Cell] = {}
        for base_field, column in self.single_columns:
            text = source.cells[column.index]
            if text is not None and not (base_field in cells and cells[base_field].text):
                cells[base_field] = _build_cell(column, text)
        multi_cells = defaultdict(list)
        for column in self.multi_columns:
            if (text := source.cells[column.index]) is not None:
                multi_cells[column.field].append(_build_cell(column, text))
        return Row(source, self.dealer, self.questionnaire, cells, multi_cells)

    def read_values(self, row: Row) -> list[InvalidCellError]:
        """Fill `row.values`, and return an error for each cell that cannot be read."""
        errors = [
            InvalidCellError(cell, "is a spreadsheet error. Fix its formula.")
            for cells in (row.cells.values(), *row.multi_cells.values())
            for cell in cells
            if _SPREADSHEET_ERROR.fullmatch(cell.text)
        ]
        if errors:
            return errors
        for read in self.readers:
            try:
                read(row)
            except InvalidCellError as error:
                errors.append(error)
        return errors


def _build_cell(column: Column, text: str) -> Cell:
    return Cell(column.header, column.field, "" if is_placeholder(text) else text)
