from django.urls import path

from haulyard.notifications import views

urlpatterns = [
    path("me/notifications", views.NotificationListView.as_view()),
    path("me/notifications/unread-count", views.UnreadNotificationCountView.as_view()),
    path("me/notifications/mark-read", views.MarkNotificationsReadView.as_view()),
    path("me/push-token", views.PushTokenView.as_view()),
]
