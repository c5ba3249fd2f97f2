from datetime import timedelta
from typing import Any

from haulyard.settings.environment import env

ACCESS_TOKEN_VERIFIER = "haulyard.accounts.tokens.verify_signed_access_token"  # noqa: S105 (an import path)
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # Each refresh restarts this period.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

# The hosted pages return to the app only at these exact addresses.
SIGN_IN_REDIRECT_URIS = ["app.haulyard://sign-in"]

# Only staff have a password, which opens the admin.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 15},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

LOGIN_URL = "account_login"
LOGIN_REDIRECT_URL = "complete_authorization"

ACCOUNT_ADAPTER = "haulyard.accounts.sign_in.adapters.AccountAdapter"
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
# Both ways in prove the address already: the emailed code, or the provider's verified claim.
ACCOUNT_EMAIL_VERIFICATION = "none"
# Otherwise a pending code hides the email form, and a mistyped address cannot be corrected.
ACCOUNT_AUTHENTICATED_LOGIN_REDIRECTS = False
ACCOUNT_LOGIN_BY_CODE_ENABLED = True
ACCOUNT_LOGIN_BY_CODE_FORMAT = {"numeric": True, "length": 6, "dashed": False}
ACCOUNT_LOGIN_BY_CODE_SUPPORTS_RESEND = True
# The sign-in page and the mail state this duration.
ACCOUNT_LOGIN_BY_CODE_TIMEOUT = 10 * 60
ACCOUNT_RATE_LIMITS = {
    # A code allows 3 attempts, so the daily limit holds guessing to 60 in a million per address.
    "request_login_code": "20/m/ip,3/m/key,20/d/key",
    "staff_login": "10/m/ip,10/15m/key",
    "delete_account": "5/m/ip",
}
ALLAUTH_TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)

SOCIALACCOUNT_ADAPTER = "haulyard.accounts.sign_in.adapters.SocialAccountAdapter"
# Google and Apple verify addresses, so their sign-in opens the account with the same address.
SOCIALACCOUNT_EMAIL_AUTHENTICATION = True
SOCIALACCOUNT_EMAIL_AUTHENTICATION_AUTO_CONNECT = True
SOCIALACCOUNT_PROVIDERS: dict[str, dict[str, Any]] = {}

if google_client_id := env.str("GOOGLE_CLIENT_ID", default=""):
    SOCIALACCOUNT_PROVIDERS["google"] = {
        "APP": {"client_id": google_client_id, "secret": env.str("GOOGLE_CLIENT_SECRET")},
        "AUTH_PARAMS": {"prompt": "select_account"},
        "OAUTH_PKCE_ENABLED": True,
    }

if apple_client_id := env.str("APPLE_CLIENT_ID", default=""):
    SOCIALACCOUNT_PROVIDERS["apple"] = {
        "APP": {
            "client_id": apple_client_id,
            # allauth's Apple provider takes the key id as "secret" and the team id as "key".
            "secret": env.str("APPLE_KEY_ID"),
            "key": env.str("APPLE_TEAM_ID"),
            "settings": {"certificate_key": env.str("APPLE_PRIVATE_KEY", multiline=True)},
        }
    }
