"""The advisory lock that lets one process at a time run a refresh cycle."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, func, select, text
from sqlalchemy.exc import SQLAlchemyError

REFRESH_LOCK_KEY = 2
KEEPALIVE_SECONDS = 15

logger = logging.getLogger(__name__)


@contextmanager
def hold_refresh_lock(engine: Engine, *, should_wait: bool) -> Iterator[bool]:
    """Yield whether the lock was acquired. PostgreSQL releases it if this process dies."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        # Keepalive probes release the lock of a host that died without closing its socket.
        connection.execute(text(f"SET tcp_keepalives_idle = {KEEPALIVE_SECONDS}"))
        connection.execute(text(f"SET tcp_keepalives_interval = {KEEPALIVE_SECONDS}"))
        if should_wait:
            connection.execute(select(func.pg_advisory_lock(REFRESH_LOCK_KEY)))
        elif not connection.scalar(select(func.pg_try_advisory_lock(REFRESH_LOCK_KEY))):
            yield False
            return
        try:
            yield True
        finally:
            _release_lock(connection)


def _release_lock(connection: Connection) -> None:
    try:
        connection.execute(select(func.pg_advisory_unlock(REFRESH_LOCK_KEY)))
    except SQLAlchemyError:
        logger.warning("The connection that held the refresh lock was lost during the cycle")
