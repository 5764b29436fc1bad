"""Gives every failure the shape of `ErrorSchema`."""

import logging
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from topsheet.errors import ApiError, ErrorCode
from topsheet.schemas.error import ErrorSchema

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(UnprocessableEntity, render_validation_error)
    app.register_error_handler(RequestEntityTooLarge, render_size_error)
    app.register_error_handler(OperationalError, render_database_outage)
    app.register_error_handler(PoolTimeoutError, render_database_outage)


def render_error(error: ApiError) -> Response:
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = error.status
    return response


def render_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    response = render_error(ApiError(status, code, error.description or error.name))
    # Keeps headers such as Allow.
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def render_validation_error(error: UnprocessableEntity) -> Response:
    # webargs attaches the messages, keyed by request location.
    messages_by_location = error.data["messages"]  # type: ignore[attr-defined]
    field_errors = {
        path: message
        for messages in messages_by_location.values()
        for path, message in _flatten_messages(messages)
    }
    first_path, first_message = next(iter(field_errors.items()))
    message = f"{first_path}: {first_message}"
    return render_error(
        ApiError(422, ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)
    )


def render_size_error(_: RequestEntityTooLarge) -> Response:
    maximum = request.max_content_length
    message = f"The body exceeds {maximum} bytes."
    return render_error(ApiError(413, ErrorCode.BODY_TOO_LARGE, message, maximum=maximum))


def render_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", error)
    return render_error(
        ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    )


def _flatten_messages(
    messages: dict[object, Any] | list[str], path: tuple[object, ...] = ()
) -> Iterator[tuple[str, str]]:
    """Yield the dotted path and the first message of each invalid field."""
    if isinstance(messages, list):
        yield ".".join(map(str, path)), messages[0]
        return
    for key, nested_messages in messages.items():
        yield from _flatten_messages(nested_messages, (*path, key))
