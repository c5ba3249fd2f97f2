import uuid
from typing import Any

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.http import require_http_methods, require_safe
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.request import Request

from haulyard.catalog.selectors import get_subcategory
from haulyard.core.errors import get_first_message
from haulyard.core.storage import build_media_url
from haulyard.core.validation import validate_input
from haulyard.enquiries.serializers import EnquiryInputSerializer
from haulyard.enquiries.services import create_enquiry
from haulyard.enquiries.views import ListingEnquiriesView
from haulyard.listings.choices import ListingStatus
from haulyard.listings.models import Listing
from haulyard.media.selectors import get_public_media
from haulyard.search.comparables import list_similar_listings
from haulyard.search.details import get_dealer_page, get_listing_for_display, get_public_sellers
from haulyard.search.results import SearchResults
from haulyard.website.paths import build_dealer_path
from haulyard.website.structured_data import describe_dealer, describe_listing
from haulyard.website.views.results import get_results_page

SIMILAR_LISTING_COUNT = 4


@require_http_methods(["GET", "HEAD", "POST"])
def show_listing(request: HttpRequest, listing_id: uuid.UUID, slug: str = "") -> HttpResponse:
    """Show a listing, and take its enquiry form."""
    try:
        listing = get_listing_for_display(listing_id)
    except NotFound as error:
        raise Http404 from error
    path = listing.get_absolute_url()

    if request.method != "POST":
        if request.path != path:
            # Temporary, because the slug follows the title, which the seller can change back.
            return redirect(path)
        return render(request, "website/listing.html", build_listing_context(request, listing))
    try:
        send_enquiry(request, listing)
    except APIException as error:
        is_field_error = isinstance(error, ValidationError)
        errors = error.detail if is_field_error else {"form": [get_first_message(error.detail)]}
        context = {**build_listing_context(request, listing), "errors": errors}
        return render(request, "website/listing.html", context, status=error.status_code)
    return redirect(f"{path}?sent=1#enquiry")


def send_enquiry(request: HttpRequest, listing: Listing) -> None:
    """The form shares the API's rate limit, validation and delivery."""
    ListingEnquiriesView().check_throttles(Request(request))
    values = validate_input(EnquiryInputSerializer, request.POST, country=listing.country)
    create_enquiry(listing=listing, from_user=None, values=values)


def build_listing_context(request: HttpRequest, listing: Listing) -> dict[str, Any]:
    media = [] if listing.status == ListingStatus.REMOVED else get_public_media(listing)
    assets = [item.asset for item in media if item.asset]
    image_urls = [build_media_url(asset.gallery_key, request) for asset in assets]
    return {
        "listing": listing,
        "subcategory": get_subcategory(listing.subcategory),
        "seller": get_public_sellers([listing])[listing.id],
        "assets": assets,
        # In a template, listing.specs.items would find a specification named "items".
        "specs": listing.specs.items(),
        "image_url": next(iter(image_urls), None),
        "structured_data": describe_listing(listing, image_urls, request),
        "similar_listings": list_similar_listings(listing)[:SIMILAR_LISTING_COUNT],
        "enquiry": request.POST
        or {"id": uuid.uuid4(), "message": f"Hi, is the {listing.title} still available?"},
    }


@require_safe
def show_dealer(request: HttpRequest, dealer_id: uuid.UUID, slug: str = "") -> HttpResponse:
    try:
        dealer_page = get_dealer_page(dealer_id)
    except NotFound as error:
        raise Http404 from error
    dealer = dealer_page.dealer
    if request.path != build_dealer_path(dealer):
        return redirect(build_dealer_path(dealer))

    categories = [item.value for item in dealer_page.stock]
    category = request.GET.get("category")
    if category not in categories:
        category = next(iter(categories), None)
    results = SearchResults({"dealer_id": str(dealer.id), "category": [category or "trucks"]})
    context = {
        "dealer_page": dealer_page,
        "dealer": dealer,
        "category": category,
        "page": get_results_page(request, results),
        "structured_data": describe_dealer(dealer, request),
    }
    return render(request, "website/dealer.html", context)
