"""The resources that one server process shares between requests and jobs."""

from dataclasses import dataclass, field

from sqlalchemy import Engine

from lobbylark.clock import Clock, SystemClock
from lobbylark.database import create_database_engine
from lobbylark.rate_limits import ClientRateLimiter
from lobbylark.roblox.client import RobloxClient, create_roblox_client
from lobbylark.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Context:
    settings: Settings
    clock: Clock
    engine: Engine
    roblox: RobloxClient
    rate_limiter: ClientRateLimiter = field(default_factory=ClientRateLimiter)


def create_context(settings: Settings) -> Context:
    clock = SystemClock()
    return Context(
        settings=settings,
        clock=clock,
        engine=create_database_engine(settings.database_url),
        roblox=create_roblox_client(settings=settings, clock=clock),
    )
