from typing import Any

from haulyard.settings.environment import BASE_DIR, env

# The public address of the media bucket, with a trailing slash.
MEDIA_URL = env.str("MEDIA_URL")

STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "staticfiles"

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("MEDIA_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "signature_version": "s3v4",
            # A key is written once, so its content never changes.
            "object_parameters": {"CacheControl": "public, max-age=31536000, immutable"},
        },
    },
    # Unchecked uploads. This bucket must be private.
    "staging": {
        "BACKEND": "haulyard.media.staging.S3StagingStorage",
        "OPTIONS": {
            "bucket_name": env.str("STAGING_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
        },
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
