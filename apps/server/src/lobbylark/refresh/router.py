import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from lobbylark.context import Context
from lobbylark.refresh.list_cache import ListCache
from lobbylark.refresh.version_watcher import VersionWatcher


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[dict[str, object]]:
    context: Context = app.state.context
    list_cache = ListCache(context.engine)
    watcher = VersionWatcher(engine=context.engine, list_cache=list_cache)
    await watcher.poll_versions()
    polling_task = asyncio.create_task(watcher.poll_forever())
    try:
        yield {"list_cache": list_cache, "version_watcher": watcher}
    finally:
        polling_task.cancel()


router = APIRouter(lifespan=run_background_work)
