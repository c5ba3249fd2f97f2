from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from haulyard.listings.selectors import get_public_listing
from haulyard.search.comparables import get_price_guide, list_similar_listings
from haulyard.search.details import get_dealer_page, get_listing_for_display, get_public_sellers
from haulyard.search.serializers.details import (
    DealerPageSerializer,
    ListingDetailSerializer,
    PriceGuideResponseSerializer,
    SimilarListingsSerializer,
)
from haulyard.search.views.base import PublicView


class ListingDetailView(PublicView):
    """An active, sold or removed listing. A draft is a 404."""

    @extend_schema(operation_id="get_listing", responses=ListingDetailSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        listing = get_listing_for_display(listing_id)
        context = {"request": request, "sellers": get_public_sellers([listing], viewer=self.viewer)}
        return Response(ListingDetailSerializer(listing, context=context).data)


class PriceGuideView(PublicView):
    @extend_schema(operation_id="get_price_guide", responses=PriceGuideResponseSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        price_guide = get_price_guide(get_public_listing(listing_id), viewer=self.viewer)
        return Response(PriceGuideResponseSerializer({"price_guide": price_guide}).data)


class SimilarListingsView(PublicView):
    @extend_schema(operation_id="list_similar_listings", responses=SimilarListingsSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        listings = list_similar_listings(get_public_listing(listing_id), viewer=self.viewer)
        serializer = SimilarListingsSerializer({"results": listings}, context={"request": request})
        return Response(serializer.data)


class DealerPageView(PublicView):
    """The dealer's stock is at /listings and /parts, with `dealer_id`."""

    @extend_schema(operation_id="get_dealer", responses=DealerPageSerializer)
    def get(self, request: Request, dealer_id: UUID) -> Response:
        page = get_dealer_page(dealer_id, viewer=self.viewer)
        return Response(DealerPageSerializer(page, context={"request": request}).data)
