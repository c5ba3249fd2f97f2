"""Turns the unambiguous terms of a query into filters. The others stay keywords."""

from dataclasses import replace

from haulyard.catalog.selectors import get_subcategory
from haulyard.search.parameters import SearchFilters, join_make_model, normalize_filters
from haulyard.search.query.terms import Term
from haulyard.search.query.vocabulary import Meaning

_MAKE_FILTER_NAMES = {"make", "model", "make_model"}


def apply_terms(
    terms: list[Term], given_filters: SearchFilters, *, is_parts: bool
) -> SearchFilters:
    """Return `given_filters` narrowed by every term.

    A term never widens a given filter. Where merging would, it stays a keyword, which is ANDed.
    """
    categories = _infer_categories(terms, given_filters)
    term_filters: SearchFilters = {}
    make_meanings: list[Meaning] = []
    keywords = [given_filters.get("keywords", "")]
    for term in terms:
        meaning = term.meaning and _restrict_to_categories(term.meaning, categories)
        if meaning is None or not _is_unambiguous(meaning) or (is_parts and meaning.subcategories):
            keywords.append(term.text)
            continue
        filters = meaning.list_alternatives()[0]
        if meaning.makes or meaning.models:
            if _MAKE_FILTER_NAMES & given_filters.keys():
                keywords.append(term.text)
            else:
                make_meanings.append(meaning)
        elif not _merge_filters(term_filters, filters, given_filters, follows_or=term.follows_or):
            keywords.append(term.text)

    term_filters |= _build_make_filters(make_meanings)
    return normalize_filters(
        {**given_filters, **term_filters, "keywords": " ".join(keywords).strip()}
    )


def _is_unambiguous(meaning: Meaning) -> bool:
    alternatives = meaning.list_alternatives()
    is_one_list_filter = len(alternatives) == 1 and all(
        isinstance(value, list) for value in alternatives[0].values()
    )
    return is_one_list_filter and not meaning.texts and not meaning.is_family


def _merge_filters(
    term_filters: SearchFilters,
    filters: SearchFilters,
    given_filters: SearchFilters,
    *,
    follows_or: bool,
) -> bool:
    """Add `filters` to `term_filters`, and return False without a change if they conflict."""
    merged_filters = {}
    for name, values in filters.items():
        if name in given_filters:
            values = [value for value in values if value in given_filters[name]]
        # "tipper or tray" offers a choice, but "tipper with toolbox" describes one truck.
        is_second_body = name == "subcategory" and name in term_filters and not follows_or
        if not values or is_second_body:
            return False
        merged_filters[name] = term_filters.get(name, []) + values
    term_filters |= merged_filters
    return True


def _build_make_filters(meanings: list[Meaning]) -> SearchFilters:
    makes = {make.name for meaning in meanings for make in meaning.makes}
    model_meanings = [meaning for meaning in meanings if meaning.models]
    models = [model for meaning in model_meanings for model in meaning.models]
    # Several makes have a Titan, so a model that is a plain word implies no make.
    implies_make = any(meaning.names_make for meaning in model_meanings) or any(
        character.isdigit() for model in models for character in model.name
    )
    if not makes and not implies_make:
        return {"model": [model.name for model in models]}

    chosen_models = []
    for meaning in model_meanings:
        chosen_models += [
            model for model in meaning.models if model.make.name in makes
        ] or meaning.models
    # "Mitsubishi" stands for two makes, and its model settles both.
    model_makes = {model.make.name for model in chosen_models}
    settled_makes = {
        make.name
        for meaning in meanings
        if any(make.name in model_makes for make in meaning.makes)
        for make in meaning.makes
    }
    return {
        "make": list(makes - settled_makes),
        "make_model": [join_make_model(model.make.name, model.name) for model in chosen_models],
    }


def _infer_categories(terms: list[Term], given_filters: SearchFilters) -> set[str]:
    """Return the categories that the search is confined to, or an empty set if it is open."""
    if "category" in given_filters:
        return set(given_filters["category"])
    if subcategories := list(
        filter(None, map(get_subcategory, given_filters.get("subcategory", [])))
    ):
        return {subcategory.category for subcategory in subcategories}
    meanings = [term.meaning for term in terms if term.meaning and _is_unambiguous(term.meaning)]
    named_categories = {
        category
        for meaning in meanings
        for filters in meaning.other_filters
        for category in filters.get("category", [])
    }
    return named_categories or {
        category
        for meaning in meanings
        for categories in [
            *(make.categories for make in meaning.makes),
            *(model.categories for model in meaning.models),
        ]
        for category in categories
    }


def _restrict_to_categories(meaning: Meaning, categories: set[str]) -> Meaning:
    """A Kenworth tipper is a truck, so "tipper" does not also mean the tipper trailer."""
    subcategories = [item for item in meaning.subcategories if item.category in categories]
    return replace(meaning, subcategories=subcategories) if subcategories else meaning
