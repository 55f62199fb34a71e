from unittest.mock import DEFAULT, patch

import pytest

from photos.files import write_file
from photos.services import store_upload
from photos.tasks import process_photo
from testing.endpoints import get_photo, put_photo
from testing.images import build_camera_jpeg, build_jpeg, decode_image

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def uploaded_photo(owner_key, photo_id):
    return store_upload(owner_key.owner_id, photo_id, build_jpeg())


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (600, 800)), ("thumbnail", (300, 400))]
)
def test_photo_with_orientation_6_is_served_upright(api_client, photo_id, size, expected_size):
    put_photo(api_client, photo_id, build_camera_jpeg())

    image = decode_image(get_photo(api_client, photo_id, size=size).content)

    assert image.size == expected_size
    assert image.getpixel((image.width - 1, 0)) == 255
    assert image.getpixel((0, image.height - 1)) == 0


def test_no_stored_file_keeps_the_gps_tag(api_client, photo_id, media_root):
    put_photo(api_client, photo_id, build_camera_jpeg())

    stored_images = [decode_image(path.read_bytes()) for path in media_root.rglob("*.jpg")]

    assert [dict(image.getexif()) for image in stored_images] == [{}, {}]


def test_task_retries_after_a_storage_error(uploaded_photo):
    side_effects = [OSError, DEFAULT, DEFAULT]

    with patch("photos.services.write_file", wraps=write_file, side_effect=side_effects):
        process_photo.delay(uploaded_photo.pk)

    uploaded_photo.refresh_from_db()
    assert uploaded_photo.status == "processed"


def test_task_fails_after_five_retries(uploaded_photo):
    with patch("photos.services.write_file", side_effect=OSError) as write_file_mock:
        result = process_photo.delay(uploaded_photo.pk)

    assert result.failed()
    assert write_file_mock.call_count == 6


def test_redelivered_task_writes_nothing(uploaded_photo):
    process_photo.delay(uploaded_photo.pk)

    with patch("photos.services.write_file") as write_file_mock:
        result = process_photo.delay(uploaded_photo.pk)

    assert result.successful()
    write_file_mock.assert_not_called()
