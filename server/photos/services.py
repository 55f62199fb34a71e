from functools import partial
from uuid import UUID

from django.conf import settings
from django.db import transaction

from identity.services import lock_owner
from photos.exceptions import PhotoQuotaError
from photos.files import delete_file, has_complete_files, read_file, write_file
from photos.images import process_jpeg
from photos.models import Photo, PhotoStatus
from photos.selectors import find_photo, sum_photo_bytes
from sync.events import send_changed_event


def store_upload(owner_id: str, photo_id: UUID, content: bytes) -> Photo:
    """Stores `content` unless the photo's files exist: the image of an id is immutable."""
    # Two transactions, so that the owner's pushes do not wait for the file storage.
    reserved_photo = _reserve_photo(owner_id, photo_id, len(content))
    with transaction.atomic():
        photo = Photo.objects.select_for_update().get(pk=reserved_photo.pk)
        if not has_complete_files(photo):
            write_file(photo, "upload", content)
            photo.status = PhotoStatus.UPLOADED
            photo.save(update_fields=["status"])
    return photo


@transaction.atomic
def process_upload(photo_pk: int) -> None:
    """Replaces an upload with its processed image and thumbnail. Does nothing a second time."""
    photos = Photo.objects.select_for_update().filter(pk=photo_pk, status=PhotoStatus.UPLOADED)
    photo = photos.first()
    if photo is None:
        return
    upload = read_file(photo, "upload")
    # A row from a database backup can predate the run that replaced its upload.
    if upload is not None:
        image = process_jpeg(upload)
        write_file(photo, "full", image.full)
        write_file(photo, "thumbnail", image.thumbnail)
        photo.byte_count = len(image.full) + len(image.thumbnail)
    photo.status = PhotoStatus.PROCESSED
    photo.save(update_fields=["status", "byte_count"])
    transaction.on_commit(partial(send_changed_event, photo.owner_id))
    transaction.on_commit(partial(delete_file, photo, "upload"))


@transaction.atomic
def _reserve_photo(owner_id: str, photo_id: UUID, byte_count: int) -> Photo:
    owner = lock_owner(owner_id)
    photo = find_photo(owner_id, photo_id)
    if photo is not None:
        return photo
    quota_bytes = settings.OWNER_PHOTO_QUOTA_BYTES
    if sum_photo_bytes(owner_id) + byte_count > quota_bytes:
        raise PhotoQuotaError(f"Photo quota of {quota_bytes} bytes per owner is exceeded.")
    return Photo.objects.create(owner=owner, photo_id=photo_id, byte_count=byte_count)
