import gzip
import json

from testing.endpoints import get_page, get_photo, push_records, put_photo
from testing.images import build_jpeg
from testing.records import build_records, generate_id

ACCEPT_GZIP = {"Accept-Encoding": "gzip"}
PREVIEW_ORIGIN = "http://localhost:8081"


def test_json_is_compressed_for_a_client_that_accepts_gzip(api_client):
    records = build_records(5)
    push_records(api_client, records)

    response = api_client.get("/sync/pull", headers=ACCEPT_GZIP)

    assert response.headers["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content))["records"] == records


def test_photo_is_not_compressed(api_client):
    photo_id = generate_id()
    put_photo(api_client, photo_id, build_jpeg())

    response = api_client.get(f"/media/{photo_id}", headers=ACCEPT_GZIP)

    assert (response.status_code, response.get("Content-Encoding")) == (200, None)


def test_owner_data_is_not_cacheable(api_client):
    photo_id = generate_id()
    put_photo(api_client, photo_id, build_jpeg())

    assert get_page(api_client).headers["Cache-Control"] == "no-store"
    assert get_photo(api_client, photo_id).headers["Cache-Control"] == "no-store"


def test_allowed_origin_can_read_date_and_retry_after_of_a_401(client):
    response = client.get("/sync/pull", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "Date, Retry-After"


def test_preflight_allows_an_authorized_put(client):
    headers = {"Origin": PREVIEW_ORIGIN, "Access-Control-Request-Method": "PUT"}

    response = client.options(f"/media/{generate_id()}", headers=headers)

    assert "PUT" in response.headers["Access-Control-Allow-Methods"]
    assert "authorization" in response.headers["Access-Control-Allow-Headers"]


def test_other_origin_is_not_allowed(client):
    response = client.get("/sync/pull", headers={"Origin": "http://localhost.invalid"})

    assert "Access-Control-Allow-Origin" not in response.headers
