from django.urls import path

from haulyard.moderation import views

urlpatterns = [
    path("listings/<uuid:listing_id>/reports", views.ListingReportsView.as_view()),
    path("me/blocked-sellers", views.SellerBlockListView.as_view()),
    path("me/blocked-sellers/<uuid:block_id>", views.SellerBlockView.as_view()),
]
