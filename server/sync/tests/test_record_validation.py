import json

import pytest

from testing.endpoints import post_json_text, pull_records, push_records
from testing.records import NEWER_TIMESTAMP, build_record, build_records, build_tombstone


def build_nested_list(depth):
    return json.loads("[" * depth + "]" * depth)


def build_record_of_size(byte_count):
    record = build_record(padding="")
    record["data"]["padding"] = "x" * (byte_count - len(json.dumps(record, separators=(",", ":"))))
    return record


def test_invalid_record_is_rejected_alone(api_client):
    first, last = build_records(2)
    invalid_record = build_record(name=12)

    rejected_records = push_records(api_client, [first, invalid_record, last])

    assert rejected_records == [
        {"id": invalid_record["id"], "errors": {"data": {"name": ["Must be a string."]}}}
    ]
    assert pull_records(api_client) == [first, last]


def test_invalid_edit_leaves_the_stored_version(api_client):
    record = build_record()
    push_records(api_client, [record])

    push_records(api_client, [build_record(id=record["id"], updated_at=NEWER_TIMESTAMP, name=12)])

    assert pull_records(api_client) == [record]


@pytest.mark.parametrize(
    ("member", "value"),
    [
        ("id", "fabric-1"),
        ("id", "6F1C0A52-8D3E-4B7A-9C41-2E5D7B90A3F8"),
        ("type", "quilt"),
        ("type", ["fabric"]),
        ("updatedAt", "2026-03-04"),
        ("updatedAt", "2026-03-04T12:00:00.000"),
        ("updatedAt", "2026-02-30T12:00:00.000Z"),
        ("updatedAt", 1772625600000),
        ("deleted", "false"),
        ("deleted", 0),
        ("data", None),
        ("data", []),
    ],
)
def test_invalid_member_is_named_in_the_errors(api_client, member, value):
    [rejected_record] = push_records(api_client, [{**build_record(), member: value}])

    assert list(rejected_record["errors"]) == [member]


@pytest.mark.parametrize("record", [None, 12, "text", [], {}, {"id": 12}, {"id": "\ud800"}])
def test_record_without_a_usable_id_is_rejected_with_a_null_id(api_client, record):
    [rejected_record] = push_records(api_client, [record])

    assert rejected_record["id"] is None


@pytest.mark.parametrize("data", [{}, {"name": 12, "purchasedM": "many"}])
def test_tombstone_data_is_not_validated(api_client, data):
    tombstone = {**build_tombstone(), "data": data}

    push_records(api_client, [tombstone])

    assert pull_records(api_client) == [tombstone]


@pytest.mark.parametrize("build", [build_record, build_tombstone])
@pytest.mark.parametrize(
    ("data", "expected_message"),
    [
        ({"notes": "a\0b"}, "NUL"),
        ({"notes": "\\\0"}, "NUL"),
        ({"unknown": {"\0": 1}}, "NUL"),
        ({"notes": "\ud83e"}, "lone surrogate"),
        ({"unknown": build_nested_list(7)}, "exceeds 8 levels"),
        ({"unknown": "é" * 17_000}, "exceeds 32768 bytes"),
    ],
)
def test_unstorable_record_is_rejected(api_client, build, data, expected_message):
    [rejected_record] = push_records(api_client, [build(**data)])

    assert expected_message in rejected_record["errors"]["non_field_errors"][0]


def test_number_that_overflows_a_float_is_rejected(api_client):
    body = json.dumps({"records": [build_record(unknown=None)]}).replace("null", "1e999")

    [rejected_record] = post_json_text(api_client, body).json()["rejectedRecords"]

    assert "not finite" in rejected_record["errors"]["non_field_errors"][0]


def test_record_nested_8_levels_is_accepted(api_client):
    assert push_records(api_client, [build_record(unknown=build_nested_list(6))]) == []


@pytest.mark.parametrize(("byte_count", "expected_count"), [(32_768, 0), (32_769, 1)])
def test_record_size_limit_is_32_kib(api_client, byte_count, expected_count):
    rejected_records = push_records(api_client, [build_record_of_size(byte_count)])

    assert len(rejected_records) == expected_count
