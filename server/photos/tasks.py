from celery import shared_task
from django.db import transaction

from photos.models import Photo, PhotoStatus
from photos.services import process_upload


# The database, the file system and S3 have no common class for transient errors.
@shared_task(autoretry_for=(Exception,), max_retries=5, retry_backoff=True, acks_late=True)
def process_photo(photo_pk: int) -> None:
    process_upload(photo_pk)


def queue_photo_if_unprocessed(photo: Photo) -> None:
    """Logs a broker error instead of raising it: the next request for `photo` queues it again."""
    if photo.status == PhotoStatus.UPLOADED:
        transaction.on_commit(lambda: process_photo.delay(photo.pk), robust=True)
