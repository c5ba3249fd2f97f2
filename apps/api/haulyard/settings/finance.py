from django.core.exceptions import ImproperlyConfigured

from haulyard.settings.environment import env

FINANCE_PARTNER_URL: str = env.str("FINANCE_PARTNER_URL")
FINANCE_PARTNER_SECRET: str = env.str("FINANCE_PARTNER_SECRET")

if not FINANCE_PARTNER_URL.startswith("https://"):
    raise ImproperlyConfigured("FINANCE_PARTNER_URL must start with https://")
