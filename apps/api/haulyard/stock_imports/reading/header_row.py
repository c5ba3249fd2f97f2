"""Finds the column names of a sheet among its title, group and unit rows."""

import re
from dataclasses import dataclass

from haulyard.core.text import build_lookup_key
from haulyard.stock_imports.reading.fields import ImportField, get_base_field
from haulyard.stock_imports.reading.headers import is_private_header, match_header
from haulyard.stock_imports.reading.text import is_placeholder

HEADER_SEARCH_ROW_COUNT = 50
MAX_HEADER_LENGTH = 100
# A single recognised name could be a word of a title.
MIN_FIELD_COUNT = 2

_UNIT_KEY = re.compile(
    r"(aud|nzd|usd|au|nz)?((inc|incl|ex|excl|plus)?gst)?"
    r"|kms?|mi|miles|kgs?|t|tonnes|hp|kw|hrs|hours|h|m|mm|ft|yyyy|years?|text|units?"
)
_NUMBER = re.compile(r"\$?\d[\d,. ]*")


@dataclass(frozen=True)
class HeaderRow:
    names: list[str]
    first_data_index: int
    fields: set[ImportField]


def count_fields(row: list[str]) -> int:
    return len(_list_fields(row))


def _list_fields(row: list[str]) -> set[ImportField]:
    """Return the base fields that the cells of `row` would name if it were the header."""
    matches = (match_header(cell) for cell in row if 0 < len(cell) <= MAX_HEADER_LENGTH)
    return {get_base_field(match.field) for match in matches if match}


def find_header_row(rows: list[list[str]]) -> HeaderRow | None:
    candidate_indexes = [
        index
        for index, row in enumerate(rows[:HEADER_SEARCH_ROW_COUNT])
        if _count_filled(row) >= 2 and not any(_NUMBER.fullmatch(cell) for cell in row)
    ]
    if not candidate_indexes:
        return None
    index = max(candidate_indexes, key=lambda candidate: count_fields(rows[candidate]))
    if count_fields(rows[index]) < MIN_FIELD_COUNT:
        # The names are unfamiliar, so the dealer will map the columns of the widest row of text.
        index = max(candidate_indexes, key=lambda candidate: _count_filled(rows[candidate]))

    names = rows[index]
    if index > 0 and _count_filled(rows[index - 1]) >= 2:
        names = _add_group_names(names, group_row=rows[index - 1])
    first_data_index = index + 1
    if first_data_index < len(rows) and _is_second_header_row(rows[first_data_index], names):
        names = _add_second_row(names, rows[first_data_index])
        first_data_index += 1
    return HeaderRow(
        names=[" ".join(name.split())[:MAX_HEADER_LENGTH] for name in names],
        first_data_index=first_data_index,
        fields=_list_fields(names),
    )


def _count_filled(row: list[str]) -> int:
    return sum(1 for cell in row if cell)


def _spread_group_names(group_row: list[str], width: int) -> list[str]:
    """Repeat each name over the blank cells to its right, which a merged cell spans."""
    group_names: list[str] = []
    for index in range(width):
        cell = group_row[index] if index < len(group_row) else ""
        group_names.append(cell or (group_names[-1] if group_names else ""))
    return group_names


def _add_group_names(names: list[str], *, group_row: list[str]) -> list[str]:
    """Complete names that depend on the group above them, such as "Cost" above "ex GST"."""
    completed_names = []
    group_names = _spread_group_names(group_row, len(names))
    for index, (group_name, name) in enumerate(zip(group_names, names, strict=True)):
        match = match_header(name)
        is_amount = match is not None and get_base_field(match.field) == ImportField.PRICE
        joined_name = f"{group_name} {name}"
        if not name:
            completed_names.append(group_row[index] if index < len(group_row) else "")
        elif (match is None or is_amount) and (
            is_private_header(group_name)
            or (match_header(group_name) and match_header(joined_name))
        ):
            completed_names.append(joined_name)
        else:
            completed_names.append(name)
    return completed_names


def _is_second_header_row(row: list[str], names: list[str]) -> bool:
    """Return whether `row` holds only units, or names repeated by a vertically merged cell."""
    return any(row) and all(
        is_placeholder(cell) or cell in names or _UNIT_KEY.fullmatch(build_lookup_key(cell))
        for cell in row
    )


def _add_second_row(names: list[str], second_row: list[str]) -> list[str]:
    completed_names = list(names)
    for index, (group_name, unit) in enumerate(
        zip(_spread_group_names(names, len(names)), second_row, strict=False)
    ):
        joined_name = f"{group_name} {unit}"
        is_useful = match_header(joined_name) or not match_header(group_name)
        if not is_placeholder(unit) and unit != group_name and is_useful:
            completed_names[index] = joined_name
    return completed_names
