import asyncio
import json
import time
from typing import Any

import jwt
from channels.generic.websocket import AsyncWebsocketConsumer

from identity.tokens import MAX_TOKEN_LENGTH, verify_token
from sync.events import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 2 * MAX_TOKEN_LENGTH
INVALID_TOKEN_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408


class EventsConsumer(AsyncWebsocketConsumer):
    """Sends `{"type": "changed"}` from the client's `{"token": ...}` until that token expires.

    The token is a message, not a query parameter, so that no access log contains it.
    """

    close_timer: asyncio.Task[None] | None = None
    is_awaiting_token = True

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self.is_awaiting_token:
            return
        self.is_awaiting_token = False
        self._cancel_close()
        try:
            identity = verify_token(_parse_token_message(text_data or ""))
        except jwt.InvalidTokenError:
            await self.close(INVALID_TOKEN_CLOSE_CODE)
            return
        group_name = get_group_name(identity.owner_id)
        # The base class leaves `groups` on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        self._schedule_close(identity.expires_at - time.time())

    async def disconnect(self, code: int) -> None:
        self._cancel_close()

    async def send_changed(self, event: dict[str, Any]) -> None:
        await self.send(json.dumps({"type": "changed"}))

    def _schedule_close(self, delay_seconds: float) -> None:
        self.close_timer = asyncio.create_task(self._close_after(delay_seconds))

    def _cancel_close(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(TIMEOUT_CLOSE_CODE)


def _parse_token_message(text: str) -> str:
    if len(text) > MAX_MESSAGE_LENGTH:
        raise jwt.InvalidTokenError(f"Message exceeds {MAX_MESSAGE_LENGTH} characters.")
    try:
        message = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise jwt.InvalidTokenError("Message must be JSON.") from error
    match message:
        case {"token": str(token)}:
            return token
    raise jwt.InvalidTokenError("Message must be an object with a token string.")
