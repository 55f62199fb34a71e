"""Fixtures for the tests that run the server as separate processes, on the test database."""

import pytest
from django.db import connection

from testing.processes import build_database_url, start_server


@pytest.fixture(autouse=True)
def _flush_database_after_test(transactional_db):
    """The processes commit their writes, so a rollback would not remove them."""


@pytest.fixture(scope="package")
def database_url(django_db_setup):
    return build_database_url(connection.settings_dict["NAME"])


@pytest.fixture(scope="package")
def server_environment(database_url, tmp_path_factory):
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings.test",
        "DATABASE_URL": database_url,
        "MEDIA_ROOT": str(tmp_path_factory.mktemp("media")),
        "OWNER_REQUEST_RATE": "",
    }


@pytest.fixture(scope="package")
def server(server_environment):
    with start_server(server_environment) as running_server:
        yield running_server
