import logging
import traceback
from types import TracebackType

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Formats an exception chain as frames and class names only.

    An exception message can quote a request, as PostgreSQL's "Failing row contains" does.
    """

    def formatException(self, exc_info: ExceptionInfo) -> str:  # noqa: N802
        errors: list[BaseException] = []
        error = exc_info[1]
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "\n\n".join(_format_traceback(error) for error in reversed(errors))


def _format_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    class_name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"Traceback (most recent call last):\n{frames}{class_name}"
