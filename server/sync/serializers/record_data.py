from typing import Any

from rest_framework import serializers

from sync.limits import MAX_PHOTO_COUNT
from sync.serializers.string_fields import IdField, TimestampField

ITEM_KINDS = ["fabric", "notion"]
UNITS = ["pieces", "metres"]


class RecordDataSerializer(serializers.Serializer[Any]):
    """Fields that are not listed here are stored and returned unchanged."""

    createdAt = TimestampField()


class PhotoIdsField(serializers.ListField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(child=IdField(), max_length=MAX_PHOTO_COUNT, **kwargs)
