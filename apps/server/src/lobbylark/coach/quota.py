"""The daily limit on picks: one free request, then five regenerations."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from lobbylark.coach.models import DailyPicksUsage
from lobbylark.errors import ApiError, InvalidRequestError

MAX_REGENERATION_COUNT = 5
# No time zone's date differs from the UTC date by more than one day.
MAX_LOCAL_DATE_OFFSET = timedelta(days=1)


class RegenerationLimitError(ApiError):
    # Not a `RateLimitedError`: Retry-After depends on the time zone, which is not sent.
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "regeneration_limit_reached"

    def __init__(self, *, local_date: date) -> None:
        super().__init__(
            f"localDate={local_date} has reached max_regeneration_count={MAX_REGENERATION_COUNT}"
        )


class LocalDateOutOfRangeError(InvalidRequestError):
    code = "local_date_out_of_range"

    def __init__(self, *, local_date: date, utc_date: date) -> None:
        super().__init__(f"localDate={local_date} is more than one day from utc_date={utc_date}")


@dataclass(frozen=True, kw_only=True)
class QuotaClaim:
    install_id: UUID
    local_date: date
    request_id: UUID


def validate_local_date(*, local_date: date, now: datetime) -> None:
    if abs(local_date - now.date()) > MAX_LOCAL_DATE_OFFSET:
        raise LocalDateOutOfRangeError(local_date=local_date, utc_date=now.date())


def check_quota(*, session: Session, claim: QuotaClaim) -> list[UUID]:
    """Return the IDs of the date's requests, `claim` included, or raise if it exceeds the limit."""
    statement = select(DailyPicksUsage.request_ids).where(
        DailyPicksUsage.install_id == claim.install_id,
        DailyPicksUsage.local_date == claim.local_date,
    )
    request_ids = list(session.exec(statement).first() or [])
    if claim.request_id in request_ids:
        return request_ids
    if len(request_ids) > MAX_REGENERATION_COUNT:
        raise RegenerationLimitError(local_date=claim.local_date)
    return [*request_ids, claim.request_id]


def consume_quota(*, session: Session, claim: QuotaClaim) -> int:
    """Count `claim` once, and return the date's regeneration count."""
    # The upsert changes no value. It locks the row, so concurrent requests are counted in turn.
    lock_statement = (
        insert(DailyPicksUsage)
        .values(install_id=claim.install_id, local_date=claim.local_date, request_ids=[])
        .on_conflict_do_update(
            index_elements=[col(DailyPicksUsage.install_id), col(DailyPicksUsage.local_date)],
            set_={"local_date": claim.local_date},
        )
        .returning(DailyPicksUsage)
    )
    usage = session.scalars(lock_statement).one()
    usage.request_ids = check_quota(session=session, claim=claim)
    return len(usage.request_ids) - 1
