import signal
from uuid import uuid4

import pytest

from devtools.database import MAINTENANCE_DATABASE_NAME, connect_without_pool
from testing.endpoints import pull_records
from testing.processes import build_database_url, run_python, start_server

DEVSERVER_ARGUMENTS = ["manage.py", "devserver"]


@pytest.fixture
def absent_database_url():
    database_name = f"test_pintuck_{uuid4().hex}"
    yield build_database_url(database_name)
    with connect_without_pool(MAINTENANCE_DATABASE_NAME) as connection:
        connection.execute(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)")


def test_devserver_creates_and_migrates_an_absent_database(absent_database_url, owner_key):
    with start_server({"DATABASE_URL": absent_database_url}, DEVSERVER_ARGUMENTS) as server:
        assert pull_records(server.create_client(owner_key)) == []


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_devserver_exits_cleanly_on_a_signal(absent_database_url, capfd, stop_signal):
    with start_server({"DATABASE_URL": absent_database_url}, DEVSERVER_ARGUMENTS) as server:
        server.process.send_signal(stop_signal)

        assert server.process.wait(timeout=30) == 0
        assert "Traceback" not in capfd.readouterr().err


def test_unreachable_database_gives_one_line_without_the_password(closed_port):
    environment = {"DATABASE_URL": f"postgres://user:secret@127.0.0.1:{closed_port}/pintuck"}

    result = run_python(DEVSERVER_ARGUMENTS, environment)

    [line] = (result.stdout + result.stderr).splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
    assert "secret" not in line
