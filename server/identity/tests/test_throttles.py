import pytest
from django.test import Client

from testing.endpoints import get_page, post_records, put_photo
from testing.identities import OwnerKey
from testing.images import build_jpeg
from testing.records import generate_id

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _lower_rates(settings):
    settings.OWNER_REQUEST_RATE = "2/minute"
    settings.NEW_OWNER_RATE = "1/hour"


def create_new_owner_client(**environ):
    return Client(headers=OwnerKey().build_headers(), **environ)


def test_request_over_the_owner_rate_gets_429_with_retry_after(api_client):
    responses = [get_page(api_client) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 0 < int(responses[2].headers["Retry-After"]) <= 60


def test_each_owner_has_a_separate_request_rate(api_client, other_owner_client):
    for _ in range(3):
        get_page(api_client)

    assert get_page(other_owner_client).status_code == 200


def test_push_over_the_new_owner_rate_gets_429(api_client):
    post_records(api_client, [])

    assert post_records(create_new_owner_client(), []).status_code == 429


def test_upload_over_the_new_owner_rate_gets_429(api_client):
    post_records(api_client, [])

    assert put_photo(create_new_owner_client(), generate_id(), build_jpeg()).status_code == 429


def test_new_owner_rate_ignores_an_existing_owner(api_client):
    post_records(api_client, [])

    assert post_records(api_client, []).status_code == 200


def test_new_owner_rate_ignores_reads(api_client):
    post_records(api_client, [])

    assert get_page(create_new_owner_client()).status_code == 200


def test_each_address_has_a_separate_new_owner_rate(api_client):
    post_records(api_client, [])

    assert post_records(create_new_owner_client(REMOTE_ADDR="127.0.0.2"), []).status_code == 200


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 200)])
def test_forwarded_address_counts_only_behind_a_proxy(
    api_client, settings, proxy_count, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    post_records(api_client, [])

    response = post_records(create_new_owner_client(HTTP_X_FORWARDED_FOR="127.0.0.2"), [])

    assert response.status_code == expected_status
