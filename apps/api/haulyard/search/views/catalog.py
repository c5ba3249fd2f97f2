from functools import lru_cache
from typing import Any

from django.conf import settings
from django.db.models import TextChoices
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import conditional_page
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.catalog.choices import AxleConfiguration, Category, Condition, Currency, Transmission
from haulyard.catalog.selectors import list_subcategories
from haulyard.catalog.snapshot import Catalog, get_catalog
from haulyard.core.choices import Country
from haulyard.listings.choices import SellerType
from haulyard.listings.inputs import MAX_SPEC_COUNT, MIN_YEAR
from haulyard.listings.prices import MAX_DEPOSIT_FRACTION, MAX_PRICE, MIN_DEPOSIT_FRACTION
from haulyard.locations.regions import REGIONS
from haulyard.media import limits as media_limits
from haulyard.search.choices import RADIUS_CHOICES_KM, ListingSort
from haulyard.search.parameters import MAX_QUERY_LENGTH
from haulyard.search.serializers.catalog import CatalogSerializer

LIMITS = {
    "max_photo_count": media_limits.MAX_PHOTO_COUNT,
    "max_video_count": media_limits.MAX_VIDEO_COUNT,
    "max_video_bytes": media_limits.MAX_VIDEO_BYTES,
    "max_video_duration_seconds": media_limits.MAX_VIDEO_DURATION_SECONDS,
    "max_price": MAX_PRICE,
    "min_deposit_fraction": MIN_DEPOSIT_FRACTION,
    "max_deposit_fraction": MAX_DEPOSIT_FRACTION,
    "min_year": MIN_YEAR,
    "max_spec_count": MAX_SPEC_COUNT,
    "max_query_length": MAX_QUERY_LENGTH,
}


# In this order, because gzip adds random padding that would change the ETag.
@method_decorator([gzip_page, conditional_page], name="dispatch")
class CatalogView(APIView):
    """The choices and limits that the app's pickers and forms use."""

    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="get_catalog", responses=CatalogSerializer)
    def get(self, request: Request) -> Response:
        return Response(_serialize_catalog(get_catalog(), tuple(settings.PAYMENT_CURRENCIES)))


@lru_cache(maxsize=1)
def _serialize_catalog(catalog: Catalog, payment_currencies: tuple[str, ...]) -> dict[str, Any]:
    return CatalogSerializer(
        {
            "categories": [
                {"slug": item.value, "label": item.label, "subcategories": list_subcategories(item)}
                for item in Category
            ],
            "makes": catalog.makes,
            "countries": [
                {"value": item.value, "label": item.label, "regions": _list_regions(item)}
                for item in Country
            ],
            "conditions": _list_choices(Condition),
            "currencies": _list_choices(Currency),
            "axle_configurations": _list_choices(AxleConfiguration),
            "transmissions": _list_choices(Transmission),
            "seller_types": _list_choices(SellerType),
            "sorts": _list_choices(ListingSort),
            "radius_choices_km": RADIUS_CHOICES_KM,
            "payment_currencies": payment_currencies,
            "spec_suggestions": catalog.spec_suggestions,
            "limits": LIMITS,
        }
    ).data


def _list_choices(choices: type[TextChoices]) -> list[dict[str, str]]:
    return [{"value": item.value, "label": str(item.label)} for item in choices]


def _list_regions(country: str) -> list[dict[str, str]]:
    return [
        {"value": item.value, "label": item.name} for item in REGIONS if item.country == country
    ]
