from typing import Any

from rest_framework import serializers

from sync import limits
from sync.serializers.json_fields import (
    OPTIONAL,
    StrictBooleanField,
    StrictIntegerField,
    StrictNumberField,
    TextField,
)
from sync.serializers.record_data import ITEM_KINDS, UNITS, PhotoIdsField, RecordDataSerializer
from sync.serializers.string_fields import (
    CalendarDateField,
    IdField,
    PriceField,
    QuantityField,
    SignedQuantityField,
)


class StockItemDataSerializer(RecordDataSerializer):
    name = TextField(limits.MAX_NAME_LENGTH)
    articleNo = TextField(**OPTIONAL)
    # Not an enum, so that a later app can add colors.
    colors = serializers.ListField(child=TextField(), max_length=limits.MAX_COLOR_COUNT, **OPTIONAL)
    shopId = IdField(**OPTIONAL)
    purchaseDate = CalendarDateField()
    excludedFromSpending = StrictBooleanField(**OPTIONAL)
    storagePlace = TextField(**OPTIONAL)
    photoIds = PhotoIdsField()
    receiptPhotoIds = PhotoIdsField()
    notes = TextField(limits.MAX_NOTES_LENGTH, **OPTIONAL)


class CompositionEntrySerializer(serializers.Serializer[Any]):
    fibre = TextField()
    percent = StrictIntegerField(min_value=1, max_value=100)


class FabricDataSerializer(StockItemDataSerializer):
    materialTypeId = IdField(**OPTIONAL)
    composition = serializers.ListField(
        child=CompositionEntrySerializer(), max_length=limits.MAX_FIBRE_COUNT
    )
    widthCm = StrictNumberField(min_value=0, max_value=limits.MAX_WIDTH_CM, **OPTIONAL)
    weightGsm = StrictIntegerField(min_value=1, max_value=limits.MAX_WEIGHT_GSM, **OPTIONAL)
    stretchPercent = StrictIntegerField(
        min_value=0, max_value=limits.MAX_STRETCH_PERCENT, **OPTIONAL
    )
    prewashed = StrictBooleanField(**OPTIONAL)
    purchasedM = QuantityField()
    pricePerM = PriceField()
    lowThresholdM = QuantityField()


class NotionDataSerializer(StockItemDataSerializer):
    categoryId = IdField(**OPTIONAL)
    sizeLabel = TextField(**OPTIONAL)
    unit = serializers.ChoiceField(UNITS)
    purchasedQty = QuantityField()
    unitPrice = PriceField()
    lowThreshold = QuantityField()


class StockMovementDataSerializer(RecordDataSerializer):
    itemKind = serializers.ChoiceField(ITEM_KINDS)
    itemId = IdField(**OPTIONAL)


class RestockDataSerializer(StockMovementDataSerializer):
    quantity = QuantityField()
    unitPrice = PriceField()
    shopId = IdField(**OPTIONAL)
    purchaseDate = CalendarDateField()
    receiptPhotoIds = PhotoIdsField(**OPTIONAL)


class StockAdjustmentDataSerializer(StockMovementDataSerializer):
    quantity = SignedQuantityField()
    # Not an enum, so that a later app can add reasons.
    reason = TextField(**OPTIONAL)
    adjustmentDate = CalendarDateField()
    notes = TextField(limits.MAX_NOTES_LENGTH, **OPTIONAL)


class MaterialUseDataSerializer(StockMovementDataSerializer):
    projectId = IdField(**OPTIONAL)
    quantity = QuantityField()
    unitPriceAtUse = PriceField()
