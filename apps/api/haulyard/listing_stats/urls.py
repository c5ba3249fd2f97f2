from django.urls import path

from haulyard.listing_stats import views

urlpatterns = [
    path("listings/<uuid:listing_id>/activity", views.ListingActivityView.as_view()),
    path("me/listing-stats", views.RecentStatsView.as_view()),
]
