"""Spaces the calls to each endpoint, across all threads of one process."""

from datetime import datetime, timedelta
from threading import Lock

from lobbylark.clock import Clock
from lobbylark.roblox.endpoints import Endpoint
from lobbylark.roblox.errors import RobloxError


class RequestPacer:
    def __init__(self, *, clock: Clock, interval_factor: float) -> None:
        self._clock = clock
        self._interval_factor = interval_factor
        self._lock = Lock()
        self._next_call_times: dict[Endpoint, datetime] = {}
        self._last_reservation_time = clock.get_now()

    def wait_for_slot(self, endpoint: Endpoint, *, max_wait_seconds: float) -> None:
        """Reserve the next slot and sleep until it; raise at once if it is too far away."""
        with self._lock:
            now = self._clock.get_now()
            # After the system clock is set back, the reserved slots would all be far in the future.
            if now < self._last_reservation_time:
                self._next_call_times.clear()
            self._last_reservation_time = now
            call_time = max(now, self._next_call_times.get(endpoint, now))
            wait_seconds = (call_time - now).total_seconds()
            if wait_seconds > max_wait_seconds:
                raise RobloxError(endpoint.name, f"has no slot for wait_seconds={wait_seconds:.0f}")
            interval = timedelta(seconds=endpoint.interval_seconds * self._interval_factor)
            self._next_call_times[endpoint] = call_time + interval
        self._clock.sleep(wait_seconds)

    def pause_endpoint(self, endpoint: Endpoint, *, seconds: float) -> None:
        with self._lock:
            resume_time = self._clock.get_now() + timedelta(seconds=seconds)
            next_call_time = self._next_call_times.get(endpoint, resume_time)
            self._next_call_times[endpoint] = max(resume_time, next_call_time)
