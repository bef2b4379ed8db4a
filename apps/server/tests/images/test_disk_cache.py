import asyncio
import os

from lobbylark.images.disk_cache import DiskCache
from lobbylark.roblox.http import Download

IMAGE = Download(content=b"\n" * 100, media_type="image/png")


def test_reads_what_was_written(tmp_path):
    cache = DiskCache(tmp_path)

    asyncio.run(cache.write_image("url", IMAGE))

    assert asyncio.run(cache.read_image("url")) == IMAGE


def test_evicts_the_oldest_file_beyond_the_size_limit(tmp_path):
    cache = DiskCache(tmp_path, max_bytes=250)
    asyncio.run(cache.write_image("oldest", IMAGE))
    os.utime(next(tmp_path.iterdir()), (0, 0))

    asyncio.run(cache.write_image("newer", IMAGE))
    asyncio.run(cache.write_image("newest", IMAGE))

    images = [asyncio.run(cache.read_image(url)) for url in ("oldest", "newer", "newest")]
    assert images == [None, IMAGE, IMAGE]


def test_small_writes_do_not_each_trigger_an_eviction(tmp_path):
    cache = DiskCache(tmp_path, max_bytes=100_000)
    asyncio.run(cache.write_image("first", IMAGE))
    (tmp_path / "oversized.image").write_bytes(bytes(100_001))

    asyncio.run(cache.write_image("second", IMAGE))

    assert (tmp_path / "oversized.image").exists()
