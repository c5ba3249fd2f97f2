from haulyard.accounts.tests.helpers import create_authenticated_client


def edit_listing(listing, **changes):
    client = create_authenticated_client(listing.seller)
    assert client.patch(f"/api/v1/me/listings/{listing.id}", changes).status_code == 200
