from django.db import models


class NotificationKind(models.TextChoices):
    SEARCH_MATCH = "search_match"
    PRICE_DROP = "price_drop"
    ENQUIRY = "enquiry"
    DEALER_RESPONSE = "dealer_response"
    ORDER = "order"
    MODERATION = "moderation"
    STOCK_IMPORT = "stock_import"


class NotificationTarget(models.TextChoices):
    """The screen that a notification opens. `target_id` identifies the object that it shows."""

    LISTING = "listing"
    OWN_LISTING = "own_listing"
    # target_id is the listing whose enquiries are shown.
    ENQUIRIES = "enquiries"
    SAVED_SEARCH = "saved_search"
    WANT_TO_BUY = "want_to_buy"
    ORDER = "order"
    STOCK_IMPORT = "stock_import"


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"
