import pytest

from haulyard.accounts.tests.factories import DealerUserFactory


@pytest.fixture
def seller(db):
    return DealerUserFactory()


@pytest.fixture
def client(create_client, seller):
    return create_client(seller)
