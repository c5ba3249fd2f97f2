"""The first and last steps of a hosted sign-in. allauth's pages run between them."""

import logging
from typing import Any, cast
from urllib.parse import urlencode, urlsplit

from allauth.account.views import RequestLoginCodeView
from allauth.decorators import rate_limit
from django.conf import settings
from django.contrib.auth import logout
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET

from haulyard.accounts.authorization_codes import create_authorization_code
from haulyard.accounts.models import User
from haulyard.accounts.sign_in.forms import AuthorizationRequestForm, EmailForm
from haulyard.core.mail import MailError

logger = logging.getLogger(__name__)

AUTHORIZATION_REQUEST_SESSION_KEY = "authorization_request"


class AppRedirect(HttpResponseRedirect):
    allowed_schemes = [urlsplit(uri).scheme for uri in settings.SIGN_IN_REDIRECT_URIS]


@method_decorator(rate_limit(action="login"), name="dispatch")
class EmailView(RequestLoginCodeView):  # type: ignore[misc]  # allauth has no type information.
    form_class = EmailForm

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        is_deleting_account = self.get_next_url() == reverse("confirm_account_deletion")
        return {**super().get_context_data(**kwargs), "is_deleting_account": is_deleting_account}

    def form_valid(self, form: EmailForm) -> HttpResponse:
        if self.request.user.is_authenticated:
            logout(self.request)
        try:
            return cast(HttpResponse, super().form_valid(form))
        except MailError as error:
            logger.error("The login code was not sent: %s", error)
            form.add_error("email", "We couldn’t send the email. Try again in a minute.")
            return cast(HttpResponse, self.form_invalid(form))


@require_GET
@never_cache
def start_authorization(request: HttpRequest) -> HttpResponse:
    form = AuthorizationRequestForm(request.GET)
    if not form.is_valid():
        return render(request, "accounts/invalid_request.html", {"form": form}, status=400)
    # A session left in the browser must not skip the sign-in.
    logout(request)
    request.session[AUTHORIZATION_REQUEST_SESSION_KEY] = form.cleaned_data
    return redirect("account_login")


@require_GET
@never_cache
def complete_authorization(request: HttpRequest) -> HttpResponse:
    """Send the signed-in user back to the app with a code, and end the browser session."""
    user = request.user
    if not isinstance(user, User):
        return redirect("account_login")
    authorization_request = request.session.get(AUTHORIZATION_REQUEST_SESSION_KEY)
    logout(request)
    if authorization_request is None:
        return render(request, "accounts/invalid_request.html", status=400)
    code = create_authorization_code(
        user=user, code_challenge=authorization_request["code_challenge"]
    )
    query = urlencode({"code": code, "state": authorization_request["state"]})
    return AppRedirect(f"{authorization_request['redirect_uri']}?{query}")
