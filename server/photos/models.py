from django.db import models

from identity.models import Owner


class PhotoStatus(models.TextChoices):
    # Counted against the quota, but its upload is not completely written.
    RESERVED = "reserved"
    UPLOADED = "uploaded"
    PROCESSED = "processed"


class Photo(models.Model):
    owner = models.ForeignKey(Owner, on_delete=models.CASCADE, db_index=False)
    photo_id = models.UUIDField()
    status = models.CharField(max_length=16, choices=PhotoStatus, default=PhotoStatus.RESERVED)
    # The size of the upload, then that of the processed image and its thumbnail together.
    byte_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["owner", "photo_id"], name="photo_id_unique")
        ]

    def __str__(self) -> str:
        return str(self.photo_id)
