"""Groups every match of a search into map pins."""

import math
from collections import defaultdict
from dataclasses import dataclass

from haulyard.accounts.models import User
from haulyard.listings.models import Listing
from haulyard.search.counting import count_groups
from haulyard.search.filtersets import Listings
from haulyard.search.matching import filter_listings
from haulyard.search.parameters import BOX_FIELDS, SearchFilters

# Between this many cells and half as many span the map's longer side.
MAX_CELLS_PER_SIDE = 12
# About 10 metres.
MIN_CELL_DEGREES = 2**-13
# Longitudes are measured east from here, in the Atlantic, so that New Zealand and the Chatham
# Islands are neighbours.
SEAM_LNG = -30

# Latitude, longitude and the number of listings at exactly that point.
_Position = tuple[float, float, int]


@dataclass(frozen=True)
class Bounds:
    south: float
    west: float
    north: float
    east: float


@dataclass(frozen=True)
class Pin:
    lat: float
    lng: float
    count: int
    bounds: Bounds
    is_one_position: bool
    listing: Listing | None


@dataclass(frozen=True)
class PinMap:
    count: int
    bounds: Bounds | None
    pins: list[Pin]


def get_pin_map(filters: SearchFilters, *, viewer: User | None = None) -> PinMap:
    # A dealer's stock shares one position, so there are far fewer positions than listings.
    positions: list[_Position] = [
        (lat, lng, count)
        for (lat, lng), count in count_groups(["lat", "lng"], filters, viewer=viewer).items()
    ]
    if not positions:
        return PinMap(0, None, [])

    bounds = _calculate_bounds(positions)
    viewport = Bounds(*(filters[name] for name in BOX_FIELDS)) if "south" in filters else bounds
    cell_degrees = _choose_cell_degrees(viewport)
    cells: dict[tuple[float, float], list[_Position]] = defaultdict(list)
    for position in positions:
        cells[position[0] // cell_degrees, position[1] // cell_degrees].append(position)

    lone_positions = [cell[0] for cell in cells.values() if len(cell) == 1 and cell[0][2] == 1]
    lone_listings = _read_listings_at(filter_listings(filters, viewer=viewer), lone_positions)
    pins = [_build_pin(cell, lone_listings.get(cell[0][:2])) for _, cell in sorted(cells.items())]
    return PinMap(sum(pin.count for pin in pins), bounds, pins)


def _choose_cell_degrees(viewport: Bounds) -> float:
    """A power of two, so that clusters stay put while the map pans."""
    width = viewport.east - viewport.west + (360 if viewport.west > viewport.east else 0)
    span = max(viewport.north - viewport.south, width)
    return float(2 ** math.ceil(math.log2(max(span / MAX_CELLS_PER_SIDE, MIN_CELL_DEGREES))))


def _calculate_bounds(positions: list[_Position]) -> Bounds:
    lats, lngs, _ = zip(*positions, strict=True)
    return Bounds(
        min(lats), min(lngs, key=_measure_from_seam), max(lats), max(lngs, key=_measure_from_seam)
    )


def _measure_from_seam(lng: float) -> float:
    return (lng - SEAM_LNG) % 360


def _build_pin(cell: list[_Position], listing: Listing | None) -> Pin:
    lats, lngs, counts = zip(*cell, strict=True)
    # The pin sits on the cell's largest yard: an average of coastal towns can be at sea.
    lat, lng, _ = cell[counts.index(max(counts))]
    bounds = Bounds(min(lats), min(lngs), max(lats), max(lngs))
    return Pin(lat, lng, sum(counts), bounds, is_one_position=len(cell) == 1, listing=listing)


def _read_listings_at(
    listings: Listings, positions: list[_Position]
) -> dict[tuple[float | None, float | None], Listing]:
    if not positions:
        return {}
    lats, lngs, _ = zip(*positions, strict=True)
    points = set(zip(lats, lngs, strict=True))
    rows = listings.filter(lat__in=lats, lng__in=lngs).only("lat", "lng", "price", "currency")
    return {(row.lat, row.lng): row for row in rows if (row.lat, row.lng) in points}
