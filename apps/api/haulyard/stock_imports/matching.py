"""Pairs each row of a file with the dealer's listing that it describes."""

import hashlib
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from haulyard.accounts.models import User
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import OPEN_STATUSES
from haulyard.stock_imports.parsing.cells import Cell, InvalidCellError, Row
from haulyard.stock_imports.parsing.identifiers import (
    IDENTIFIER_FIELDS,
    build_identifier_key,
    parse_identifier,
)
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import split_words

# The price is left out, so that a row without an identifier can still be repriced.
FINGERPRINT_FIELDS = (
    ImportField.TITLE,
    ImportField.MAKE,
    ImportField.MODEL,
    ImportField.VARIANT,
    ImportField.PART_NAME,
    ImportField.YEAR,
    ImportField.ODOMETER_KM,
    ImportField.DESCRIPTION,
)


class KnownListing(NamedTuple):
    id: UUID
    status: str
    stock_number: str
    vin: str
    part_number: str
    fingerprint: str | None


@dataclass(slots=True)
class RowMatch:
    identifier: str = ""
    listing_id: UUID | None = None
    # Set for a row without an identifier.
    fingerprint: str = ""
    error: InvalidCellError | None = None


class RowMatcher:
    """Matches the rows of one file in order. It sees only `seller`'s listings."""

    def __init__(self, seller: User) -> None:
        # A listing that staff removed still matches, so that the next file cannot bring it back.
        listings = seller.listings.filter(~Q(status=ListingStatus.REMOVED) | ~Q(removal_reason=""))
        known_listings = map(
            KnownListing._make,
            listings.order_by("created_at").values_list(
                "id", "status", "stock_number", "vin", "part_number", "row_fingerprint__value"
            ),
        )
        # A later entry replaces an earlier one, so open listings win over closed ones.
        self._listings = sorted(known_listings, key=lambda item: item.status in OPEN_STATUSES)
        self._by_id = {str(listing.id): listing for listing in self._listings}
        self._by_fingerprint = {listing.fingerprint: listing for listing in self._listings}
        self._by_key = {
            (field, build_identifier_key(field, identifier)): listing
            for listing in self._listings
            for field in IDENTIFIER_FIELDS
            if (identifier := getattr(listing, field.value))
        }
        self._open_by_stock_number = {
            listing.stock_number: listing
            for listing in self._listings
            if listing.status in OPEN_STATUSES
        }
        self._first_rows: dict[object, str] = {}
        self._fingerprint_counts: Counter[str] = Counter()

    def match_row(self, row: Row) -> RowMatch:
        match = RowMatch()
        try:
            self._fill_match(match, row)
        except InvalidCellError as error:
            match.error = error
        return match

    def list_unmatched_ids(self, matches: Iterable[RowMatch]) -> list[UUID]:
        """Return the open listings that no row, valid or not, refers to."""
        matched_ids = {match.listing_id for match in matches}
        return [
            listing.id
            for listing in self._listings
            if listing.status in OPEN_STATUSES and listing.id not in matched_ids
        ]

    def _fill_match(self, match: RowMatch, row: Row) -> None:
        cells = [row.cells[field] for field in IDENTIFIER_FIELDS if row.get_text(field)]
        listing = self._by_id.get(row.get_text(ImportField.LISTING_ID).lower())
        if listing:
            match.listing_id = listing.id
            self._claim(row, listing.id, row.cells[ImportField.LISTING_ID])
        if not cells:
            if listing is None:
                match.fingerprint = self._build_fingerprint(row)
                listing = self._by_fingerprint.get(match.fingerprint)
                match.listing_id = listing.id if listing else None
            return

        # The report shows the cell as written if parsing it fails.
        match.identifier = cells[0].text
        match.identifier = parse_identifier(cells[0])
        if listing is None and (listing := self._find_listing(cells)):
            match.listing_id = listing.id
            self._claim(row, listing.id, cells[0])
        self._check_identifier_is_free(row, cells[0], listing)

    def _find_listing(self, cells: list[Cell]) -> KnownListing | None:
        for index, cell in enumerate(cells):
            identifier = parse_identifier(cell)
            listing = self._by_key.get((cell.field, build_identifier_key(cell.field, identifier)))
            if cell.field == ImportField.STOCK_NUMBER:
                listing = self._open_by_stock_number.get(identifier, listing)
            # A VIN or part number does not override a stock number that differs.
            if listing and not any(getattr(listing, other.field.value) for other in cells[:index]):
                return listing
        return None

    def _check_identifier_is_free(self, row: Row, cell: Cell, listing: KnownListing | None) -> None:
        identifier = parse_identifier(cell)
        if listing and getattr(listing, cell.field.value) in {identifier, cell.text}:
            return
        self._claim(row, (cell.field, build_identifier_key(cell.field, identifier)), cell)
        holder = self._open_by_stock_number.get(identifier)
        if cell.field == ImportField.STOCK_NUMBER and holder and holder != listing:
            raise InvalidCellError(cell, "is on another of your listings.")

    def _claim(self, row: Row, identity: object, cell: Cell) -> None:
        """Reserve `identity` for `row`, unless an earlier row has it."""
        if identity in self._first_rows:
            raise InvalidCellError(cell, f"is also on {self._first_rows[identity]}.")
        sheet_suffix = f" of “{row.source.sheet_name}”" if row.source.sheet_name else ""
        self._first_rows[identity] = f"row {row.source.number}{sheet_suffix}"

    def _build_fingerprint(self, row: Row) -> str:
        content = "|".join("".join(split_words(row.get_text(name))) for name in FINGERPRINT_FIELDS)
        digest = hashlib.sha256(content.encode()).hexdigest()
        # A yard can hold several identical new trailers.
        self._fingerprint_counts[digest] += 1
        return f"{digest}:{self._fingerprint_counts[digest]}"
