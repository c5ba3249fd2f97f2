from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from haulyard.core.validation import validate_input
from haulyard.locations.selectors import find_nearest_locality, search_places
from haulyard.locations.serializers import LocalityQuerySerializer, LocalitySerializer


class LocalityListView(GenericAPIView[Any]):
    authentication_classes = []
    permission_classes = [AllowAny]
    serializer_class = LocalitySerializer

    @extend_schema(
        operation_id="list_localities",
        parameters=[LocalityQuerySerializer],
        responses=LocalitySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Postcode and place data from GeoNames (geonames.org), CC BY 4.0, modified."""
        values = validate_input(LocalityQuerySerializer, request.query_params)
        places: Any
        if "lat" in values:
            nearest_locality = find_nearest_locality(values["lat"], values["lng"])
            places = [nearest_locality] if nearest_locality else []
        else:
            places = search_places(values["q"], preferred_country=values.get("country", ""))
        page = self.paginate_queryset(places)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)
