"""Converts every failure to an `ErrorResponse`."""

import logging
from http import HTTPStatus

import redis
import sqlalchemy.exc
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roomwright.errors import STATUS_BY_CODE, ApiError, ErrorCode
from roomwright.media.storage import MediaStorageError

MAX_REPORTED_FIELD_COUNT = 20
CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> Response:
    return Response(
        error.create_body().model_dump_json(exclude_unset=True),
        status_code=STATUS_BY_CODE[error.code],
        headers=error.headers,
        media_type="application/json",
    )


class BodyTooLargeMiddleware:
    """Replaces the plain-text response of Starlette's body limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        exceeded_limit: int | None = None

        async def send_unless_too_large(message: Message) -> None:
            nonlocal exceeded_limit
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                exceeded_limit = scope.get(MAX_BODY_SIZE_SCOPE_KEY)
            if exceeded_limit is None:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if exceeded_limit is not None:
            error = ApiError(ErrorCode.BODY_TOO_LARGE, f"The body exceeds {exceeded_limit} bytes.")
            await create_error_response(error)(scope, receive, send)


def add_error_handlers(app: FastAPI) -> None:
    app.add_middleware(BodyTooLargeMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        # The input is never echoed: it can hold a password, NaN or a lone surrogate.
        fields = {
            ".".join(map(str, item["loc"][1:] or item["loc"])): (
                item["msg"].encode(errors="replace").decode()
            )
            for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        return create_error_response(
            ApiError(ErrorCode.VALIDATION_FAILED, "The request is invalid.", fields=fields)
        )

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return create_error_response(ApiError(code, error.detail, headers=error.headers))

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    @app.exception_handler(redis.RedisError)
    @app.exception_handler(MediaStorageError)
    async def handle_unavailable_dependency(_: Request, error: Exception) -> Response:
        # Every request fails alike during an outage, and a traceback costs more than the request.
        logger.error("PostgreSQL, Redis or media storage failed: %r", error)
        return create_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "A dependency of the server is unavailable.")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> Response:
        return create_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "The server failed."))
