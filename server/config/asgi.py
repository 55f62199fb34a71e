import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# The app registry must be loaded before the project's modules are imported.
django_application = get_asgi_application()

from api.body_limit import limit_body_stream  # noqa: E402
from sync.consumers import EventsConsumer  # noqa: E402

# django-stubs types `path` for HTTP views only.
websocket_urlpatterns: list[Any] = [
    path("sync/events", EventsConsumer.as_asgi()),  # type: ignore[arg-type]
    # URLRouter raises for an unmatched path, which the client would receive as a 500.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

application = ProtocolTypeRouter(
    {"http": limit_body_stream(django_application), "websocket": URLRouter(websocket_urlpatterns)}
)
