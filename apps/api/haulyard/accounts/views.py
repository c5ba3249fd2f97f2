from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.authentication import BearerAuthentication
from haulyard.accounts.authorization_codes import exchange_authorization_code
from haulyard.accounts.requests import get_signed_in_user
from haulyard.accounts.serializers import (
    CodeExchangeSerializer,
    ProfileSerializer,
    ProfileUpdateSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
)
from haulyard.accounts.services import update_profile
from haulyard.accounts.sessions import refresh_session, sign_out
from haulyard.core.validation import validate_input


class TokenView(APIView):
    """Takes its credential from the body, so an expired Authorization header is ignored."""

    authentication_classes = ()
    permission_classes = (AllowAny,)
    throttle_scope = "token"

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header DRF answers a failed authentication with 403.
        return BearerAuthentication.keyword


class CodeExchangeView(TokenView):
    @extend_schema(request=CodeExchangeSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Exchange the code from a hosted sign-in for a new device session's tokens."""
        tokens = exchange_authorization_code(**validate_input(CodeExchangeSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class RefreshView(TokenView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Replace both tokens. A 401 means that the session has ended."""
        tokens = refresh_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(TokenView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """End this device's session, if it has not ended already."""
        sign_out(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    """Routed by workflows.urls, whose subclass adds DELETE."""

    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user's profile."""
        user = get_signed_in_user(request)
        return Response(ProfileSerializer(user, context={"request": request}).data)

    @extend_schema(request=ProfileUpdateSerializer, responses=ProfileSerializer)
    def patch(self, request: Request) -> Response:
        """Change the given fields of the profile."""
        user = get_signed_in_user(request)
        body = ProfileUpdateSerializer(user, data=request.data, partial=True)
        body.is_valid(raise_exception=True)
        update_profile(user=user, changes=body.validated_data)
        return self.get(request)
