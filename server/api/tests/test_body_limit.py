import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

BODY_LIMIT = 100
EMPTY_PUSH = b'{"records": []}'
TIMEOUT_SECONDS = 30


@pytest.fixture(autouse=True)
def _lower_body_limit(settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = BODY_LIMIT


async def post_chunks(chunks, headers):
    """Sends `chunks` to the ASGI application, and returns the response and the unread count."""
    raw_headers = [(name.lower().encode(), value.encode()) for name, value in headers.items()]
    scope = {"type": "http", "method": "POST", "path": "/sync/push", "headers": raw_headers}
    communicator = ApplicationCommunicator(application, {**scope, "server": ("localhost", 80)})
    for number, chunk in enumerate(chunks, start=1):
        message = {"type": "http.request", "body": chunk, "more_body": number < len(chunks)}
        await communicator.send_input(message)
    start_message = await communicator.receive_output(TIMEOUT_SECONDS)
    body_message = await communicator.receive_output(TIMEOUT_SECONDS)
    await communicator.wait(TIMEOUT_SECONDS)
    return {
        "status": start_message["status"],
        "headers": dict(start_message["headers"]),
        "body": json.loads(body_message["body"]),
        "unread_chunk_count": communicator.input_queue.qsize(),
    }


async def test_declared_oversized_body_gets_413_without_being_read():
    result = await post_chunks([b" " * 101], {"Content-Length": "101"})

    assert (result["status"], result["unread_chunk_count"]) == (413, 1)
    assert result["body"] == {"detail": "Request body exceeds 100 bytes."}


async def test_chunked_body_is_read_only_until_it_exceeds_the_limit():
    result = await post_chunks([b" " * 60] * 10, {})

    assert (result["status"], result["unread_chunk_count"]) == (413, 8)


async def test_chunked_body_whose_last_chunk_exceeds_the_limit_gets_413():
    result = await post_chunks([b" " * BODY_LIMIT, b" "], {})

    assert result["status"] == 413


@pytest.mark.parametrize("length_header", [{}, {"Content-Length": str(BODY_LIMIT)}])
async def test_body_at_the_limit_is_parsed(owner_key, length_header):
    body = EMPTY_PUSH.ljust(BODY_LIMIT)
    headers = {**owner_key.build_headers(), "Content-Type": "application/json", **length_header}

    result = await post_chunks([body[:5], body[5:]], headers)

    assert result["body"] == {"rejectedRecords": []}


async def test_413_has_cors_headers():
    result = await post_chunks([b" " * 101], {"Origin": "http://localhost:8081"})

    assert result["headers"][b"access-control-allow-origin"] == b"http://localhost:8081"
