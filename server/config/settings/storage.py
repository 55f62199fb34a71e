from typing import Any

import environ

FILE_SYSTEM_STORAGE = {
    "BACKEND": "django.core.files.storage.FileSystemStorage",
    "OPTIONS": {"allow_overwrite": True},
}


def build_storage_settings(env: environ.Env) -> dict[str, Any]:
    """Returns S3 storage if S3_BUCKET is set, and otherwise storage under MEDIA_ROOT."""
    bucket_name = env.str("S3_BUCKET", default="")
    if not bucket_name:
        return FILE_SYSTEM_STORAGE
    return {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION", default="") or None,
        },
    }
