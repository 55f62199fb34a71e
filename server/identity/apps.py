from django.apps import AppConfig


class IdentityConfig(AppConfig):
    name = "identity"

    def ready(self) -> None:
        # drf-spectacular registers an extension when its class is defined.
        import identity.schema  # noqa: F401
