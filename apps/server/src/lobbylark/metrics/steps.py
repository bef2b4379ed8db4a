"""The time steps of a series, in UTC."""

from datetime import datetime, timedelta
from enum import StrEnum

MONTHS_PER_QUARTER = 3
MONTHS_PER_YEAR = 12

SPARK_POINT_COUNT = 24
HISTORY_DAY_COUNT = 30


class Step(StrEnum):
    HOUR = "hour"
    DAY = "day"
    MONTH = "month"
    QUARTER = "quarter"


def truncate_to_step(time: datetime, step: Step) -> datetime:
    """Return the start of the step that contains `time`."""
    hour_start = time.replace(minute=0, second=0, microsecond=0)
    match step:
        case Step.HOUR:
            return hour_start
        case Step.DAY:
            return hour_start.replace(hour=0)
        case Step.MONTH:
            return hour_start.replace(day=1, hour=0)
        case Step.QUARTER:
            first_month = time.month - (time.month - 1) % MONTHS_PER_QUARTER
            return hour_start.replace(month=first_month, day=1, hour=0)


def add_steps(step_start: datetime, step: Step, step_count: int) -> datetime:
    match step:
        case Step.HOUR:
            return step_start + timedelta(hours=step_count)
        case Step.DAY:
            return step_start + timedelta(days=step_count)
        case Step.MONTH:
            year_count, month_index = divmod(step_start.month - 1 + step_count, MONTHS_PER_YEAR)
            return step_start.replace(year=step_start.year + year_count, month=month_index + 1)
        case Step.QUARTER:
            return add_steps(step_start, Step.MONTH, step_count * MONTHS_PER_QUARTER)


def list_step_starts(*, last_start: datetime, step: Step, step_count: int) -> list[datetime]:
    """List `step_count` consecutive starts, oldest first, that end with `last_start`."""
    return [add_steps(last_start, step, offset) for offset in range(1 - step_count, 1)]
