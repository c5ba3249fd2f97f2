"""Which listings the words of a query find, in a stock with a near miss for each."""

import pytest

pytestmark = pytest.mark.django_db

STOCK = [
    ("Kenworth", "T909", "prime_mover", {"axle_configuration": "6x4"}),
    ("Kenworth", "T904", "prime_mover", {"description": "Like a T909. Road Ranger gearbox."}),
    ("Kenworth", "T610", "prime_mover", {"transmission": "automated_manual"}),
    ("Kenworth", "T610SAR", "tipper", {"transmission": "manual_constant_mesh"}),
    ("Volvo", "FH12", "prime_mover", {"description": "Manual, with a Roadranger."}),
    ("Volvo", "FH16", "prime_mover", {"transmission": "automatic"}),
    ("Volvo", "FM", "waste", {}),
    ("Mack", "Super-Liner", "prime_mover", {}),
    ("Mack", "Titan", "prime_mover", {}),
    ("Nissan", "titan", "full_size_pickup", {}),
    ("MAN", "TGX", "curtainsider", {}),
    ("Isuzu", "NPR", "tray", {"variant": "45-155", "gvm_kg": 4500, "description": "3 man cab"}),
    ("Isuzu", "FRR", "tray", {"specs": {"Crane": "Hiab 088"}, "gvm_kg": 5900}),
    ("Isuzu", "NQR", "pantech", {"gvm_kg": 5900, "country": "NZ", "specs": {"Crane": "No"}}),
    ("Isuzu", "D-MAX", "ute", {"description": "Double cab with a roof rack. Used daily."}),
    ("Hino", "FG", "crane_truck", {}),
    ("Ford", "Ranger", "ute", {"description": "New tires, in Whangārei."}),
    ("Fuso", "Canter", "refrigerated", {}),
    ("Mitsubishi", "Triton", "ute", {}),
    ("UD Trucks", "Quon", "tilt_tray", {}),
    ("Mercedes-Benz", "Actros", "prime_mover", {"variant": "2644"}),
    ("Freightliner", "Argosy", "prime_mover", {}),
    ("Scania", "S650", "prime_mover", {}),
    ("Scania", "R660", "prime_mover", {}),
    ("Iveco", "ACCO", "concrete_agitator", {}),
    ("International", "Acco", "water_truck", {}),
    ("Iveco", "Daily", "van", {}),
    ("RAM", "2500", "full_size_pickup", {}),
    ("Western Star", "4800", "prime_mover", {}),
    ("GWM", "Cannon", "ute", {}),
    ("Cannon", "Crate", "livestock_trailer", {}),
    ("Freighter", "A Trailer", "curtainsider_trailer", {}),
    ("Drake", "Quad-axle", "low_loader_trailer", {"description": "A big trailer"}),
    ("Kea", "Two horse", "horse_float", {}),
    ("Kea", "Tandem", "car_trailer", {}),
    ("Kea", "6x4 Cage", "box_trailer", {}),
    ("Kea", "8x5 Cage", "box_trailer", {}),
    ("Hammar", "195", "side_loader_trailer", {}),
]


@pytest.fixture(autouse=True)
def create_stock(create_listing):
    for make, model, subcategory, fields in STOCK:
        create_listing(make, model, subcategory, **fields)


@pytest.mark.parametrize(
    ("query", "expected_models"),
    [
        ("T909", {"T909"}),
        ("T 909", {"T909"}),
        ("t-909", {"T909"}),
        ("NPR45-155", {"NPR"}),
        ("npr 45 155", {"NPR"}),
        ("dmax", {"D-MAX"}),
        ("superliner", {"Super-Liner"}),
        ("660R", {"R660"}),
        ("quadaxle", {"Quad-axle"}),
        ("whangarei ute", {"Ranger"}),
        ("dmax w/ roof rack", {"D-MAX"}),
    ],
)
def test_spelling_finds_its_model(search_models, query, expected_models):
    assert set(search_models(q=query)) == expected_models


@pytest.mark.parametrize(
    ("query", "expected_models"),
    [
        ("reefers", {"Canter"}),
        ("tip truck", {"T610SAR"}),
        ("KW tippers", {"T610SAR"}),
        ("semi trailers", {"Crate", "A Trailer", "Quad-axle", "195"}),
        ("merc", {"Actros"}),
        ("auto", {"T610", "FH16"}),
        ("bogie drive", {"T909"}),
        ("dual cab", {"D-MAX"}),
        ("ford tyre", {"Ranger"}),
        ("car licence", {"NPR", "NQR"}),
        ("crane", {"FG", "FRR"}),
        ("tipper or tray", {"T610SAR", "NPR", "FRR"}),
        ("tray with crane", {"FRR"}),
        ("kenworth t909 or mack", {"T909", "Super-Liner", "Titan"}),
        ("t909 kenworth for sale", {"T909"}),
    ],
)
def test_trade_words_find_their_listings(search_models, query, expected_models):
    assert set(search_models(q=query)) == expected_models


@pytest.mark.parametrize(
    ("query", "expected_models"),
    [
        ("6x4", {"T909", "6x4 Cage"}),
        ("float", {"Quad-axle", "Two horse", "Tandem"}),
        ("Ranger", {"Ranger", "FG"}),
        ("Titan", {"Titan", "titan"}),
        ("ACCO", {"ACCO", "Acco"}),
        ("Cannon", {"Cannon", "Crate"}),
        ("Daily", {"Daily"}),
        ("Mitsubishi", {"Canter", "Triton"}),
        ("Fuso", {"Canter"}),
        ("Nissan", {"Quon", "titan"}),
        ("UD", {"Quon"}),
        ("Freighter", {"A Trailer"}),
        ("Freightliner", {"Argosy"}),
        ("T904", {"T904"}),
        ("T908", set()),
        ("FH12", {"FH12"}),
        ("FH13", set()),
        ("T610", {"T610", "T610SAR"}),
        ("2500", {"2500"}),
        ("2644", {"Actros"}),
        ("4800", {"4800"}),
        ("2350", set()),
        ("hiab", {"FG", "FRR"}),
        ("tautliner", {"TGX", "A Trailer"}),
        ("side loader", {"FM", "195"}),
        ("wrecker", {"Quon"}),
        ("A trailer", {"A Trailer"}),
        ("Scania S", {"S650"}),
    ],
)
def test_ambiguous_token(search_models, query, expected_models):
    assert set(search_models(q=query)) == expected_models


@pytest.mark.parametrize(
    ("category", "expected_model"), [("trucks", "T909"), ("trailers", "6x4 Cage")]
)
def test_category_decides_what_6x4_means(search_models, category, expected_model):
    assert search_models(q="6x4", category=category) == [expected_model]


def test_man_matches_whole_token_and_ranks_make_first(search_models):
    assert search_models(q="MAN") == ["TGX", "NPR"]


def test_query_narrows_given_make_and_never_widens_it(search_models):
    assert search_models(q="t909", make="Kenworth") == ["T909"]
    assert search_models(q="t909", make="Volvo") == []


@pytest.mark.parametrize(
    ("query", "expected_correction", "expected_count"),
    [
        ("kenwoth", "kenworth", 4),
        ("izuzu", "isuzu", 4),
        ("Kenwroth tiper under 200k", "kenworth tipper under 200k", 1),
        ("kenw", "kenworth", 4),
    ],
)
def test_typo_is_corrected_and_reported(get_json, query, expected_correction, expected_count):
    page = get_json("listings", q=query)

    assert page["interpretation"]["corrected_query"] == expected_correction
    assert page["count"] == expected_count


def test_word_in_stock_text_is_not_corrected(create_listing, search_models):
    create_listing("Kea", "Topper", "box_trailer")

    assert search_models(q="topper") == ["Topper"]


def test_text_in_another_script_matches_nothing(search_models):
    assert search_models(q="卡车") == []
