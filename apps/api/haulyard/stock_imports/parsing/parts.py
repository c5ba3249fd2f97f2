"""Tells a part from a vehicle, which decides how a row's name and group are read."""

from functools import lru_cache

from haulyard.catalog.choices import Category
from haulyard.catalog.models import Subcategory
from haulyard.catalog.selectors import (
    find_make,
    find_subcategories,
    list_singular_keys,
    list_subcategories,
)
from haulyard.catalog.snapshot import Catalog, get_catalog
from haulyard.core.text import build_lookup_key
from haulyard.stock_imports.parsing.cells import Row
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.vocabulary import CATEGORIES

_CATEGORY_OPTIONS = tuple(Option(*choice) for choice in Category.choices)
_PART_FIELDS = (ImportField.PART_NAME, ImportField.PART_NUMBER, ImportField.FITS_MAKES)


def is_part_row(row: Row) -> bool:
    """A part is named whole: "X15 turbo" is not the model X15 with the variant "turbo"."""
    if any(row.get_text(field) for field in _PART_FIELDS):
        return True
    groups = [cell for cell in row.multi_cells.get(ImportField.BODY, []) if cell.text]
    if any(cell.header.lower().startswith("part") for cell in groups):
        return True
    texts = [*(cell.text for cell in groups), row.source.sheet_name]
    if any(_is_parts_group(get_catalog(), text) for text in texts):
        return True
    if groups:
        return False
    make = find_make(row.get_text(ImportField.MAKE))
    if make and make.categories == [Category.PARTS]:
        return True
    question = build_category_question(row)
    # Asking an answered question keeps it in the preview, where the answer can be changed.
    return bool(row.questionnaire.get_answer(question)) and (
        row.questionnaire.ask(question) == Category.PARTS
    )


def build_category_question(row: Row) -> Question:
    """The answer applies to files with the same columns, which hold the same kind of stock."""
    return Question(
        key="category:" + "|".join(sorted(cell.header for cell in row.cells.values())),
        prompt="We can’t tell what some rows are from their make and model. What are they?",
        options=_CATEGORY_OPTIONS,
        default=Category.TRUCKS.value,
    )


def find_groups(key: str) -> list[Subcategory]:
    """Extend `find_subcategories` to either half of a label such as "Electrical & Lighting"."""
    return find_subcategories(key) + [
        item
        for item in list_subcategories(Category.PARTS)
        for half in item.label.split("&")
        if key in list_singular_keys(build_lookup_key(half))
    ]


@lru_cache(maxsize=1024)
def _is_parts_group(catalog: Catalog, text: str) -> bool:
    """`catalog` is the cache key that drops these results after staff edit it."""
    key = build_lookup_key(text)
    categories = {subcategory.category for subcategory in find_groups(key)}
    return CATEGORIES.get(key) == Category.PARTS or categories == {Category.PARTS}
