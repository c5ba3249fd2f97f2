import re
from dataclasses import dataclass

from haulyard.catalog.models import Make, MakeModel, Subcategory
from haulyard.catalog.snapshot import get_catalog
from haulyard.core.text import build_lookup_key

_LEADING_YEAR_PATTERN = re.compile(r"\s*(19[0-9]{2}|20[0-9]{2})\s+")
# A name can end where letters meet digits, as in "NPR45-155".
_TOKEN_PATTERN = re.compile(r"[^\W\d_]+|\d+")


@dataclass(frozen=True)
class TitleParts:
    year: int | None
    make: str
    model: str
    variant: str


def get_subcategory(slug: str) -> Subcategory | None:
    return get_catalog().subcategories.get(slug)


def list_subcategories(category: str) -> list[Subcategory]:
    return [item for item in get_catalog().subcategories.values() if item.category == category]


def find_subcategories(text: str, *, category: str = "") -> list[Subcategory]:
    """Return the subcategories that a slug, label or trade word can mean, best match first."""
    keys = set(list_singular_keys(build_lookup_key(text)))
    index = get_catalog().subcategories_by_key
    matches = {
        item for key in keys for item in index.get(key, []) if category in ("", item.category)
    }
    return sorted(
        matches,
        key=lambda item: (
            build_lookup_key(item.slug) not in keys,
            item.category != "trucks",
            item.position,
            item.slug,
        ),
    )


def list_singular_keys(key: str) -> list[str]:
    """Return `key`, then the keys that it could be an English plural of."""
    keys = [key]
    # Shorter keys are model codes: NPS is not the plural of NP.
    if len(key) > 3 and key.endswith("s"):
        keys.append(key[:-1])
        if key.endswith("es"):
            keys.append(key[:-2])
        if key.endswith("ies"):
            keys.append(key[:-3] + "y")
    return keys


def find_make(text: str) -> Make | None:
    makes = get_catalog().makes_by_key.get(build_lookup_key(text))
    return makes[0] if makes else None


def find_model(make: str, text: str) -> MakeModel | None:
    """Also try the makes that `make` is an alias of: a Mitsubishi Canter is a Fuso."""
    catalog, model_key = get_catalog(), build_lookup_key(text)
    for candidate in catalog.makes_by_key.get(build_lookup_key(make), []):
        if model := catalog.models_by_key.get((candidate.name, model_key)):
            return model
    return None


def resolve_make(text: str) -> str:
    """Return the catalog's spelling of a make, or `text` as typed if the catalog lacks it."""
    make = find_make(text)
    return make.name if make else text.strip()


def resolve_model(make: str, text: str) -> str:
    """Return the catalog's spelling of a model, or `text` as typed if the catalog lacks it."""
    model = find_model(make, text)
    return model.name if model else text.strip()


def split_title(title: str) -> TitleParts:
    """Split "2021 Isuzu Npr 45-155". The first word stands in for an unknown make."""
    year_match = _LEADING_YEAR_PATTERN.match(title)
    text = title[year_match.end() :].strip() if year_match else title.strip()
    make, remainder = next(
        (
            (prefix, suffix)
            for prefix, suffix in _list_splits(text)
            if not suffix[:1].isalnum() and find_make(prefix)
        ),
        text.partition(" ")[::2],
    )
    parts = split_model(make, remainder)
    return TitleParts(
        int(year_match[1]) if year_match else None, parts.make, parts.model, parts.variant
    )


def split_model(make: str, text: str) -> TitleParts:
    """Split "Npr 45-155" into model and variant. An unknown model is kept whole."""
    text = text.strip(" ,-")
    for prefix, suffix in _list_splits(text):
        if model := find_model(make, prefix):
            return TitleParts(None, model.make.name, model.name, suffix.strip(" ,-"))
    return TitleParts(None, resolve_make(make), text, "")


def _list_splits(text: str) -> list[tuple[str, str]]:
    """Return `text` cut after each token, longest prefix first."""
    token_ends = [match.end() for match in _TOKEN_PATTERN.finditer(text)]
    return [(text[:end], text[end:]) for end in reversed(token_ends)]
