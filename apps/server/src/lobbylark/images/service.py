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

logger = logging.getLogger(__name__)


class ImageNotFoundError(NotFoundError):
    code = "image_not_found"

    def __init__(self, *, kind: ThumbnailKind, target_id: int) -> None:
        super().__init__(f"kind={kind} target_id={target_id} has no thumbnail")


class ImageUnavailableError(ServiceUnavailableError):
    code = "image_unavailable"


async def load_thumbnail(
    *, context: Context, kind: ThumbnailKind, target_id: int, limiter: anyio.CapacityLimiter
) -> Download:
    url = await anyio.to_thread.run_sync(
        lambda: find_thumbnail_url(context=context, kind=kind, target_id=target_id)
    )
    if url is None:
        raise ImageNotFoundError(kind=kind, target_id=target_id)
    cache = DiskCache(context.settings.image_cache_directory)
    if cached_image := await cache.read_image(url):
        return cached_image
    image = await download_image(context=context, url=url, limiter=limiter)
    try:
        await cache.write_image(url, image)
    except OSError:
        logger.exception("Failed to write to image_cache_directory=%s", cache.directory)
    return image


async def download_image(*, context: Context, url: str, limiter: anyio.CapacityLimiter) -> Download:
    roblox = context.roblox.for_request_handler()
    try:
        return await anyio.to_thread.run_sync(roblox.download_image, url, limiter=limiter)
    except RobloxError as error:
        raise ImageUnavailableError(str(error)) from error
