from datetime import datetime
from functools import partial
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from identity.services import lock_owner
from sync.cursors import convert_to_microseconds
from sync.events import send_changed_event
from sync.models import Push, Record
from sync.records import RejectedRecord, ValidRecord
from sync.selectors import get_last_changed_at, get_updated_at_by_id


@transaction.atomic
def push_records(owner_id: str, records: list[ValidRecord]) -> list[RejectedRecord]:
    """Stores each record that is newer than its stored version, and returns those over quota.

    The lock on the owner makes `changed_at` order equal commit order, so a pull skips no record.
    """
    owner = lock_owner(owner_id)
    stored_updated_at_by_id = get_updated_at_by_id(owner_id, [record.id for record in records])

    accepted_records = []
    rejected_records = []
    for record in _select_newer_records(records, stored_updated_at_by_id):
        if record.id in stored_updated_at_by_id:
            accepted_records.append(record)
        elif owner.record_count < settings.OWNER_RECORD_QUOTA:
            accepted_records.append(record)
            owner.record_count += 1
        else:
            message = f"Record quota of {settings.OWNER_RECORD_QUOTA} per owner is exceeded."
            rejected_records.append(RejectedRecord(str(record.id), {"quota": [message]}))

    if accepted_records:
        _write_records(owner_id, accepted_records)
        owner.save(update_fields=["record_count"])
        transaction.on_commit(partial(send_changed_event, owner_id))
    return rejected_records


def _select_newer_records(
    records: list[ValidRecord], stored_updated_at_by_id: dict[UUID, datetime]
) -> list[ValidRecord]:
    """Returns at most one record per id. A tie keeps the stored version, or the earlier one."""
    latest_updated_at_by_id = dict(stored_updated_at_by_id)
    newer_records_by_id = {}
    for record in records:
        latest_updated_at = latest_updated_at_by_id.get(record.id)
        if latest_updated_at is None or record.updated_at > latest_updated_at:
            latest_updated_at_by_id[record.id] = record.updated_at
            newer_records_by_id[record.id] = record
    return list(newer_records_by_id.values())


def _write_records(owner_id: str, records: list[ValidRecord]) -> None:
    # This process's clock can be behind the one that served the previous push.
    first_changed_at = max(
        convert_to_microseconds(timezone.now()), get_last_changed_at(owner_id) + 1
    )
    rows = [
        Record(
            owner_id=owner_id,
            record_id=record.id,
            updated_at=record.updated_at,
            changed_at=changed_at,
            document=record.document,
        )
        for changed_at, record in enumerate(records, start=first_changed_at)
    ]
    Record.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["owner", "record_id"],
        update_fields=["updated_at", "changed_at", "document"],
    )
    Push.objects.create(
        owner_id=owner_id, first_changed_at=first_changed_at, last_changed_at=rows[-1].changed_at
    )
