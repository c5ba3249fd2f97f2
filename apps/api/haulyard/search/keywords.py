"""What the `keywords` filter means: every term matches, by its meaning or in the listing's text."""

from functools import reduce
from operator import or_

from django.contrib.postgres.search import SearchQuery
from django.db.models import Q

from haulyard.core.text import build_lookup_key
from haulyard.listings.models import Listing
from haulyard.listings.search_text import build_phrase_query
from haulyard.search.filtersets import (
    MIN_INFIX_LENGTH,
    Listings,
    apply_filters,
    build_part_number_condition,
)
from haulyard.search.query.terms import Term, split_terms
from haulyard.search.query.vocabulary import get_vocabulary


class LexemeQuery(SearchQuery):
    """A tsquery literal, cast as it is. `to_tsquery` would parse its lexemes again."""

    template = "%(expressions)s::tsquery"


def filter_by_keywords(listings: Listings, keywords: str, *, is_parts: bool) -> Listings:
    terms = split_terms(keywords, get_vocabulary(is_parts=is_parts))
    matches = Listing.objects.all()
    for term in terms:
        matches &= _match_term(term)
    key = build_lookup_key(keywords)
    if is_parts and len(key) >= MIN_INFIX_LENGTH and not key.isalpha():
        matches |= Listing.objects.filter(build_part_number_condition(keywords))
    return listings.none() if is_in_other_script(keywords) else listings & matches


def is_in_other_script(text: str) -> bool:
    """Such text has no lexemes. It matches nothing, where empty text matches everything."""
    return not build_lookup_key(text) and any(character.isalnum() for character in text)


def build_text_condition(phrases: list[str]) -> Q:
    queries = dict.fromkeys(map(build_phrase_query, phrases))
    return Q(search_vector=LexemeQuery(" | ".join(queries)))


def build_preferred_condition(keywords: str, *, is_parts: bool) -> Q | None:
    """Return the matches that rank first: the exact part number, or a make such as MAN."""
    if is_parts:
        key = build_lookup_key(keywords)
        return Q(part_number_key=key) if key and not key.isalpha() else None
    terms = split_terms(keywords, get_vocabulary(is_parts=False))
    make_keys = [
        build_lookup_key(make.name)
        for term in terms
        if term.meaning
        for make in term.meaning.makes
        if make.is_common_word
    ]
    return Q(make_key__in=make_keys) if make_keys else None


def _match_term(term: Term) -> Listings:
    meaning = term.meaning
    listings = Listing.objects.all()
    if meaning is None:
        return listings.filter(build_text_condition([term.text]))
    alternatives = [apply_filters(listings, filters) for filters in meaning.list_alternatives()]
    # A make or model never matches by text: a T904 "like a T909" is not a T909.
    if meaning.texts or meaning.subcategories:
        alternatives.append(listings.filter(build_text_condition([term.text, *meaning.texts])))
    return reduce(or_, alternatives)
