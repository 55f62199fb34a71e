from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware


class JSONGZipMiddleware(GZipMiddleware):
    """Compresses JSON responses only, because a JPEG is already compressed."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type") != "application/json":
            return response
        return super().process_response(request, response)
