from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_optional_user
from haulyard.core.validation import validate_input
from haulyard.finance.serializers import (
    FinanceApplicationCreateSerializer,
    FinanceReceiptSerializer,
)
from haulyard.finance.services import submit_application


class FinanceApplicationsView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "finance_application"

    @extend_schema(
        request=FinanceApplicationCreateSerializer,
        responses={status.HTTP_201_CREATED: FinanceReceiptSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(FinanceApplicationCreateSerializer, request.data)
        application = submit_application(
            user=get_optional_user(request), application_id=fields.pop("id"), **fields
        )
        return Response(FinanceReceiptSerializer(application).data, status.HTTP_201_CREATED)
