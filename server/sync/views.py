import orjson
from drf_orjson_renderer.renderers import ORJSONRenderer
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.errors import describe_errors
from identity.authentication import get_owner_id
from sync.cursors import convert_to_microseconds, format_cursor
from sync.selectors import get_record_page
from sync.serializers.messages import (
    PullQuerySerializer,
    PullResponseSerializer,
    PushRequestSerializer,
    PushResponseSerializer,
)
from sync.services import push_records
from sync.validation import validate_records


class PushView(APIView):
    @extend_schema(
        operation_id="push_records",
        request=PushRequestSerializer,
        responses={200: PushResponseSerializer, **describe_errors(400, 401, 413, 415, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Stores, in one transaction, each valid record that is newer than the stored version."""
        body = PushRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        valid_records, invalid_records = validate_records(body.validated_data["records"])
        over_quota_records = push_records(get_owner_id(request), valid_records)
        result = {"rejectedRecords": invalid_records + over_quota_records}
        return Response(PushResponseSerializer(result).data)


class PullView(APIView):
    # orjson copies each stored document into the response without parsing it.
    renderer_classes = [ORJSONRenderer]

    @extend_schema(
        operation_id="pull_records",
        parameters=[PullQuerySerializer],
        responses={200: PullResponseSerializer, **describe_errors(400, 401, 409, 429, 503)},
    )
    def get(self, request: Request) -> Response:
        """Returns a page of the records that changed after `since`, in commit order."""
        query = PullQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        since = query.validated_data.get("since")
        page = get_record_page(
            get_owner_id(request), None if since is None else convert_to_microseconds(since)
        )
        return Response(
            {
                "records": [orjson.Fragment(document) for document in page.documents],
                "cursor": None if page.cursor is None else format_cursor(page.cursor),
                "hasMore": page.has_more,
            },
            headers={"Cache-Control": "no-store"},
        )
