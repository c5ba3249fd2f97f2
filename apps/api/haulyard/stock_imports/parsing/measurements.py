import re
from decimal import Decimal

from haulyard.stock_imports.parsing.cells import Cell, InvalidCellError, Row
from haulyard.stock_imports.parsing.numbers import NUMBER_PATTERN, parse_decimal, round_to_integer
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import fold_text

KM_PER_MILE = Decimal("1.609344")
HP_PER_KW = Decimal("1.341")
HP_PER_PS = Decimal("0.9863")
# Nothing on the road is rated below this in kilograms or above it in tonnes.
MAX_MASS_IN_TONNES = 300

_ONE = Decimal(1)
_KM_PER_UNIT = dict.fromkeys(
    ["km", "kms", "klm", "klms", "ks", "kilometres", "kilometers"], _ONE
) | dict.fromkeys(["mi", "mile", "miles", "mls"], KM_PER_MILE)
_MILLION_UNITS = {"m", "mil", "million"}
_HOURS_PER_UNIT = dict.fromkeys(["h", "hr", "hrs", "hour", "hours"], _ONE)
_KG_PER_UNIT = dict.fromkeys(["kg", "kgs"], _ONE) | dict.fromkeys(
    ["t", "ton", "tons", "tonne", "tonnes"], Decimal(1000)
)
_HP_PER_UNIT = {"hp": _ONE, "bhp": _ONE, "kw": HP_PER_KW, "ps": HP_PER_PS}

_MEASUREMENT = re.compile(rf"(?P<number>{NUMBER_PATTERN}) ?(?P<unit>[a-z]*)\.?")
_QUALIFIERS = re.compile(
    r"\b(approx(imately)?|about|circa|showing|only|genuine|indicated|original|hubo?|rated)\b\.?"
    r"|\((?:rebuil|recon|new |on |since )[^)]*\)|[~*()]|(?<=km)['’]"
)
_MEASUREMENT_SEPARATOR = re.compile(r"[/&;]|(?<=[a-z]), ")
_NO_READING = re.compile(r"new|(delivery|low|demo)( k[a-z]*)?|exempt|not shown|tmu")


def read_odometer(row: Row) -> None:
    """Read "612,400 km", "380k miles", "4,200 hrs" or "612,400 km / 9,100 hrs"."""
    cell = row.cells.get(ImportField.ODOMETER_KM)
    if cell is None:
        return
    row.values["odometer_km"] = None
    if not cell.text or _NO_READING.fullmatch(fold_text(cell.text)):
        return
    default_unit = fold_text(row.get_text(ImportField.ODOMETER_UNIT)) or (
        "miles" if cell.field == ImportField.ODOMETER_MILES else "km"
    )
    readings: dict[str, int] = {}
    for text in _MEASUREMENT_SEPARATOR.split(fold_text(cell.text)):
        amount, unit = _parse_measurement(row, cell, text)
        if unit in _MILLION_UNITS and amount < 10:
            amount, unit = amount * 1_000_000, ""
        unit = unit or default_unit
        name = "hours" if unit in _HOURS_PER_UNIT else "odometer_km"
        if name in readings:
            raise InvalidCellError(cell, "has two readings. Write km or hrs after each.")
        readings[name] = _convert(cell, amount, unit, _KM_PER_UNIT | _HOURS_PER_UNIT)
    row.values.update(readings)


def read_hours(row: Row) -> None:
    cell = row.cells.get(ImportField.HOURS)
    if cell and cell.text:
        amount, unit = _parse_measurement(row, cell, fold_text(cell.text))
        row.values["hours"] = _convert(cell, amount, unit or "hrs", _HOURS_PER_UNIT)
    elif cell:
        row.values.setdefault("hours", None)


def read_masses(row: Row) -> None:
    for field in (ImportField.GVM, ImportField.GCM, ImportField.ATM):
        cell = row.cells.get(field)
        if cell and cell.text:
            amount, unit = _parse_measurement(row, cell, fold_text(cell.text))
            is_tonnes = amount < MAX_MASS_IN_TONNES and "kg" not in cell.header.lower()
            # Dealer systems write 0 for a rating that nobody entered.
            if mass_kg := _convert(
                cell, amount, unit or ("t" if is_tonnes else "kg"), _KG_PER_UNIT
            ):
                row.values[field.value] = mass_kg
        elif cell:
            row.values[field.value] = None


def read_power(row: Row) -> None:
    cell = row.cells.get(ImportField.POWER_HP)
    if cell and cell.text:
        # "600 hp / 448 kW" gives one figure twice.
        first_figure = re.split(r"[/(@]", fold_text(cell.text))[0]
        amount, unit = _parse_measurement(row, cell, first_figure)
        unit = unit or ("kw" if cell.field == ImportField.POWER_KW else "hp")
        if power_hp := _convert(cell, amount, unit, _HP_PER_UNIT):
            row.values["power_hp"] = power_hp
    elif cell:
        row.values["power_hp"] = None


def _parse_measurement(row: Row, cell: Cell, text: str) -> tuple[Decimal, str]:
    match = _MEASUREMENT.fullmatch(_QUALIFIERS.sub("", text).strip())
    amount = parse_decimal(match["number"], cell, row.questionnaire) if match else None
    if match is None or amount is None:
        raise InvalidCellError(cell, "isn’t a number.")
    return amount, match["unit"]


def _convert(cell: Cell, amount: Decimal, unit: str, factors: dict[str, Decimal]) -> int:
    if unit not in factors:
        raise InvalidCellError(cell, f"is in “{unit}”, which isn’t a unit for this column.")
    return round_to_integer(amount * factors[unit])
