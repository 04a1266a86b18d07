import logging
import re
from http import HTTPStatus
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("komshu.requests")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9._-]{1,64}")


class RequestLoggingMiddleware:
    """Adds a request id to the response and to every line logged meanwhile, and logs one line per request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = choose_request_id(Headers(scope=scope))
        # Never unbound: each request has its own task, and uvicorn logs a failure after this call returns.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            elif message["type"] == "websocket.accept":
                status = HTTPStatus.SWITCHING_PROTOCOLS
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            # The query string is left out, since it can hold a location or search words.
            fields = {
                "method": scope.get("method", "GET"),
                "path": scope["path"],
                "status": status,
                "duration_ms": round((perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request finished", extra=fields)


def choose_request_id(headers: Headers) -> str:
    """Keep a proxy's id, so that its log and ours can be joined."""
    request_id = headers.get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex
