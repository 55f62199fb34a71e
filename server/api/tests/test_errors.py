from unittest.mock import patch

import pytest
from django.db import OperationalError

from testing.endpoints import get_page, post_json_text


@pytest.mark.parametrize(
    ("body", "expected_detail"),
    [
        pytest.param('{"records": [', "JSON parse error", id="truncated"),
        pytest.param('{"records": [NaN]}', "JSON parse error", id="NaN literal"),
        pytest.param(b'{"records": ["\xff"]}', "JSON parse error", id="invalid UTF-8"),
        pytest.param("1" * 5000, "JSON parse error", id="long integer"),
        pytest.param("[" * 100_000, "nested too deeply", id="deep nesting"),
        pytest.param("[" + "{}," * 250_000 + "{}]", "exceeds 500000", id="too many values"),
    ],
)
def test_unparsable_json_gets_400(api_client, body, expected_detail):
    response = post_json_text(api_client, body)

    assert response.status_code == 400
    assert expected_detail in response.json()["detail"]


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [
        ("GET", "/unknown", 404),
        ("GET", "/sync/pull/", 404),
        ("PUT", "/media/not-a-uuid", 404),
        ("DELETE", "/sync/pull", 405),
        ("POST", "/sync/push", 415),
    ],
)
def test_unsupported_request_gets_a_json_detail(api_client, method, path, expected_status):
    response = api_client.generic(method, path, "text", content_type="text/plain")

    assert response.status_code == expected_status
    assert list(response.json()) == ["detail"]


def test_unknown_host_gets_a_json_400(client):
    response = client.get("/health", headers={"Host": "unknown.invalid"})

    assert (response.status_code, response.json()) == (400, {"detail": "Bad request."})


def test_unhandled_error_gets_a_json_500(api_client):
    api_client.raise_request_exception = False

    with patch("sync.views.get_record_page", side_effect=RuntimeError("private")):
        response = get_page(api_client)

    assert (response.status_code, response.json()) == (500, {"detail": "Internal server error."})


def test_database_outage_gets_503(api_client):
    with patch("sync.views.get_record_page", side_effect=OperationalError):
        response = get_page(api_client)

    assert response.status_code == 503
