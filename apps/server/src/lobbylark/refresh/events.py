"""The server-sent event streams of one process."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager

from sse_starlette import ServerSentEvent

from lobbylark.errors import ServiceUnavailableError
from lobbylark.refresh.schemas import RefreshEvent
from lobbylark.refresh.version_watcher import VersionWatcher

MAX_STREAM_COUNT = 2_500
PING_INTERVAL_SECONDS = 25
SEND_TIMEOUT_SECONDS = 10


class TooManyStreamsError(ServiceUnavailableError):
    code = "too_many_streams"


class EventStreams:
    def __init__(self, watcher: VersionWatcher) -> None:
        self._watcher = watcher
        self._stream_count = 0

    @contextmanager
    def open_stream(self) -> Iterator[AsyncIterator[ServerSentEvent]]:
        """Count a stream against `MAX_STREAM_COUNT` until the block ends."""
        if self._stream_count >= MAX_STREAM_COUNT:
            raise TooManyStreamsError(f"This process has max_stream_count={MAX_STREAM_COUNT} open")
        self._stream_count += 1
        try:
            yield self._generate_events()
        finally:
            self._stream_count -= 1

    async def _generate_events(self) -> AsyncIterator[ServerSentEvent]:
        changes = self._watcher.subscribe_to_changes()
        yield ServerSentEvent("{}", event="ready")
        async for topics in changes:
            data = RefreshEvent(changed_topics=topics).model_dump_json()
            yield ServerSentEvent(data, event="refresh")
