"""Rules that every route of the production URL configuration obeys."""

import re
import uuid

import pytest
from django.urls import URLResolver, get_resolver

from haulyard.core.throttles import WriteThrottle

# Everything that a guest may reach. Adding a line here is a decision to make a route public.
PUBLIC_ROUTES = {
    # Sign-in
    "accounts/apple/login/",
    "accounts/apple/login/callback/",
    "accounts/apple/login/callback/finish/",
    "accounts/authorize",
    "accounts/google/login/",
    "accounts/google/login/callback/",
    "accounts/google/login/token/",
    "accounts/provider-error",
    "accounts/sign-in",
    "accounts/unavailable",
    "admin/login/",
    "api/v1/auth/exchange",
    "api/v1/auth/refresh",
    "api/v1/auth/sign-out",
    # Finding stock and contacting sellers
    "api/v1/browse",
    "api/v1/catalog",
    "api/v1/dealers/<uuid:dealer_id>",
    "api/v1/finance-applications",
    "api/v1/listings",
    "api/v1/listings/<uuid:listing_id>",
    "api/v1/listings/<uuid:listing_id>/activity",
    "api/v1/listings/<uuid:listing_id>/enquiries",
    "api/v1/listings/<uuid:listing_id>/price-guide",
    "api/v1/listings/<uuid:listing_id>/reports",
    "api/v1/listings/<uuid:listing_id>/similar",
    "api/v1/listings/facets",
    "api/v1/listings/pins",
    "api/v1/localities",
    "api/v1/parts",
    "api/v1/search/suggestions",
    # Authorised by a signature
    "api/v1/digest/unsubscribe/<str:signed_user_id>",
    "api/v1/payment-confirmations",
    "checkout/<str:signed_reference>",
    # The website
    "",
    ".well-known/apple-app-site-association",
    ".well-known/assetlinks.json",
    "<category:category>",
    "<category:category>/<slug:subcategory>",
    "contact",
    "dealers/<slug:slug>/<uuid:dealer_id>",
    "dealers/<uuid:dealer_id>",
    "delete-account",
    "health/live",
    "health/ready",
    "listings",
    "listings/<slug:slug>/<uuid:listing_id>",
    "listings/<uuid:listing_id>",
    "privacy",
    "robots.txt",
    "safe-buying",
    "sitemap-<section>.xml",
    "sitemap.xml",
    "terms",
}
METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"]
SIGN_IN_PATHS = ("/accounts/sign-in", "/accounts/new-code", "/admin/login/")


def list_routes(patterns, prefix=""):
    for pattern in patterns:
        route = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, route)
        else:
            yield route, pattern.callback


VIEWS_BY_ROUTE = dict(list_routes(get_resolver("haulyard.urls").url_patterns))


def build_path(route):
    path = re.sub(r"\(\?P<\w+>.*?\)|[\^$]", "", route)
    return "/" + re.sub(r"<[^>]+>", str(uuid.uuid4()), path)


def is_refused(response):
    if response.status_code == 302:
        return response.url.startswith(SIGN_IN_PATHS) or response.url == "/admin/"
    return response.status_code in (401, 403, 405)


@pytest.mark.django_db
@pytest.mark.urls("haulyard.urls")
def test_guest_reaches_only_public_routes(client):
    reachable_requests = [
        f"{method} {route}"
        for route in VIEWS_BY_ROUTE.keys() - PUBLIC_ROUTES
        for method in METHODS
        if not is_refused(client.generic(method, build_path(route)))
    ]

    assert reachable_requests == []


def test_public_list_names_only_existing_routes():
    assert PUBLIC_ROUTES - VIEWS_BY_ROUTE.keys() == set()


def test_every_api_view_limits_its_writes():
    view_classes = [view.cls for view in VIEWS_BY_ROUTE.values() if hasattr(view, "cls")]

    assert [cls for cls in view_classes if WriteThrottle not in cls.throttle_classes] == []
