from datetime import datetime, timedelta

from sqlmodel import Session, col, delete

from lobbylark.installs.models import Install

MAX_IDLE_DURATION = timedelta(days=180)


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    """Delete idle installs. Foreign keys cascade to the rows that they own."""
    oldest_kept_date = (now - MAX_IDLE_DURATION).date()
    session.exec(delete(Install).where(col(Install.last_seen_date) < oldest_kept_date))
