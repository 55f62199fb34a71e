from django.core.management import call_command


def test_openapi_file_is_current(settings, tmp_path):
    generated_file = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=generated_file)

    committed_schema = (settings.BASE_DIR / "openapi.yaml").read_text()
    assert committed_schema == generated_file.read_text(), "Run `npm run api:generate`."


def test_migrations_are_current(db, capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
