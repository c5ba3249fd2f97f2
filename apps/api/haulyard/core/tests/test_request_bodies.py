import pytest

from haulyard.accounts.tests.factories import UserFactory


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("[" * 100_000, id="deep_nesting"),
        pytest.param(r'{"category": "\ud83d"}', id="half_of_an_emoji_in_a_choice"),
        pytest.param(r'{"specs": {"\ud83d": null}}', id="half_of_an_emoji_in_a_key"),
    ],
)
def test_malformed_json_is_a_400(create_client, body):
    client = create_client(UserFactory())

    response = client.post("/api/v1/me/listings", body, content_type="application/json")

    assert response.status_code == 400
