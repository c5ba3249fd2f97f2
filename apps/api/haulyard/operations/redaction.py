"""Removes personal data from text that libraries write: exception messages, paths and logs."""

import re

REPLACEMENT = "[redacted]"

SENSITIVE_PATTERNS = [
    # PostgreSQL quotes the offending row or key.
    r"(?<=DETAIL: )(?s:.*)",
    # A query string holds positions, search text and signatures.
    r"(?<=\w\?)\S*=\S*",
    # An email address.
    r"[^\s@'\"<(]{1,64}@[\w-]+(?:\.[\w-]+)+",
    # A phone number, as stored or as typed.
    r"(?<![\w-])(?:\+\d|0[2-9])(?: ?\d){7,13}(?![\w-])",
    # A token or signature: long, and in mixed case, which a UUID is not.
    r"(?<![\w-])(?=[\w-]*[A-Z])(?=[\w-]*[a-z])[\w-]{27,}",
    # A coordinate.
    r"-?\b\d{1,3}\.\d{4,}\b",
]
SENSITIVE_PATTERN = re.compile("|".join(SENSITIVE_PATTERNS))


def redact_text(text: str) -> str:
    return SENSITIVE_PATTERN.sub(REPLACEMENT, text)
