from django.contrib.auth import logout
from django.contrib.auth.decorators import login_required
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_http_methods

from haulyard.accounts.models import User
from haulyard.workflows.account_deletion import delete_account


@login_required
@never_cache
@require_http_methods(["GET", "POST"])
def confirm_account_deletion(request: HttpRequest) -> HttpResponse:
    if request.method == "POST" and isinstance(request.user, User):
        delete_account(user=request.user)
        logout(request)
        return render(request, "website/pages/account_deleted.html")
    return render(request, "website/pages/confirm_account_deletion.html")
