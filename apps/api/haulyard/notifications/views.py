from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from haulyard.accounts.requests import get_signed_in_user
from haulyard.notifications.models import Notification
from haulyard.notifications.serializers import (
    MarkNotificationsReadSerializer,
    NotificationSerializer,
    UnreadNotificationCountSerializer,
)
from haulyard.notifications.services import mark_notifications_read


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
        serializer = MarkNotificationsReadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        mark_notifications_read(
            user=get_signed_in_user(request), notification_ids=serializer.validated_data.get("ids")
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
