from allauth.decorators import rate_limit
from django.contrib.auth import logout
from django.contrib.auth.decorators import login_required
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_http_methods

from haulyard.accounts.models import User
from haulyard.accounts.sign_in.outage import explain_outage
from haulyard.workflows.account_deletion import delete_account


@login_required
@never_cache
@require_http_methods(["GET", "POST"])
@explain_outage
@rate_limit(action="delete_account")  # type: ignore[untyped-decorator]  # allauth has no type information.
def confirm_account_deletion(request: HttpRequest) -> HttpResponse:
    """Either answer ends the browser session, since the website has no sign-out of its own."""
    user = request.user
    if request.method != "POST" or not isinstance(user, User):
        return render(request, "website/pages/confirm_account_deletion.html")
    if "keep" in request.POST:
        logout(request)
        return redirect("/")
    delete_account(user=user)
    logout(request)
    return render(request, "website/pages/account_deleted.html")
