"""One refresh cycle: every domain's job in turn, under a lock that all processes share."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import Protocol

from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session, col, select

from lobbylark.accounts import jobs as accounts_jobs
from lobbylark.catalog import jobs as catalog_jobs
from lobbylark.coach import jobs as coach_jobs
from lobbylark.context import Context
from lobbylark.database import upsert_rows
from lobbylark.games import jobs as games_jobs
from lobbylark.images import jobs as images_jobs
from lobbylark.installs import jobs as installs_jobs
from lobbylark.metrics import jobs as metrics_jobs
from lobbylark.offers import jobs as offers_jobs
from lobbylark.refresh.lock import hold_refresh_lock
from lobbylark.refresh.models import FinishedCycle, SourceStatus
from lobbylark.refresh.sources import track_source
from lobbylark.refresh.versions import DataTopic, increment_data_version

CYCLE_INTERVAL_MINUTES = 10
FINISHED_CYCLE_ID = 1

logger = logging.getLogger(__name__)


class ExpiryJob(Protocol):
    def __call__(self, *, session: Session, now: datetime) -> None: ...


@dataclass(frozen=True)
class CycleStep:
    source_name: str
    run_job: Callable[[Context], None]
    changed_topic: DataTopic | None = None


def _run_expiry_job(delete_expired_rows: ExpiryJob, context: Context) -> None:
    with Session(context.engine) as session, session.begin():
        delete_expired_rows(session=session, now=context.clock.get_now())


EXPIRY_JOBS: dict[str, ExpiryJob] = {
    "games": games_jobs.delete_expired_rows,
    "catalog": catalog_jobs.delete_expired_rows,
    "images": images_jobs.delete_expired_rows,
    "metrics": metrics_jobs.delete_expired_rows,
    "installs": installs_jobs.delete_expired_rows,
    "offers": offers_jobs.delete_expired_rows,
    "coach": coach_jobs.delete_expired_rows,
    "accounts": accounts_jobs.delete_expired_rows,
}

# The catalog takes minutes under Roblox's rate limits, so games and their thumbnails come first.
CYCLE_STEPS = (
    CycleStep("games_job", games_jobs.refresh_games, DataTopic.GAMES),
    CycleStep("published_metrics", metrics_jobs.refresh_published_metrics),
    CycleStep("game_metrics", metrics_jobs.refresh_game_metrics, DataTopic.METRICS),
    CycleStep("thumbnails_job", images_jobs.refresh_thumbnails),
    CycleStep("catalog_job", catalog_jobs.refresh_catalog, DataTopic.CATALOG),
    CycleStep("catalog_metrics", metrics_jobs.refresh_catalog_metrics, DataTopic.METRICS),
    CycleStep("thumbnails_job", images_jobs.refresh_thumbnails),
    *(
        CycleStep(f"{domain_name}_expiry", partial(_run_expiry_job, job))
        for domain_name, job in EXPIRY_JOBS.items()
    ),
)


def run_refresh_cycle(context: Context) -> list[str]:
    """Wait for the lock, run a cycle due or not, and return the names of the failing sources."""
    with hold_refresh_lock(context.engine, should_wait=True):
        _run_steps(context)
    with Session(context.engine) as session:
        query = select(SourceStatus.name).where(SourceStatus.is_failing)
        return list(session.exec(query.order_by(col(SourceStatus.name))))


def run_refresh_cycle_if_due(context: Context) -> None:
    """Do nothing while another process refreshes, or if this interval's cycle is finished."""
    with hold_refresh_lock(context.engine, should_wait=False) as is_acquired:
        if is_acquired and _is_cycle_due(context):
            _run_steps(context)


def _is_cycle_due(context: Context) -> bool:
    now = context.clock.get_now()
    interval_start = now.replace(
        minute=now.minute - now.minute % CYCLE_INTERVAL_MINUTES, second=0, microsecond=0
    )
    with Session(context.engine) as session:
        finished_cycle = session.get(FinishedCycle, FINISHED_CYCLE_ID)
    return finished_cycle is None or finished_cycle.started_at < interval_start


def _run_steps(context: Context) -> None:
    started_at = context.clock.get_now()
    for step in CYCLE_STEPS:
        try:
            _run_step(context, step)
        except SQLAlchemyError:
            logger.exception("Failed to record the outcome of source=%s", step.source_name)
    row = {
        "id": FINISHED_CYCLE_ID,
        "started_at": started_at,
        "finished_at": context.clock.get_now(),
    }
    with Session(context.engine) as session, session.begin():
        upsert_rows(session=session, model=FinishedCycle, rows=[row])


def _run_step(context: Context, step: CycleStep) -> None:
    with track_source(context, step.source_name):
        step.run_job(context)
    # A job that failed may still have committed part of its data.
    if step.changed_topic:
        with Session(context.engine) as session, session.begin():
            increment_data_version(session=session, topic=step.changed_topic)
