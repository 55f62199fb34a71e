from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidImageError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST


class PhotoQuotaError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
