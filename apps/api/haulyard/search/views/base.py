from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from rest_framework.permissions import AllowAny
from rest_framework.views import APIView

from haulyard.accounts.models import User
from haulyard.accounts.requests import get_optional_user
from haulyard.core.validation import validate_input
from haulyard.search.matching import ResolvedSearch, resolve_search
from haulyard.search.parameters import SearchQuerySerializer


# These responses hold no secret, so compressing them exposes nothing (BREACH).
@method_decorator(gzip_page, name="dispatch")
class PublicView(APIView):
    permission_classes = [AllowAny]

    @property
    def viewer(self) -> User | None:
        return get_optional_user(self.request)

    def resolve_query_parameters(self) -> ResolvedSearch:
        filters = validate_input(SearchQuerySerializer, self.request.query_params)
        return resolve_search(filters.pop("q", ""), filters)
