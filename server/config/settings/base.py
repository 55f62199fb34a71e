"""Settings that every environment shares. docs/deployment.md lists the environment variables."""

from pathlib import Path
from typing import Any

import environ

from config.settings.database import build_database_settings
from config.settings.rates import read_rate
from config.settings.storage import build_storage_settings

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

# DEBUG stays off in development too, because its error pages are HTML and clients expect JSON.
DEBUG = False
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
USE_I18N = False
TIME_ZONE = "UTC"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = ["corsheaders", "rest_framework", "drf_spectacular", "identity", "sync", "photos"]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "api.compression.JSONGZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "api.body_limit.reject_oversized_body",
]

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_EXPOSE_HEADERS = ["Date", "Retry-After"]

# Limits

DATA_UPLOAD_MAX_MEMORY_SIZE: int = env.int("MAX_BODY_BYTES", default=16 * 1024**2)
MAX_IMAGE_PIXELS = env.int("MAX_IMAGE_PIXELS", default=50_000_000)
OWNER_RECORD_QUOTA = env.int("OWNER_RECORD_QUOTA", default=250_000)
OWNER_PHOTO_QUOTA_BYTES = env.int("OWNER_PHOTO_QUOTA_BYTES", default=5 * 1024**3)
OWNER_REQUEST_RATE = read_rate(env, "OWNER_REQUEST_RATE", default="1200/minute")
NEW_OWNER_RATE = read_rate(env, "NEW_OWNER_RATE", default="20/hour")

# PostgreSQL

DATABASES = {
    "default": build_database_settings(
        env.str("DATABASE_URL", default="") or "postgres:///pintuck",
        pool_size=env.int("DATABASE_POOL_SIZE", default=10),
    )
}

# Redis: rate limit counters, live updates and the task queue

REDIS_URL = env.str("REDIS_URL", default="")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="pintuck")
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 1}

CACHES: dict[str, Any] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        # The default pool raises when it is full, which would skip the rate limits under load.
        "OPTIONS": {**REDIS_TIMEOUTS, "pool_class": "redis.BlockingConnectionPool", "timeout": 1},
    }
}

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        # RedisChannelLayer takes a connection per subscription in progress, and so exhausts
        # redis-py's pool when every device reconnects at once. This layer shares one.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "prefix": f"{REDIS_KEY_PREFIX}:events",
            "hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}],
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **REDIS_TIMEOUTS,
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:tasks:",
    # A request that queues a task must not wait for an unavailable broker.
    "max_retries": 0,
}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# Photo files

MEDIA_ROOT = env.str("MEDIA_ROOT", default="") or BASE_DIR / "media"
STORAGES = {"default": build_storage_settings(env)}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["identity.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": [
        "identity.throttles.OwnerRequestThrottle",
        "identity.throttles.NewOwnerThrottle",
    ],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "api.negotiation.FirstRendererNegotiation",
    "DEFAULT_PARSER_CLASSES": ["api.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "api.errors.handle_api_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pintuck API",
    "DESCRIPTION": "Replicates records and photos between one owner's devices.",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline: the default hook would make a component of each record's `type`.
    "POSTPROCESSING_HOOKS": [],
}

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {"class": "config.log_formatter.RedactingFormatter", "format": LOG_FORMAT}
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "celery.apps.worker": {"level": "INFO"},
        "django.request": {"level": "ERROR"},
        # Replaces uvicorn's handler, which prints exception messages.
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
    },
}
