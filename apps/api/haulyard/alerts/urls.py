from django.urls import path

from haulyard.alerts import views
from haulyard.alerts.unsubscribe import unsubscribe_from_digest

urlpatterns = [
    path("me/saved-searches", views.SavedSearchListView.as_view()),
    path("me/saved-searches/<uuid:search_id>", views.SavedSearchDetailView.as_view()),
    path(
        "me/saved-searches/<uuid:search_id>/mark-viewed", views.MarkSavedSearchViewedView.as_view()
    ),
    path(
        "digest/unsubscribe/<str:signed_user_id>",
        unsubscribe_from_digest,
        name="digest-unsubscribe",
    ),
]
