"""Reads the files in data/, from which the demo stock is generated."""

import csv
import tomllib
from dataclasses import dataclass
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class BodyType:
    category: str
    noun: str
    annual_retention: float
    features: list[str]


def read_csv_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def read_body_types() -> dict[str, BodyType]:
    return {slug: BodyType(**fields) for slug, fields in read_toml("body_types.toml").items()}


def read_stock_rows(file_name: str) -> list[dict[str, str]]:
    """Return one row per listing: each row of the file is repeated `count` times."""
    return [row for row in read_csv_rows(file_name) for _ in range(int(row["count"]))]
