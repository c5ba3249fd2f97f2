import pytest

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def create_stock(create_listing):
    create_listing("Isuzu", "NPR", "tipper")
    create_listing("Isuzu", "NPR", "tipper")
    create_listing("Isuzu", "Zed 1", "tipper")
    create_listing("Backyard", "One", "tipper")
    create_listing("Isuzu", "NPR", "tray")
    create_listing("Isuzu", "4HK1", "engines")


@pytest.mark.parametrize(
    ("parameters", "expected_level", "expected_counts"),
    [
        ({}, "category", {"trucks": 5, "trailers": 0, "light_commercial": 0, "parts": 1}),
        ({"category": "trucks"}, "subcategory", {"tipper": 4, "tray": 1}),
        ({"category": "parts"}, "subcategory", {"engines": 1}),
        ({"category": "trucks", "subcategory": "tipper"}, "make", {"Isuzu": 3, "Backyard": 1}),
        ({"subcategory": "tipper", "make": "isuzu"}, "model", {"NPR": 2, "Zed 1": 1}),
    ],
)
def test_level_lists_its_children_with_counts(
    get_json, parameters, expected_level, expected_counts
):
    page = get_json("browse", **parameters)

    assert page["level"] == expected_level
    assert {child["value"]: child["count"] for child in page["children"]} == expected_counts
    assert page["count"] == sum(expected_counts.values())


def test_listing_without_subcategory_is_in_its_category_total(create_listing, get_json):
    listing = create_listing()
    listing.subcategory = ""
    listing.save()

    assert get_json("browse", category="trucks")["count"] == 6


def test_unknown_subcategory_is_named(guest_client):
    response = guest_client.get("/api/v1/browse", {"subcategory": "hovercraft"})

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, "subcategory")
