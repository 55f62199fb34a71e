from config.settings.base import *
from config.settings.rates import read_rate

if not REDIS_URL:
    from config.settings.in_memory import *

# `devserver` starts no worker, even with Redis.
CELERY_TASK_ALWAYS_EAGER = True

SECRET_KEY = "django-insecure-development-only"
ALLOWED_HOSTS = ["localhost", "127.0.0.1"]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]

INSTALLED_APPS = [*INSTALLED_APPS, "devtools"]
API_PORT = env.int("API_PORT", default=8000)

# Every preview profile and browser test is a new owner at the same address.
NEW_OWNER_RATE = read_rate(env, "NEW_OWNER_RATE", default="")
