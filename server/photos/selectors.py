from uuid import UUID

from django.db.models import Sum

from photos.files import PhotoSize, read_file
from photos.models import Photo, PhotoStatus


def find_photo(owner_id: str, photo_id: UUID) -> Photo | None:
    return Photo.objects.filter(owner_id=owner_id, photo_id=photo_id).first()


def read_photo_content(photo: Photo, size: PhotoSize) -> bytes | None:
    """Returns the image in `size`, the upload until it is processed, or None without a file."""
    if photo.status == PhotoStatus.UPLOADED:
        upload = read_file(photo, "upload")
        if upload is not None:
            return upload
    # Whatever the status, a worker may have replaced the upload since `photo` was loaded.
    return read_file(photo, size)


def sum_photo_bytes(owner_id: str) -> int:
    photos = Photo.objects.filter(owner_id=owner_id)
    return int(photos.aggregate(total=Sum("byte_count", default=0))["total"])
