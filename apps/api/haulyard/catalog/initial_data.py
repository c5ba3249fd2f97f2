"""Loads the bundled catalog. Takes an app registry so that a migration can pass its own."""

import tomllib
from pathlib import Path
from typing import Any

from django.apps.registry import Apps

DATA_DIRECTORY = Path(__file__).parent / "data"


def load_initial_catalog(apps: Apps) -> None:
    _load_subcategories(apps)
    _load_makes(apps)

    synonym_model = apps.get_model("catalog", "Synonym")
    synonym_model.objects.bulk_create(
        synonym_model(**fields) for fields in _read_data_file("synonyms")["synonyms"]
    )

    suggestion_model = apps.get_model("catalog", "SpecSuggestion")
    suggestion_model.objects.bulk_create(
        suggestion_model(position=position, **fields)
        for position, fields in enumerate(_read_data_file("spec_suggestions")["spec_suggestions"])
    )


def _read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def _load_subcategories(apps: Apps) -> None:
    subcategory_model = apps.get_model("catalog", "Subcategory")
    subcategory_model.objects.bulk_create(
        subcategory_model(category=category, slug=slug, position=position, **fields)
        for category, subcategories in _read_data_file("subcategories").items()
        for position, (slug, fields) in enumerate(subcategories.items())
    )


def _load_makes(apps: Apps) -> None:
    make_class = apps.get_model("catalog", "Make")
    model_class = apps.get_model("catalog", "MakeModel")
    entries = _read_data_file("makes")["makes"]
    makes = make_class.objects.bulk_create(
        make_class(
            name=entry["name"],
            aliases=entry.get("aliases", []),
            categories=list(entry["models"]),
            is_common_word=entry.get("is_common_word", False),
        )
        for entry in entries
    )
    model_class.objects.bulk_create(
        model_class(make=make, name=name, **fields)
        for make, entry in zip(makes, entries, strict=True)
        for name, fields in _build_model_fields(entry).items()
    )


def _build_model_fields(make_entry: dict[str, Any]) -> dict[str, dict[str, Any]]:
    fields_by_name: dict[str, dict[str, Any]] = {}
    for category, names in make_entry["models"].items():
        for name in names:
            fields_by_name.setdefault(name, {"categories": []})["categories"].append(category)
    for name, aliases in make_entry.get("model_aliases", {}).items():
        fields_by_name[name]["aliases"] = aliases
    for name, variants in make_entry.get("model_variants", {}).items():
        fields_by_name[name]["variants"] = variants
    for family_name, family in make_entry.get("families", {}).items():
        for name in family["models"]:
            fields_by_name[name].update(
                family=family_name, family_aliases=family.get("aliases", [])
            )
    return fields_by_name
