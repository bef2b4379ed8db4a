import asyncio
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from lobbylark.context import Context
from lobbylark.dependencies import CurrentTime, DatabaseSession, limit_client_rate
from lobbylark.refresh.events import PING_INTERVAL_SECONDS, SEND_TIMEOUT_SECONDS, EventStreams
from lobbylark.refresh.health import build_health
from lobbylark.refresh.list_cache import ListCache
from lobbylark.refresh.scheduler import start_scheduler
from lobbylark.refresh.schemas import Health
from lobbylark.refresh.version_watcher import VersionWatcher


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[dict[str, object]]:
    context: Context = app.state.context
    list_cache = ListCache(context.engine)
    watcher = VersionWatcher(engine=context.engine, list_cache=list_cache)
    await watcher.poll_versions()
    with ExitStack() as cleanup:
        cleanup.callback(asyncio.create_task(watcher.poll_forever()).cancel)
        if context.settings.roblox_polling_enabled:
            cleanup.callback(start_scheduler(context).shutdown)
        yield {
            "list_cache": list_cache,
            "version_watcher": watcher,
            "event_streams": EventStreams(watcher),
        }


async def open_event_stream(request: Request) -> AsyncIterator[AsyncIterator[ServerSentEvent]]:
    event_streams: EventStreams = request.state.event_streams
    with event_streams.open_stream() as events:
        yield events


# The "request" scope ends after the response, which here is when the client disconnects.
EventStream = Annotated[AsyncIterator[ServerSentEvent], Depends(open_event_stream, scope="request")]

router = APIRouter(lifespan=run_background_work)


@router.get("/health")
def get_health(session: DatabaseSession, now: CurrentTime) -> Health:
    """Answers 200 while the database is reachable, since stale data is still served."""
    return build_health(session=session, now=now)


@router.get(
    "/events",
    response_class=Response,
    responses={
        200: {
            "description": "An endless stream",
            "content": {"text/event-stream": {"schema": {"type": "string"}}},
        }
    },
    dependencies=[limit_client_rate(scope="events", rate="3000/minute")],
)
async def stream_events(events: EventStream) -> EventSourceResponse:
    """Sends `ready` once, then `refresh` with `{changedTopics}` whenever stored data changes."""
    return EventSourceResponse(
        events,
        ping=PING_INTERVAL_SECONDS,
        # A named event, because a client's event listeners cannot see comment lines.
        ping_message_factory=lambda: ServerSentEvent("{}", event="ping"),
        send_timeout=SEND_TIMEOUT_SECONDS,
    )
