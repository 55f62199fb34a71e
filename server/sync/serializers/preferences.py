from rest_framework import serializers

from sync.limits import MAX_NAME_LENGTH
from sync.serializers.json_fields import TextField
from sync.serializers.record_data import RecordDataSerializer


class DirectoryEntryDataSerializer(RecordDataSerializer):
    type = serializers.ChoiceField(["materialType", "notionCategory", "shop"])
    name = TextField(MAX_NAME_LENGTH)


class SettingDataSerializer(RecordDataSerializer):
    key = TextField()
    value = TextField()
