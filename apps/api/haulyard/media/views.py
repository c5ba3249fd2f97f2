from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.media.logos import remove_dealer_logo
from haulyard.media.models import UploadState
from haulyard.media.selectors import get_own_media
from haulyard.media.serializers import (
    MediaSerializer,
    PhotoOrderSerializer,
    UploadReportSerializer,
    UploadUrlInputSerializer,
    UploadUrlSerializer,
)
from haulyard.media.services import delete_media, reorder_photos
from haulyard.media.uploads import fail_upload, start_upload, submit_upload


class UploadUrlView(APIView):
    throttle_scope = "media_upload"

    @extend_schema(request=UploadUrlInputSerializer, responses={201: UploadUrlSerializer})
    def post(self, request: Request) -> Response:
        """Start an upload. PUT the bytes to `upload_url` with `headers`, then PATCH the item."""
        values = validate_input(UploadUrlInputSerializer, request.data)
        upload = start_upload(user=get_signed_in_user(request), **values)
        target = upload.target
        output = {
            "id": upload.media.id,
            "upload_url": request.build_absolute_uri(target.url) if target else None,
            "headers": target.headers if target else {},
        }
        return Response(UploadUrlSerializer(output).data, status=status.HTTP_201_CREATED)


class MediaView(APIView):
    @extend_schema(responses=MediaSerializer)
    def get(self, request: Request, media_id: UUID) -> Response:
        media = get_own_media(user=get_signed_in_user(request), media_id=media_id)
        return Response(MediaSerializer(media, context={"request": request}).data)

    @extend_schema(request=UploadReportSerializer, responses=MediaSerializer)
    def patch(self, request: Request, media_id: UUID) -> Response:
        """Report how the PUT ended. An item stays `pending` until the server has processed it."""
        values = validate_input(UploadReportSerializer, request.data)
        is_uploaded = values["upload_state"] == UploadState.UPLOADED
        report_upload = submit_upload if is_uploaded else fail_upload
        media = report_upload(user=get_signed_in_user(request), media_id=media_id)
        return Response(MediaSerializer(media, context={"request": request}).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, media_id: UUID) -> Response:
        delete_media(user=get_signed_in_user(request), media_id=media_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoOrderView(APIView):
    @extend_schema(request=PhotoOrderSerializer, responses={204: None})
    def put(self, request: Request, listing_id: UUID) -> Response:
        """Reorder a listing's photos. The first processed photo is the cover."""
        values = validate_input(PhotoOrderSerializer, request.data)
        reorder_photos(user=get_signed_in_user(request), listing_id=listing_id, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DealerLogoView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        if dealer := get_signed_in_user(request).dealer:
            remove_dealer_logo(dealer=dealer)
        return Response(status=status.HTTP_204_NO_CONTENT)
