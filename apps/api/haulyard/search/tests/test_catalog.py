import pytest

pytestmark = pytest.mark.django_db


def test_catalog_has_taxonomy_makes_regions_and_limits(get_json):
    catalog = get_json("catalog")

    isuzu = next(make for make in catalog["makes"] if make["name"] == "Isuzu")
    categories_by_model = {model["name"]: model["categories"] for model in isuzu["models"]}
    assert catalog["categories"][0]["subcategories"][0]["slug"] == "prime_mover"
    assert categories_by_model["D-MAX"] == ["light_commercial"]
    assert {"value": "NSW", "label": "New South Wales"} in catalog["countries"][0]["regions"]
    assert catalog["limits"]["max_photo_count"] == 40


def test_unchanged_catalog_is_not_sent_again(guest_client):
    guest_client.credentials(HTTP_ACCEPT_ENCODING="gzip")
    etag = guest_client.get("/api/v1/catalog")["ETag"]

    assert guest_client.get("/api/v1/catalog", headers={"If-None-Match": etag}).status_code == 304
