import shutil
from unittest.mock import patch

import pytest
from PIL import Image

from testing.endpoints import get_photo, put_photo
from testing.images import build_jpeg, build_jpeg_with_declared_size, decode_image, encode_image
from testing.records import generate_id

pytestmark = pytest.mark.django_db(transaction=True)

UNDECODABLE_BODIES = {
    "empty": b"",
    "text": b"not an image",
    "PNG": encode_image(Image.new("RGB", (8, 8)), "PNG"),
    "truncated header": build_jpeg()[:100],
    "truncated data": build_jpeg()[:-1000],
}


def download_size(client, photo_id):
    return decode_image(get_photo(client, photo_id).content).size


def test_upload_is_stored_under_the_owners_prefix(api_client, owner_key, photo_id, media_root):
    response = put_photo(api_client, photo_id, build_jpeg())

    assert response.status_code == 204
    assert {path.name for path in (media_root / owner_key.owner_id).iterdir()} == {
        f"{photo_id}-full.jpg",
        f"{photo_id}-thumbnail.jpg",
    }


def test_second_upload_to_an_id_changes_nothing(api_client, photo_id):
    put_photo(api_client, photo_id, build_jpeg((80, 60)))

    response = put_photo(api_client, photo_id, build_jpeg((10, 10)))

    assert response.status_code == 204
    assert download_size(api_client, photo_id) == (80, 60)


def test_second_upload_replaces_missing_files(api_client, photo_id, media_root):
    put_photo(api_client, photo_id, build_jpeg((80, 60)))
    shutil.rmtree(media_root)

    put_photo(api_client, photo_id, build_jpeg((80, 60)))

    assert download_size(api_client, photo_id) == (80, 60)


def test_upload_can_be_retried_after_a_storage_error(api_client, photo_id):
    api_client.raise_request_exception = False
    with patch("photos.services.write_file", side_effect=OSError):
        failed_response = put_photo(api_client, photo_id, build_jpeg((80, 60)))

    put_photo(api_client, photo_id, build_jpeg((80, 60)))

    assert failed_response.status_code == 500
    assert download_size(api_client, photo_id) == (80, 60)


def test_same_id_names_a_separate_photo_for_each_owner(api_client, other_owner_client, photo_id):
    put_photo(api_client, photo_id, build_jpeg((80, 60)))

    put_photo(other_owner_client, photo_id, build_jpeg((10, 10)))

    assert download_size(api_client, photo_id) == (80, 60)
    assert download_size(other_owner_client, photo_id) == (10, 10)


@pytest.mark.parametrize("case_name", UNDECODABLE_BODIES)
def test_undecodable_body_gets_400(api_client, photo_id, media_root, case_name):
    response = put_photo(api_client, photo_id, UNDECODABLE_BODIES[case_name])

    assert response.status_code == 400
    assert response.json() == {"detail": "Request body is not a decodable JPEG."}
    assert not media_root.exists()


@pytest.mark.parametrize("size", [(10_000, 5_001), (65_000, 65_000)])
def test_image_over_50_megapixels_gets_400(api_client, photo_id, size):
    response = put_photo(api_client, photo_id, build_jpeg_with_declared_size(*size))

    assert response.status_code == 400
    assert response.json() == {"detail": "Image exceeds 50000000 pixels."}


def test_image_at_the_pixel_limit_is_accepted(api_client, photo_id, settings):
    settings.MAX_IMAGE_PIXELS = 80 * 60

    assert put_photo(api_client, photo_id, build_jpeg((80, 60))).status_code == 204


def test_image_with_too_many_scans_gets_400(api_client, photo_id):
    content = build_jpeg(progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]

    response = put_photo(api_client, photo_id, content[:-2] + last_scan * 100 + content[-2:])

    assert response.status_code == 400
    assert response.json() == {"detail": "Image exceeds 100 JPEG scans."}


def test_upload_over_the_quota_gets_403(api_client, photo_id, settings):
    content = build_jpeg()
    settings.OWNER_PHOTO_QUOTA_BYTES = len(content)
    put_photo(api_client, generate_id(), content)

    response = put_photo(api_client, photo_id, content)

    assert response.status_code == 403
    assert f"quota of {len(content)} bytes" in response.json()["detail"]


def test_repeated_upload_succeeds_at_the_quota(api_client, photo_id, settings):
    put_photo(api_client, photo_id, build_jpeg())
    settings.OWNER_PHOTO_QUOTA_BYTES = 1

    assert put_photo(api_client, photo_id, build_jpeg()).status_code == 204


def test_each_owner_has_a_separate_quota(api_client, other_owner_client, settings):
    settings.OWNER_PHOTO_QUOTA_BYTES = len(build_jpeg())
    put_photo(api_client, generate_id(), build_jpeg())

    assert put_photo(other_owner_client, generate_id(), build_jpeg()).status_code == 204
