import hashlib
import secrets

from django.db import transaction
from django.utils import timezone
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from haulyard.accounts.models import User
from haulyard.accounts.selectors import lock_user
from haulyard.stock_imports.models import StockImportKey

MAX_KEY_COUNT = 5
SECRET_PREFIX = "hyk_"  # noqa: S105 - marks a secret, so that scanners can recognise one
SHOWN_PREFIX_LENGTH = 10


def hash_secret(secret: str) -> str:
    """A fast hash is enough, because a secret is 256 random bits."""
    return hashlib.sha256(secret.encode()).hexdigest()


@transaction.atomic
def create_api_key(*, seller: User, name: str) -> tuple[StockImportKey, str]:
    """Return the key and its secret, which is not stored."""
    lock_user(seller)
    if seller.stock_import_keys.count() >= MAX_KEY_COUNT:
        raise ValidationError(
            f"You can have up to {MAX_KEY_COUNT} keys. Revoke one first.", code="too_many_keys"
        )
    secret = SECRET_PREFIX + secrets.token_urlsafe(32)
    api_key = seller.stock_import_keys.create(
        name=name, prefix=secret[:SHOWN_PREFIX_LENGTH], secret_hash=hash_secret(secret)
    )
    return api_key, secret


class StockImportKeyAuthentication(TokenAuthentication):
    """Reads `Authorization: Api-Key <secret>`. A key works only on the views that list this."""

    keyword = "Api-Key"

    def authenticate_credentials(self, key: str) -> tuple[User, StockImportKey]:
        keys = StockImportKey.objects.filter(secret_hash=hash_secret(key), seller__is_active=True)
        api_key = keys.select_related("seller__dealer").first()
        if api_key is None:
            raise AuthenticationFailed("This API key is wrong or has been revoked.")
        StockImportKey.objects.filter(id=api_key.id).update(last_used_at=timezone.now())
        return api_key.seller, api_key


class StockImportKeyScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]  # drf-spectacular's __init_subclass__ is untyped.
    target_class = StockImportKeyAuthentication
    name = "stockImportKey"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {
            "type": "apiKey",
            "in": "header",
            "name": "Authorization",
            "description": "`Api-Key <secret>`",
        }
