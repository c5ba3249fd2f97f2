"""What each phrase in the catalog can mean, indexed by lookup key."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import lru_cache

from haulyard.catalog.choices import AxleConfiguration, Category, Condition, DutyClass
from haulyard.catalog.models import Make, MakeModel, Subcategory, Synonym
from haulyard.catalog.snapshot import Catalog, get_catalog
from haulyard.core.text import build_lookup_key
from haulyard.listings.choices import SellerType
from haulyard.listings.search_text import split_tokens
from haulyard.locations.regions import COUNTRY_NAMES, REGIONS
from haulyard.search.parameters import SearchFilters, join_make_model, normalize_filters

# "FH" and "4800" mean a model only after its make. Alone, they are matched as text.
MIN_STANDALONE_NAME_LENGTH = 3

_COMMON_FILTER_PHRASES: dict[str, SearchFilters] = {
    "new": {"condition": [Condition.NEW]},
    "brand new": {"condition": [Condition.NEW]},
    "used": {"condition": [Condition.USED]},
    "second hand": {"condition": [Condition.USED]},
    "2nd hand": {"condition": [Condition.USED]},
    "private seller": {"seller_type": [SellerType.PRIVATE]},
    "private sale": {"seller_type": [SellerType.PRIVATE]},
    **{name: {"country": [code]} for code, name in COUNTRY_NAMES.items()},
    "NZ": {"country": ["NZ"]},
    **{text: {"region": [item.value]} for item in REGIONS for text in (item.value, item.name)},
}
_CATEGORY_PHRASES = {
    "truck": Category.TRUCKS,
    "trailer": Category.TRAILERS,
    "light commercial": Category.LIGHT_COMMERCIAL,
}
_DUTY_CLASS_PHRASES: dict[str, list[str]] = {
    DutyClass.HEAVY: ["semi trailer", "heavy trailer", "truck trailer"],
    DutyClass.LIGHT: ["light trailer", "light duty trailer"],
}


@dataclass
class Meaning:
    """Everything that one phrase can stand for. A listing matches if any of it applies."""

    makes: list[Make] = field(default_factory=list)
    models: list[MakeModel] = field(default_factory=list)
    # The phrase names the make as well as the model, as in "Mack Titan".
    names_make: bool = False
    subcategories: list[Subcategory] = field(default_factory=list)
    other_filters: list[SearchFilters] = field(default_factory=list)
    # Phrases to look for in the listing's text.
    texts: list[str] = field(default_factory=list)
    # The phrase covers too many values to show as filter chips, so it stays a keyword.
    is_family: bool = False

    def list_alternatives(self) -> list[SearchFilters]:
        model_filter: SearchFilters = (
            {"make_model": [join_make_model(model.make.name, model.name) for model in self.models]}
            if self.names_make
            else {"model": [model.name for model in self.models]}
        )
        alternatives = [
            {"make": [make.name for make in self.makes]},
            model_filter,
            {"subcategory": [subcategory.slug for subcategory in self.subcategories]},
            *self.other_filters,
        ]
        return [filters for filters in map(normalize_filters, alternatives) if filters]


class Vocabulary:
    def __init__(self) -> None:
        self.meanings: dict[str, Meaning] = defaultdict(Meaning)
        # The single words of every phrase, which are the targets of spelling correction.
        self.words: set[str] = set()

    def register(self, phrases: Iterable[str]) -> list[Meaning]:
        """Return the meaning of each distinct phrase, for the caller to extend."""
        phrases = list(phrases)
        for phrase in phrases:
            self.words.update(split_tokens(phrase))
        keys = dict.fromkeys(map(build_lookup_key, phrases))
        return [self.meanings[key] for key in keys]


def get_vocabulary(*, is_parts: bool) -> Vocabulary:
    return _build_vocabulary(get_catalog(), is_parts)


@lru_cache(maxsize=2)
def _build_vocabulary(catalog: Catalog, is_parts: bool) -> Vocabulary:
    vocabulary = Vocabulary()
    for phrase, filters in _COMMON_FILTER_PHRASES.items():
        vocabulary.register([phrase])[0].other_filters.append(filters)
    for subcategory in catalog.subcategories.values():
        if (subcategory.category == Category.PARTS) == is_parts:
            _add_subcategory(vocabulary, subcategory)
    for synonym in catalog.synonyms:
        _add_synonym(vocabulary, synonym, is_parts=is_parts)

    if is_parts:
        for make in catalog.makes:
            _add_make_as_text(vocabulary, make)
        return vocabulary

    for phrase, category in _CATEGORY_PHRASES.items():
        vocabulary.register([phrase])[0].other_filters.append({"category": [category]})
    for axle_configuration in AxleConfiguration.values:
        if axle_configuration not in vocabulary.meanings:
            filters = {"axle_configuration": [axle_configuration]}
            vocabulary.register([axle_configuration])[0].other_filters.append(filters)
    for make in catalog.makes:
        if make.categories != [Category.PARTS]:
            _add_make(vocabulary, make)
    return vocabulary


def _add_subcategory(vocabulary: Vocabulary, subcategory: Subcategory) -> None:
    for meaning in vocabulary.register([*subcategory.names, *subcategory.text_aliases]):
        meaning.subcategories.append(subcategory)
    for alias in subcategory.text_aliases:
        vocabulary.register([alias])[0].texts.append(alias)
    for meaning in vocabulary.register(_DUTY_CLASS_PHRASES.get(subcategory.duty_class, [])):
        meaning.subcategories.append(subcategory)
        meaning.is_family = True
    for term in subcategory.related_terms:
        vocabulary.words.update(split_tokens(term))


def _add_synonym(vocabulary: Vocabulary, synonym: Synonym, *, is_parts: bool) -> None:
    filters = normalize_filters(
        {
            "axle_configuration": synonym.axle_configurations,
            "transmission": synonym.transmissions,
            "country": [synonym.country] if synonym.country else [],
            "gvm_kg_max": synonym.gvm_kg_max or "",
        }
    )
    for phrase in synonym.phrases:
        meaning = vocabulary.register([phrase])[0]
        if not filters:
            meaning.texts.extend(synonym.phrases)
        elif is_parts or synonym.matches_text:
            meaning.texts.append(phrase)
        if filters and not is_parts:
            meaning.other_filters.append(filters)


def _add_make_as_text(vocabulary: Vocabulary, make: Make) -> None:
    """A part's text holds its own make, the makes that it fits and the models that it suits."""
    for meaning in vocabulary.register([make.name, *make.aliases]):
        meaning.texts.append(make.name)
    for model in make.models.all():
        for meaning in vocabulary.register([model.name, *model.aliases]):
            meaning.texts.append(model.name)


def _add_make(vocabulary: Vocabulary, make: Make) -> None:
    make_names = [make.name, *make.aliases]
    for meaning in vocabulary.register(make_names):
        meaning.makes.append(make)
        if make.is_common_word:
            meaning.texts.append(make.name)

    models = [model for model in make.models.all() if model.categories != [Category.PARTS]]
    for model in models:
        names = [model.name, *model.aliases]
        extended_models = [other for other in models if _extends_name(other.name, model.name)]
        for meaning in vocabulary.register(filter(_is_standalone_name, names)):
            meaning.models.extend(extended_models)
        for meaning in vocabulary.register(_list_qualified_names(make_names, names)):
            meaning.models.extend(extended_models)
            meaning.names_make = True
        if model.family:
            _add_family_member(vocabulary, make_names, model)


def _add_family_member(vocabulary: Vocabulary, make_names: list[str], model: MakeModel) -> None:
    names = [model.family, *model.family_aliases]
    qualified_names = _list_qualified_names(make_names, names)
    # Sellers also type the family itself as the model.
    models = [model, *(MakeModel(make=model.make, name=name) for name in names)]
    for meaning in vocabulary.register([*filter(_is_standalone_name, names), *qualified_names]):
        meaning.models.extend(models)
        meaning.names_make = meaning.is_family = True
    # The text finds models that the catalog lacks: "Scania S" is in "Scania S650".
    for name in qualified_names:
        vocabulary.register([name])[0].texts = [name]


def _list_qualified_names(make_names: list[str], names: list[str]) -> list[str]:
    return [f"{make_name} {name}" for make_name in make_names for name in names]


def _is_standalone_name(name: str) -> bool:
    key = build_lookup_key(name)
    return len(key) >= MIN_STANDALONE_NAME_LENGTH and not key.isdigit()


def _extends_name(name: str, prefix: str) -> bool:
    """T610SAR extends T610, and FH16 extends FH. T909 does not extend T90."""
    prefix_tokens = split_tokens(prefix)
    return split_tokens(name)[: len(prefix_tokens)] == prefix_tokens
