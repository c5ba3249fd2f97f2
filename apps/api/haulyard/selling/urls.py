from django.urls import path

from haulyard.selling import bulk_views, views

urlpatterns = [
    path("me/listings", views.OwnListingListView.as_view()),
    path("me/listings/counts", views.OwnListingCountsView.as_view()),
    path("me/listings/bulk", bulk_views.BulkActionView.as_view()),
    path("me/listings/reprice", bulk_views.BulkRepriceView.as_view()),
    path("me/listings/<uuid:listing_id>", views.OwnListingView.as_view()),
    path("me/listings/<uuid:listing_id>/publish", views.PublishListingView.as_view()),
    path("me/listings/<uuid:listing_id>/mark-sold", views.MarkListingSoldView.as_view()),
    path("me/listings/<uuid:listing_id>/copy", views.CopyListingView.as_view()),
]
