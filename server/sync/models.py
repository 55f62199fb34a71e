from django.db import models

from identity.models import Owner
from sync.fields import DocumentField


class Record(models.Model):
    """The last-written version of one record, of any type."""

    pk = models.CompositePrimaryKey("owner_id", "record_id")
    owner = models.ForeignKey(Owner, on_delete=models.CASCADE, db_index=False)
    record_id = models.UUIDField()
    # The device's clock, which decides conflicts.
    updated_at = models.DateTimeField()
    # The pull cursor: the server's clock in Unix microseconds, strictly increasing per owner.
    changed_at = models.BigIntegerField()
    # The JSON text that a pull returns. No query reads inside it, and jsonb would reorder keys,
    # expand exponents and cost a conversion in each direction.
    document = DocumentField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["owner", "changed_at"], name="record_cursor_unique")
        ]

    def __str__(self) -> str:
        return str(self.record_id)


class Push(models.Model):
    """The range of `changed_at` values that one push assigned.

    A cursor outside every range was issued before the database was restored from a backup.
    """

    pk = models.CompositePrimaryKey("owner_id", "last_changed_at")
    owner = models.ForeignKey(Owner, on_delete=models.CASCADE, db_index=False)
    first_changed_at = models.BigIntegerField()
    last_changed_at = models.BigIntegerField()

    def __str__(self) -> str:
        return f"{self.first_changed_at}..{self.last_changed_at}"
