"""Builds the locality table from GeoNames records, correcting their known faults."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace

from haulyard.core.text import build_lookup_key
from haulyard.locations.geometry import calculate_distance_km
from haulyard.locations.geonames import PostalRecord, Town
from haulyard.locations.table import LocalityRow

# Two rows with one name and region are the same town when they are this close.
SAME_TOWN_DISTANCE_KM = 30
# A town farther than this from every locality of a postcode is not in that postcode.
MAX_POSTCODE_GAP_KM = 50
# Australia's postal file has every suburb, so only large areas (Gold Coast) are worth adding.
MIN_ADDED_TOWN_POPULATION = {"AU": 50_000, "NZ": 0}

# Model-entered replacements for records that no rule can repair.
_REPLACEMENT_RECORDS = [
    PostalRecord("NZ", "0810", "Kumeu", "Auckland", -36.7667, 174.5667, is_estimated=False),
    PostalRecord("NZ", "6011", "Wellington", "Wellington", -41.2866, 174.7756, is_estimated=False),
    PostalRecord("NZ", "7844", "Haast", "West Coast", -43.881, 169.042, is_estimated=False),
    PostalRecord(
        "NZ", "8942", "Waitangi", "Chatham Islands", -43.9535, -176.5597, is_estimated=False
    ),
]
_MAIL_CENTRE_SUFFIX_PATTERN = re.compile(
    r" (BC|DC|MC|MSC|PO|LPO|GPO Boxes|Mail Centre|Delivery Centre|Roadside Delivery)$",
    re.IGNORECASE,
)
_COMPASS_SUFFIX_PATTERN = re.compile(r" (North|South|East|West|City|Central)$")
_POST_OFFICE_BOX_PATTERNS = {
    "AU": re.compile(r"(02|09|1\d|5[89]|6[89]|7[89]|[89]\d)\d\d"),
    "NZ": re.compile(r"\d\d[456]\d"),
}

_Place = LocalityRow | PostalRecord | Town


def build_locality_rows(records: list[PostalRecord], towns: list[Town]) -> list[LocalityRow]:
    countries = {record.country for record in records}
    towns = [town for town in towns if town.country in countries]
    towns_by_name: dict[tuple[str, str], list[Town]] = defaultdict(list)
    for town in towns:
        towns_by_name[_get_name_key(town)].append(town)

    records = _fill_missing_regions(_apply_replacements(records))
    surveyed_records: dict[tuple[str, str], list[PostalRecord]] = defaultdict(list)
    for record in records:
        if not record.is_estimated:
            surveyed_records[record.country, record.postcode].append(record)

    rows = [
        _build_row(record, towns_by_name, surveyed_records[record.country, record.postcode])
        for record in records
    ]
    added_rows = _build_missing_town_rows(towns, rows)
    # An added New Zealand town names its postcode better than the postal file's one suburb does.
    _mark_main_rows(rows + [row for row in added_rows if row.country == "NZ"])
    rows = sorted(rows + added_rows, key=lambda row: (row.country, row.postcode, row.name))
    _mark_suggested_rows(rows)
    return rows


def _apply_replacements(records: list[PostalRecord]) -> list[PostalRecord]:
    replacements = {(record.country, record.postcode): record for record in _REPLACEMENT_RECORDS}
    corrected = (replacements.get((record.country, record.postcode), record) for record in records)
    return list({(item.country, item.postcode, item.name): item for item in corrected}.values())


def _fill_missing_regions(records: list[PostalRecord]) -> list[PostalRecord]:
    """Take the region of the numerically closest postcode: the coordinates are estimates too."""

    def find_neighbouring_region(record: PostalRecord) -> str:
        neighbours = (item for item in records if item.region and item.country == record.country)
        return min(
            neighbours, key=lambda item: abs(int(item.postcode) - int(record.postcode))
        ).region

    return [
        record if record.region else replace(record, region=find_neighbouring_region(record))
        for record in records
    ]


def _build_row(
    record: PostalRecord,
    towns_by_name: dict[tuple[str, str], list[Town]],
    surveyed_neighbours: list[PostalRecord],
) -> LocalityRow:
    name = _correct_capitals(record.name)
    towns = towns_by_name.get(_get_name_key(record), [])
    # "Dubbo DC" and "Dubbo East" are in Dubbo.
    parent_key = build_lookup_key(
        _COMPASS_SUFFIX_PATTERN.sub("", _MAIL_CENTRE_SUFFIX_PATTERN.sub("", name))
    )
    namesakes = towns or towns_by_name.get((record.region, parent_key), [])
    position = _choose_position(record, namesakes, surveyed_neighbours)
    row = LocalityRow(
        record.country, record.postcode, name, record.region, position.lat, position.lng
    )
    row.population = max((town.population for town in towns if _is_same_town(town, row)), default=0)
    return row


def _choose_position(
    record: PostalRecord, namesakes: list[Town], surveyed_neighbours: list[PostalRecord]
) -> _Place:
    """Replaces an estimate with the position of the town of that name and region."""
    if not record.is_estimated:
        return record
    if surveyed_neighbours:
        # A state has several places called The Gap, so the town must be in the postcode's area.
        area = [record, *surveyed_neighbours]
        namesakes = [
            town
            for town in namesakes
            if any(_calculate_gap_km(town, place) <= MAX_POSTCODE_GAP_KM for place in area)
        ]
    return min(namesakes, key=lambda town: _calculate_gap_km(town, record), default=record)


def _correct_capitals(name: str) -> str:
    name = name.title() if name.isupper() else name
    name = re.sub(r" (Bc|Dc|Mc|Msc|Po|Lpo)$", lambda match: match[0].upper(), name)
    return re.sub(r"\bMc([a-z])", lambda match: f"Mc{match[1].upper()}", name)


def _build_missing_town_rows(towns: list[Town], rows: list[LocalityRow]) -> list[LocalityRow]:
    """Lists each town under the postcode of the nearest street-delivery row."""
    street_rows_by_region: dict[str, list[LocalityRow]] = defaultdict(list)
    for row in rows:
        if not _is_mail_centre(row) and not _is_post_office_box(row):
            street_rows_by_region[row.region].append(row)
    rows_by_name = _group_by_name(rows)

    added_rows = []
    for town in towns:
        candidates = street_rows_by_region[town.region]
        if not candidates or town.population < MIN_ADDED_TOWN_POPULATION[town.country]:
            continue
        nearest_row = min(candidates, key=lambda row: _calculate_gap_km(town, row))
        listed_postcodes = {row.postcode for row in rows_by_name[_get_name_key(town)]}
        # Australia's own row for a town already has the right postcode.
        if nearest_row.postcode in listed_postcodes or (listed_postcodes and town.country == "AU"):
            continue
        row = LocalityRow(postcode=nearest_row.postcode, **vars(town))
        added_rows.append(row)
        rows_by_name[_get_name_key(town)].append(row)
    return added_rows


def _mark_main_rows(rows: list[LocalityRow]) -> None:
    rows_by_postcode: dict[tuple[str, str], list[LocalityRow]] = defaultdict(list)
    for row in rows:
        rows_by_postcode[row.country, row.postcode].append(row)
    for group in rows_by_postcode.values():
        max(group, key=lambda row: _rank_within_postcode(row, group)).is_main = True


def _rank_within_postcode(
    row: LocalityRow, group: list[LocalityRow]
) -> tuple[bool, bool, int, float]:
    """Prefers the town that others are named after (Dubbo East), the largest, the most central."""
    namesake_count = sum(f" {row.name} " in f" {other.name} " for other in group)
    total_gap_km = sum(_calculate_gap_km(row, other) for other in group)
    is_parent_town = namesake_count > 2 and row.population > 0
    return not _is_mail_centre(row), is_parent_town, row.population, -total_gap_km


def _mark_suggested_rows(rows: list[LocalityRow]) -> None:
    """Suggests each town once, with its lowest street-delivery postcode."""
    for group in _group_by_name(rows).values():
        suggested_rows: list[LocalityRow] = []
        for row in sorted(group, key=lambda row: (_is_post_office_box(row), row.postcode)):
            is_repeat = any(_is_same_town(row, other) for other in suggested_rows)
            row.is_suggested = not is_repeat and not _is_mail_centre(row)
            if row.is_suggested:
                suggested_rows.append(row)


def _group_by_name(rows: Iterable[LocalityRow]) -> dict[tuple[str, str], list[LocalityRow]]:
    rows_by_name: dict[tuple[str, str], list[LocalityRow]] = defaultdict(list)
    for row in rows:
        rows_by_name[_get_name_key(row)].append(row)
    return rows_by_name


def _get_name_key(place: _Place) -> tuple[str, str]:
    return place.region, build_lookup_key(place.name)


def _is_mail_centre(row: LocalityRow) -> bool:
    return bool(_MAIL_CENTRE_SUFFIX_PATTERN.search(row.name))


def _is_post_office_box(row: LocalityRow) -> bool:
    return bool(_POST_OFFICE_BOX_PATTERNS[row.country].fullmatch(row.postcode))


def _is_same_town(first: _Place, second: _Place) -> bool:
    return _calculate_gap_km(first, second) <= SAME_TOWN_DISTANCE_KM


def _calculate_gap_km(first: _Place, second: _Place) -> float:
    return calculate_distance_km(first.lat, first.lng, second.lat, second.lng)
