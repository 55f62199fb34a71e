import json
from typing import Any

from rest_framework.exceptions import ValidationError

from sync.limits import MAX_RECORD_BYTES, MAX_RECORD_DEPTH

ENCODER = json.JSONEncoder(ensure_ascii=False, allow_nan=False, separators=(",", ":"))


def encode_document(record: dict[str, Any]) -> str:
    """Returns `record` as compact JSON. Raises `ValidationError` if it cannot be stored."""
    _validate_depth(record, depth=1)
    try:
        document = ENCODER.encode(record)
        byte_count = len(document.encode())
    except UnicodeEncodeError as error:
        raise ValidationError("Record contains a lone surrogate.") from error
    except ValueError as error:
        raise ValidationError("Record contains a number that is not finite.") from error
    if byte_count > MAX_RECORD_BYTES:
        raise ValidationError(f"Record of {byte_count} bytes exceeds {MAX_RECORD_BYTES} bytes.")
    # Once escaped backslashes are removed, every remaining backslash starts an escape sequence.
    if r"\u0000" in document.replace(r"\\", ""):
        raise ValidationError("Record contains a NUL character.")
    return document


def _validate_depth(container: dict[str, Any] | list[Any], depth: int) -> None:
    if depth > MAX_RECORD_DEPTH:
        raise ValidationError(f"Record nesting exceeds {MAX_RECORD_DEPTH} levels.")
    for value in container.values() if isinstance(container, dict) else container:
        if isinstance(value, (dict, list)):
            _validate_depth(value, depth + 1)
