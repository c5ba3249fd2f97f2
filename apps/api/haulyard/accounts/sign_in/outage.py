import logging
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus

from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import render
from redis import RedisError

from haulyard.core.mail import MailError

logger = logging.getLogger(__name__)

View = Callable[[HttpRequest], HttpResponseBase]


def explain_outage(view: View) -> View:
    """Answer with a 503 page when view cannot mail its code, or count attempts in Redis."""

    @wraps(view)
    def handle_request(request: HttpRequest) -> HttpResponseBase:
        try:
            return view(request)
        except RedisError:
            logger.warning("Redis is unreachable; %s is refused", request.path)
        except MailError as error:
            logger.error("The login code was not sent: %s", error)
        return render(request, "accounts/outage.html", status=HTTPStatus.SERVICE_UNAVAILABLE)

    return handle_request
