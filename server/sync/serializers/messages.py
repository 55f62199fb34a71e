"""The requests and responses of push and pull."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sync.limits import MAX_PUSH_RECORD_COUNT
from sync.serializers.record_schema import RECORD_SCHEMA


@extend_schema_field(RECORD_SCHEMA)
class UnvalidatedRecordField(serializers.Field[Any, Any, Any, Any]):
    """Accepts any value, because `validate_records` rejects an invalid record alone."""

    def run_validation(self, data: Any = None) -> Any:
        return data


class PushRequestSerializer(serializers.Serializer[Any]):
    records = serializers.ListField(
        child=UnvalidatedRecordField(), max_length=MAX_PUSH_RECORD_COUNT
    )


class RejectedRecordSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(allow_null=True, help_text="Null if the record had no usable id.")
    errors = serializers.DictField(  # type: ignore[assignment]
        help_text=(
            "Lists of messages, nested as the record is. The keys `non_field_errors` and `quota` "
            "concern the whole record."
        )
    )


class PushResponseSerializer(serializers.Serializer[Any]):
    rejectedRecords = RejectedRecordSerializer(many=True)


class PullQuerySerializer(serializers.Serializer[Any]):
    since = serializers.DateTimeField(
        required=False, help_text="The `cursor` of the previous page. Omit it for the first."
    )


class PullResponseSerializer(serializers.Serializer[Any]):
    records = serializers.ListField(child=UnvalidatedRecordField())
    cursor = serializers.DateTimeField(
        allow_null=True, help_text="Has microseconds, so keep it as an opaque string."
    )
    hasMore = serializers.BooleanField()
