from django.urls import path

from haulyard.want_to_buy import buyer_views, dealer_views

urlpatterns = [
    path("me/want-to-buy", buyer_views.OwnRequestListView.as_view()),
    path("me/want-to-buy/<uuid:request_id>", buyer_views.OwnRequestDetailView.as_view()),
    path("me/want-to-buy/<uuid:request_id>/close", buyer_views.CloseRequestView.as_view()),
    path("want-to-buy", dealer_views.FeedView.as_view()),
    path("want-to-buy/unanswered-count", dealer_views.UnansweredCountView.as_view()),
    path("want-to-buy/<uuid:request_id>", dealer_views.FeedRequestView.as_view()),
    path("want-to-buy/<uuid:request_id>/listings", dealer_views.RankedListingListView.as_view()),
    path("want-to-buy/<uuid:request_id>/responses", dealer_views.ResponseCreateView.as_view()),
]
