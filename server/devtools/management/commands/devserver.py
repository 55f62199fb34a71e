import signal
from typing import Any

import psycopg
import uvicorn
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection

from devtools.database import create_database_if_absent


class Command(BaseCommand):
    help = "Creates the database of DATABASE_URL if absent, migrates it and serves on API_PORT."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_absent()
        except psycopg.Error as error:
            reason = str(error).partition("\n")[0]
            raise CommandError(
                f"Cannot use the database of DATABASE_URL. Start PostgreSQL, or set DATABASE_URL "
                f"to postgres://USER:PASSWORD@HOST:PORT/NAME ({reason})"
            ) from error
        call_command("migrate", verbosity=0)
        connection.close()
        self.stdout.write(f"Starting the API on http://localhost:{settings.API_PORT}")
        self.stdout.flush()

        # uvicorn raises the signal again after its shutdown, and exits with 0 only for SIGINT.
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        uvicorn.run(
            "config.asgi:application",
            host="127.0.0.1",
            port=settings.API_PORT,
            lifespan="off",
            log_level="warning",
            timeout_graceful_shutdown=3,
        )
