"""Fields for values that travel as strings, each in the one format that the app writes."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sync.limits import MAX_PRICE, MAX_PRICE_DECIMALS, MAX_QUANTITY, MAX_QUANTITY_DECIMALS

ID_PATTERN = r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"
DATE_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"
TIMESTAMP_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$"
QUANTITY_PATTERN = rf"^[0-9]+(\.[0-9]{{1,{MAX_QUANTITY_DECIMALS}}})?$"
SIGNED_QUANTITY_PATTERN = rf"^-?[0-9]+(\.[0-9]{{1,{MAX_QUANTITY_DECIMALS}}})?$"
PRICE_PATTERN = rf"^[0-9]+(\.[0-9]{{1,{MAX_PRICE_DECIMALS}}})?$"


class FormattedStringField(serializers.Field[Any, Any, str, Any]):
    """A string that matches `pattern`, and for which `parse_text` raises no ValueError."""

    pattern: re.Pattern[str]

    def parse_text(self, text: str) -> object:
        raise NotImplementedError

    def to_internal_value(self, data: object) -> object:
        if not isinstance(data, str) or not self.pattern.fullmatch(data):
            self.fail("invalid")
        try:
            return self.parse_text(data)
        except ValueError:
            self.fail("invalid")


@extend_schema_field({"type": "string", "format": "uuid"})
class IdField(FormattedStringField):
    pattern = re.compile(ID_PATTERN)
    default_error_messages = {"invalid": "Must be a lowercase, hyphenated UUID."}

    def parse_text(self, text: str) -> UUID:
        return UUID(text)


@extend_schema_field({"type": "string", "format": "date"})
class CalendarDateField(FormattedStringField):
    pattern = re.compile(DATE_PATTERN)
    default_error_messages = {"invalid": "Must be a date in the format YYYY-MM-DD."}

    def parse_text(self, text: str) -> date:
        return date.fromisoformat(text)


@extend_schema_field({"type": "string", "format": "date-time", "pattern": TIMESTAMP_PATTERN})
class TimestampField(FormattedStringField):
    pattern = re.compile(TIMESTAMP_PATTERN)
    default_error_messages = {"invalid": "Must be a time in the format YYYY-MM-DDThh:mm:ss.sssZ."}

    def parse_text(self, text: str) -> datetime:
        return datetime.fromisoformat(text)


class DecimalStringField(FormattedStringField):
    max_magnitude: int
    default_error_messages = {"max_magnitude": "Magnitude must be at most {max_magnitude}."}

    def parse_text(self, text: str) -> Decimal:
        value = Decimal(text)
        if abs(value) > self.max_magnitude:
            self.fail("max_magnitude", max_magnitude=self.max_magnitude)
        return value


@extend_schema_field({"type": "string", "pattern": QUANTITY_PATTERN})
class QuantityField(DecimalStringField):
    pattern = re.compile(QUANTITY_PATTERN)
    max_magnitude = MAX_QUANTITY
    default_error_messages = {
        "invalid": f"Must be an unsigned decimal string of up to {MAX_QUANTITY_DECIMALS} decimals."
    }


@extend_schema_field({"type": "string", "pattern": SIGNED_QUANTITY_PATTERN})
class SignedQuantityField(DecimalStringField):
    pattern = re.compile(SIGNED_QUANTITY_PATTERN)
    max_magnitude = MAX_QUANTITY
    default_error_messages = {
        "invalid": f"Must be a decimal string of up to {MAX_QUANTITY_DECIMALS} decimals."
    }


@extend_schema_field({"type": "string", "pattern": PRICE_PATTERN})
class PriceField(DecimalStringField):
    pattern = re.compile(PRICE_PATTERN)
    max_magnitude = MAX_PRICE
    default_error_messages = {
        "invalid": f"Must be an unsigned decimal string of up to {MAX_PRICE_DECIMALS} decimals."
    }
