import pytest

from haulyard.accounts.tests.factories import DealerUserFactory, UserFactory


@pytest.fixture
def dealer(db):
    return DealerUserFactory()


@pytest.fixture
def dealer_client(create_client, dealer):
    return create_client(dealer)


@pytest.fixture
def private_client(create_client):
    return create_client(UserFactory())
