import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.endpoints import post_json_text, post_records, pull_page, pull_records, push_records
from testing.records import (
    NEWER_TIMESTAMP,
    OLDER_TIMESTAMP,
    TIMESTAMP,
    build_record,
    build_records,
    build_tombstone,
)

CONFLICT_CASES = [(NEWER_TIMESTAMP, "Second"), (TIMESTAMP, "First"), (OLDER_TIMESTAMP, "First")]


def pull_names(client):
    return [record["data"]["name"] for record in pull_records(client)]


def count_push_queries(client, records):
    with CaptureQueriesContext(connection) as queries:
        push_records(client, records)
    return len(queries)


@pytest.mark.parametrize(("updated_at", "expected_name"), CONFLICT_CASES)
def test_only_a_newer_version_replaces_the_stored_one(api_client, updated_at, expected_name):
    first = build_record(name="First")
    push_records(api_client, [first])

    push_records(api_client, [build_record(id=first["id"], name="Second", updated_at=updated_at)])

    assert pull_names(api_client) == [expected_name]


@pytest.mark.parametrize(("updated_at", "expected_name"), CONFLICT_CASES)
def test_repeated_id_in_one_push_keeps_the_newest_version(api_client, updated_at, expected_name):
    first = build_record(name="First")
    second = build_record(id=first["id"], name="Second", updated_at=updated_at)

    push_records(api_client, [first, second])

    assert pull_names(api_client) == [expected_name]


def test_superseded_record_is_not_reported_as_rejected(api_client):
    record = build_record()
    push_records(api_client, [record])

    assert push_records(api_client, [{**record, "updatedAt": OLDER_TIMESTAMP}]) == []


def test_repeated_push_changes_nothing(api_client):
    records = build_records(2)
    push_records(api_client, records)
    expected_page = pull_page(api_client)

    push_records(api_client, records)

    assert pull_page(api_client) == expected_page


def test_record_dated_at_the_unix_epoch_is_stored(api_client):
    record = build_record("directoryEntry", updated_at="1970-01-01T00:00:00.000Z")

    push_records(api_client, [record])

    assert pull_records(api_client) == [record]


def test_older_edit_does_not_replace_a_tombstone(api_client):
    tombstone = build_tombstone()
    push_records(api_client, [tombstone])

    push_records(api_client, [build_record(id=tombstone["id"], updated_at=OLDER_TIMESTAMP)])

    assert pull_records(api_client) == [tombstone]


def test_push_of_501_records_gets_400(api_client):
    response = post_records(api_client, build_records(501))

    assert response.status_code == 400
    assert "no more than 500" in response.json()["detail"]
    assert pull_records(api_client) == []


@pytest.mark.parametrize("body", ["", "null", "[]", "{}", '{"records": {}}', '{"records": null}'])
def test_body_without_a_record_list_gets_400(api_client, body):
    response = post_json_text(api_client, body)

    assert response.status_code == 400
    assert isinstance(response.json()["detail"], str)


def test_query_count_does_not_depend_on_the_batch_size(api_client):
    stored_records = build_records(250)
    push_records(api_client, stored_records)
    edits = [{**record, "updatedAt": NEWER_TIMESTAMP} for record in stored_records]

    single_query_count = count_push_queries(api_client, build_records(1))
    batch_query_count = count_push_queries(api_client, edits + build_records(250))

    assert batch_query_count == single_query_count > 0
