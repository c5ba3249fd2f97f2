from typing import Any

from allauth.core import ratelimit
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from redis import RedisError


class StaffSignInForm(AdminAuthenticationForm):
    """Checks a password only within the `staff_login` limit of ACCOUNT_RATE_LIMITS."""

    def clean_username(self) -> str:
        return str(self.cleaned_data["username"]).lower()

    def clean(self) -> dict[str, Any]:
        email = self.cleaned_data.get("username", "")
        try:
            is_allowed = ratelimit.consume(self.request, action="staff_login", key=email or "blank")
        except RedisError:
            raise ValidationError("Staff sign-in is unavailable while Redis is down.") from None
        if not is_allowed:
            raise ValidationError("Too many attempts. Try again later.")
        return super().clean()
