from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from django.db import connection, transaction

from testing.endpoints import pull_records, push_records
from testing.polling import wait_until
from testing.processes import start_server
from testing.records import NEWER_TIMESTAMP, build_records


def is_push_log_insert_blocked():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks WHERE relation = 'sync_push'::regclass AND NOT granted"
        )
        return cursor.fetchone() is not None


def kill_during_push(server, owner_key, records):
    """Sends SIGKILL when the push has written `records` and is about to write its log entry."""
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        connection.cursor().execute("LOCK TABLE sync_push IN SHARE MODE")
        future = executor.submit(push_records, server.create_client(owner_key), records)
        wait_until(is_push_log_insert_blocked)
        server.process.kill()
        with pytest.raises(requests.ConnectionError):
            future.result()


def test_killed_server_keeps_earlier_pushes_and_no_part_of_the_last(
    server, server_environment, owner_key
):
    stored_records = build_records(250)
    edits = [{**record, "updatedAt": NEWER_TIMESTAMP} for record in stored_records]

    with start_server(server_environment) as killed_server:
        push_records(killed_server.create_client(owner_key), stored_records)
        kill_during_push(killed_server, owner_key, edits + build_records(250))

    assert pull_records(server.create_client(owner_key)) == stored_records


def test_interrupted_push_can_be_repeated_on_another_server(server, server_environment, owner_key):
    client = server.create_client(owner_key)
    records = build_records(500)
    with start_server(server_environment) as killed_server:
        kill_during_push(killed_server, owner_key, records)

    push_records(client, records)

    assert pull_records(client) == records
