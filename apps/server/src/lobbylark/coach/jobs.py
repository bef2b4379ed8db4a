from datetime import datetime

from sqlmodel import Session, col, delete

from lobbylark.coach.models import DailyPicksUsage
from lobbylark.coach.quota import MAX_LOCAL_DATE_OFFSET


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    """Delete the usage of dates that no request can name any more."""
    oldest_valid_date = now.date() - MAX_LOCAL_DATE_OFFSET
    session.exec(delete(DailyPicksUsage).where(col(DailyPicksUsage.local_date) < oldest_valid_date))
