from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.errors import describe_errors
from identity.authentication import get_owner_id
from photos.images import validate_jpeg
from photos.selectors import find_photo, read_photo_content
from photos.serializers import PhotoQuerySerializer
from photos.services import store_upload
from photos.tasks import queue_photo_if_unprocessed

JPEG_MEDIA_TYPE = "image/jpeg"


class PhotoView(APIView):
    @extend_schema(
        operation_id="upload_photo",
        request={JPEG_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={204: None, **describe_errors(400, 401, 403, 404, 413, 429, 503)},
    )
    def put(self, request: Request, photo_id: UUID) -> Response:
        """Stores a JPEG. Another upload to the same id changes nothing."""
        validate_jpeg(request.body)
        photo = store_upload(get_owner_id(request), photo_id, request.body)
        queue_photo_if_unprocessed(photo)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="download_photo",
        parameters=[PhotoQuerySerializer],
        responses={
            (200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY,
            **describe_errors(400, 401, 404, 429, 503),
        },
    )
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        """Returns the processed image or, until there is one, the upload itself."""
        query = PhotoQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        photo = find_photo(get_owner_id(request), photo_id)
        if photo is None:
            raise NotFound
        content = read_photo_content(photo, query.validated_data["size"])
        if content is None:
            raise NotFound
        queue_photo_if_unprocessed(photo)
        return HttpResponse(content, JPEG_MEDIA_TYPE, headers={"Cache-Control": "no-store"})
