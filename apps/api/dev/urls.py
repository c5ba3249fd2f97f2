from django.urls import include, path, re_path

from dev.finance_partner import receive_application
from dev.logins import sign_in_test_account
from dev.media_serving import serve_media
from dev.payments.views import show_test_card_page
from dev.push import list_pushes
from dev.staging import receive_upload
from haulyard.urls import handler404 as handler404

urlpatterns = [
    re_path(r"^media/(?P<key>.+)$", serve_media),
    path("dev/uploads/<str:token>", receive_upload, name="dev-upload"),
    path("dev/pushes/<str:token>", list_pushes),
    path("dev/sign-in", sign_in_test_account, name="sign_in_test_account"),
    path("dev/checkout/<str:signed_reference>", show_test_card_page, name="test-card-checkout"),
    path("dev/finance-partner", receive_application),
    path("", include("haulyard.urls")),
]
