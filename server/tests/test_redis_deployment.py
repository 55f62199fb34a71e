"""Runs two servers and a Celery worker with production settings, on the Redis of REDIS_URL."""

import asyncio
import json
import os
import time
from uuid import uuid4

import pytest
from redis import Redis
from websockets.asyncio.client import connect as connect_async
from websockets.frames import CloseCode
from websockets.sync.client import connect

from sync.events import get_group_name
from testing.endpoints import get_page, get_photo, push_records, put_photo
from testing.http_client import HttpClient
from testing.identities import OwnerKey
from testing.images import build_camera_jpeg, decode_image
from testing.polling import wait_until
from testing.processes import build_production_environment, start_python, start_server
from testing.records import build_record, generate_id

REDIS_URL = os.environ.get("REDIS_URL")
KEY_PREFIX = f"test-pintuck-{uuid4().hex}"
# Longer than REDIS_TIMEOUTS and redis-py's default timeout of 5 s.
IDLE_SECONDS = 7
# More than the 100 connections of redis-py's pool.
BURST_SOCKET_COUNT = 200

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set.")


@pytest.fixture(scope="module")
def redis_client():
    with Redis.from_url(REDIS_URL) as client:
        yield client
        for key in client.scan_iter(f"{KEY_PREFIX}*"):
            client.delete(key)


@pytest.fixture(scope="module")
def environment(database_url, redis_client, tmp_path_factory):
    return {
        **build_production_environment(database_url, REDIS_URL),
        "REDIS_KEY_PREFIX": KEY_PREFIX,
        "MEDIA_ROOT": str(tmp_path_factory.mktemp("media")),
        "OWNER_REQUEST_RATE": "5/minute",
    }


@pytest.fixture(scope="module")
def first_server(environment):
    with start_server(environment) as server:
        yield server


@pytest.fixture(scope="module")
def second_server(environment):
    with start_server(environment) as server:
        yield server


@pytest.fixture
def second_server_socket(second_server, redis_client, owner_key):
    with connect(f"ws://127.0.0.1:{second_server.port}/sync/events", proxy=None) as websocket:
        websocket.send(json.dumps({"token": owner_key.sign_token()}))
        wait_until(lambda: is_subscribed(redis_client, owner_key))
        yield websocket


def is_subscribed(redis_client, owner_key):
    return bool(redis_client.pubsub_channels(f"{KEY_PREFIX}*{get_group_name(owner_key.owner_id)}"))


def receive_event(websocket):
    return json.loads(websocket.recv(timeout=60))


def test_push_to_one_server_reaches_a_socket_on_the_other(
    first_server, second_server_socket, owner_key
):
    push_records(first_server.create_client(owner_key), [build_record()])

    assert receive_event(second_server_socket) == {"type": "changed"}


def test_idle_socket_still_receives_events(first_server, second_server_socket, owner_key):
    time.sleep(IDLE_SECONDS)

    push_records(first_server.create_client(owner_key), [build_record()])

    assert receive_event(second_server_socket) == {"type": "changed"}


async def test_sockets_that_authenticate_at_once_stay_open(second_server, redis_client):
    url = f"ws://127.0.0.1:{second_server.port}/sync/events"
    owner_keys = [OwnerKey() for _ in range(BURST_SOCKET_COUNT)]
    messages = [json.dumps({"token": key.sign_token()}) for key in owner_keys]
    sockets = [await connect_async(url, proxy=None) for _ in owner_keys]

    for socket, message in zip(sockets, messages, strict=True):
        await socket.send(message)
    wait_until(lambda: all(is_subscribed(redis_client, key) for key in owner_keys))
    await asyncio.gather(*(socket.close() for socket in sockets))

    assert {socket.close_code for socket in sockets} == {CloseCode.NORMAL_CLOSURE}


def test_another_owners_push_reaches_no_socket(first_server, second_server_socket):
    push_records(first_server.create_client(OwnerKey()), [build_record()])

    with pytest.raises(TimeoutError):
        second_server_socket.recv(timeout=0.5)


def test_worker_processes_a_photo_and_notifies_the_other_server(
    environment, first_server, second_server, second_server_socket, owner_key
):
    photo_id = generate_id()
    put_photo(first_server.create_client(owner_key), photo_id, build_camera_jpeg())

    with start_python(["-m", "celery", "--app=config", "worker", "--concurrency=1"], environment):
        event = receive_event(second_server_socket)

    response = get_photo(second_server.create_client(owner_key), photo_id, size="thumbnail")
    assert event == {"type": "changed"}
    assert decode_image(response.content).size == (300, 400)


def test_servers_share_the_owners_request_rate(first_server, second_server, owner_key):
    for _ in range(5):
        get_page(first_server.create_client(owner_key))

    assert get_page(second_server.create_client(owner_key)).status_code == 429


@pytest.mark.parametrize(("path", "expected_status"), [("/sync/pull", 301), ("/health", 200)])
def test_only_health_is_served_without_tls(first_server, path, expected_status):
    client = HttpClient(first_server.url, {"X-Forwarded-Proto": "http"})

    assert client.get(path).status_code == expected_status
