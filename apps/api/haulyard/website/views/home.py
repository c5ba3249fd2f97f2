from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from haulyard.search.browse import get_browse_page
from haulyard.search.results import SearchResults

RECENT_LISTING_COUNT = 12


@require_safe
def show_home(request: HttpRequest) -> HttpResponse:
    context = {"browse": get_browse_page(), "listings": SearchResults({})[:RECENT_LISTING_COUNT]}
    return render(request, "website/home.html", context)
