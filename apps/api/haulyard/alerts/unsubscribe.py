"""The digest's unsubscribe link, which works without sign-in and does not expire."""

from django.core.signing import BadSignature, Signer
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.urls import reverse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods
from rest_framework.request import Request
from rest_framework.views import APIView

from haulyard.accounts.models import User
from haulyard.alerts.topics import LIVE_TOPIC
from haulyard.core.links import build_public_url
from haulyard.core.realtime import publish_change
from haulyard.core.throttles import WriteThrottle

SIGNING_SALT = "alerts.digest-unsubscribe"


def build_unsubscribe_url(user: User) -> str:
    signed_user_id = Signer(salt=SIGNING_SALT).sign(str(user.id))
    return build_public_url(reverse("digest-unsubscribe", args=[signed_user_id]))


# The signature authorises the request; a mail client's POST has no CSRF token.
@csrf_exempt
@require_http_methods(["GET", "POST"])
def unsubscribe_from_digest(request: HttpRequest, signed_user_id: str) -> HttpResponse:
    """POST switches the digest off. GET only shows a button, since mail scanners open links."""
    if not WriteThrottle().allow_request(Request(request), APIView()):
        return HttpResponse("Too many requests. Try again in a minute.", status=429)
    try:
        user = get_object_or_404(User, id=Signer(salt=SIGNING_SALT).unsign(signed_user_id))
    except BadSignature:
        raise Http404("signed_user_id has an invalid signature") from None

    digest_searches = user.saved_searches.filter(weekly_digest=True)
    if request.method == "POST" and digest_searches.update(weekly_digest=False):
        publish_change(user_ids=[user.id], topic=LIVE_TOPIC)
    return render(request, "alerts/unsubscribe.html", {"is_subscribed": digest_searches.exists()})
