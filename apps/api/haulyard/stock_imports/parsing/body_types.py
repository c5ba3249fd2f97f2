"""Reads the category and subcategory from trade words, helped by the make and model."""

import re
from collections.abc import Collection
from functools import lru_cache

from haulyard.catalog.choices import Category, DutyClass
from haulyard.catalog.models import Subcategory
from haulyard.catalog.selectors import (
    find_make,
    find_model,
    find_subcategories,
    get_subcategory,
    list_subcategories,
)
from haulyard.catalog.snapshot import Catalog, get_catalog
from haulyard.core.text import build_lookup_key
from haulyard.stock_imports.parsing.cells import Row
from haulyard.stock_imports.parsing.parts import build_category_question, find_groups, is_part_row
from haulyard.stock_imports.parsing.phrases import list_phrase_keys
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.vocabulary import BODY_ABBREVIATIONS, CATEGORIES

# Dealers leave these off: a HiLux "tray" is a tray ute, and a Drake "float" a float trailer.
_IMPLIED_NOUNS = ("", "truck", "trailer", "ute", "van")
_CATEGORIES = Category.values
_MOTORISED_CATEGORIES = (Category.TRUCKS, Category.LIGHT_COMMERCIAL)
_VEHICLE_CATEGORIES = (*_MOTORISED_CATEGORIES, Category.TRAILERS)
# What follows is equipment: a "tray with crane" is a tray.
_EQUIPMENT_SEPARATOR = re.compile(r" (?:with|w/|c/w) ?", re.IGNORECASE)
# What follows may be a second vehicle: a "tipper and dog trailer" is a truck.
_COMBINATION_SEPARATOR = re.compile(r"[&+/,]|\b(?:and|plus|no)\b", re.IGNORECASE)
# A higher rank is tried later: a "fridge pantech" is refrigerated, and a "pantech van" a pantech.
_GENERIC_KEY_RANKS = {"pan": 1, "pantech": 1, "van": 2, "vantrailer": 2}


def read_body_type(row: Row) -> None:
    texts = [cell.text for cell in row.multi_cells.get(ImportField.BODY, []) if cell.text]
    if row.listing and not texts:
        return
    body_texts = [text for text in texts if build_lookup_key(text) not in CATEGORIES]
    catalog_categories = _list_catalog_categories(row)
    stated_categories = _find_stated_categories(row, texts, catalog_categories)
    if row.listing and not body_texts and row.listing.category in stated_categories:
        return

    # The most specific column is usually the last: "Category", then "Type".
    hints = [*reversed(body_texts), *_list_other_hints(row)]
    allowed_categories = stated_categories or _VEHICLE_CATEGORIES
    likely_categories = _narrow_categories(row, allowed_categories)
    for hint in hints:
        # A word of a title or heading counts only if it suits the make and model.
        categories = allowed_categories if hint in body_texts else likely_categories
        # An Isuzu FRR "fridge van" is a truck, so a phrase that suits the catalog's entry wins,
        # unless the hint itself says which it is: a Toyota "box trailer".
        is_explicit = _get_vehicle_noun(hint) in {"truck", "trailer"}
        preferred_categories = [] if is_explicit else set(categories) & set(catalog_categories)
        if candidates := (
            _find_candidates(hint, preferred_categories) or _find_candidates(hint, categories)
        ):
            _choose_subcategory(row, hint, candidates)
            return

    row.values["category"] = likely_categories[0]
    if body_texts or len(likely_categories) > 1:
        _ask_for_body_type(row, body_texts, likely_categories)
    elif row.listing:
        row.values["subcategory"] = ""


def _find_stated_categories(row: Row, texts: list[str], catalog_categories: list[str]) -> list[str]:
    for text in texts:
        if category := CATEGORIES.get(build_lookup_key(text)):
            return [category]
    if is_part_row(row) or (row.listing and row.listing.category == Category.PARTS):
        return [Category.PARTS]
    may_be_trailer = not catalog_categories or Category.TRAILERS in catalog_categories
    names_trailer = any(_get_vehicle_noun(text) == "trailer" for text in texts)
    return [Category.TRAILERS] if may_be_trailer and names_trailer else []


def _get_vehicle_noun(text: str) -> str:
    """Return the last word of the body type, or "" if `text` may name two vehicles."""
    body_text = _remove_equipment(text)
    return "" if _COMBINATION_SEPARATOR.search(body_text) else body_text.lower().rpartition(" ")[2]


def _remove_equipment(text: str) -> str:
    return _EQUIPMENT_SEPARATOR.split(text)[0]


def _list_catalog_categories(row: Row) -> list[str]:
    """Return the categories that suit the row's model, else its make, if either is known."""
    make_name = row.get_value("make")
    entry = find_model(make_name, row.get_value("model")) or find_make(make_name)
    categories = entry.categories if entry else []
    # A van's chassis can carry a truck's body: a Sprinter "tilt tray".
    return [*categories, Category.TRUCKS] if Category.LIGHT_COMMERCIAL in categories else categories


def _list_other_hints(row: Row) -> list[str]:
    if is_part_row(row):
        # A part's name misleads: a starter motor is not an engine.
        return [row.source.heading, row.source.sheet_name]
    name = row.get_text(ImportField.TITLE) or f"{row.get_value('model')} {row.get_value('variant')}"
    return [row.source.heading, name, row.source.sheet_name]


def _find_candidates(text: str, categories: Collection[str]) -> list[Subcategory]:
    """Return the subcategories of the longest phrase in `text` that names any in `categories`."""
    for subcategories in _list_phrase_matches(get_catalog(), text):
        if candidates := [item for item in subcategories if item.category in categories]:
            return candidates
    return []


@lru_cache(maxsize=4096)
def _list_phrase_matches(catalog: Catalog, text: str) -> list[list[Subcategory]]:
    body_text = _remove_equipment(text)
    phrase_keys = dict.fromkeys([build_lookup_key(body_text), *list_phrase_keys(body_text)])
    keys = sorted(phrase_keys, key=lambda key: _GENERIC_KEY_RANKS.get(key, 0))
    # Sizes such as "6x4" name a box trailer only on their own.
    matches = (_match_phrase(catalog, key) for key in keys if key.isalpha() or len(keys) <= 6)
    return [subcategories for subcategories in matches if subcategories]


@lru_cache(maxsize=16384)
def _match_phrase(catalog: Catalog, key: str) -> list[Subcategory]:
    """`catalog` is the cache key that drops these results after staff edit it."""
    if not key or key in CATEGORIES:
        return []
    key = BODY_ABBREVIATIONS.get(key, key)
    matches = [item for noun in _IMPLIED_NOUNS for item in find_groups(key + noun)]
    if matches and key.endswith("trailer"):
        # A "flat deck trailer" is the name of the light one, but may well be the heavy one.
        matches += find_subcategories(key.removesuffix("trailer"), category=Category.TRAILERS)
    return sorted(dict.fromkeys(matches), key=lambda item: item.duty_class == DutyClass.LIGHT)


def _narrow_categories(row: Row, categories: Collection[str]) -> list[str]:
    """Apply each piece of evidence, strongest first, unless it rules out every category."""
    make_name = row.get_value("make")
    model, make = find_model(make_name, row.get_value("model")), find_make(make_name)
    context_keys = list_phrase_keys(f"{row.source.sheet_name} {row.source.heading}")
    evidence: list[Collection[str]] = [
        model.categories if model else [],
        [row.listing.category] if row.listing else [],
        make.categories if make else [],
        # A heading is weaker than the make, because it may be a name: "Riverina Truck Sales".
        [CATEGORIES[key] for key in context_keys if key in CATEGORIES],
        _MOTORISED_CATEGORIES if row.get_value("odometer_km", None) else [],
    ]
    remaining = [category for category in _CATEGORIES if category in categories]
    for possible_categories in evidence:
        remaining = [item for item in remaining if item in possible_categories] or remaining
    return remaining


def _choose_subcategory(row: Row, text: str, candidates: list[Subcategory]) -> None:
    categories = _narrow_categories(row, {item.category for item in candidates})
    candidates = [item for item in candidates if item.category in categories]
    keys = list_phrase_keys(text)
    named = [
        item
        for item in candidates
        if build_lookup_key(item.slug) in keys or build_lookup_key(item.label) in keys
    ]
    current = [item for item in candidates if row.listing and item.slug == row.listing.subcategory]
    is_decided = len(candidates) == 1 or (len(categories) == 1 and named) or current
    chosen = (named if len(named) == 1 else []) or current or named or candidates
    slug: str | None = chosen[0].slug
    if not is_decided:
        make = row.get_value("make")
        subject = text if make in text else f"{make} {text}"
        slug = row.questionnaire.ask(
            Question(
                key=f"body:{build_lookup_key(make)}:{build_lookup_key(text)}",
                prompt=f"Which body type is “{subject}”?",
                options=tuple(map(_build_option, candidates)),
                default=slug if named or len(categories) == 1 else None,
            )
        )
    row.values.update(category=chosen[0].category, subcategory="")
    _apply_answer(row, slug)


def _ask_for_body_type(row: Row, body_texts: list[str], categories: list[str]) -> None:
    if body_texts:
        subcategories = (item for category in categories for item in list_subcategories(category))
        question = Question(
            key=f"body:{'+'.join(categories)}:{build_lookup_key(body_texts[-1])}",
            prompt=f"Which body type or group is “{body_texts[-1][:60]}”?",
            options=tuple(map(_build_option, subcategories)),
        )
        if row.listing and row.listing.category != row.values["category"]:
            row.values["subcategory"] = ""
    elif row.get_value("make") or row.get_value("model"):
        question = build_category_question(row)
    else:
        return
    answer = row.questionnaire.ask(question)
    # One answer covers the whole file, so it yields to what a row's own make rules out.
    if body_texts or answer in categories:
        _apply_answer(row, answer)


def _apply_answer(row: Row, answer: str | None) -> None:
    """`answer` is a category or the slug of a subcategory."""
    if answer in _CATEGORIES:
        row.values["category"] = answer
    elif answer and (subcategory := get_subcategory(answer)):
        row.values.update(category=subcategory.category, subcategory=subcategory.slug)


def _build_option(subcategory: Subcategory) -> Option:
    return Option(subcategory.slug, f"{subcategory.label} ({Category(subcategory.category).label})")
