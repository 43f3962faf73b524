import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vertecor.errors import ApiError, ErrorCode
from vertecor.logs import log_exception, logger
from vertecor.web.error_handlers import create_error_response


class AccessLogMiddleware:
    """Logs each request by its route template, since a path can contain an invite code."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope.get("method"),
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000),
                )
            await send(message)

        await self._app(scope, receive, send_and_log)


class NoStoreMiddleware:
    """Keeps tokens, results and images out of HTTP caches, the phone's included."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["Cache-Control"] = "no-store"
                headers["X-Content-Type-Options"] = "nosniff"
            await send(message)

        await self._app(scope, receive, send_with_headers)


class JsonErrorMiddleware:
    """Gives the JSON error format to unhandled exceptions and to Starlette's plain-text 413."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        replacement_code: ErrorCode | None = None
        has_started = False

        async def send_unless_replaced(message: Message) -> None:
            nonlocal replacement_code, has_started
            if message["type"] == "http.response.start" and _is_plain_text_413(message):
                replacement_code = ErrorCode.REQUEST_TOO_LARGE
            if replacement_code is None:
                has_started = True
                await send(message)

        try:
            await self._app(scope, receive, send_unless_replaced)
        except Exception as error:
            log_exception("request_failed", error)
            replacement_code = ErrorCode.SERVER_ERROR
        if replacement_code is not None and not has_started:
            await create_error_response(ApiError(replacement_code))(scope, receive, send)


def _is_plain_text_413(message: Message) -> bool:
    content_type = MutableHeaders(scope=message).get("content-type", "")
    return message["status"] == 413 and content_type.startswith("text/plain")
