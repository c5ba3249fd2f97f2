from typing import Any

from haulyard.settings.environment import env

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["haulyard.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["haulyard.core.parsers.StrictJSONParser"],
    "DEFAULT_PAGINATION_CLASS": "haulyard.core.pagination.StandardPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["haulyard.core.throttles.WriteThrottle"],
    # A view picks its rate with `throttle_scope`; "write" applies to views that name none.
    "DEFAULT_THROTTLE_RATES": {
        "write": "1200/minute",
        "finance_application": "20/hour",
        "order": "60/hour",
        "token": "300/minute",
        "enquiry": "30/hour",
        "report": "20/hour",
        "stock_import": "120/hour",
        "listing_activity": "600/hour",
        "media_upload": "3000/hour",
    },
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    # The number of proxies that append to X-Forwarded-For. With 0 the header is ignored.
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # An error can echo an unpaired surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Haulyard API",
    "DESCRIPTION": "Buy and sell heavy trucks, trailers and parts in Australia and New Zealand.",
    "VERSION": "1",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVE_URLCONF": "haulyard.urls",
    "COMPONENT_SPLIT_REQUEST": True,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "haulyard.core.openapi.add_error_responses",
    ],
    "ENUM_NAME_OVERRIDES": {
        "ActivityKind": "haulyard.listing_stats.models.ActivityKind",
        "AxleConfiguration": "haulyard.catalog.choices.AxleConfiguration",
        "BusinessType": "haulyard.finance.models.BusinessType",
        "BulkAction": "haulyard.selling.bulk_services.BulkAction",
        "Category": "haulyard.catalog.choices.Category",
        "Condition": "haulyard.catalog.choices.Condition",
        "Country": "haulyard.core.choices.Country",
        "Currency": "haulyard.catalog.choices.Currency",
        "FinanceApplicationStatus": "haulyard.finance.models.FinanceApplicationStatus",
        "ListingKind": "haulyard.listings.choices.ListingKind",
        "ListingStatus": "haulyard.listings.choices.ListingStatus",
        "NotificationKind": "haulyard.notifications.choices.NotificationKind",
        "NotificationTarget": "haulyard.notifications.choices.NotificationTarget",
        "MediaType": "haulyard.media.models.MediaType",
        "PushPlatform": "haulyard.notifications.choices.PushPlatform",
        "ReportedUploadState": "haulyard.media.serializers.REPORTED_UPLOAD_STATES",
        "Role": "haulyard.accounts.models.Role",
        "OrderFailureReason": "haulyard.orders.choices.OrderFailureReason",
        "OrderKind": "haulyard.orders.choices.OrderKind",
        "OrderRole": "haulyard.orders.choices.OrderRole",
        "OrderStatus": "haulyard.orders.choices.OrderStatus",
        "PaymentMethod": "haulyard.orders.choices.PaymentMethod",
        "ImportField": "haulyard.stock_imports.reading.fields.ImportField",
        "RowAction": "haulyard.stock_imports.models.RowAction",
        "StockImportStatus": "haulyard.stock_imports.models.StockImportStatus",
        "ListingSort": "haulyard.search.choices.ListingSort",
        "SellerType": "haulyard.listings.choices.SellerType",
        "Transmission": "haulyard.catalog.choices.Transmission",
        "UploadState": "haulyard.media.models.UploadState",
        "WantToBuyStatus": "haulyard.want_to_buy.models.WantToBuyStatus",
    },
}
