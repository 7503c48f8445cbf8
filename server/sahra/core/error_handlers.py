"""The one mapping from exceptions to refusals."""

import json
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from sahra.core.database import is_transient_database_error
from sahra.core.errors import DomainError, InternalError, NotFoundError, ServiceUnavailableError
from sahra.core.validation import build_invalid_input_error

logger = structlog.get_logger()


def convert_http_exception(exception: HTTPException) -> DomainError:
    """Convert what the framework raises: an unknown path or method, or an unreadable body."""
    if isinstance(exception.__cause__, DomainError):
        # FastAPI wraps any exception raised while it reads the body.
        return exception.__cause__
    if exception.status_code == HTTPStatus.NOT_FOUND:
        return NotFoundError("no route matches the path")
    error = DomainError(f"framework refused with status_code={exception.status_code}")
    error.status_code = exception.status_code
    error.code = HTTPStatus(exception.status_code).name.lower()
    return error


def convert_exception(exception: Exception) -> DomainError:
    """Log `exception` and return the refusal that the client receives for it."""
    if isinstance(exception, DomainError):
        error = exception
    elif isinstance(exception, RequestValidationError):
        error = build_invalid_input_error(exception.errors())
    elif isinstance(exception, HTTPException):
        error = convert_http_exception(exception)
    elif is_transient_database_error(exception):
        error = ServiceUnavailableError(str(getattr(exception, "orig", exception)))
    else:
        logger.error("unhandled_exception", exc_info=exception)
        return InternalError()
    log = logger.warning if error.status_code >= 500 else logger.info
    log("refused", code=error.code, reason=str(error))
    return error


def build_refusal_response(error: DomainError) -> Response:
    headers = {}
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    # json.dumps escapes non-ASCII characters, so a lone surrogate cannot fail the encoding.
    body = json.dumps(jsonable_encoder(error.build_body()))
    return Response(body, error.status_code, headers, media_type="application/json")


async def handle_exception(_request: Request, exception: Exception) -> Response:
    return build_refusal_response(convert_exception(exception))


def add_error_handlers(app: FastAPI) -> None:
    # Starlette re-raises after the handler of Exception, which closes the connection;
    # listing the expected classes as well keeps it open for them.
    for exception_class in (
        DomainError,
        RequestValidationError,
        HTTPException,
        SQLAlchemyError,
        TimeoutError,
        ConnectionError,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)
