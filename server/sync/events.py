import asyncio
import logging

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

SEND_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


def get_group_name(owner_id: str) -> str:
    return f"owner.{owner_id}"


def send_changed_event(owner_id: str) -> None:
    """Tells the owner's connected devices to sync.

    A failure is logged, not raised: the change is committed, and the next pull returns it.
    """
    try:
        async_to_sync(_send_to_group)(get_group_name(owner_id))
    except (RedisError, TimeoutError) as error:
        logger.warning("Could not send a changed event: %r", error)


async def _send_to_group(group_name: str) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, {"type": "send.changed"})
