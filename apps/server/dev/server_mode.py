"""Makes every production route slow or failing on request."""

import asyncio
from contextlib import suppress
from enum import StrEnum, auto

from starlette.types import ASGIApp, Receive, Scope, Send

from lobbylark.errors import ServiceUnavailableError, create_error_response

# Longer than the app's 10-second timeout.
SLOW_DELAY_SECONDS = 12


class ServerMode(StrEnum):
    NORMAL = auto()
    SLOW = auto()
    FAILING = auto()


class ServerModeSwitch:
    def __init__(self) -> None:
        self.mode = ServerMode.NORMAL
        self._changed = asyncio.Event()

    def set_mode(self, mode: ServerMode) -> None:
        self.mode = mode
        self._changed.set()
        self._changed = asyncio.Event()

    async def delay_request(self) -> None:
        """Wait for `SLOW_DELAY_SECONDS`, or until the mode is set again."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._changed.wait(), SLOW_DELAY_SECONDS)


class ServerModeMiddleware:
    def __init__(self, app: ASGIApp, *, switch: ServerModeSwitch) -> None:
        self._app = app
        self._switch = switch

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_affected = scope["type"] == "http" and not scope["path"].startswith("/dev/")
        if is_affected and self._switch.mode is ServerMode.SLOW:
            await self._switch.delay_request()
        if is_affected and self._switch.mode is ServerMode.FAILING:
            error = ServiceUnavailableError("The dev server is in mode=failing")
            await create_error_response(error)(scope, receive, send)
        else:
            await self._app(scope, receive, send)
