from rest_framework import serializers

from sync import limits
from sync.serializers.json_fields import OPTIONAL, StrictBooleanField, TextField
from sync.serializers.record_data import ITEM_KINDS, UNITS, PhotoIdsField, RecordDataSerializer
from sync.serializers.string_fields import (
    CalendarDateField,
    IdField,
    PriceField,
    QuantityField,
    TimestampField,
)


class ProjectDataSerializer(RecordDataSerializer):
    name = TextField(limits.MAX_NAME_LENGTH)
    status = serializers.ChoiceField(["want", "inProgress", "completed"])
    queuedAt = TimestampField(**OPTIONAL)
    patternId = IdField(**OPTIONAL)
    patternText = TextField(**OPTIONAL)
    size = TextField(**OPTIONAL)
    startDate = CalendarDateField(**OPTIONAL)
    finishDate = CalendarDateField(**OPTIONAL)
    salePrice = PriceField(**OPTIONAL)
    sold = StrictBooleanField()
    photoIds = PhotoIdsField()
    notes = TextField(limits.MAX_NOTES_LENGTH, **OPTIONAL)


class ProjectQueueDataSerializer(RecordDataSerializer):
    projectIds = serializers.ListField(
        child=IdField(), max_length=limits.MAX_PLANNED_PROJECT_COUNT, **OPTIONAL
    )


class PatternDataSerializer(RecordDataSerializer):
    name = TextField(limits.MAX_NAME_LENGTH)
    source = TextField(**OPTIONAL)  # type: ignore[assignment]
    sizes = serializers.ListField(child=TextField(), max_length=limits.MAX_SIZE_COUNT)
    photoId = IdField(**OPTIONAL)
    envelopeBackPhotoId = IdField(**OPTIONAL)
    notes = TextField(limits.MAX_NOTES_LENGTH, **OPTIONAL)


class ShoppingItemDataSerializer(RecordDataSerializer):
    name = TextField(limits.MAX_NAME_LENGTH)
    kind = serializers.ChoiceField(ITEM_KINDS)
    amount = QuantityField()
    unit = serializers.ChoiceField(UNITS)
    estUnitPrice = PriceField()
    shopId = IdField(**OPTIONAL)
    projectId = IdField(**OPTIONAL)
    itemId = IdField(**OPTIONAL)
    bought = StrictBooleanField()
    boughtAt = TimestampField(**OPTIONAL)
