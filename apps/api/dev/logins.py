"""One-tap sign-in for the hosted sign-in page."""

from django.contrib.auth import login
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest
from django.shortcuts import redirect
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.accounts import TEST_ACCOUNTS, get_or_create_test_user
from haulyard.accounts.models import User


def list_test_accounts(request: HttpRequest) -> dict[str, object]:
    """A template context processor."""
    return {"test_accounts": TEST_ACCOUNTS}


@csrf_exempt  # End-to-end tests post here without loading the page.
@require_POST
def sign_in_test_account(request: HttpRequest) -> HttpResponse:
    """Sign in as `account`: a key of TEST_ACCOUNTS, or an email address that is then registered."""
    account = request.POST.get("account", "")
    if account in TEST_ACCOUNTS:
        user = get_or_create_test_user(account)
    elif "@" in account:
        user, _ = User.objects.get_or_create(email=account.lower())
    else:
        message = f"account must be an email address or one of {list(TEST_ACCOUNTS)}"
        return HttpResponseBadRequest(message, content_type="text/plain")
    login(request, user)
    return redirect("complete_authorization")
