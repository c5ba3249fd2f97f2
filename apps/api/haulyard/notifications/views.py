from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_device_session, get_signed_in_user
from haulyard.core.validation import validate_input
from haulyard.notifications.models import Notification
from haulyard.notifications.serializers import (
    MarkNotificationsReadSerializer,
    NotificationSerializer,
    PushTokenSerializer,
    UnreadNotificationCountSerializer,
)
from haulyard.notifications.services import mark_notifications_read, register_push_token


class NotificationListView(ListAPIView[Notification]):
    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        return get_signed_in_user(self.request).notifications.order_by("-created_at", "id")


class UnreadNotificationCountView(APIView):
    @extend_schema(responses=UnreadNotificationCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = get_signed_in_user(request).notifications.filter(is_read=False).count()
        return Response({"unread_count": unread_count})


class MarkNotificationsReadView(APIView):
    @extend_schema(request=MarkNotificationsReadSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(MarkNotificationsReadSerializer, request.data)
        mark_notifications_read(
            user=get_signed_in_user(request), notification_ids=values.get("ids")
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PushTokenView(APIView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        values = validate_input(PushTokenSerializer, request.data)
        register_push_token(session=get_device_session(request), **values)
        return Response(status=status.HTTP_204_NO_CONTENT)
