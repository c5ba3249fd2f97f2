from redis import Redis

from haulyard.settings.environment import REDIS_NAMESPACE, REDIS_URL


def delete_redis_keys() -> None:
    """Delete this deployment's keys. cache.clear() would flush every other namespace too."""
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{REDIS_NAMESPACE}:*", count=10_000):
            redis.delete(key)
