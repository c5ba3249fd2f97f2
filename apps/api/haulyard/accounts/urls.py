from django.urls import path

from haulyard.accounts import views

urlpatterns = [
    path("auth/exchange", views.CodeExchangeView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
