from django.urls import include, path, re_path

from dev.views import serve_media

urlpatterns = [
    re_path(r"^media/(?P<key>.+)$", serve_media),
    path("", include("haulyard.urls")),
]
