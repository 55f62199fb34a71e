"""Limits a request body to DATA_UPLOAD_MAX_MEMORY_SIZE while it streams.

Under ASGI, Django buffers a whole body before any middleware runs. `limit_body_stream` therefore
ends the stream at the limit, and `reject_oversized_body` answers from inside Django, so that the
413 has the same CORS and security headers as any other response.
"""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[Scope, Receive, Send], Awaitable[None]]
RequestHandler = Callable[[HttpRequest], HttpResponse]


def limit_body_stream(application: Application) -> Application:
    """ASGI middleware that hands `application` a `LimitedBodyStream`."""

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        stream = LimitedBodyStream(scope, receive)
        await application(stream.scope, stream.receive, send)

    return handle_request


def reject_oversized_body(get_response: RequestHandler) -> RequestHandler:
    """Django middleware that answers 413 when Content-Length exceeds the limit."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if _exceeds_limit(int(request.headers.get("Content-Length") or 0)):
            detail = f"Request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."
            return JsonResponse({"detail": detail}, status=413)
        return get_response(request)

    return handle_request


class LimitedBodyStream:
    """Ends a body at the limit, and gives `scope` a Content-Length if the body was chunked.

    DRF treats a request without that header as empty. Django reads the headers after the body.
    """

    def __init__(self, scope: Scope, receive: Receive) -> None:
        self.scope = {**scope, "headers": list(scope["headers"])}
        self._receive = receive
        self._declared_length = dict(scope["headers"]).get(b"content-length")
        self._byte_count = 0
        self._is_truncated = False

    async def receive(self) -> Message:
        if self._is_truncated:
            # Django accepts only a disconnect after the body, and cancels this wait on responding.
            await asyncio.Event().wait()
        if self._declared_length is None:
            return await self._receive_counted_message()
        if _exceeds_limit(int(self._declared_length)):
            return self._truncate_body()
        return await self._receive()

    async def _receive_counted_message(self) -> Message:
        message = await self._receive()
        if message["type"] != "http.request":
            return message
        self._byte_count += len(message.get("body", b""))
        if _exceeds_limit(self._byte_count):
            message = self._truncate_body()
        if not message.get("more_body", False):
            self.scope["headers"].append((b"content-length", str(self._byte_count).encode()))
        return message

    def _truncate_body(self) -> Message:
        self._is_truncated = True
        return {"type": "http.request", "more_body": False}


def _exceeds_limit(byte_count: int) -> bool:
    return byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE
