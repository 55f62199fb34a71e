import environ
import pytest
from django.core.files.storage import default_storage
from moto.server import ThreadedMotoServer

from config.settings.storage import build_storage_settings
from testing.endpoints import get_photo, put_photo
from testing.images import build_jpeg, decode_image
from testing.records import generate_id

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture(autouse=True)
def bucket(s3_endpoint_url, settings, monkeypatch):
    monkeypatch.setenv("S3_BUCKET", generate_id())
    monkeypatch.setenv("S3_ENDPOINT_URL", s3_endpoint_url)
    monkeypatch.setenv("S3_REGION", "us-east-1")
    # With explicit credentials, boto3 reads neither a profile nor instance metadata.
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    settings.STORAGES = {"default": build_storage_settings(environ.Env())}
    default_storage.bucket.create()
    return default_storage.bucket


def test_processed_files_are_stored_in_the_bucket(api_client, owner_key, photo_id, bucket):
    put_photo(api_client, photo_id, build_jpeg())

    assert [item.key for item in bucket.objects.all()] == [
        f"{owner_key.owner_id}/{photo_id}-full.jpg",
        f"{owner_key.owner_id}/{photo_id}-thumbnail.jpg",
    ]


def test_thumbnail_is_served_from_the_bucket(api_client, photo_id):
    put_photo(api_client, photo_id, build_jpeg((800, 600)))

    response = get_photo(api_client, photo_id, size="thumbnail")

    assert decode_image(response.content).size == (400, 300)


def test_missing_object_gets_404(api_client, photo_id, bucket):
    put_photo(api_client, photo_id, build_jpeg())
    bucket.objects.delete()

    assert get_photo(api_client, photo_id).status_code == 404
