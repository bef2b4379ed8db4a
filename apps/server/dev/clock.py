"""Clocks that tests and the dev panel control."""

from datetime import datetime, timedelta

from lobbylark.clock import SystemClock


class FakeClock:
    """Moves only when told to."""

    def __init__(self, now: datetime) -> None:
        self._now = now

    def get_now(self) -> datetime:
        return self._now

    def sleep(self, seconds: float) -> None:
        self.advance(timedelta(seconds=seconds))

    def advance(self, duration: timedelta) -> None:
        self._now += duration


class OffsetClock(SystemClock):
    """Runs at normal speed, `offset` ahead of the real time."""

    offset = timedelta(0)

    def get_now(self) -> datetime:
        return super().get_now() + self.offset
