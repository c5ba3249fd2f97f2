from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from haulyard.accounts.models import DeviceSession, User


def get_optional_user(request: Request) -> User | None:
    return request.user if isinstance(request.user, User) else None


def get_signed_in_user(request: Request) -> User:
    user = get_optional_user(request)
    if user is None:
        raise NotAuthenticated
    return user


def get_device_session(request: Request) -> DeviceSession:
    if not isinstance(request.auth, DeviceSession):
        raise NotAuthenticated
    return request.auth
