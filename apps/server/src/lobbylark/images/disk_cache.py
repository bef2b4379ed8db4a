"""Downloaded images on disk, keyed by URL. Server processes can share the directory."""

import asyncio
import hashlib
import uuid
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from lobbylark.roblox.http import Download

MAX_CACHE_BYTES = 256 * 1024 * 1024
# Eviction lists every file, so it runs only after this share of the limit has been written.
EVICTION_INTERVAL_SHARE = 0.02


class DiskCache:
    """A file holds the media type, a newline and the image. The oldest files are evicted first."""

    def __init__(self, directory: Path, *, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self.directory = directory
        self._max_bytes = max_bytes
        self._bytes_until_eviction = 0

    async def read_image(self, url: str) -> Download | None:
        try:
            async with aiofiles.open(self._get_path(url), "rb") as file:
                media_type, _, content = (await file.read()).partition(b"\n")
        except FileNotFoundError:
            return None
        return Download(content=content, media_type=media_type.decode())

    async def write_image(self, url: str, image: Download) -> None:
        await aiofiles.os.makedirs(self.directory, exist_ok=True)
        # The rename is atomic, so a reader never sees a partial file.
        temporary_path = self.directory / f"{uuid.uuid4().hex}.partial-image"
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(image.media_type.encode() + b"\n" + image.content)
        await aiofiles.os.replace(temporary_path, self._get_path(url))
        self._bytes_until_eviction -= len(image.content)
        if self._bytes_until_eviction <= 0:
            self._bytes_until_eviction = int(self._max_bytes * EVICTION_INTERVAL_SHARE)
            await asyncio.to_thread(self._evict_oldest_files)

    def _get_path(self, url: str) -> Path:
        return self.directory / f"{hashlib.sha256(url.encode()).hexdigest()}.image"

    def _evict_oldest_files(self) -> None:
        files = []
        # The pattern includes the partial files of a process that was killed.
        for path in self.directory.glob("*.*image"):
            # A concurrent request can rename or evict a listed file.
            with suppress(FileNotFoundError):
                status = path.stat()
                files.append((status.st_mtime_ns, status.st_size, path))
        total_bytes = 0
        for _, size_bytes, path in sorted(files, reverse=True):
            total_bytes += size_bytes
            if total_bytes > self._max_bytes:
                path.unlink(missing_ok=True)
