import pytest

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def create_stock(create_listing):
    create_listing("Kenworth", "T909")
    create_listing("Kenworth", "T909", "tipper")
    create_listing("Kenworth", "K200")
    create_listing("Isuzu", "NPR", "tipper")
    create_listing("Kenworth", "T904", status="draft")


@pytest.mark.parametrize(
    ("query", "expected_counts"),
    [
        ("ken", [("Kenworth", 3), ("Kenworth T909", 2), ("Kenworth K200", 1)]),
        ("kw t-9", [("Kenworth T909", 2)]),
        ("t90", [("Kenworth T909", 2)]),
        ("tip tr", [("Tippers", 2)]),
        ("isuzu tip", [("isuzu Tippers", 1)]),
        ("volvo", []),
        ("", []),
    ],
)
def test_completions_with_stock_are_listed_largest_first(get_json, query, expected_counts):
    suggestions = get_json("search/suggestions", q=query)["results"]

    assert [(item["label"], item["count"]) for item in suggestions] == expected_counts


@pytest.mark.parametrize("query", ["ken", "tipper ken", "kenworth used t9", "t909 tip"])
def test_count_equals_results_of_its_filters(get_json, query):
    suggestions = get_json("search/suggestions", q=query)["results"]

    assert suggestions
    for item in suggestions:
        assert get_json("listings", **item["filters"])["count"] == item["count"]
