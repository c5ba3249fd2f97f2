from django.urls import path

from haulyard.workflows.account_views import AccountView, DealerProfileView

urlpatterns = [
    path("me", AccountView.as_view()),
    path("me/dealer", DealerProfileView.as_view()),
]
