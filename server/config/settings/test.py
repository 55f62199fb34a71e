from config.settings.development import *
from config.settings.in_memory import *
from config.settings.storage import FILE_SYSTEM_STORAGE

# Tests never write to a bucket that the environment names.
STORAGES = {"default": FILE_SYSTEM_STORAGE}
