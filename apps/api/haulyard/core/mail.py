from typing import Any

from anymail.exceptions import AnymailError
from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from haulyard.core.text import collapse_whitespace


class MailError(Exception):
    """Names only the class of the backend's exception, whose message can hold an address."""


def send_templated_mail(
    *,
    recipient: str,
    subject: str,
    template_name: str,
    context: dict[str, Any],
    reply_to: str | None = None,
    headers: dict[str, str] | None = None,
) -> None:
    """Send `<template_name>.txt` and `<template_name>.html` as one message, or raise MailError."""
    full_context = {"subject": subject, "public_url": settings.PUBLIC_URL, **context}
    message = EmailMultiAlternatives(
        subject=collapse_whitespace(subject),
        body=render_to_string(f"{template_name}.txt", full_context),
        to=[recipient],
        reply_to=[reply_to] if reply_to else None,
        headers=headers,
    )
    message.attach_alternative(render_to_string(f"{template_name}.html", full_context), "text/html")
    try:
        message.send()
    except (OSError, AnymailError) as error:
        raise MailError(type(error).__name__) from None
