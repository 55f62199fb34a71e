import environ
import pytest
from django.core.exceptions import ImproperlyConfigured
from django.db import connection

from config.settings.database import build_database_settings
from config.settings.rates import read_rate
from testing.processes import build_production_environment, run_python


@pytest.mark.parametrize(
    "arguments",
    [["-c", "import config.asgi"], ["-m", "celery", "--app", "config", "report"]],
    ids=["asgi", "celery"],
)
def test_entry_point_fails_without_the_production_variables(arguments):
    result = run_python(arguments, {"SECRET_KEY": ""})

    assert result.returncode != 0
    assert "variables: SECRET_KEY, ALLOWED_HOSTS, DATABASE_URL, REDIS_URL." in result.stderr


def test_production_settings_pass_the_deployment_checks(closed_port):
    environment = build_production_environment(
        f"postgres://127.0.0.1:{closed_port}/pintuck", f"redis://127.0.0.1:{closed_port}"
    )
    options = ["--deploy", "--fail-level=WARNING", "--settings=config.settings.production"]

    result = run_python(["manage.py", "check", *options], environment)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize(
    "database_url",
    ["pintuck", "mysql://localhost/pintuck", "postgres://localhost", "postgres://u:secret/x@h/db"],
)
def test_invalid_database_url_is_refused_without_quoting_it(database_url):
    with pytest.raises(ImproperlyConfigured, match=r"^DATABASE_URL must have the form") as error:
        build_database_settings(database_url, pool_size=1)

    assert "secret" not in str(error.value)


@pytest.mark.parametrize("rate", ["1200", "many/minute", "20/week"])
def test_invalid_rate_is_refused(monkeypatch, rate):
    monkeypatch.setenv("NEW_OWNER_RATE", rate)

    with pytest.raises(ImproperlyConfigured, match=r"^NEW_OWNER_RATE must"):
        read_rate(environ.Env(), "NEW_OWNER_RATE", default="")


@pytest.mark.django_db
def test_connections_are_pooled_and_tuned_for_index_scans():
    with connection.pool.connection() as pooled_connection:
        assert pooled_connection.execute("SHOW random_page_cost").fetchone() == ("1.1",)
