from testing.processes import run_python

LOG_CHAINED_ERROR = """
import logging, sys
import uvicorn

uvicorn.Config("config.asgi:application").load()
try:
    raise RuntimeError(sys.argv[1]) from KeyError(sys.argv[1])
except RuntimeError:
    for logger_name in ["django.request", "uvicorn.error", "celery.app.trace"]:
        logging.getLogger(logger_name).exception("Request failed.")
"""


def test_logged_exceptions_have_class_names_but_no_messages():
    environment = {"DJANGO_SETTINGS_MODULE": "config.settings.test"}

    log_text = run_python(["-c", LOG_CHAINED_ERROR, "Sage washed linen"], environment).stderr

    assert log_text.count("builtins.KeyError") == log_text.count("builtins.RuntimeError") == 3
    assert "Sage washed linen" not in log_text
