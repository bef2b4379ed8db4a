"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

import limits
from fastapi import Depends, Request, params
from sqlmodel import Session

from lobbylark.context import Context
from lobbylark.rate_limits import get_client_key

# Must be below the size of the connection pool. A request keeps its connection while it waits for
# a worker thread, so the process deadlocks if every thread can be waiting for a connection.
MAX_REQUEST_SESSION_COUNT = 12


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


async def get_current_time(context: AppContext) -> datetime:
    return context.clock.get_now()


CurrentTime = Annotated[datetime, Depends(get_current_time)]


def limit_client_rate(*, scope: str, rate: str) -> params.Depends:
    """Create a route dependency that allows each IP address `rate`, such as "600/hour"."""
    limit = limits.parse(rate)

    async def count_request(request: Request, context: AppContext) -> None:
        client_key = get_client_key(request.client.host if request.client else "")
        context.rate_limiter.count_request(limit=limit, scope=scope, client_key=client_key)

    return params.Depends(count_request)


def limit_concurrency(max_concurrency: int) -> params.Depends:
    """Create a route dependency that queues requests above `max_concurrency` in one process."""

    async def hold_slot() -> AsyncIterator[None]:
        yield

    return params.Depends(hold_slot, scope="request", max_concurrency=max_concurrency)


def open_session(
    context: AppContext,
    _rate_limit: Annotated[None, limit_client_rate(scope="database", rate="6000/minute")],
) -> Iterator[Session]:
    """Commit when the route returns, and roll back when it raises."""
    with Session(context.engine, expire_on_commit=False) as session:
        yield session
        session.commit()


# The "function" scope commits before the response is sent.
DatabaseSession = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=MAX_REQUEST_SESSION_COUNT)
]
