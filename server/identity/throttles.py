from __future__ import annotations

import logging
from typing import TYPE_CHECKING

from django.conf import settings
from django.core.cache import caches
from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

from identity.authentication import get_owner_id
from identity.selectors import is_known_owner

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FailOpenThrottle(SimpleRateThrottle):
    """Allows requests while Redis is unavailable, so that an outage does not stop sync."""

    # Under ASGI, the default cache proxy would open a Redis connection for every request.
    cache = caches["default"]

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("Skipped %s: %r", type(self).__name__, error)
            return True


class OwnerRequestThrottle(FailOpenThrottle):
    def get_rate(self) -> str | None:
        return settings.OWNER_REQUEST_RATE or None

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle:owner:{get_owner_id(request)}"


class NewOwnerThrottle(FailOpenThrottle):
    """Limits, per client address, the writes that would create an owner."""

    def get_rate(self) -> str | None:
        return settings.NEW_OWNER_RATE or None

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        if request.method in SAFE_METHODS or is_known_owner(get_owner_id(request)):
            return None
        return f"throttle:new-owner:{self.get_ident(request)}"
