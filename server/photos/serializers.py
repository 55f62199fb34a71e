from typing import Any

from rest_framework import serializers


class PhotoQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField(
        ["full", "thumbnail"], default="full", help_text="A thumbnail's longer side is 400 px."
    )
