import logging
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus

from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import render
from redis import RedisError

logger = logging.getLogger(__name__)

View = Callable[[HttpRequest], HttpResponseBase]


def explain_redis_outage(view: View) -> View:
    """Refuse with a 503 page when view's rate limits, which protect the code, are unreachable."""

    @wraps(view)
    def handle_request(request: HttpRequest) -> HttpResponseBase:
        try:
            return view(request)
        except RedisError:
            logger.warning("Redis is unreachable; email sign-in is refused")
            return render(request, "accounts/outage.html", status=HTTPStatus.SERVICE_UNAVAILABLE)

    return handle_request
