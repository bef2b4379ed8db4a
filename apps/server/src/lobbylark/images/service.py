"""Serves a thumbnail from the disk cache, and downloads it on a miss."""

import logging

import anyio

from lobbylark.context import Context
from lobbylark.errors import NotFoundError, ServiceUnavailableError
from lobbylark.images.disk_cache import DiskCache
from lobbylark.images.models import ThumbnailKind
from lobbylark.images.thumbnails import find_thumbnail_url
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import Download

MAX_CONCURRENT_DOWNLOAD_COUNT = 8
QUEUE_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


class ImageNotFoundError(NotFoundError):
    code = "image_not_found"

    def __init__(self, *, kind: ThumbnailKind, target_id: int) -> None:
        super().__init__(f"kind={kind} target_id={target_id} has no thumbnail")


class ImageUnavailableError(ServiceUnavailableError):
    code = "image_unavailable"


class ThumbnailLoader:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._cache = DiskCache(context.settings.image_cache_directory)
        # Downloads have their own threads, so that a slow CDN cannot stall the other routes.
        self._download_limiter = anyio.CapacityLimiter(MAX_CONCURRENT_DOWNLOAD_COUNT)

    async def load_thumbnail(self, *, kind: ThumbnailKind, target_id: int) -> Download:
        url = await anyio.to_thread.run_sync(
            lambda: find_thumbnail_url(context=self._context, kind=kind, target_id=target_id)
        )
        if url is None:
            raise ImageNotFoundError(kind=kind, target_id=target_id)
        if cached_image := await self._cache.read_image(url):
            return cached_image
        image = await self._download_image(url)
        try:
            await self._cache.write_image(url, image)
        except OSError:
            logger.exception("Failed to write to image_cache_directory=%s", self._cache.directory)
        return image

    async def _download_image(self, url: str) -> Download:
        roblox = self._context.roblox.for_request_handler()
        # This cancels only the wait for a thread. A running download has its own timeout.
        with anyio.move_on_after(QUEUE_TIMEOUT_SECONDS):
            try:
                return await anyio.to_thread.run_sync(
                    roblox.download_image, url, limiter=self._download_limiter
                )
            except RobloxError as error:
                raise ImageUnavailableError(str(error)) from error
        raise ImageUnavailableError(f"No download began in timeout_seconds={QUEUE_TIMEOUT_SECONDS}")
