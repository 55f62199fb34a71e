from typing import Literal

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from photos.models import Photo, PhotoStatus

PhotoSize = Literal["full", "thumbnail"]
Variant = Literal["upload", PhotoSize]


def write_file(photo: Photo, variant: Variant, content: bytes) -> None:
    default_storage.save(_get_file_name(photo, variant), ContentFile(content))


def read_file(photo: Photo, variant: Variant) -> bytes | None:
    """Returns None if the file does not exist."""
    try:
        with default_storage.open(_get_file_name(photo, variant)) as file:
            return bytes(file.read())
    except FileNotFoundError:
        return None


def delete_file(photo: Photo, variant: Variant) -> None:
    default_storage.delete(_get_file_name(photo, variant))


def has_complete_files(photo: Photo) -> bool:
    """False after an interrupted upload, or a restore of older files than the database."""
    if photo.status == PhotoStatus.PROCESSED:
        return _has_file(photo, "full") and _has_file(photo, "thumbnail")
    return photo.status == PhotoStatus.UPLOADED and _has_file(photo, "upload")


def _has_file(photo: Photo, variant: Variant) -> bool:
    return default_storage.exists(_get_file_name(photo, variant))


def _get_file_name(photo: Photo, variant: Variant) -> str:
    return f"{photo.owner_id}/{photo.photo_id}-{variant}.jpg"
