"""The signed request to the finance partner. docs/finance-partner.md is its specification."""

import hashlib
import hmac
import json
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.utils import timezone

from haulyard.core.links import build_public_url
from haulyard.finance.models import FinanceApplication

REQUEST_TIMEOUT_SECONDS = 15
RETRYABLE_CLIENT_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}


class PartnerError(Exception):
    """The message is safe to log: it holds nothing from the request or response body."""

    def __init__(self, message: str, *, is_retryable: bool) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable


def build_payload(application: FinanceApplication) -> dict[str, Any]:
    listing = application.listing
    return {
        "id": application.id,
        "reference": application.reference,
        "submitted_at": application.created_at,
        "consent": application.consent,
        "applicant": {
            "name": application.name,
            "phone": application.phone,
            "email": application.email,
            "business_type": application.business_type,
            "business_number": application.business_number or None,
        },
        "loan": {
            "amount": application.amount,
            "deposit": application.deposit,
            "currency": application.currency,
            "term_months": application.term_months,
        },
        "listing": {
            "id": listing.id,
            "title": listing.title,
            "category": listing.category,
            "condition": listing.condition,
            "price": listing.price,
            "currency": listing.currency,
            "vin": listing.vin or None,
            "seller_type": listing.seller_type,
            "url": build_public_url(listing.get_absolute_url()),
        },
    }


def calculate_signature(*, timestamp: str, body: bytes) -> str:
    key = settings.FINANCE_PARTNER_SECRET.encode()
    return hmac.new(key, timestamp.encode() + b"." + body, hashlib.sha256).hexdigest()


def post_application(application: FinanceApplication) -> None:
    """Raise PartnerError unless the partner answers with a 2xx status."""
    body = json.dumps(build_payload(application), cls=DjangoJSONEncoder).encode()
    timestamp = str(int(timezone.now().timestamp()))
    try:
        response = requests.post(
            settings.FINANCE_PARTNER_URL,
            data=body,
            headers={
                "Content-Type": "application/json",
                "Idempotency-Key": str(application.id),
                "Haulyard-Timestamp": timestamp,
                "Haulyard-Signature": calculate_signature(timestamp=timestamp, body=body),
            },
            timeout=REQUEST_TIMEOUT_SECONDS,
            # A redirect could send the personal fields to another host, or without TLS.
            allow_redirects=False,
        )
    except requests.RequestException as error:
        raise PartnerError(type(error).__name__, is_retryable=True) from None

    status_code = response.status_code
    if not HTTPStatus.OK <= status_code < HTTPStatus.MULTIPLE_CHOICES:
        is_server_error = status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        raise PartnerError(
            f"HTTP {status_code}",
            is_retryable=is_server_error or status_code in RETRYABLE_CLIENT_STATUSES,
        )
