"""Converts between `changed_at` and the API's cursor, with no floating-point rounding."""

from datetime import UTC, datetime, timedelta

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


def convert_to_microseconds(timestamp: datetime) -> int:
    return (timestamp - EPOCH) // MICROSECOND


def format_cursor(changed_at: int) -> str:
    return (EPOCH + changed_at * MICROSECOND).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
