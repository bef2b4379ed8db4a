"""Compresses responses, except those of the routes that hold their body already compressed."""

from collections.abc import Set

from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

GZIP_LEVEL = 5


class CompressionMiddleware:
    """`GZipMiddleware` passes a compressed body on, but slows a list route by a fifth to do so."""

    def __init__(self, app: ASGIApp, *, precompressed_paths: Set[str]) -> None:
        self._app = app
        self._compressing_app = GZipMiddleware(app, compresslevel=GZIP_LEVEL)
        self._precompressed_paths = precompressed_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_precompressed = scope.get("path") in self._precompressed_paths
        await (self._app if is_precompressed else self._compressing_app)(scope, receive, send)
