"""Roblox's per-IP limits as third parties have measured them, counted over sliding windows."""

import math
from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta

import httpx

from dev.roblox.wire import create_error_response

WINDOW = timedelta(minutes=1)


@dataclass(frozen=True)
class RateLimit:
    max_call_count: int
    # /v1/games also counts the IDs in `universeIds`, which its headers do not show.
    max_id_count: int | None = None


RATE_LIMITS = {
    "charts": RateLimit(120),
    "chart_content": RateLimit(50),
    "game_details": RateLimit(300, max_id_count=500),
    "game_votes": RateLimit(200),
    # The thumbnail limits are unknown; two calls a second are known to work.
    "game_icons": RateLimit(120),
    "asset_thumbnails": RateLimit(120),
    "bundle_thumbnails": RateLimit(120),
    "catalog_search": RateLimit(12),
    "marketplace_items": RateLimit(60),
    "resale_data": RateLimit(50),
}


class RateLimitCounter:
    def __init__(self) -> None:
        self._id_counts: dict[str, list[tuple[datetime, int]]] = defaultdict(list)

    def count_call(
        self, endpoint_name: str, request: httpx.Request, now: datetime
    ) -> httpx.Response | None:
        """Return the 429 response if this call exceeds its endpoint's limit."""
        limit = RATE_LIMITS.get(endpoint_name)
        if limit is None:
            return None
        calls = [call for call in self._id_counts[endpoint_name] if now - call[0] < WINDOW]
        calls.append((now, len(request.url.params.get("universeIds", "").split(","))))
        id_count = sum(count for _, count in calls)
        if len(calls) <= limit.max_call_count and id_count <= (limit.max_id_count or id_count):
            self._id_counts[endpoint_name] = calls
            return None
        response = create_error_response(429)
        reset_seconds = math.ceil((calls[0][0] + WINDOW - now).total_seconds())
        response.headers["x-ratelimit-limit"] = (
            f"{limit.max_call_count}, {limit.max_call_count};w=60"
        )
        response.headers["x-ratelimit-remaining"] = str(max(0, limit.max_call_count - len(calls)))
        response.headers["x-ratelimit-reset"] = str(reset_seconds)
        return response
