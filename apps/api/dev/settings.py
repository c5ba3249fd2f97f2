"""The production settings, with local defaults and a stand-in for each outside service."""

from copy import deepcopy

from dev.environment import DEV_DIRECTORY, load_dev_environment

load_dev_environment()

from haulyard.settings import *
from haulyard.settings.environment import env

DEBUG = True
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = ["dev", *INSTALLED_APPS, "corsheaders"]

# These settings accept test logins, so other machines are served only when API_HOST asks for it.
API_HOST = env.str("API_HOST")
API_PORT = env.int("API_PORT")
ALLOWED_HOSTS = ["localhost", "127.0.0.1"] if API_HOST == "127.0.0.1" else ["*"]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# The browser preview runs on another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

ACCESS_TOKEN_VERIFIER = "dev.fixed_tokens.verify_fixed_or_signed_token"  # noqa: S105 (an import path)
TEMPLATES = deepcopy(TEMPLATES)
TEMPLATES[0]["OPTIONS"]["context_processors"].append("dev.logins.list_test_accounts")
# The browser preview returns from sign-in to its own origin.
SIGN_IN_REDIRECT_URIS = SIGN_IN_REDIRECT_URIS + [
    f"http://{host}:{env.int('APP_PORT', default=8081)}/" for host in ["localhost", "127.0.0.1"]
]

# Everything that the stand-ins write.
VAR_DIRECTORY = DEV_DIRECTORY / "var" / env.str("VAR_DIRECTORY_NAME", default="dev")

MEDIA_ROOT = VAR_DIRECTORY / "media"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staging": {"BACKEND": "dev.staging.LocalStagingStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
REQUEST_BODY_LIMITS = {**REQUEST_BODY_LIMITS, "/dev/uploads/": 200 * 2**20}
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
STATIC_ROOT = None  # type: ignore[assignment]  # Static files are served from their sources.

# Django's default logging, which is easier to read in a terminal than JSON.
LOGGING = {}

EMAIL_BACKEND = env.str("EMAIL_BACKEND", default="dev.mail.PlainTextConsoleBackend")
EMAIL_FILE_PATH = VAR_DIRECTORY / "mail"

CELERY_BEAT_SCHEDULE_FILENAME = str(VAR_DIRECTORY / "beat-schedule")

PUSH_BACKEND = "dev.push.FilePushBackend"

PAYMENT_GATEWAY = env.str("PAYMENT_GATEWAY", default="dev.payments.gateway.TestCardGateway")
PAYMENT_CURRENCIES = ["AUD", "NZD"]
BANK_ACCOUNTS = {
    "AUD": {"name": "Haulyard Test Account", "bsb": "000-000", "number": "1234 5678"},
    "NZD": {"name": "Haulyard Test Account", "number": "00-0000-0000000-00"},
}

FINANCE_PARTNER_URL = f"http://127.0.0.1:{API_PORT}/dev/finance-partner"
