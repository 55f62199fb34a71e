from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from photos.tasks import process_photo
from testing.records import generate_id


@pytest.fixture
def photo_id():
    return generate_id()


@pytest.fixture
def broker_outage():
    """Makes queueing a task fail until the test ends or calls `stop`."""
    patcher = patch.object(process_photo, "delay", side_effect=OperationalError)
    patcher.start()
    yield patcher
    patcher.stop()
