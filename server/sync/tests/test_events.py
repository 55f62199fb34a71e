import time

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from sync import consumers
from testing.endpoints import push_records, put_photo
from testing.images import build_jpeg
from testing.records import build_record, generate_id

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
async def websocket():
    communicator = WebsocketCommunicator(application, "/sync/events")
    yield communicator
    await communicator.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def subscribe_owner(websocket, owner_key):
    await websocket.connect(RECEIVE_TIMEOUT_SECONDS)
    await websocket.send_json_to({"token": owner_key.sign_token()})
    while not get_channel_layer().groups:
        assert await websocket.receive_nothing(timeout=0.01)


async def receive_close_code(websocket):
    return (await websocket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


async def test_push_sends_changed(websocket, api_client, owner_key):
    await subscribe_owner(websocket, owner_key)

    await database_sync_to_async(push_records)(api_client, [build_record()])

    assert await websocket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "changed"}


async def test_processed_photo_sends_changed(websocket, api_client, owner_key):
    await subscribe_owner(websocket, owner_key)

    await database_sync_to_async(put_photo)(api_client, generate_id(), build_jpeg())

    assert await websocket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "changed"}


async def test_push_that_changes_no_row_sends_nothing(websocket, api_client, owner_key):
    records = [build_record()]
    await database_sync_to_async(push_records)(api_client, records)
    await subscribe_owner(websocket, owner_key)

    await database_sync_to_async(push_records)(api_client, records)

    assert await websocket.receive_nothing()


async def test_another_owners_changes_send_nothing(websocket, other_owner_client, owner_key):
    await subscribe_owner(websocket, owner_key)

    await database_sync_to_async(push_records)(other_owner_client, [build_record()])
    await database_sync_to_async(put_photo)(other_owner_client, generate_id(), build_jpeg())

    assert await websocket.receive_nothing()


async def test_socket_without_a_token_receives_nothing(websocket, api_client):
    await websocket.connect(RECEIVE_TIMEOUT_SECONDS)

    await database_sync_to_async(push_records)(api_client, [build_record()])

    assert await websocket.receive_nothing()


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": '{"token": "not.a.token"}'},
        {"text_data": '{"token": 12}'},
        {"text_data": "[]"},
        {"text_data": "not JSON"},
        {"text_data": "[" * 2000},
        {"text_data": " " * 3000},
        {"bytes_data": b"\0"},
    ],
)
async def test_invalid_first_message_closes_with_4401(websocket, frame):
    await websocket.connect(RECEIVE_TIMEOUT_SECONDS)

    await websocket.send_to(**frame)

    assert await receive_close_code(websocket) == 4401


async def test_message_after_the_token_is_ignored(websocket, owner_key):
    await subscribe_owner(websocket, owner_key)

    await websocket.send_to("ping")

    assert await websocket.receive_nothing()


async def test_socket_closes_with_4408_when_no_token_arrives(websocket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await websocket.connect(RECEIVE_TIMEOUT_SECONDS)

    assert await receive_close_code(websocket) == 4408


async def test_socket_closes_with_4408_when_its_token_expires(websocket, owner_key):
    # With the 60 s leeway, this token is valid for 2 s more.
    token = owner_key.sign_token(iat=time.time() - 600, exp=time.time() - 58)
    await websocket.connect(RECEIVE_TIMEOUT_SECONDS)

    await websocket.send_json_to({"token": token})

    assert await receive_close_code(websocket) == 4408


async def test_disconnect_leaves_the_owners_group(websocket, owner_key):
    await subscribe_owner(websocket, owner_key)

    await websocket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)

    assert get_channel_layer().groups == {}


async def test_unknown_path_is_refused():
    communicator = WebsocketCommunicator(application, "/unknown")

    is_connected, _ = await communicator.connect(RECEIVE_TIMEOUT_SECONDS)

    assert not is_connected
