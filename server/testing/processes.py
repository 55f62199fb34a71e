import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

import requests
from django.conf import settings

from testing.http_client import HttpClient
from testing.polling import wait_until

INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "USER", "LANG", "TMPDIR", "LD_", "PG")


def build_database_url(database_name):
    """Returns DATABASE_URL with its database replaced by `database_name`."""
    url = urlsplit(os.environ.get("DATABASE_URL", ""))
    return f"postgres://{url.netloc}/{database_name}?{url.query}"


def build_production_environment(database_url, redis_url):
    """Sets no DJANGO_SETTINGS_MODULE, because production is the entry points' default."""
    return {
        "SECRET_KEY": os.urandom(32).hex(),
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
    }


def run_python(arguments, environment):
    options = _build_process_options(arguments, environment)
    return subprocess.run(**options, capture_output=True, text=True, timeout=60, check=False)


@contextmanager
def start_python(arguments, environment):
    with subprocess.Popen(**_build_process_options(arguments, environment)) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(timeout=30)
            finally:
                process.kill()


@dataclass(frozen=True)
class Server:
    process: subprocess.Popen
    port: int

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def create_client(self, owner_key):
        return HttpClient(self.url, owner_key.build_headers())

    def is_responding(self):
        assert self.process.poll() is None, f"Server exited with {self.process.returncode}."
        try:
            HttpClient(self.url).get("/health")
        except requests.ConnectionError:
            return False
        return True


@contextmanager
def start_server(environment, arguments=("-m", "uvicorn", "config.asgi:application")):
    port = _find_free_port()
    port_variables = {"UVICORN_PORT": str(port), "API_PORT": str(port)}
    with start_python(arguments, {**environment, **port_variables}) as process:
        server = Server(process, port)
        wait_until(server.is_responding)
        yield server


def _find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def _build_process_options(arguments, environment):
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.startswith(INHERITED_VARIABLE_PREFIXES)
    }
    return {
        "args": [sys.executable, *arguments],
        "cwd": settings.BASE_DIR,
        "env": {**inherited, **environment},
    }
