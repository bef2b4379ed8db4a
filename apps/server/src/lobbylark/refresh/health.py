"""Reports the age and the last error of each source."""

from datetime import datetime, timedelta

from sqlmodel import Session, select

from lobbylark.refresh.models import FinishedCycle, SourceStatus
from lobbylark.refresh.schemas import Health, HealthStatus, SourceHealth

MAX_FRESH_AGE = timedelta(minutes=30)


def build_health(*, session: Session, now: datetime) -> Health:
    statuses = session.exec(select(SourceStatus).order_by(SourceStatus.name))
    sources = [_describe_source(status, now) for status in statuses]
    stale_sources = [source.name for source in sources if source.is_stale]
    return Health(
        status=HealthStatus.OK if sources and not stale_sources else HealthStatus.DEGRADED,
        stale_sources=stale_sources,
        last_cycle_finished_at=session.scalar(select(FinishedCycle.finished_at)),
        sources=sources,
    )


def _describe_source(status: SourceStatus, now: datetime) -> SourceHealth:
    age = None if status.succeeded_at is None else now - status.succeeded_at
    return SourceHealth(
        name=status.name,
        is_stale=status.is_failing or age is None or age > MAX_FRESH_AGE,
        succeeded_at=status.succeeded_at,
        age_seconds=None if age is None else int(age.total_seconds()),
        failed_at=status.failed_at,
        last_error=status.last_error,
    )
