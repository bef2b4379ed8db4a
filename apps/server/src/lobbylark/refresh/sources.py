"""Records the last success and the last error of each data source, for /health."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from sqlmodel import Session

from lobbylark.context import Context
from lobbylark.database import upsert_rows
from lobbylark.refresh.models import SourceStatus
from lobbylark.roblox.errors import RobloxError

MAX_ERROR_LENGTH = 300

logger = logging.getLogger(__name__)


def record_source_success(context: Context, source_name: str) -> None:
    _store_status(context, name=source_name, succeeded_at=context.clock.get_now(), is_failing=False)


def record_source_error(context: Context, source_name: str, error: Exception) -> None:
    # /health is public, so the text of any other error (SQL, paths) goes only to the log.
    is_roblox_error = isinstance(error, RobloxError)
    description = f"{type(error).__name__}: {error}" if is_roblox_error else type(error).__name__
    logger.error(
        "source=%s failed with %s",
        source_name,
        description,
        exc_info=None if is_roblox_error else error,
    )
    _store_status(
        context,
        name=source_name,
        failed_at=context.clock.get_now(),
        last_error=description[:MAX_ERROR_LENGTH],
        is_failing=True,
    )


def record_source_outcome(context: Context, source_name: str, error: Exception | None) -> None:
    if error is None:
        record_source_success(context, source_name)
    else:
        record_source_error(context, source_name, error)


@contextmanager
def track_source(context: Context, source_name: str) -> Iterator[None]:
    """Record the outcome of the block. An exception is recorded and not re-raised."""
    try:
        yield
    except Exception as error:
        record_source_error(context, source_name, error)
    else:
        record_source_success(context, source_name)


def _store_status(context: Context, **columns: object) -> None:
    with Session(context.engine) as session, session.begin():
        upsert_rows(session=session, model=SourceStatus, rows=[columns])
