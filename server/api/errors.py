"""Gives every error response a JSON body with a `detail` string."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.views import exception_handler

ERROR_DESCRIPTIONS = {
    400: "The request is malformed or exceeds a limit.",
    401: "The bearer token is absent, invalid or expired.",
    403: "The owner's photo quota is exceeded.",
    404: "The resource does not exist.",
    409: "The cursor belongs to no logged push, as after a database restore.",
    413: "The request body exceeds the size limit.",
    415: "The request body is not application/json.",
    429: "A rate limit is exceeded. Retry-After gives the delay in seconds.",
    503: "The database is unavailable.",
}

logger = logging.getLogger(__name__)


class ErrorSerializer(serializers.Serializer[Any]):
    detail = serializers.CharField()


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Returns the OpenAPI responses for `status_codes`."""
    return {
        status_code: OpenApiResponse(ErrorSerializer, ERROR_DESCRIPTIONS[status_code])
        for status_code in status_codes
    }


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, serializers.ValidationError):
        return Response({"detail": _format_validation_detail(error.detail)}, status=400)
    if isinstance(error, OperationalError):
        logger.error("Database operation failed.", exc_info=error)
        return Response({"detail": ERROR_DESCRIPTIONS[503]}, status=503)
    return exception_handler(error, context)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"detail": "Bad request."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"detail": "Not found."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"detail": "Internal server error."}, status=500)


def _format_validation_detail(detail: object) -> str:
    if isinstance(detail, dict):
        return " ".join(f"{key}: {_format_validation_detail(item)}" for key, item in detail.items())
    if isinstance(detail, list):
        return " ".join(_format_validation_detail(item) for item in detail)
    return str(detail)
