from django.urls import path

from haulyard.media.views import DealerLogoView, MediaView, PhotoOrderView, UploadUrlView

urlpatterns = [
    path("media/upload-url", UploadUrlView.as_view()),
    path("media/<uuid:media_id>", MediaView.as_view()),
    path("me/listings/<uuid:listing_id>/photo-order", PhotoOrderView.as_view()),
    path("me/dealer/logo", DealerLogoView.as_view()),
]
