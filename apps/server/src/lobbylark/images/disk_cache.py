"""Downloaded images on disk, keyed by URL. Server processes can share the directory."""

import asyncio
import hashlib
import uuid
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

import aiofiles
import aiofiles.os

from lobbylark.roblox.http import Download

MAX_CACHE_BYTES = 256 * 1024 * 1024


@dataclass(frozen=True)
class DiskCache:
    """A file holds the media type, a newline and the image. The oldest files are evicted first."""

    directory: Path
    max_bytes: int = MAX_CACHE_BYTES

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
            if total_bytes > self.max_bytes:
                path.unlink(missing_ok=True)
