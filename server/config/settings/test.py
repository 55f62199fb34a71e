from config.settings.development import *
from config.settings.in_memory import *
