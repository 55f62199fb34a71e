import re

import environ
from django.core.exceptions import ImproperlyConfigured


def read_rate(env: environ.Env, name: str, default: str) -> str:
    """Returns the rate in variable `name`. DRF would parse it only when a request arrives."""
    rate: str = env.str(name, default=default)
    if rate and not re.fullmatch(r"[1-9][0-9]*/(second|minute|hour|day)", rate):
        raise ImproperlyConfigured(f"{name} must be empty or a rate such as 20/hour, not {rate!r}.")
    return rate
