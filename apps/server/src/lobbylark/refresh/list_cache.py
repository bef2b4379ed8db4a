"""List responses that a process builds once per data version and serves from memory."""

import asyncio
import logging
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, Protocol

from fastapi import Request, Response
from pydantic import BaseModel
from sqlalchemy import Engine
from sqlmodel import Session

from lobbylark.refresh.encoded_body import EncodedBody
from lobbylark.refresh.versions import DataTopic, DataVersions, get_data_versions

# FastAPI's `responses` parameter is declared with this type.
NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.NOT_MODIFIED.value: {"description": "If-None-Match names the current ETag"}
}

logger = logging.getLogger(__name__)


class BodyBuilder(Protocol):
    def __call__(self, *, session: Session) -> BaseModel: ...


@dataclass(frozen=True, kw_only=True, eq=False)
class CachedList:
    """Defines a list response. Instances are module constants and serve as cache keys."""

    topic: DataTopic
    build_body: BodyBuilder

    async def create_response(self, request: Request) -> Response:
        # A dependency would cost a measurable share of the request rate.
        cache: ListCache = request.state.list_cache
        body = await cache.get_body(self)
        return body.create_response(request)


@dataclass(frozen=True, kw_only=True)
class _Entry:
    version: int
    body: EncodedBody


class ListCache:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._entries: dict[CachedList, _Entry] = {}
        self._first_builds: dict[CachedList, asyncio.Task[None]] = {}

    async def get_body(self, cached_list: CachedList) -> EncodedBody:
        """Only the first request for a list reads the database."""
        if cached_list not in self._entries:
            await asyncio.shield(self._get_first_build(cached_list))
        return self._entries[cached_list].body

    async def rebuild_outdated_lists(self, versions: DataVersions) -> set[DataTopic]:
        """Return the topics with a failed build. Such a list keeps its last body."""
        failed_topics = set()
        for cached_list, entry in list(self._entries.items()):
            if entry.version == versions[cached_list.topic]:
                continue
            try:
                await self._build(cached_list)
            except Exception:
                logger.exception("Failed to rebuild a list of topic=%s", cached_list.topic)
                failed_topics.add(cached_list.topic)
        return failed_topics

    def _get_first_build(self, cached_list: CachedList) -> asyncio.Task[None]:
        """Concurrent requests share one build, and its failure."""
        task = self._first_builds.get(cached_list)
        if task is None or task.done():
            task = self._first_builds[cached_list] = asyncio.create_task(self._build(cached_list))
        return task

    async def _build(self, cached_list: CachedList) -> None:
        self._entries[cached_list] = await asyncio.to_thread(self._read_entry, cached_list)

    def _read_entry(self, cached_list: CachedList) -> _Entry:
        # One snapshot for the version and for every query of the builder.
        engine = self._engine.execution_options(isolation_level="REPEATABLE READ")
        with Session(engine) as session:
            version = get_data_versions(session=session)[cached_list.topic]
            body = cached_list.build_body(session=session)
        return _Entry(version=version, body=EncodedBody(body))
