from unittest.mock import patch

import pytest
from django.db import OperationalError, connection


@pytest.mark.django_db
def test_health_needs_no_token(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_gets_503_without_the_database(client):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = client.get("/health")

    assert response.status_code == 503
