"""Only allauth's code and provider pages are routed, so no page accepts or sets a password."""

from allauth.account import views as account_views
from allauth.socialaccount import views as social_views
from allauth.urls import build_provider_urlpatterns
from django.urls import path
from django.views.generic import RedirectView

from haulyard.accounts.sign_in import views
from haulyard.accounts.sign_in.outage import explain_outage

redirect_to_sign_in = RedirectView.as_view(pattern_name="account_login")

urlpatterns = [
    path("authorize", views.start_authorization, name="start_authorization"),
    path("complete", views.complete_authorization, name="complete_authorization"),
    path("sign-in", explain_outage(views.EmailView.as_view()), name="account_login"),
    path(
        "code", explain_outage(account_views.confirm_login_code), name="account_confirm_login_code"
    ),
    path("unavailable", account_views.account_inactive, name="account_inactive"),
    path("provider-error", social_views.login_error, name="socialaccount_login_error"),
    # allauth redirects to these names; the one email form serves them all.
    path("new-code", redirect_to_sign_in, name="account_request_login_code"),
    path("register", redirect_to_sign_in, name="account_signup"),
    path("provider-cancelled", redirect_to_sign_in, name="socialaccount_login_cancelled"),
    path("provider-register", redirect_to_sign_in, name="socialaccount_signup"),
    *build_provider_urlpatterns(),
]
