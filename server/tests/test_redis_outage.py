import pytest

from testing.endpoints import get_photo, pull_records, push_records, put_photo
from testing.images import build_jpeg
from testing.processes import build_production_environment, start_server
from testing.records import build_records, generate_id


@pytest.fixture(scope="module")
def server_without_redis(database_url, closed_port, tmp_path_factory):
    environment = build_production_environment(database_url, f"redis://127.0.0.1:{closed_port}")
    environment["MEDIA_ROOT"] = str(tmp_path_factory.mktemp("media"))
    with start_server(environment) as server:
        yield server


def test_records_sync_during_a_redis_outage(server_without_redis, owner_key):
    client = server_without_redis.create_client(owner_key)
    records = build_records(2)

    push_records(client, records)

    assert pull_records(client) == records


def test_photos_sync_during_a_redis_outage(server_without_redis, owner_key):
    client = server_without_redis.create_client(owner_key)
    photo_id = generate_id()

    response = put_photo(client, photo_id, build_jpeg())

    assert response.status_code == 204
    assert get_photo(client, photo_id).content == build_jpeg()
