import pytest

from haulyard.listings.tests.factories import ListingFactory
from haulyard.stock_imports.api_keys import MAX_KEY_COUNT
from haulyard.stock_imports.models import StockImportKey
from haulyard.stock_imports.tests.helpers import (
    IMPORTS_URL,
    build_csv,
    build_truck_row,
    list_values,
    preview_file,
    read_fixture,
    upload_file,
)

KEYS_URL = "/api/v1/me/stock-import-keys"


@pytest.fixture
def new_key(client):
    return client.post(KEYS_URL, {"name": "Office PC"}).json()


@pytest.fixture
def key_client(guest_client, new_key):
    guest_client.credentials(HTTP_AUTHORIZATION=f"Api-Key {new_key['secret']}")
    return guest_client


def test_upload_with_a_key_is_committed(key_client, seller):
    stock_import = preview_file(key_client, read_fixture("clean.csv"))

    assert (stock_import["status"], seller.listings.count()) == ("committed", 4)


def test_upload_with_a_key_can_ask_for_a_preview_only(key_client, seller):
    stock_import = preview_file(key_client, read_fixture("clean.csv"), commit=False)

    assert (stock_import["status"], seller.listings.count()) == ("ready", 0)


def test_upload_with_an_open_question_waits_and_notifies_the_dealer(key_client, seller):
    stock_import = preview_file(key_client, build_csv(build_truck_row(Retail="90000")))

    assert (stock_import["status"], seller.listings.count()) == ("ready", 0)
    assert [str(item.target_id) for item in seller.notifications.all()] == [stock_import["id"]]


def test_upload_that_would_remove_most_stock_waits_for_the_dealer(key_client, seller):
    for stock_number in ("1042", "1043", "1044"):
        ListingFactory(seller=seller, stock_number=stock_number)

    stock_import = preview_file(key_client, build_csv(build_truck_row()), remove_missing=True)

    assert stock_import["status"] == "ready"
    assert list_values(seller, "status") == [("active",)] * 3


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("get", "/api/v1/me"),
        ("get", "/api/v1/me/listings"),
        ("get", "/api/v1/me/stock-export"),
        ("get", IMPORTS_URL),
        ("get", KEYS_URL),
        ("post", KEYS_URL),
        ("patch", IMPORTS_URL + "/{id}"),
        ("delete", IMPORTS_URL + "/{id}"),
        ("post", IMPORTS_URL + "/{id}/commit"),
    ],
)
def test_key_permits_nothing_else(key_client, method, url):
    stock_import = preview_file(key_client, read_fixture("clean.csv"), commit=False)

    response = getattr(key_client, method)(url.format(id=stock_import["id"]))

    assert response.status_code in {401, 403}


def test_key_cannot_read_an_import_that_it_did_not_upload(client, key_client):
    preview = preview_file(client, read_fixture("clean.csv"))

    assert key_client.get(f"{IMPORTS_URL}/{preview['id']}").status_code == 404


def test_revoked_key_is_refused(client, key_client, new_key):
    client.delete(f"{KEYS_URL}/{new_key['key']['id']}")

    assert upload_file(key_client, read_fixture("clean.csv")).status_code == 401


def test_key_of_a_deleted_account_is_refused(client, key_client):
    client.delete("/api/v1/me")

    assert upload_file(key_client, read_fixture("clean.csv")).status_code == 401


def test_another_dealer_cannot_revoke_a_key(create_client, new_key):
    response = create_client(ListingFactory().seller).delete(f"{KEYS_URL}/{new_key['key']['id']}")

    assert (response.status_code, StockImportKey.objects.count()) == (404, 1)


def test_secret_is_neither_stored_nor_listed(client, new_key):
    stored_and_listed = str(list(StockImportKey.objects.values())) + client.get(KEYS_URL).text

    assert new_key["key"]["prefix"] in stored_and_listed
    assert new_key["secret"] not in stored_and_listed


def test_key_count_is_limited(client):
    responses = [client.post(KEYS_URL, {"name": "Feed"}) for _ in range(MAX_KEY_COUNT + 1)]

    assert [response.status_code for response in responses] == [201] * MAX_KEY_COUNT + [400]
