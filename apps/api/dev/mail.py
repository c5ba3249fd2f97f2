"""Stands in for a mail provider."""

from django.core.mail import EmailMessage
from django.core.mail.backends import console


class PlainTextConsoleBackend(console.EmailBackend):
    """Prints no HTML part, which would scroll a sign-in code out of the terminal."""

    def write_message(self, message: EmailMessage) -> None:
        recipients = ", ".join(message.recipients())
        self.stream.write(f"To: {recipients}\nSubject: {message.subject}\n\n{message.body}\n")
