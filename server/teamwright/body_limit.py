from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from teamwright.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
DEFAULT_LIMIT_MEGABYTES = 1
LIMIT_MEGABYTES_BY_PATH = {"/members/me/avatar": 15}


class BodyLimitMiddleware:
    """Refuses an oversized body. Starlette's own limit answers in plain text, not `ErrorBody`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_megabytes = LIMIT_MEGABYTES_BY_PATH.get(scope["path"], DEFAULT_LIMIT_MEGABYTES)
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if max(declared_size, received_size) > max_megabytes * MEGABYTE:
                raise PayloadTooLargeError(max_megabytes)
            return message

        await self.app(scope, receive_within_limit, send)
