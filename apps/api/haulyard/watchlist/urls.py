from django.urls import path

from haulyard.watchlist import views

urlpatterns = [
    path("me/watchlist", views.WatchListView.as_view()),
    path("me/watchlist/details", views.WatchedDetailsView.as_view()),
    path("me/watchlist/<uuid:listing_id>", views.WatchItemView.as_view()),
]
