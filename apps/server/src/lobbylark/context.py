"""The resources that one server process shares between requests and jobs."""

from dataclasses import dataclass, field

from sqlalchemy import Engine

from lobbylark.clock import Clock
from lobbylark.rate_limits import ClientRateLimiter
from lobbylark.roblox.client import RobloxClient
from lobbylark.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Context:
    settings: Settings
    clock: Clock
    engine: Engine
    roblox: RobloxClient
    rate_limiter: ClientRateLimiter = field(default_factory=ClientRateLimiter)
