from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

# A parsed value takes up to 200 bytes, so a 16 MiB body of tiny values would take over 400 MB.
# A full push of typical records has about 20,000 delimiters.
MAX_DELIMITER_COUNT = 500_000


class BoundedJSONParser(JSONParser):
    """Answers 400 for JSON that would exhaust the memory or the call stack."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read()
        if body.count(b",") + body.count(b"[") + body.count(b"{") > MAX_DELIMITER_COUNT:
            raise ParseError(f"JSON body exceeds {MAX_DELIMITER_COUNT} commas and open brackets.")
        try:
            # Without `parser_context` the encoding is UTF-8, which the count above assumes.
            return super().parse(BytesIO(body), media_type)
        except RecursionError as error:
            raise ParseError("JSON body is nested too deeply to parse.") from error
