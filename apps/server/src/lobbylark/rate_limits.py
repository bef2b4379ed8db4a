"""Per-client rate limits. Counters live in memory, so that no IP address is stored."""

import math
import time
from ipaddress import IPv6Address, IPv6Network

from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from lobbylark.errors import RateLimitedError

# One subscriber controls every address of a network with this prefix.
IPV6_CLIENT_PREFIX_LENGTH = 64


def get_client_key(host: str) -> str:
    """Return the key that counts the requests of `host`: an IPv6 network, otherwise `host`."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((address, IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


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
