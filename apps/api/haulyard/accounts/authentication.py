from rest_framework.authentication import TokenAuthentication

from haulyard.accounts.models import DeviceSession, User
from haulyard.accounts.tokens import verify_access_token


class BearerAuthentication(TokenAuthentication):
    """Sets request.user, and request.auth to the DeviceSession."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = verify_access_token(key).session
        return session.user, session
