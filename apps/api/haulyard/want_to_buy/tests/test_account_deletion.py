from haulyard.want_to_buy.models import WantToBuyRequest, WantToBuyResponse
from haulyard.want_to_buy.tests.factories import WantToBuyRequestFactory, WantToBuyResponseFactory


def test_deleting_an_account_deletes_only_its_requests(create_client):
    request, other_request = WantToBuyRequestFactory.create_batch(2)

    create_client(request.user).delete("/api/v1/me")

    assert list(WantToBuyRequest.objects.all()) == [other_request]


def test_deleting_a_dealers_account_deletes_only_its_responses(create_client):
    response, other_response = WantToBuyResponseFactory.create_batch(2)

    create_client(response.dealer.user).delete("/api/v1/me")

    assert list(WantToBuyResponse.objects.all()) == [other_response]
