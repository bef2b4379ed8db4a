"""Refuses an oversized request body while it streams.

FastAPI's `max_body_size` is not used because it answers in plain text, not `{code, message}`.
"""

from collections.abc import Mapping

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lobbylark.errors import PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, *, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = self._max_bytes_by_path.get(scope.get("path", ""), DEFAULT_MAX_BODY_BYTES)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise PayloadTooLargeError(f"The request body exceeds max_bytes={max_bytes}")
            return message

        await self._app(scope, receive_within_limit, send)
