from typing import Any

import django_stubs_ext

from haulyard.settings.environment import PUBLIC_URL as PUBLIC_URL
from haulyard.settings.environment import REDIS_NAMESPACE, REDIS_URL, env

# Makes generic classes such as ModelAdmin[Listing] subscriptable at run time.
django_stubs_ext.monkeypatch()

INSTALLED_APPS = [
    "haulyard.core",
    "haulyard.operations",
    "haulyard.catalog",
    "haulyard.locations",
    "haulyard.accounts",
    "haulyard.listings",
    "haulyard.media",
    "haulyard.notifications",
    "haulyard.search",
    "haulyard.alerts",
    "haulyard.enquiries",
    "haulyard.finance",
    "haulyard.orders",
    "haulyard.want_to_buy",
    "haulyard.watchlist",
    "haulyard.listing_stats",
    "haulyard.selling",
    "haulyard.stock_imports",
    "haulyard.moderation",
    "haulyard.workflows",
    "haulyard.website",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.sitemaps",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.apple",
    "allauth.socialaccount.providers.google",
    "django_filters",
    "drf_spectacular",
    "drf_standardized_errors",
    "rest_framework",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "haulyard.operations.middleware.ContentSecurityPolicyMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "haulyard.operations.middleware.keep_middleware_synchronous",
]

ROOT_URLCONF = "haulyard.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TEMPLATES: list[dict[str, Any]] = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en-au"
USE_I18N = False
TIME_ZONE = "UTC"

DATABASES: dict[str, dict[str, Any]] = {"default": env.db("DATABASE_URL")}
# Without health checks, each pooled connection gives one 500 after PostgreSQL restarts.
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
if database_pool_size := env.int("DATABASE_POOL_SIZE", default=0):
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": min(2, database_pool_size),
        "max_size": database_pool_size,
        # Seconds that a request waits for a connection; the app gives up after 15.
        "timeout": 10,
    }

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_NAMESPACE,
        "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
    }
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # redis-py's default 5 s timeout disconnects idle consumers (channels_redis#422).
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15, "socket_connect_timeout": 1}],
            "prefix": f"{REDIS_NAMESPACE}:channels",
        },
    }
}
