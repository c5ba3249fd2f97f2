"""The account endpoints whose effects reach beyond the accounts app."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.accounts.serializers import DealerProfileInputSerializer, DealerProfileSerializer
from haulyard.accounts.views import ProfileView
from haulyard.core.validation import validate_input
from haulyard.workflows.account_deletion import delete_account
from haulyard.workflows.dealer_profile import save_dealer_profile_and_stock


class AccountView(ProfileView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account and end all of its sessions."""
        delete_account(user=get_signed_in_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DealerProfileView(APIView):
    @extend_schema(request=DealerProfileInputSerializer, responses=DealerProfileSerializer)
    def put(self, request: Request) -> Response:
        """Create or replace the dealer profile. The user's listings become its stock.

        Listings in the yard move with it.
        """
        user = get_signed_in_user(request)
        fields = validate_input(DealerProfileInputSerializer, request.data)
        save_dealer_profile_and_stock(user=user, fields=fields)
        return Response(DealerProfileSerializer(user.dealer, context={"request": request}).data)
