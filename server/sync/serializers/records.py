from typing import Any

from rest_framework import serializers

from sync.serializers import planning, preferences, stock
from sync.serializers.json_fields import ObjectField, StrictBooleanField
from sync.serializers.record_data import RecordDataSerializer
from sync.serializers.string_fields import IdField, TimestampField

DATA_SERIALIZER_CLASSES: dict[str, type[RecordDataSerializer]] = {
    "fabric": stock.FabricDataSerializer,
    "notion": stock.NotionDataSerializer,
    "restock": stock.RestockDataSerializer,
    "stockAdjustment": stock.StockAdjustmentDataSerializer,
    "materialUse": stock.MaterialUseDataSerializer,
    "project": planning.ProjectDataSerializer,
    "projectQueue": planning.ProjectQueueDataSerializer,
    "pattern": planning.PatternDataSerializer,
    "shoppingItem": planning.ShoppingItemDataSerializer,
    "directoryEntry": preferences.DirectoryEntryDataSerializer,
    "setting": preferences.SettingDataSerializer,
}


class RecordSerializer(serializers.Serializer[Any]):
    """The members of every record. `DATA_SERIALIZER_CLASSES` validate the contents of `data`."""

    id = IdField()
    type = serializers.ChoiceField(list(DATA_SERIALIZER_CLASSES))
    updatedAt = TimestampField()
    deleted = StrictBooleanField()
    data = ObjectField()  # type: ignore[assignment]
