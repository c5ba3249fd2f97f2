from django.urls import include, path, re_path

from dev.logins import sign_in_test_account
from dev.staging import receive_upload
from dev.views import serve_media

urlpatterns = [
    re_path(r"^media/(?P<key>.+)$", serve_media),
    path("dev/uploads/<str:token>", receive_upload, name="dev-upload"),
    path("dev/sign-in", sign_in_test_account, name="sign_in_test_account"),
    path("", include("haulyard.urls")),
]
