import shutil

import pytest

from photos.models import Photo
from photos.selectors import read_photo_content
from photos.services import process_upload
from testing.endpoints import get_photo, put_photo
from testing.images import build_jpeg, decode_image

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize(
    ("query", "expected_size"), [({}, (800, 600)), ({"size": "thumbnail"}, (400, 300))]
)
def test_photo_is_served_in_the_requested_size(api_client, photo_id, query, expected_size):
    put_photo(api_client, photo_id, build_jpeg((800, 600)))

    response = get_photo(api_client, photo_id, **query)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert decode_image(response.content).size == expected_size


def test_client_may_accept_only_jpeg(api_client, photo_id):
    put_photo(api_client, photo_id, build_jpeg())

    response = api_client.get(f"/media/{photo_id}", headers={"Accept": "image/jpeg"})

    assert response.status_code == 200


def test_unknown_size_gets_400(api_client, photo_id):
    assert get_photo(api_client, photo_id, size="upload").status_code == 400


def test_absent_photo_gets_404(api_client, photo_id):
    assert get_photo(api_client, photo_id).status_code == 404


def test_photo_with_missing_files_gets_404(api_client, photo_id, media_root):
    put_photo(api_client, photo_id, build_jpeg())
    shutil.rmtree(media_root)

    assert get_photo(api_client, photo_id).status_code == 404


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_another_owners_photo_gets_404(api_client, other_owner_client, photo_id, size):
    put_photo(api_client, photo_id, build_jpeg())

    assert get_photo(other_owner_client, photo_id, size=size).status_code == 404


@pytest.mark.usefixtures("broker_outage")
def test_unprocessed_photo_is_served_as_uploaded(api_client, photo_id):
    content = build_jpeg()
    put_photo(api_client, photo_id, content)

    assert get_photo(api_client, photo_id, size="thumbnail").content == content


def test_download_of_an_unprocessed_photo_queues_it_again(api_client, photo_id, broker_outage):
    put_photo(api_client, photo_id, build_jpeg())
    broker_outage.stop()

    get_photo(api_client, photo_id)

    assert Photo.objects.get().status == "processed"


@pytest.mark.usefixtures("broker_outage")
def test_photo_that_is_processed_during_a_download_is_served(api_client, photo_id):
    put_photo(api_client, photo_id, build_jpeg((800, 600)))
    stale_photo = Photo.objects.get()

    process_upload(stale_photo.pk)

    assert decode_image(read_photo_content(stale_photo, "thumbnail")).size == (400, 300)


def test_photo_whose_row_was_restored_as_unprocessed_is_served(api_client, photo_id):
    put_photo(api_client, photo_id, build_jpeg((800, 600)))
    Photo.objects.update(status="uploaded")

    response = get_photo(api_client, photo_id, size="thumbnail")

    assert decode_image(response.content).size == (400, 300)
    assert Photo.objects.get().status == "processed"
