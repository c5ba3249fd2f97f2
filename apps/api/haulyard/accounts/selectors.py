from haulyard.accounts.models import User
from haulyard.accounts.tokens import SessionEndedError


def lock_user(user: User) -> None:
    """Reload user under its row lock, so that one user's concurrent writes see each other.

    Take this lock before any listing's. It refuses a user who was deleted or suspended after the
    request was authenticated.
    """
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
    if not user.is_active:
        raise SessionEndedError
