from django.db import models


class DocumentField(models.TextField):  # type: ignore[type-arg]
    """JSON text that `bulk_create` sends as rows of values.

    For a field without `get_placeholder`, Django sends each column as an array, and psycopg then
    escapes every quote of the JSON in Python, which takes a third of a push.
    """

    def get_placeholder(self, value: object, compiler: object, connection: object) -> str:
        return "%s"
