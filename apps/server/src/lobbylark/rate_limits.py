"""Per-client rate limits. Counters live in memory, so that no IP address is stored."""

import math
import time

from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from lobbylark.errors import RateLimitedError


class ClientRateLimiter:
    def __init__(self) -> None:
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, *, limit: RateLimitItem, scope: str, client_key: str) -> None:
        """Raise `RateLimitedError` if `client_key` has used up `limit` in `scope`."""
        if self._limiter.hit(limit, scope, client_key):
            return
        reset_time = self._limiter.get_window_stats(limit, scope, client_key).reset_time
        raise RateLimitedError(
            f"scope={scope} exceeds limit={limit}",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )
