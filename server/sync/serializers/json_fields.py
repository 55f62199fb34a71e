"""Fields that accept one JSON type each.

A record is stored as sent, so DRF's coercions (12 to "12", "true" to true) would let a value of
the wrong type through to the owner's other devices.
"""

from typing import Any

from django.core.validators import MaxLengthValidator
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sync.limits import MAX_TEXT_LENGTH

OPTIONAL: dict[str, Any] = {"required": False, "allow_null": True}


@extend_schema_field(OpenApiTypes.STR)
class TextField(serializers.Field[str, Any, str, Any]):
    """A string that may be blank. `max_length` counts code points."""

    default_error_messages = {"invalid": "Must be a string."}

    def __init__(self, max_length: int = MAX_TEXT_LENGTH, **kwargs: Any) -> None:
        super().__init__(validators=[MaxLengthValidator(max_length)], **kwargs)

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return data


class StrictBooleanField(serializers.BooleanField):
    def to_internal_value(self, data: object) -> bool:
        if not isinstance(data, bool):
            self.fail("invalid")
        return data


class StrictIntegerField(serializers.IntegerField):
    def to_internal_value(self, data: object) -> int:
        if isinstance(data, bool) or not isinstance(data, int):
            self.fail("invalid")
        return data


class StrictNumberField(serializers.FloatField):
    def to_internal_value(self, data: object) -> float:
        if isinstance(data, bool) or not isinstance(data, int | float):
            self.fail("invalid")
        return data


@extend_schema_field(OpenApiTypes.OBJECT)
class ObjectField(serializers.Field[dict[str, Any], Any, dict[str, Any], Any]):
    """An object whose members are not validated."""

    default_error_messages = {"invalid": "Must be an object."}

    def to_internal_value(self, data: object) -> dict[str, Any]:
        if not isinstance(data, dict):
            self.fail("invalid")
        return data
