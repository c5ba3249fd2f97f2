"""The whole catalog in memory, shared by the threads of one process."""

import time
import uuid
from dataclasses import dataclass
from functools import cached_property

from django.core.cache import cache
from redis import RedisError

from haulyard.catalog.models import Make, MakeModel, SpecSuggestion, Subcategory, Synonym
from haulyard.core.text import build_lookup_key

VERSION_CACHE_KEY = "catalog:version"
# The longest that another process serves the catalog from before a staff edit.
VERSION_CHECK_INTERVAL_SECONDS = 5


@dataclass(frozen=True, eq=False)
class Catalog:
    """Read-only. Hashed by identity, so derived data can be cached per snapshot."""

    subcategories: dict[str, Subcategory]
    makes: list[Make]
    synonyms: list[Synonym]
    spec_suggestions: list[SpecSuggestion]

    @cached_property
    def subcategories_by_key(self) -> dict[str, list[Subcategory]]:
        """Keyed by the lookup key of each name, alias and related term."""
        index: dict[str, list[Subcategory]] = {}
        for item in self.subcategories.values():
            for key in {
                *map(build_lookup_key, [*item.names, *item.text_aliases, *item.related_terms])
            }:
                index.setdefault(key, []).append(item)
        return index

    @cached_property
    def makes_by_key(self) -> dict[str, list[Make]]:
        """The make with that name first, then the makes that have it as an alias."""
        index = {build_lookup_key(make.name): [make] for make in self.makes}
        for make in self.makes:
            for alias in make.aliases:
                index.setdefault(build_lookup_key(alias), []).append(make)
        return index

    @cached_property
    def models_by_key(self) -> dict[tuple[str, str], MakeModel]:
        """Keyed by the make's name and the lookup key of the model's name or alias."""
        return {
            (make.name, build_lookup_key(name)): model
            for make in self.makes
            for model in make.models.all()
            for name in [*model.aliases, model.name]
        }


@dataclass(frozen=True)
class _CacheEntry:
    catalog: Catalog
    version: str | None
    checked_at: float


_cache_entry: _CacheEntry | None = None


def get_catalog() -> Catalog:
    global _cache_entry
    entry, now = _cache_entry, time.monotonic()
    if entry and now - entry.checked_at < VERSION_CHECK_INTERVAL_SECONDS:
        return entry.catalog
    version = _read_version()
    # A missing version means that the shared cache is empty or unreachable, not that staff edited.
    is_current = entry and version in (None, entry.version)
    catalog = entry.catalog if entry and is_current else _read_catalog()
    _cache_entry = _CacheEntry(catalog, version, now)
    return catalog


def invalidate_catalog() -> None:
    """Make this process reload the catalog at once, and the others at their next check."""
    global _cache_entry
    _cache_entry = None
    cache.set(VERSION_CACHE_KEY, uuid.uuid4().hex, timeout=None)


def _read_version() -> str | None:
    try:
        version: str | None = cache.get(VERSION_CACHE_KEY)
    except RedisError:
        return None
    return version


def _read_catalog() -> Catalog:
    return Catalog(
        subcategories={subcategory.slug: subcategory for subcategory in Subcategory.objects.all()},
        makes=list(Make.objects.prefetch_related("models")),
        synonyms=list(Synonym.objects.all()),
        spec_suggestions=list(SpecSuggestion.objects.all()),
    )
