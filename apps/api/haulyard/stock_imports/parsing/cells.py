from dataclasses import dataclass, field
from typing import Any, NamedTuple

from haulyard.accounts.models import Dealer
from haulyard.listings.models import Listing
from haulyard.stock_imports.questions import Questionnaire
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.tables import TableRow

MAX_QUOTED_LENGTH = 40


class Cell(NamedTuple):
    header: str
    field: ImportField
    # Empty for a blank cell and for a placeholder such as "N/A".
    text: str

    @property
    def quoted_text(self) -> str:
        is_long = len(self.text) > MAX_QUOTED_LENGTH
        return f"“{self.text[:MAX_QUOTED_LENGTH]}{'…' if is_long else ''}”"


class InvalidCellError(Exception):
    """`problem` completes a sentence that starts with the column's name and the cell's text."""

    def __init__(self, cell: Cell, problem: str) -> None:
        super().__init__(f"{cell.header} {cell.quoted_text} {problem}")
        self.cell = cell


@dataclass
class Row:
    """A row being parsed. Each reader takes its cells and adds to `values` and `specs`."""

    source: TableRow
    dealer: Dealer
    questionnaire: Questionnaire
    # By base field. A field whose column the file lacks has no entry, and is left alone.
    cells: dict[ImportField, Cell]
    # The cells of the fields that several columns can fill.
    multi_cells: dict[ImportField, list[Cell]]
    # The dealer's listing that the row updates.
    listing: Listing | None = None

    values: dict[str, Any] = field(default_factory=dict)
    # An empty value removes the specification.
    specs: dict[str, str] = field(default_factory=dict)
    photo_urls: list[str] = field(default_factory=list)
    sale_status: str = ""
    # The cell that gave `sale_status`. None if a heading did.
    sale_status_cell: Cell | None = None

    def get_text(self, import_field: ImportField) -> str:
        cell = self.cells.get(import_field)
        return cell.text if cell else ""

    def get_value(self, name: str, default: Any = "") -> Any:
        """Return the value that the listing will have: the row's, else its current one."""
        if name in self.values:
            return self.values[name]
        return getattr(self.listing, name) if self.listing else default
