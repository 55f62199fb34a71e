import socket

import pytest
from django.core.cache import cache
from django.test import Client

from testing.identities import OwnerKey


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def _clear_rate_limits():
    cache.clear()


@pytest.fixture
def owner_key():
    return OwnerKey()


@pytest.fixture
def api_client(db, owner_key):
    return Client(headers=owner_key.build_headers())


@pytest.fixture
def other_owner_client(db):
    return Client(headers=OwnerKey().build_headers())


@pytest.fixture(scope="session")
def closed_port():
    """A loopback port that refuses connections: it is bound, but not listening."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
