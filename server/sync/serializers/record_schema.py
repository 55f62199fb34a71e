"""Describes a record in OpenAPI as a discriminated union. Nothing here validates."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from rest_framework import serializers

from sync.serializers.records import DATA_SERIALIZER_CLASSES, RecordSerializer


def _describe_record(name: str, **narrowed_fields: Any) -> serializers.Serializer[Any]:
    return inline_serializer(name, {**RecordSerializer().get_fields(), **narrowed_fields})


ACTIVE_RECORD_SCHEMA = PolymorphicProxySerializer(
    component_name="ActiveRecord",
    resource_type_field_name="type",
    serializers={
        record_type: _describe_record(
            serializer_class.__name__.replace("DataSerializer", "Record"),
            type=serializers.ChoiceField([record_type]),
            deleted=serializers.ChoiceField([False]),
            data=serializer_class(),
        )
        for record_type, serializer_class in DATA_SERIALIZER_CLASSES.items()
    },
)

TOMBSTONE_SCHEMA = _describe_record("Tombstone", deleted=serializers.ChoiceField([True]))

RECORD_SCHEMA = PolymorphicProxySerializer(
    component_name="Record",
    resource_type_field_name=None,
    serializers=[ACTIVE_RECORD_SCHEMA, TOMBSTONE_SCHEMA],
)
