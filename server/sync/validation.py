from typing import Any

from rest_framework.exceptions import ValidationError
from rest_framework.serializers import as_serializer_error

from sync.documents import encode_document
from sync.limits import MAX_TEXT_LENGTH
from sync.records import RejectedRecord, ValidRecord
from sync.serializers.records import DATA_SERIALIZER_CLASSES, RecordSerializer

# Building a serializer's fields costs more than validating a record, and `run_validation` keeps
# no state, so every record is validated by the same instances.
RECORD_SERIALIZER = RecordSerializer()
DATA_SERIALIZERS = {
    record_type: serializer_class()
    for record_type, serializer_class in DATA_SERIALIZER_CLASSES.items()
}


def validate_records(records: list[Any]) -> tuple[list[ValidRecord], list[RejectedRecord]]:
    """Validates each of `records` alone, so that an invalid one blocks no other."""
    valid_records = []
    rejected_records = []
    for record in records:
        try:
            valid_records.append(_validate_record(record))
        except ValidationError as error:
            rejected_records.append(RejectedRecord(_get_id(record), as_serializer_error(error)))
    return valid_records, rejected_records


def _validate_record(record: object) -> ValidRecord:
    if not isinstance(record, dict):
        raise ValidationError("Record must be an object.")
    # Encoding comes first: it bounds the work of the serializers, whose errors can quote a value.
    document = encode_document(record)
    fields = RECORD_SERIALIZER.run_validation(record)
    if not fields["deleted"]:
        try:
            DATA_SERIALIZERS[fields["type"]].run_validation(fields["data"])
        except ValidationError as error:
            raise ValidationError({"data": error.detail}) from error
    return ValidRecord(id=fields["id"], updated_at=fields["updatedAt"], document=document)


def _get_id(record: object) -> str | None:
    """Returns the id of an invalid record, or None if it has none that a response can quote."""
    match record:
        case {"id": str(record_id)} if record_id.isascii() and len(record_id) <= MAX_TEXT_LENGTH:
            return record_id
    return None
