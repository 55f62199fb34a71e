from datetime import UTC, datetime

import pytest
from django.db import transaction
from django.utils import timezone

from testing.endpoints import get_page, pull_page, pull_records, push_records
from testing.records import NEWER_TIMESTAMP, OLDER_TIMESTAMP, build_record, build_records


def create_cursor(client):
    push_records(client, [build_record()])
    return pull_page(client)["cursor"]


def create_rolled_back_cursor(client):
    """Returns the cursor of a push that the database no longer has, as after a restore."""
    with transaction.atomic():
        cursor = create_cursor(client)
        transaction.set_rollback(True)
    return cursor


def test_owner_without_records_gets_a_null_cursor(api_client):
    assert pull_page(api_client) == {"records": [], "cursor": None, "hasMore": False}


def test_empty_page_repeats_the_cursor(api_client):
    cursor = create_cursor(api_client)

    assert pull_page(api_client, cursor) == {"records": [], "cursor": cursor, "hasMore": False}


def test_old_edit_that_is_pushed_late_follows_the_cursor(api_client):
    cursor = create_cursor(api_client)
    offline_edit = build_record(updated_at=OLDER_TIMESTAMP)

    push_records(api_client, [offline_edit])

    assert pull_records(api_client, cursor) == [offline_edit]


def test_edited_record_moves_to_the_end(api_client):
    first, second = build_records(2)
    push_records(api_client, [first, second])
    edit = {**first, "updatedAt": NEWER_TIMESTAMP}

    push_records(api_client, [edit])

    assert pull_records(api_client) == [second, edit]


@pytest.mark.parametrize(("extra_count", "expected_has_more"), [(0, False), (1, True)])
def test_page_holds_at_most_500_records(api_client, extra_count, expected_has_more):
    push_records(api_client, build_records(500))
    push_records(api_client, build_records(extra_count))

    page = pull_page(api_client)

    assert (len(page["records"]), page["hasMore"]) == (500, expected_has_more)


def test_page_can_end_inside_a_push(api_client):
    records = build_records(600)
    push_records(api_client, records[:300])
    push_records(api_client, records[300:])

    assert pull_records(api_client) == records


def test_cursor_advances_when_the_server_clock_moves_back(api_client, monkeypatch):
    cursor = create_cursor(api_client)
    monkeypatch.setattr(timezone, "now", lambda: datetime(2001, 1, 1, tzinfo=UTC))
    record = build_record()

    push_records(api_client, [record])

    assert pull_records(api_client, cursor) == [record]


def test_cursor_stays_valid_after_its_record_is_edited(api_client):
    cursor = create_cursor(api_client)
    edit = {**pull_records(api_client)[0], "updatedAt": NEWER_TIMESTAMP}

    push_records(api_client, [edit])

    assert pull_records(api_client, cursor) == [edit]


def test_cursor_from_before_a_restore_gets_409(api_client):
    create_cursor(api_client)

    assert get_page(api_client, create_rolled_back_cursor(api_client)).status_code == 409


def test_cursor_from_before_a_restore_gets_409_after_later_pushes(api_client):
    create_cursor(api_client)
    rolled_back_cursor = create_rolled_back_cursor(api_client)

    push_records(api_client, build_records(3))

    assert get_page(api_client, rolled_back_cursor).status_code == 409


@pytest.mark.parametrize(
    "since", ["null", "12", "2026-13-01T00:00:00Z", "\0", "0001-01-01T00:00:00+10:00"]
)
def test_malformed_cursor_gets_400(api_client, since):
    response = get_page(api_client, since)

    assert response.status_code == 400
    assert response.json()["detail"].startswith("since: ")


@pytest.mark.parametrize("record_count", [0, 1, 500])
def test_pull_runs_two_queries(api_client, django_assert_num_queries, record_count):
    cursor = create_cursor(api_client)
    push_records(api_client, build_records(record_count))

    with django_assert_num_queries(2):
        pull_page(api_client, cursor)
