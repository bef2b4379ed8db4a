"""A polling server whose first cycle pauses forever inside the games transaction.

Usage: python -m tests.refresh.paused_server SETTINGS_JSON NOW
"""

import sys
import threading
from datetime import datetime

import httpx
import uvicorn

from dev.clock import FakeClock
from dev.roblox.stand_in import RobloxStandIn
from lobbylark.app import create_app
from lobbylark.context import Context
from lobbylark.database import create_database_engine
from lobbylark.roblox.client import create_roblox_client
from lobbylark.settings import Settings
from tests.refresh.support import add_roblox_records, call_before_sample_commit


def pause_forever():
    print("paused", flush=True)
    threading.Event().wait()


def run_server():
    settings = Settings.model_validate_json(sys.argv[1])
    clock = FakeClock(datetime.fromisoformat(sys.argv[2]))
    roblox = RobloxStandIn(clock=clock)
    add_roblox_records(roblox, clock)[1].playing = 5_000
    engine = create_database_engine(str(settings.database_url))
    call_before_sample_commit(engine, pause_forever)
    transport = httpx.MockTransport(roblox.handle_request)
    client = create_roblox_client(settings=settings, clock=clock, transport=transport)
    context = Context(settings=settings, clock=clock, engine=engine, roblox=client)
    uvicorn.run(create_app(context), host="127.0.0.1", port=0, log_level="error")


if __name__ == "__main__":
    run_server()
