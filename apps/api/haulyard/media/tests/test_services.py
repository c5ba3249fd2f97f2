import uuid

import pytest
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.accounts.tests.factories import UserFactory
from haulyard.core.tests.helpers import get_errors, run_concurrently
from haulyard.listings.tests.factories import ListingFactory
from haulyard.media.models import Media
from haulyard.media.serializers import MediaSerializer
from haulyard.media.services import attach_assets, attach_downloaded_photo, copy_listing_media
from haulyard.media.tests.factories import MediaAssetFactory, MediaFactory

SOURCE_URL = "https://dealer.example/1042.jpg"


def attach_photos(listing, count):
    attach_assets(listing=listing, assets=MediaAssetFactory.create_batch(count))
    return list(listing.media.all())


def activate_listing(listing):
    listing.status = "active"
    listing.published_at = timezone.now()
    listing.save(update_fields=["status", "published_at"])


def put_photo_order(client, listing, photo_ids):
    return client.put(f"/api/v1/me/listings/{listing.id}/photo-order", {"photo_ids": photo_ids})


def test_deleting_the_cover_promotes_the_next_photo(seller_client, draft):
    first, second = attach_photos(draft, 2)

    assert seller_client.delete(f"/api/v1/media/{first.id}").status_code == 204

    draft.refresh_from_db()
    assert (draft.cover_key, draft.photo_count) == (second.asset.card_key, 1)


def test_draft_may_lose_its_last_photo(seller_client, draft):
    [photo] = attach_photos(draft, 1)

    seller_client.delete(f"/api/v1/media/{photo.id}")

    draft.refresh_from_db()
    assert (draft.cover_key, draft.cover_placeholder, draft.photo_count) == ("", "", 0)


def test_active_listing_keeps_its_last_processed_photo(seller_client, draft):
    [photo] = attach_photos(draft, 1)
    MediaFactory(listing=draft, upload_state="pending")
    MediaFactory(listing=draft, type="video")
    activate_listing(draft)

    response = seller_client.delete(f"/api/v1/media/{photo.id}")

    assert get_errors(response) == {
        None: "A published listing needs at least one photo. Add another one first."
    }
    assert Media.objects.filter(id=photo.id).exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_deletes_leave_an_active_listing_one_photo(create_client, draft):
    photos = attach_photos(draft, 4)
    activate_listing(draft)

    def bind_delete(photo):
        return lambda: create_client(draft.seller).delete(f"/api/v1/media/{photo.id}")

    responses = run_concurrently([bind_delete(photo) for photo in photos])

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 400]
    draft.refresh_from_db()
    assert (draft.photo_count, draft.cover_key) == (1, draft.media.get().asset.card_key)


def test_sold_listing_keeps_its_photos(create_client):
    photo, _ = attach_photos(ListingFactory(status="sold"), 2)

    response = create_client(photo.listing.seller).delete(f"/api/v1/media/{photo.id}")

    assert response.status_code == 409


def test_reorder_changes_the_cover(seller_client, draft):
    first, second, third = attach_photos(draft, 3)

    response = put_photo_order(seller_client, draft, [third.id, first.id, second.id])

    assert response.status_code == 204
    draft.refresh_from_db()
    assert list(draft.media.all()) == [third, first, second]
    assert draft.cover_key == third.asset.card_key


def test_reorder_keeps_omitted_photos_after_the_rest(seller_client, draft):
    first, second, third = attach_photos(draft, 3)

    put_photo_order(seller_client, draft, [third.id])

    assert list(draft.media.all()) == [third, first, second]


def test_reorder_reserves_the_index_of_a_later_upload(seller_client, uploader, draft):
    first, second = attach_photos(draft, 2)
    later_id = uuid.uuid4()
    put_photo_order(seller_client, draft, [second.id, later_id, first.id])

    uploader.request_url(id=later_id, order=1)

    assert [media.id for media in draft.media.all()] == [second.id, later_id, first.id]


def test_another_user_cannot_reorder(create_client, draft):
    first, second = attach_photos(draft, 2)

    response = put_photo_order(create_client(UserFactory()), draft, [second.id, first.id])

    assert response.status_code == 404
    assert list(draft.media.all()) == [first, second]


def test_copy_takes_processed_items_in_order(draft):
    source = ListingFactory(status="sold")
    video = MediaFactory(listing=source, type="video")
    second, first = (MediaFactory(listing=source, order=order) for order in (1, 0))
    MediaFactory(listing=source, upload_state="pending")

    copy_listing_media(source=source, target=draft)

    assert [media.asset for media in draft.media.all()] == [first.asset, second.asset, video.asset]
    assert (draft.cover_key, draft.photo_count, draft.video_count) == (first.asset.card_key, 2, 1)


def test_copy_query_count_does_not_depend_on_the_photo_count(draft, django_assert_max_num_queries):
    source = ListingFactory(status="sold")
    attach_photos(source, 40)

    with django_assert_max_num_queries(12):
        copy_listing_media(source=source, target=draft)


def test_downloaded_photo_is_attached_once_per_url(draft):
    results = [
        attach_downloaded_photo(
            listing_id=draft.id, asset=MediaAssetFactory(), source_url=SOURCE_URL
        )
        for _ in range(2)
    ]

    draft.refresh_from_db()
    assert results == [draft.media.get(source_url=SOURCE_URL)] * 2
    assert draft.photo_count == 1


def test_downloaded_photo_respects_the_limit(draft):
    attach_photos(draft, 40)

    with pytest.raises(ValidationError, match="up to 40 photos"):
        attach_downloaded_photo(
            listing_id=draft.id, asset=MediaAssetFactory(), source_url=SOURCE_URL
        )


def test_serializing_a_listings_media_takes_one_query(draft, django_assert_num_queries):
    attach_photos(draft, 3)

    with django_assert_num_queries(1):
        items = MediaSerializer(draft.media.all(), many=True).data

    assert len(items) == 3
