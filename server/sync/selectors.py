from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sync.exceptions import UnknownCursorError
from sync.limits import PULL_PAGE_SIZE
from sync.models import Push, Record


@dataclass(frozen=True)
class RecordPage:
    documents: list[str]
    cursor: int | None
    has_more: bool


def get_record_page(owner_id: str, since: int | None) -> RecordPage:
    """Returns the first records with `changed_at` greater than `since`, in that order."""
    records = Record.objects.filter(owner_id=owner_id).order_by("changed_at")
    if since is not None:
        if not _is_logged_cursor(owner_id, since):
            raise UnknownCursorError
        records = records.filter(changed_at__gt=since)
    rows = list(records.values_list("changed_at", "document")[: PULL_PAGE_SIZE + 1])
    page_rows = rows[:PULL_PAGE_SIZE]
    return RecordPage(
        documents=[document for _, document in page_rows],
        cursor=page_rows[-1][0] if page_rows else since,
        has_more=len(rows) > PULL_PAGE_SIZE,
    )


def get_updated_at_by_id(owner_id: str, record_ids: list[UUID]) -> dict[UUID, datetime]:
    records = Record.objects.filter(owner_id=owner_id, record_id__in=record_ids)
    return dict(records.values_list("record_id", "updated_at"))


def get_last_changed_at(owner_id: str) -> int:
    """Returns the greatest `changed_at` assigned to the owner's records, or 0."""
    last_push = Push.objects.filter(owner_id=owner_id).order_by("last_changed_at").last()
    return last_push.last_changed_at if last_push else 0


def _is_logged_cursor(owner_id: str, cursor: int) -> bool:
    # Ranges do not overlap, so only the first one that ends at or after `cursor` can contain it.
    pushes = Push.objects.filter(owner_id=owner_id, last_changed_at__gte=cursor)
    push = pushes.order_by("last_changed_at").first()
    return push is not None and push.first_changed_at <= cursor
