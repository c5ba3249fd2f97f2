from django.contrib import admin
from django.urls import include, path

api_patterns = [
    # First, because patterns are tried in order and most requests are searches.
    path("", include("haulyard.search.urls")),
    path("", include("haulyard.accounts.urls")),
    path("", include("haulyard.alerts.urls")),
    path("", include("haulyard.enquiries.urls")),
    path("", include("haulyard.finance.urls")),
    path("", include("haulyard.listing_stats.urls")),
    path("", include("haulyard.locations.urls")),
    path("", include("haulyard.media.urls")),
    path("", include("haulyard.moderation.urls")),
    path("", include("haulyard.notifications.urls")),
    path("", include("haulyard.orders.urls")),
    path("", include("haulyard.selling.urls")),
    path("", include("haulyard.stock_imports.urls")),
    path("", include("haulyard.want_to_buy.urls")),
    path("", include("haulyard.watchlist.urls")),
    path("", include("haulyard.workflows.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_patterns)),
    path("accounts/", include("haulyard.accounts.sign_in.urls")),
    path("admin/", admin.site.urls),
    path("", include("haulyard.operations.urls")),
    path("", include("haulyard.orders.page_urls")),
    path("", include("haulyard.website.urls")),
]

handler404 = "haulyard.website.views.pages.show_not_found"
