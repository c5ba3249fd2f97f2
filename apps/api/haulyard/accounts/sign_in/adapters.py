from typing import Any

from allauth.account.adapter import DefaultAccountAdapter
from allauth.core.exceptions import ImmediateHttpResponse
from allauth.socialaccount.adapter import DefaultSocialAccountAdapter
from allauth.socialaccount.models import SocialLogin
from django.contrib import messages
from django.http import HttpRequest
from django.shortcuts import redirect

from haulyard.accounts.models import User
from haulyard.core.mail import send_templated_mail

LOGIN_CODE_TEMPLATE = "account/email/login_code"


class AccountAdapter(DefaultAccountAdapter):  # type: ignore[misc]  # allauth has no type information.
    error_messages = {
        **DefaultAccountAdapter.error_messages,
        "incorrect_code": "That code isn’t right. Check the latest email and try again.",
        "too_many_login_attempts": "Too many attempts. Wait a minute, then ask for a new code.",
    }

    def send_mail(self, template_prefix: str, email: str, context: dict[str, Any]) -> None:
        """Mail the login code, or a refusal where the pages must not reveal the account's state.

        allauth makes no code for an inactive user. Staff get none either, because the browser
        session that it starts would open the admin without their password.
        """
        is_staff = User.objects.filter(email=email, is_staff=True).exists()
        if template_prefix == LOGIN_CODE_TEMPLATE and not is_staff:
            send_templated_mail(
                recipient=email,
                subject=f"{context['code']} is your Haulyard code",
                template_name="accounts/mail/login_code",
                context={"code": context["code"]},
            )
        else:
            send_templated_mail(
                recipient=email,
                subject="We couldn’t sign you in to Haulyard",
                template_name="accounts/mail/sign_in_refused",
                context={},
            )

    def pre_login(self, request: HttpRequest, user: User, **kwargs: Any) -> Any:
        if user.is_staff:
            return self.respond_user_inactive(request, user)
        return super().pre_login(request, user, **kwargs)

    def add_message(self, request: HttpRequest, level: int, *args: Any, **kwargs: Any) -> None:
        """Each page's own text already says what succeeded, except after a resend."""
        if level == messages.ERROR:
            super().add_message(request, level, *args, **kwargs)
        elif request.POST.get("action") == "resend":
            messages.success(request, "We sent a new code.")


class SocialAccountAdapter(DefaultSocialAccountAdapter):  # type: ignore[misc]  # allauth has no type information.
    def pre_social_login(self, request: HttpRequest, sociallogin: SocialLogin) -> None:
        """Refuse a provider account that could not prove its address, or that matches staff."""
        if sociallogin.user.is_staff:
            raise ImmediateHttpResponse(redirect("account_inactive"))
        has_verified_email = any(address.verified for address in sociallogin.email_addresses)
        if not sociallogin.is_existing and not has_verified_email:
            messages.error(request, "That account has no confirmed email. Use your email instead.")
            raise ImmediateHttpResponse(redirect("account_login"))

    def populate_user(
        self, request: HttpRequest, sociallogin: SocialLogin, data: dict[str, Any]
    ) -> User:
        user: User = super().populate_user(request, sociallogin, data)
        name = " ".join(filter(None, [data.get("first_name"), data.get("last_name")]))
        user.name = name[: User._meta.get_field("name").max_length]
        return user
