"""Decides what each row would do. The preview stores these plans, and the commit saves them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from typing import Any

from django.db.models import QuerySet
from rest_framework.exceptions import APIException

from haulyard.listings.changes import ListingChange, ListingChangeBuilder
from haulyard.listings.choices import ListingStatus
from haulyard.listings.location_changes import LOCATION_FIELDS
from haulyard.listings.models import OPEN_STATUSES, Listing
from haulyard.media.limits import MAX_PHOTO_COUNT
from haulyard.stock_imports.descriptions import (
    FieldChange,
    RowError,
    describe_cell_error,
    describe_changes,
    describe_price,
    describe_rule_errors,
)
from haulyard.stock_imports.matching import RowMatch, RowMatcher
from haulyard.stock_imports.models import ImportedPhoto, RowAction, StockImport, StockImportRow
from haulyard.stock_imports.parsing.cells import Row
from haulyard.stock_imports.parsing.rows import RowParser
from haulyard.stock_imports.questions import Option, Question, Questionnaire
from haulyard.stock_imports.reading.mapping import map_columns
from haulyard.stock_imports.reading.tables import Table
from haulyard.stock_imports.reading.vocabulary import NO, NOT_FOR_SALE, SOLD, YES
from haulyard.stock_imports.selectors import get_dealer
from haulyard.stock_imports.validation import ValueValidator

# The rows that are held in memory, and that one transaction of a commit locks and saves.
BATCH_SIZE = 500

_PAST_STOCK_SHEET_NAME = re.compile(r"\b(sold|old|archived?|history|wanted|copy)\b", re.IGNORECASE)
_SHIFTED_ROW_ERROR = RowError(
    column="",
    value="",
    message="This row has more values than there are columns. Put quotation marks around any"
    " value that contains a comma.",
)
_UNNAMED_ROW_ERROR = RowError(
    column="", value="", message="This row is new stock, but it has no make, model or part name."
)


@dataclass
class RowPlan:
    report: StockImportRow
    fingerprint: str = ""
    # None when the row is invalid or skipped.
    change: ListingChange | None = None
    is_sold: bool = False
    photo_urls: list[str] = field(default_factory=list)


class ImportPlanner:
    def __init__(self, stock_import: StockImport) -> None:
        self.stock_import = stock_import
        self.questionnaire = Questionnaire(stock_import.answers)
        self.table = _select_sheets(Table.from_json(stock_import.table.content), self.questionnaire)
        self.columns = map_columns(
            self.table, corrections=stock_import.corrections, questionnaire=self.questionnaire
        )
        self._parser = RowParser(get_dealer(stock_import.seller), self.columns, self.questionnaire)
        self._matcher = RowMatcher(stock_import.seller)
        self._matches = [
            self._matcher.match_row(self._parser.build_row(source)) for source in self.table.rows
        ]
        self._validator = ValueValidator()
        self._change_builder = ListingChangeBuilder(stock_import.seller)

    def plan_rows(self, positions: Sequence[int], listings: QuerySet[Listing]) -> list[RowPlan]:
        """`listings` is the seller's queryset to read from, which a commit makes a locking one."""
        matched_ids = set(filter(None, (self._matches[index].listing_id for index in positions)))
        listings_by_id = {item.id: item for item in listings.filter(id__in=matched_ids)}
        known_photos = set(
            ImportedPhoto.objects.filter(listing_id__in=matched_ids).values_list(
                "listing_id", "url"
            )
        )
        plans = []
        for position in positions:
            match = self._matches[position]
            row = self._parser.build_row(self.table.rows[position])
            row.listing = listings_by_id.get(match.listing_id) if match.listing_id else None
            plan = RowPlan(self._build_report(position, row, match), match.fingerprint)
            self._plan_row(plan, row, match)
            if plan.change and not plan.change.is_new:
                photos = {(plan.change.listing.id, url) for url in plan.photo_urls}
                _add_photo_change(plan, new_photo_count=len(photos - known_photos))
            plans.append(plan)
        return plans

    def build_missing_reports(self) -> list[StockImportRow]:
        """Report the stock that the file does not mention, except what a buyer has paid for."""
        missing_listings = self.stock_import.seller.listings.filter(
            id__in=self._matcher.list_unmatched_ids(self._matches), deposit_paid=False
        ).order_by("stock_number", "id")
        return [
            StockImportRow(
                stock_import=self.stock_import,
                position=position,
                action=RowAction.MISSING,
                listing_id=listing.id,
                identifier=listing.stock_number or listing.part_number,
                title=listing.title,
                note=describe_price(listing),
            )
            for position, listing in enumerate(
                missing_listings.iterator(BATCH_SIZE), start=len(self.table.rows)
            )
        ]

    def _build_report(self, position: int, row: Row, match: RowMatch) -> StockImportRow:
        return StockImportRow(
            stock_import=self.stock_import,
            position=position,
            sheet=row.source.sheet_name[:100],
            row=row.source.number,
            action=RowAction.INVALID,
            listing_id=match.listing_id,
            identifier=match.identifier[:60],
            title=row.listing.title if row.listing else "",
        )

    def _plan_row(self, plan: RowPlan, row: Row, match: RowMatch) -> None:
        report = plan.report
        if row.source.is_shifted:
            report.errors = [_SHIFTED_ROW_ERROR]
            return
        cell_errors = self._parser.read_values(row)
        report.title = report.title or _build_title(row)
        if match.error:
            other_errors = [error for error in cell_errors if error.cell != match.error.cell]
            report.errors = [describe_cell_error(error) for error in [match.error, *other_errors]]
        elif row.sale_status == SOLD and row.get_value("status") == ListingStatus.ACTIVE:
            plan.is_sold = True
            report.action = RowAction.UPDATED
            report.changes = [FieldChange(label="Status", before="Active", after="Sold")]
        elif reason := _find_skip_reason(row):
            report.action, report.note = RowAction.SKIPPED, reason
        elif cell_errors:
            report.errors = [describe_cell_error(error) for error in cell_errors]
        elif row.listing is None and not (row.get_value("make") or row.get_value("model")):
            report.errors = [_UNNAMED_ROW_ERROR]
        else:
            try:
                _set_change(plan, row, self._build_change(row))
            except APIException as error:
                report.errors = describe_rule_errors(row, error)

    def _build_change(self, row: Row) -> ListingChange:
        """Apply the editor's own field rules and listing rules to the row's values."""
        values: dict[str, Any] = row.values
        if row.specs:
            merged_specs = row.get_value("specs", {}) | row.specs
            values["specs"] = {name: text for name, text in merged_specs.items() if text}
        if row.listing is None:
            return self._change_builder.build_creation(self._validator.validate_values(values))
        # A location is set only when it differs, and replaces the old one as a whole.
        new_values = {
            name: value
            for name, value in values.items()
            if name in LOCATION_FIELDS or getattr(row.listing, name) != value
        }
        if not new_values:
            return ListingChange(row.listing, is_new=False, changed_fields=frozenset())
        return self._change_builder.build_update(
            row.listing, self._validator.validate_values(new_values)
        )


def _select_sheets(table: Table, questionnaire: Questionnaire) -> Table:
    sheet_names = dict.fromkeys(row.sheet_name for row in table.rows)
    if len(sheet_names) == 1:
        return table
    selected_names = {
        name
        for name in sheet_names
        if questionnaire.ask(
            Question(
                key=f"sheet:{name.casefold()}",
                prompt=f"Import the sheet “{name}”?",
                options=(Option(YES, "Import it"), Option(NO, "Leave it out")),
                default=NO if _PAST_STOCK_SHEET_NAME.search(name) else YES,
            )
        )
        == YES
    }
    return replace(table, rows=[row for row in table.rows if row.sheet_name in selected_names])


def _build_title(row: Row) -> str:
    words = (row.values.get(name) for name in ("year", "make", "model", "variant"))
    return " ".join(str(word) for word in words if word)[:250]


def _find_skip_reason(row: Row) -> str:
    if row.listing and row.listing.status == ListingStatus.SOLD:
        return "Already marked sold. Relist it from My listings to sell it again."
    if row.listing and row.listing.status not in OPEN_STATUSES:
        return "This listing has been removed."
    if row.sale_status not in {SOLD, NOT_FOR_SALE}:
        return ""
    status = "Sold" if row.sale_status == SOLD else "Not for sale"
    cell = row.sale_status_cell
    cause = f"{cell.header} is {cell.quoted_text}" if cell else f"it’s below “{row.source.heading}”"
    return f"{status} in your file: {cause}."


def _set_change(plan: RowPlan, row: Row, change: ListingChange) -> None:
    plan.change, plan.photo_urls = change, row.photo_urls[:MAX_PHOTO_COUNT]
    report, listing = plan.report, change.listing
    report.title, report.is_draft = listing.title, listing.status == ListingStatus.DRAFT
    if row.listing is None:
        report.action = RowAction.CREATED
        report.note = " · ".join(filter(None, [describe_price(listing), listing.locality]))
    elif change.changed_fields:
        report.action, report.changes = RowAction.UPDATED, describe_changes(row.listing, change)
    else:
        report.action = RowAction.UNCHANGED


def _add_photo_change(plan: RowPlan, *, new_photo_count: int) -> None:
    if new_photo_count:
        plan.report.action = RowAction.UPDATED
        plan.report.changes.append(
            FieldChange(label="Photos", before="", after=f"{new_photo_count} to fetch")
        )
