from rest_framework import status
from rest_framework.exceptions import APIException


class UnknownCursorError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_detail = "Unknown cursor in parameter since. Push every record, then pull without it."
