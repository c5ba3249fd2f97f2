"""Reads make, model and variant from their own columns or from one title column."""

import re
import textwrap
from functools import lru_cache

from django.utils import timezone
from rapidfuzz.distance import OSA

from haulyard.catalog.choices import Category
from haulyard.catalog.selectors import (
    TitleParts,
    find_make,
    find_model,
    split_model,
    split_title,
)
from haulyard.catalog.snapshot import Catalog, get_catalog
from haulyard.core.text import build_lookup_key, collapse_whitespace
from haulyard.stock_imports.parsing.attributes import is_same_text
from haulyard.stock_imports.parsing.cells import Row
from haulyard.stock_imports.parsing.parts import is_part_row
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.text import split_words

# A title often runs on into sales copy, which the variant has no room for.
MAX_TITLE_VARIANT_LENGTH = 60
MAX_MODEL_PREFIX_WORD_COUNT = 3
# Shorter names, such as "FM" and "MAN", are also parts of other words and names.
MIN_DISTINCTIVE_LENGTH = 4

_NAME_FIELDS = {
    ImportField.MAKE: "make",
    ImportField.MODEL: "model",
    ImportField.VARIANT: "variant",
}
_LEADING_CONDITION = re.compile(r"(?:brand )?(new|used)\b(?! holland)\W*", re.IGNORECASE)
_TITLE_YEAR = re.compile(
    r"(?<![\w$/.-])\(?(?:\d{1,2}/)?(19[5-9]\d|20\d\d)\)?(?![\w/.]| ?(?:kg|km|l|litre|hrs?)\b)[,-]?",
    re.IGNORECASE,
)


def read_names(row: Row) -> None:
    names = {
        name: row.get_text(field) for field, name in _NAME_FIELDS.items() if field in row.cells
    }
    title = collapse_whitespace(row.get_text(ImportField.TITLE))
    if part_name := row.get_text(ImportField.PART_NAME):
        names["model"] = part_name
    elif title and not names.get("model"):
        names = _read_title(row, title, names)
    if row.listing and all(
        is_same_text(getattr(row.listing, name), text) for name, text in names.items()
    ):
        return
    if names.get("model") and not is_part_row(row):
        parts = _split_model(names.get("make", row.get_value("make")), names["model"])
        names.update(make=parts.make, model=parts.model)
        if parts.variant and parts.variant not in names.get("variant", ""):
            names["variant"] = f"{parts.variant} {names.get('variant', '')}".strip()
    row.values.update(names)
    _name_part_after_its_group(row)


def _name_part_after_its_group(row: Row) -> None:
    """A wrecker gives the donor's make and model, and the part only as its group: "Door LH"."""
    groups = [cell.text for cell in row.multi_cells.get(ImportField.BODY, []) if cell.text]
    if groups and not row.get_text(ImportField.VARIANT) and row.get_text(ImportField.MODEL):
        model = find_model(row.get_value("make"), row.get_value("model"))
        if model and Category.PARTS not in model.categories and is_part_row(row):
            row.values.update(variant=groups[-1], fits_makes=[model.make.name])


def _read_title(row: Row, title: str, names: dict[str, str]) -> dict[str, str]:
    """Return `names` completed from `title`, and put its year and condition in the row."""
    if is_part_row(row):
        return names | {"model": title}
    if match := _LEADING_CONDITION.match(title):
        row.values["condition"] = match[1].lower()
        title = title[match.end() :]
    if (match := _TITLE_YEAR.search(title)) and int(match[1]) <= timezone.now().year + 1:
        row.values["year"] = int(match[1])
        title = f"{title[: match.start()].strip()} {title[match.end() :].strip()}".strip(" -")

    parts = split_title(title)
    make = names.get("make", "")
    title_make = find_make(_correct_make(parts.make, parts.model))
    if title_make or build_lookup_key(parts.make) == build_lookup_key(make):
        parts = _split_model(parts.make, f"{parts.model} {parts.variant}")
    elif make or _find_distinctive_model(title):
        parts = _split_model(make, title)
    variant = textwrap.shorten(parts.variant, MAX_TITLE_VARIANT_LENGTH, placeholder="")
    return {
        "make": parts.make,
        "model": parts.model,
        "variant": names.get("variant") or variant.rstrip(" ,-"),
    }


def _split_model(make: str, text: str) -> TitleParts:
    """Extend `split_model` to a missing make, and to a family or make before the model."""
    if not make and (parts := _find_distinctive_model(text)):
        return parts
    make = _correct_make(make, text)
    words = text.split()
    for word_count in range(min(MAX_MODEL_PREFIX_WORD_COUNT, len(words) - 1), 0, -1):
        parts = split_model(make, " ".join(words[word_count:]))
        if _is_model_prefix(" ".join(words[:word_count]), parts):
            return parts
    return split_model(make, text)


def _correct_make(make: str, model_text: str) -> str:
    """Read "Kenwoth" or "M-Benz" as a catalog make, but only if that make has the model."""
    if find_make(make):
        return make
    for candidate in _list_similar_makes(get_catalog(), make):
        parts = split_model(candidate, model_text)
        if find_model(parts.make, parts.model):
            return candidate
    return make


@lru_cache(maxsize=1024)
def _list_similar_makes(catalog: Catalog, text: str) -> list[str]:
    key = build_lookup_key(text)
    word_keys = {word for word in split_words(text) if len(word) >= MIN_DISTINCTIVE_LENGTH}
    return [
        makes[0].name
        for make_key, makes in catalog.makes_by_key.items()
        if make_key in word_keys
        or (len(key) >= MIN_DISTINCTIVE_LENGTH and OSA.distance(key, make_key) == 1)
    ]


def _is_model_prefix(prefix: str, parts: TitleParts) -> bool:
    """Return whether `prefix` only repeats the model's make or family, as "500 Series" does."""
    model = find_model(parts.make, parts.model)
    if model is None:
        return False
    names = [model.make.name, *model.make.aliases, model.family, *model.family_aliases]
    keys = {build_lookup_key(name).removesuffix("series") for name in names if name}
    return build_lookup_key(prefix).removesuffix("series") in keys


def _find_distinctive_model(text: str) -> TitleParts | None:
    """Split "T909 day cab" by a first word that only one make uses as a model."""
    first_word = "".join(text.split()[:1])
    makes = _index_makes_by_model(get_catalog()).get(build_lookup_key(first_word), [])
    return split_model(makes[0], text) if len(makes) == 1 else None


@lru_cache(maxsize=1)
def _index_makes_by_model(catalog: Catalog) -> dict[str, list[str]]:
    makes_by_model: dict[str, list[str]] = {}
    for make_name, model_key in catalog.models_by_key:
        if len(model_key) >= MIN_DISTINCTIVE_LENGTH and not model_key.isdigit():
            makes_by_model.setdefault(model_key, []).append(make_name)
    return makes_by_model
