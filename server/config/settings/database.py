from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

INVALID_URL_MESSAGE = (
    "DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/NAME, "
    "with reserved characters percent-encoded."
)


def build_database_settings(database_url: str, pool_size: int) -> dict[str, Any]:
    database = _parse_database_url(database_url)
    return {
        **database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            "connect_timeout": 3,
            # At the default cost, the planner can underestimate a newly imported owner and sort
            # all of that owner's remaining rows for every page of a pull.
            "options": "-c random_page_cost=1.1",
            "pool": {"min_size": 1, "max_size": pool_size, "timeout": 10},
            **database.get("OPTIONS", {}),
        },
    }


def _parse_database_url(database_url: str) -> dict[str, Any]:
    if not database_url.startswith(("postgres://", "postgresql://")):
        raise ImproperlyConfigured(INVALID_URL_MESSAGE)
    try:
        database: dict[str, Any] = environ.Env.db_url_config(database_url)
    except ValueError:
        # The parser's message can quote a part of the password.
        raise ImproperlyConfigured(INVALID_URL_MESSAGE) from None
    if not database["NAME"]:
        raise ImproperlyConfigured(INVALID_URL_MESSAGE)
    return database
