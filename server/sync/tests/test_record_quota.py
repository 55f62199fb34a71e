import pytest

from testing.endpoints import pull_records, push_records
from testing.records import NEWER_TIMESTAMP, build_record, build_records


@pytest.fixture(autouse=True)
def _lower_quota(settings):
    settings.OWNER_RECORD_QUOTA = 2


def test_new_record_over_the_quota_is_rejected_alone(api_client):
    first, second, third = build_records(3)
    push_records(api_client, [first])

    rejected_records = push_records(api_client, [second, third])

    assert rejected_records == [
        {"id": third["id"], "errors": {"quota": ["Record quota of 2 per owner is exceeded."]}}
    ]
    assert pull_records(api_client) == [first, second]


def test_stored_record_can_be_edited_at_the_quota(api_client):
    first, second = build_records(2)
    push_records(api_client, [first, second])
    edit = {**second, "updatedAt": NEWER_TIMESTAMP}

    push_records(api_client, [edit])

    assert pull_records(api_client) == [first, edit]


def test_edit_uses_no_quota(api_client):
    record = build_record()
    push_records(api_client, [record])
    push_records(api_client, [{**record, "updatedAt": NEWER_TIMESTAMP}])

    assert push_records(api_client, [build_record()]) == []


def test_each_owner_has_a_separate_quota(api_client, other_owner_client):
    push_records(api_client, build_records(2))

    assert push_records(other_owner_client, build_records(2)) == []
