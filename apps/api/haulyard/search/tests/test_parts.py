import pytest

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def create_stock(create_listing):
    create_listing("Eaton", "Roadranger", "transmissions", part_number="RTLO-18918B")
    create_listing("Eaton", "Shifter", "transmissions", part_number="K-RTLO.18918B/2")
    create_listing("Holset", "Turbocharger", "engine_components", fits_makes=["Kenworth", "Mack"])
    create_listing(
        "Bosch", "Injector", "engine_components", part_number="2010-2015", condition="new"
    )
    create_listing("Isuzu", "Whole truck", "wrecking")
    create_listing("Kenworth", "T909", "prime_mover", description="New turbo")


@pytest.mark.parametrize("parameter", ["part_number", "q"])
@pytest.mark.parametrize("text", ["RTLO-18918B", "rtlo 18918 b", "rtlo.18918b"])
def test_exact_part_number_ranks_before_newer_partial_match(search_models, parameter, text):
    assert search_models("parts", **{parameter: text}) == ["Roadranger", "Shifter"]


@pytest.mark.parametrize(
    ("parameters", "expected_models"),
    [
        ({"part_number": "rt"}, {"Roadranger"}),
        ({"part_number": "918"}, {"Roadranger", "Shifter"}),
        ({"q": "2010-2015"}, {"Injector"}),
        ({"q": "turbos"}, {"Turbocharger"}),
        ({"q": "gearbox"}, {"Roadranger", "Shifter"}),
        ({"q": "KW turbo"}, {"Turbocharger"}),
        ({"q": "wrecker"}, {"Whole truck"}),
        ({"fits_make": "kw"}, {"Turbocharger"}),
        ({"condition": "new"}, {"Injector"}),
    ],
)
def test_parts_search(search_models, parameters, expected_models):
    assert set(search_models("parts", **parameters)) == expected_models


def test_vehicle_search_leaves_out_parts(search_models):
    assert search_models("listings") == ["T909"]
