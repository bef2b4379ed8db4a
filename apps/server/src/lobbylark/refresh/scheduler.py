"""Starts a refresh cycle at start-up and at every multiple of the cycle interval."""

import logging
import threading
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.triggers.cron import CronTrigger

from lobbylark.context import Context
from lobbylark.refresh.cycle import CYCLE_INTERVAL_MINUTES, run_refresh_cycle_if_due

logger = logging.getLogger(__name__)


def start_scheduler(context: Context) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(
        _start_cycle_thread,
        CronTrigger(minute=f"*/{CYCLE_INTERVAL_MINUTES}", timezone=UTC),
        args=[context],
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    return scheduler


def _start_cycle_thread(context: Context) -> None:
    # Python joins APScheduler's worker threads at exit, and a cycle can last minutes. A daemon
    # thread is abandoned instead: PostgreSQL rolls back its transaction and releases its lock.
    threading.Thread(target=_run_cycle, args=[context], name="refresh", daemon=True).start()


def _run_cycle(context: Context) -> None:
    try:
        run_refresh_cycle_if_due(context)
    except Exception:
        logger.exception("The refresh cycle failed")
