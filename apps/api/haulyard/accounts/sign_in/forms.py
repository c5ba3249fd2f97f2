from allauth.account.forms import RequestLoginCodeForm
from django import forms
from django.conf import settings
from django.core.exceptions import ValidationError

from haulyard.accounts.services import register_email


class AuthorizationRequestForm(forms.Form):
    """The query with which the app opens the sign-in pages."""

    redirect_uri = forms.CharField(max_length=200)
    # An unpadded base64url SHA-256 digest: S256 is the only PKCE method accepted.
    code_challenge = forms.RegexField(r"^[A-Za-z0-9_-]{43}\Z")
    state = forms.RegexField(r"^[A-Za-z0-9_-]{16,128}\Z")

    def clean_redirect_uri(self) -> str:
        redirect_uri: str = self.cleaned_data["redirect_uri"]
        if redirect_uri not in settings.SIGN_IN_REDIRECT_URIS:
            raise ValidationError("redirect_uri is not in SIGN_IN_REDIRECT_URIS.")
        return redirect_uri


class EmailForm(RequestLoginCodeForm):  # type: ignore[misc]  # allauth has no type information.
    """One form for signing in and registering: a new address gets a user, then the same code."""

    email = forms.EmailField(
        max_length=254,
        error_messages={
            "required": "Enter your email address.",
            "invalid": "Enter an email address like name@example.com.",
        },
    )

    def clean_email(self) -> str:
        register_email(email=self.cleaned_data["email"])
        return str(super().clean_email()).lower()
