"""Follows the data versions in one server process."""

import asyncio
import logging
from collections.abc import AsyncIterator

from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session

from lobbylark.refresh.list_cache import ListCache
from lobbylark.refresh.versions import DataTopic, DataVersions, get_data_versions

POLL_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class VersionWatcher:
    def __init__(self, *, engine: Engine, list_cache: ListCache) -> None:
        self._engine = engine
        self._list_cache = list_cache
        self._versions: DataVersions = dict.fromkeys(DataTopic, 0)
        self._changed = asyncio.Event()

    async def poll_versions(self) -> None:
        """Rebuild the lists before waking subscribers, so that a refetch gets the new data."""
        try:
            stored_versions = await asyncio.to_thread(self._read_versions)
        except SQLAlchemyError as error:
            logger.warning("Failed to read the data versions: %s", type(error).__name__)
            return
        failed_topics = await self._list_cache.rebuild_outdated_lists(stored_versions)
        # A topic whose rebuild failed is retried, and announced, by a later poll.
        versions = {**stored_versions, **{topic: self._versions[topic] for topic in failed_topics}}
        if versions != self._versions:
            self._versions = versions
            self._changed.set()
            self._changed = asyncio.Event()

    async def poll_forever(self) -> None:
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            await self.poll_versions()

    def subscribe_to_changes(self) -> AsyncIterator[list[DataTopic]]:
        """Iterate over the topics that change after this call.

        Nothing is queued: a slow subscriber gets the changes that it missed as one item.
        """
        return self._iterate_changes(self._versions)

    async def _iterate_changes(self, seen_versions: DataVersions) -> AsyncIterator[list[DataTopic]]:
        while True:
            while seen_versions == self._versions:
                await self._changed.wait()
            previous_versions, seen_versions = seen_versions, self._versions
            yield [topic for topic in DataTopic if seen_versions[topic] != previous_versions[topic]]

    def _read_versions(self) -> DataVersions:
        with Session(self._engine) as session:
            return get_data_versions(session=session)
