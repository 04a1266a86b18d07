"""Gives every failure, the framework's included, the body `{code, message}`."""

import logging
from http import HTTPStatus

from asyncpg import (
    InterfaceError,
    OperatorInterventionError,
    PostgresConnectionError,
    TooManyConnectionsError,
)
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from komshu.core.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 10
FRAMEWORK_ERROR_CODES = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}
DATABASE_OUTAGE_ERRORS = (
    ConnectionError,
    InterfaceError,
    # PostgreSQL is shutting down, has crashed or is starting up.
    OperatorInterventionError,
    PostgresConnectionError,
    TooManyConnectionsError,
    sqlalchemy_errors.TimeoutError,
)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    app.exception_handler(sqlalchemy_errors.DBAPIError)(handle_database_error)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_type)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
    app.add_middleware(BodyTooLargeMiddleware)


def render_error(status: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(mode="json", exclude_none=True), status_code=status)


async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    return render_error(error.status, error.build_response())


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    return render_error(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorResponse(code=ErrorCode.VALIDATION_FAILED, message=message)
    )


async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
    code = FRAMEWORK_ERROR_CODES.get(HTTPStatus(error.status_code), ErrorCode.VALIDATION_FAILED)
    response = render_error(error.status_code, ErrorResponse(code=code, message=error.detail))
    response.headers.update(error.headers or {})
    return response


async def handle_database_error(request: Request, error: sqlalchemy_errors.DBAPIError) -> JSONResponse:
    if error.connection_invalidated or isinstance(error, sqlalchemy_errors.OperationalError):
        return await handle_database_outage(request, error)
    raise error


async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", type(error).__name__)
    return render_error(
        HTTPStatus.SERVICE_UNAVAILABLE,
        ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message="The database is unavailable"),
    )


async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    return render_error(
        HTTPStatus.INTERNAL_SERVER_ERROR,
        ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Unexpected server error"),
    )


class BodyTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                error = ErrorResponse(
                    code=ErrorCode.BODY_TOO_LARGE, message="The request body exceeds this route's size limit"
                )
                await render_error(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
