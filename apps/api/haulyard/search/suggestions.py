"""Completes the end of a query to a make, model or subcategory that has stock."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache

from haulyard.accounts.models import User
from haulyard.catalog.choices import Category
from haulyard.catalog.snapshot import Catalog, get_catalog
from haulyard.core.text import build_lookup_key
from haulyard.search.counting import count_groups
from haulyard.search.matching import resolve_search
from haulyard.search.parameters import (
    SearchFilters,
    is_parts_search,
    join_make_model,
    normalize_filters,
    remove_filters,
)

MAX_SUGGESTION_COUNT = 8
MAX_COMPLETED_WORD_COUNT = 3
MIN_PREFIX_LENGTH = 2


@dataclass(frozen=True)
class Suggestion:
    label: str
    count: int
    filters: SearchFilters


@dataclass(frozen=True)
class _Completion:
    label: str
    # The lookup keys of the names that it can be typed as.
    keys: tuple[str, ...]
    filter_name: str
    filter_value: str
    # The values of `_COLUMNS_BY_FILTER_NAME[filter_name]` in its listings.
    column_values: tuple[str, ...]


_COLUMNS_BY_FILTER_NAME = {
    "make": ("make_key",),
    "make_model": ("make_key", "model_key"),
    "subcategory": ("subcategory",),
}


def list_suggestions(
    query: str, filters: SearchFilters, *, viewer: User | None = None
) -> list[Suggestion]:
    """Try the longest ending first: "kenworth t9" as a whole, then "t9" among Kenworths."""
    words = query.split()
    completions = _list_completions(get_catalog(), is_parts_search(filters))
    for start in range(max(0, len(words) - MAX_COMPLETED_WORD_COUNT), len(words)):
        prefix = build_lookup_key("".join(words[start:]))
        matches = [item for item in completions if any(key.startswith(prefix) for key in item.keys)]
        if len(prefix) < MIN_PREFIX_LENGTH or not matches:
            continue
        head = " ".join(words[:start])
        head_filters = resolve_search(head, filters).filters
        suggestions = _count_completions(matches, head, head_filters, viewer)
        if ranked := sorted(suggestions, key=lambda item: (-item.count, item.label)):
            return ranked[:MAX_SUGGESTION_COUNT]
    return []


def _count_completions(
    completions: list[_Completion], head: str, filters: SearchFilters, viewer: User | None
) -> Iterator[Suggestion]:
    for filter_name, columns in _COLUMNS_BY_FILTER_NAME.items():
        by_values = {
            item.column_values: item for item in completions if item.filter_name == filter_name
        }
        # A make would replace the models that are already chosen, and so widen the search.
        if not by_values or (filter_name == "make" and "make_model" in filters):
            continue
        lookups = {
            f"{column}__in": {values[index] for values in by_values}
            for index, column in enumerate(columns)
        }
        replaced_names = ("make",) if filter_name == "make_model" else ()
        for values, count in count_groups(columns, filters, viewer=viewer, **lookups).items():
            if item := by_values.get(values):
                chosen = remove_filters(filters, *replaced_names) | {
                    filter_name: [item.filter_value]
                }
                yield Suggestion(f"{head} {item.label}".strip(), count, normalize_filters(chosen))


@lru_cache(maxsize=2)
def _list_completions(catalog: Catalog, is_parts: bool) -> list[_Completion]:
    completions = [
        _Completion(
            item.plural_label,
            _build_keys([*item.names, *item.text_aliases]),
            "subcategory",
            item.slug,
            (item.slug,),
        )
        for item in catalog.subcategories.values()
        if (item.category == Category.PARTS) == is_parts
    ]
    for make in catalog.makes:
        make_keys = _build_keys([make.name, *make.aliases])
        completions.append(_Completion(make.name, make_keys, "make", make.name, make_keys[:1]))
        for model in make.models.all():
            model_keys = _build_keys([model.name, *model.aliases])
            completions.append(
                _Completion(
                    f"{make.name} {model.name}",
                    (
                        *model_keys,
                        *(make_key + key for make_key in make_keys for key in model_keys),
                    ),
                    "make_model",
                    join_make_model(make.name, model.name),
                    (make_keys[0], model_keys[0]),
                )
            )
    return completions


def _build_keys(names: list[str]) -> tuple[str, ...]:
    return tuple(map(build_lookup_key, names))
