import logging
from typing import TYPE_CHECKING

from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)

DEFAULT_SCOPE = "write"


class WriteThrottle(ScopedRateThrottle):
    """Limit writes per user, or per address for a guest, at the view's `throttle_scope` rate."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.method in SAFE_METHODS:
            return True
        setattr(view, self.scope_attr, getattr(view, self.scope_attr, DEFAULT_SCOPE))
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.warning("Redis is unreachable; scope %s is not rate limited", self.scope)
            return True
