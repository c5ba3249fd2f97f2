import pytest

from haulyard.catalog.selectors import (
    TitleParts,
    find_subcategories,
    get_subcategory,
    resolve_make,
    resolve_model,
    split_title,
)

pytestmark = pytest.mark.django_db


def test_get_subcategory_returns_label_and_category():
    subcategory = get_subcategory("prime_mover")

    assert (subcategory.label, subcategory.category) == ("Prime Mover", "trucks")


def test_get_subcategory_returns_none_for_unknown_slug():
    assert get_subcategory("hovercraft") is None


@pytest.mark.parametrize(
    ("text", "expected_make"),
    [
        ("kenworth", "Kenworth"),
        ("KW", "Kenworth"),
        ("mercedes benz", "Mercedes-Benz"),
        ("M.A.N.", "MAN"),
        ("Mitsubishi", "Mitsubishi"),
        ("Mitsubishi Fuso", "Fuso"),
        (" Backyard Specials ", "Backyard Specials"),
    ],
)
def test_resolve_make(text, expected_make):
    assert resolve_make(text) == expected_make


@pytest.mark.parametrize(
    ("make", "text", "expected_model"),
    [
        ("Kenworth", "t 909", "T909"),
        ("Isuzu", "dmax", "D-MAX"),
        ("Scania", "660R", "R660"),
        ("Kenworth", "t999", "t999"),
        ("Volvo", "t909", "t909"),
    ],
)
def test_resolve_model(make, text, expected_model):
    assert resolve_model(make, text) == expected_model


@pytest.mark.parametrize(
    ("text", "category", "expected_slug"),
    [
        ("Tip Truck", "", "tipper"),
        ("TIPPERS", "", "tipper"),
        ("Tautliner", "", "curtainsider"),
        ("Tautliner", "trailers", "curtainsider_trailer"),
        ("prime_mover", "", "prime_mover"),
        ("Utility", "", "ute"),
        ("Turbo", "parts", "engine_components"),
    ],
)
def test_find_subcategories_ranks_best_match_first(text, category, expected_slug):
    assert find_subcategories(text, category=category)[0].slug == expected_slug


@pytest.mark.parametrize("text", ["", "hovercraft"])
def test_find_subcategories_returns_nothing_for_unknown_text(text):
    assert find_subcategories(text) == []


@pytest.mark.parametrize(
    ("title", "expected_parts"),
    [
        ("2021 Isuzu Npr 45-155", TitleParts(2021, "Isuzu", "NPR", "45-155")),
        ("ISUZU NPR45-155", TitleParts(None, "Isuzu", "NPR", "45-155")),
        ("2017 Mercedes Benz Atego", TitleParts(2017, "Mercedes-Benz", "Atego", "")),
        ("2020 Kenworth T610 SAR", TitleParts(2020, "Kenworth", "T610SAR", "")),
        ("2015 Mitsubishi Canter 515", TitleParts(2015, "Fuso", "Canter", "515")),
        ("2012 Acme Tri-axle 45 ft", TitleParts(2012, "Acme", "Tri-axle 45 ft", "")),
        ("", TitleParts(None, "", "", "")),
    ],
)
def test_split_title(title, expected_parts):
    assert split_title(title) == expected_parts
