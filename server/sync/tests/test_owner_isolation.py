import pytest

from testing.endpoints import get_page, pull_page, pull_records, push_records
from testing.records import NEWER_TIMESTAMP, OLDER_TIMESTAMP, build_record, build_tombstone


def test_owner_cannot_pull_another_owners_records(api_client, other_owner_client):
    push_records(api_client, [build_record()])

    assert pull_records(other_owner_client) == []


@pytest.mark.parametrize("updated_at", [OLDER_TIMESTAMP, NEWER_TIMESTAMP])
def test_same_id_names_a_separate_record_for_each_owner(api_client, other_owner_client, updated_at):
    record = build_record()
    other_record = build_tombstone(id=record["id"], updated_at=updated_at)
    push_records(api_client, [record])

    push_records(other_owner_client, [other_record])

    assert pull_records(api_client) == [record]
    assert pull_records(other_owner_client) == [other_record]


def test_another_owners_cursor_gets_409(api_client, other_owner_client):
    push_records(api_client, [build_record()])

    assert get_page(other_owner_client, pull_page(api_client)["cursor"]).status_code == 409
