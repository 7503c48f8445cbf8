"""Pure ASGI middleware: request body limits, the default cache policy and the request log."""

import time

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sahra.core.errors import DomainError

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024

logger = structlog.get_logger()


class BodyTooLargeError(DomainError):
    status_code = 413
    code = "body_too_large"
    user_message = "This request is too large. The limit is 64 KB."
    field = "body"


class PhotoTooLargeError(BodyTooLargeError):
    code = "photo_too_large"
    user_message = "This photo is too large. The limit is 15 MB."
    field = "file"


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or else as soon as it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        is_photo = scope["method"] == "POST" and scope["path"].endswith("/photos")
        max_bytes = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES if is_photo else MAX_JSON_BODY_BYTES
        error_class = PhotoTooLargeError if is_photo else BodyTooLargeError
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise error_class(f"content-length={declared_bytes} exceeds {max_bytes}")
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error_class(f"chunked body exceeds {max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit, send)


class NoStoreMiddleware:
    """Keeps responses out of HTTP caches, which outlive a sign-out, unless a route opts in."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_policy(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_policy if scope["type"] == "http" else send)


class RequestLogMiddleware:
    """Logs each request by its route template, since the URL itself can hold a share token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
