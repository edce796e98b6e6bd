"""Turns every failure into the API's one error shape."""

import logging
from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tamiu.core.errors import (
    ApiError,
    BodyTooLargeError,
    InvalidFieldsError,
    MalformedRequestError,
    NotFoundError,
    UnavailableError,
)
from tamiu.core.i18n import LocalizedText, parse_accept_language
from tamiu.core.schemas import InvalidValueError

logger = logging.getLogger(__name__)

DEADLOCK_SQLSTATE = "40P01"

# By pydantic error type. The placeholders are keys of the error's context.
VALIDATION_TEMPLATES = {
    "missing": ("This is required.", "Wajib diisi."),
    "string_too_short": ("Use at least {min_length} characters.", "Minimal {min_length} karakter."),
    "string_too_long": ("Use at most {max_length} characters.", "Maksimal {max_length} karakter."),
    "too_short": ("Add at least {min_length}.", "Tambahkan minimal {min_length}."),
    "too_long": ("Add at most {max_length}.", "Tambahkan maksimal {max_length}."),
    "greater_than_equal": ("The minimum is {ge}.", "Minimal {ge}."),
    "less_than_equal": ("The maximum is {le}.", "Maksimal {le}."),
    "int_type": ("Enter a whole number.", "Masukkan bilangan bulat."),
}
DEFAULT_TEMPLATE = ("This value is not valid.", "Nilai ini tidak valid.")


def describe_validation_error(error: Mapping[str, Any]) -> LocalizedText:
    details = error.get("ctx", {})
    if isinstance(cause := details.get("error"), InvalidValueError):
        return cause.message
    is_blank = error["type"] == "string_too_short" and details["min_length"] == 1
    english, indonesian = VALIDATION_TEMPLATES.get(
        "missing" if is_blank else error["type"], DEFAULT_TEMPLATE
    )
    return LocalizedText(en=english.format(**details), id=indonesian.format(**details))


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidFieldsError:
    return InvalidFieldsError(
        {".".join(map(str, error["loc"])): describe_validation_error(error) for error in errors}
    )


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            # The first element of `loc` is "body", "query" or "path".
            errors = [{**error, "loc": error["loc"][1:]} for error in exception.errors()]
            return convert_validation_errors(errors)
        case HTTPException(status_code=404 | 405):
            return NotFoundError()
        case HTTPException(status_code=413):
            return BodyTooLargeError()
        case HTTPException():
            return MalformedRequestError()
        case DBAPIError(connection_invalidated=True) | PoolTimeoutError() | ConnectionError():
            logger.warning("A dependency is unavailable: %s", type(exception).__name__)
            return UnavailableError()
        case DBAPIError() if getattr(exception.orig, "sqlstate", None) == DEADLOCK_SQLSTATE:
            logger.warning("The transaction lost a deadlock", exc_info=exception)
            return UnavailableError()
        case _:
            logger.error("Unhandled exception", exc_info=exception)
            return ApiError()


async def respond_with_error(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    locale = parse_accept_language(request.headers.get("accept-language"))
    return JSONResponse(error.build_reply(locale).model_dump(mode="json"), error.status)


class BodyTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                response = await respond_with_error(Request(scope), BodyTooLargeError())
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        DBAPIError,
        PoolTimeoutError,
        ConnectionError,
        Exception,
    ):
        app.add_exception_handler(exception_type, respond_with_error)
