from pathlib import Path

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

# The origin of the API and website, such as https://haulyard.example.
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")

REDIS_URL: str = env.str("REDIS_URL")
# Prefixes every Redis key, so that several deployments can share one Redis.
REDIS_NAMESPACE: str = env.str("REDIS_NAMESPACE", default="haulyard")
