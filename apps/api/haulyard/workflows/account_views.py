"""The account endpoints whose effects reach beyond the accounts app."""

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.accounts.serializers import DealerProfileInputSerializer, DealerProfileSerializer
from haulyard.accounts.services import save_dealer_profile
from haulyard.accounts.views import ProfileView
from haulyard.core.validation import validate_input
from haulyard.listings.services import assign_listings_to_dealer
from haulyard.workflows.account_deletion import delete_account


class AccountView(ProfileView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account and end all of its sessions."""
        delete_account(user=get_signed_in_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DealerProfileView(APIView):
    @extend_schema(request=DealerProfileInputSerializer, responses=DealerProfileSerializer)
    def put(self, request: Request) -> Response:
        """Create or replace the dealer profile. The user's listings become its stock."""
        user = get_signed_in_user(request)
        fields = validate_input(DealerProfileInputSerializer, request.data)
        with transaction.atomic():
            save_dealer_profile(user=user, fields=fields)
            assign_listings_to_dealer(seller=user)
        return Response(DealerProfileSerializer(user.dealer, context={"request": request}).data)
