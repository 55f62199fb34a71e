import re

import pytest

from sync import limits
from sync.serializers.records import DATA_SERIALIZER_CLASSES
from testing.endpoints import pull_records, push_records
from testing.records import REQUIRED_DATA_BY_TYPE, TIMESTAMP, build_record

ID = "6f1c0a52-8d3e-4b7a-9c41-2e5d7b90a3f8"
FIBRE = {"fibre": "Linen", "percent": 5}

VALID_FIELDS = [
    ("fabric", "name", "🧵" * 80),
    ("fabric", "name", ""),
    ("fabric", "name", '  Crêpe "шёлк" \\u0000 \n'),
    ("fabric", "articleNo", "x" * 200),
    ("fabric", "notes", "x" * 5000),
    ("fabric", "composition", [FIBRE] * 20),
    ("fabric", "photoIds", [ID] * 20),
    ("fabric", "colors", ["colorFromALaterApp"]),
    ("fabric", "widthCm", 111.76),
    ("fabric", "widthCm", 1000),
    ("fabric", "weightGsm", 5000),
    ("fabric", "stretchPercent", 0),
    ("fabric", "purchasedM", "1000000"),
    ("fabric", "purchasedM", "1.371600"),
    ("fabric", "pricePerM", "13.1233595801"),
    ("fabric", "pricePerM", "1000000000"),
    ("fabric", "purchaseDate", "2024-02-29"),
    ("fabric", "fieldFromALaterApp", {"values": [1, 0.1, 1e300, None, True]}),
    ("stockAdjustment", "quantity", "0"),
    ("stockAdjustment", "quantity", "-1000000"),
    ("stockAdjustment", "reason", "reasonFromALaterApp"),
    ("project", "queuedAt", TIMESTAMP),
    ("projectQueue", "projectIds", [ID] * 750),
    ("pattern", "sizes", ["10"] * 100),
    ("pattern", "source", "Magazine"),
    ("setting", "key", "keyFromALaterApp"),
]

INVALID_FIELDS = [
    ("fabric", "name", "x" * 81),
    ("fabric", "name", None),
    ("fabric", "articleNo", 2041),
    ("fabric", "articleNo", "x" * 201),
    ("fabric", "notes", "x" * 5001),
    ("fabric", "composition", [FIBRE] * 21),
    ("fabric", "composition", [{**FIBRE, "percent": "5"}]),
    ("fabric", "composition", [{**FIBRE, "percent": 101}]),
    ("fabric", "composition", [None]),
    ("fabric", "photoIds", [ID] * 21),
    ("fabric", "photoIds", ID),
    ("fabric", "photoIds", {}),
    ("fabric", "photoIds", [ID.replace("-", "")]),
    ("fabric", "shopId", 12),
    ("fabric", "shopId", ""),
    ("fabric", "colors", [1]),
    ("fabric", "prewashed", "true"),
    ("fabric", "prewashed", 1),
    ("fabric", "prewashed", ""),
    ("fabric", "widthCm", "140"),
    ("fabric", "widthCm", True),
    ("fabric", "widthCm", 1000.01),
    ("fabric", "weightGsm", 0),
    ("fabric", "weightGsm", 180.5),
    ("fabric", "weightGsm", True),
    ("fabric", "stretchPercent", 501),
    ("fabric", "purchasedM", 3),
    ("fabric", "purchasedM", "1e3"),
    ("fabric", "purchasedM", "NaN"),
    ("fabric", "purchasedM", "-1"),
    ("fabric", "purchasedM", "1,5"),
    ("fabric", "purchasedM", "3\n"),
    ("fabric", "purchasedM", "٣"),
    ("fabric", "purchasedM", "0.0000001"),
    ("fabric", "purchasedM", "1000000.000001"),
    ("fabric", "pricePerM", "0.00000000001"),
    ("fabric", "pricePerM", "1000000000.0000000001"),
    ("fabric", "purchaseDate", "20260304"),
    ("fabric", "purchaseDate", "2026-3-4"),
    ("fabric", "purchaseDate", "2026-W10-3"),
    ("fabric", "purchaseDate", "2026-02-29"),
    ("fabric", "purchaseDate", TIMESTAMP),
    ("notion", "unit", "yards"),
    ("restock", "itemKind", "pattern"),
    ("stockAdjustment", "quantity", "-1000001"),
    ("materialUse", "quantity", "-1"),
    ("project", "status", "paused"),
    ("project", "salePrice", ""),
    ("projectQueue", "projectIds", [ID] * 751),
    ("pattern", "sizes", ["10"] * 101),
    ("pattern", "sizes", [10]),
    ("pattern", "source", 12),
    ("shoppingItem", "boughtAt", "2026-03-04"),
    ("directoryEntry", "type", "fabric"),
    ("setting", "value", 12),
]


def format_test_id(value):
    return ascii(value)[:24]


@pytest.mark.parametrize("record_type", DATA_SERIALIZER_CLASSES)
def test_record_with_only_required_fields_is_accepted(api_client, record_type):
    assert push_records(api_client, [build_record(record_type)]) == []


@pytest.mark.parametrize("record_type", DATA_SERIALIZER_CLASSES)
def test_every_optional_field_accepts_null(api_client, record_type):
    record = build_record(record_type)
    record["data"] = dict.fromkeys(DATA_SERIALIZER_CLASSES[record_type]().fields) | record["data"]

    assert push_records(api_client, [record]) == []


@pytest.mark.parametrize("record_type", DATA_SERIALIZER_CLASSES)
def test_every_absent_required_field_is_named_in_the_errors(api_client, record_type):
    expected_names = {"createdAt", *REQUIRED_DATA_BY_TYPE[record_type]}

    [rejected_record] = push_records(api_client, [{**build_record(record_type), "data": {}}])

    assert set(rejected_record["errors"]["data"]) == expected_names


@pytest.mark.parametrize(("record_type", "name", "value"), VALID_FIELDS, ids=format_test_id)
def test_valid_value_is_returned_as_sent(api_client, record_type, name, value):
    record = build_record(record_type, **{name: value})

    push_records(api_client, [record])

    assert pull_records(api_client) == [record]


@pytest.mark.parametrize(("record_type", "name", "value"), INVALID_FIELDS, ids=format_test_id)
def test_invalid_value_is_named_in_the_errors(api_client, record_type, name, value):
    [rejected_record] = push_records(api_client, [build_record(record_type, **{name: value})])

    assert list(rejected_record["errors"]["data"]) == [name]


def test_field_limits_equal_those_of_the_app(settings):
    source = (settings.BASE_DIR.parent / "src/domain/limits.js").read_text()
    app_limits = {name: int(value) for name, value in re.findall(r"(MAX_\w+) = ([\d_]+);", source)}

    assert app_limits
    assert {name: getattr(limits, name, None) for name in app_limits} == app_limits
