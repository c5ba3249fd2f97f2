from django.core.cache import cache
from django.db import Error, connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from redis import RedisError


def is_postgres_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except Error:
        return False
    return True


def is_redis_reachable() -> bool:
    try:
        cache.get("health")
    except RedisError:
        return False
    return True


@require_safe
@never_cache
def report_liveness(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"live": True})


@require_safe
@never_cache
def report_readiness(request: HttpRequest) -> JsonResponse:
    """Only PostgreSQL decides the status: without Redis the server still reads and writes."""
    checks = {"postgres": is_postgres_reachable(), "redis": is_redis_reachable()}
    return JsonResponse(checks, status=200 if checks["postgres"] else 503)
