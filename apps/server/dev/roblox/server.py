"""Serves the stand-in over HTTP. `python -m dev.roblox.server --port N` runs it alone."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Annotated

import httpx
import typer

from dev.loopback import LOOPBACK_HOST
from dev.options import (
    DEFAULT_GAME_COUNT,
    DEFAULT_ITEM_COUNT,
    GameCountOption,
    ItemCountOption,
    RecordingsOption,
    create_dataset,
)
from dev.roblox.stand_in import RobloxStandIn
from lobbylark.clock import SystemClock


def _create_handler_class(stand_in: RobloxStandIn) -> type[BaseHTTPRequestHandler]:
    class StandInHandler(BaseHTTPRequestHandler):
        def forward_request(self) -> None:
            content = self.rfile.read(int(self.headers.get("content-length", 0)))
            request = httpx.Request(self.command, f"http://stand-in{self.path}", content=content)
            # A hang ends with a closed connection, and a client can leave at any time.
            with suppress(httpx.ReadTimeout, ConnectionError):
                response = stand_in.handle_request(request)
                self.send_response_only(response.status_code)
                for name, value in response.headers.items():
                    self.send_header(name, value)
                self.end_headers()
                self.wfile.write(response.content)

        do_GET = do_POST = forward_request  # noqa: N815 - names that http.server looks up

    return StandInHandler


class StandInServer(ThreadingHTTPServer):
    # A list screen requests dozens of thumbnails at once; the default backlog is 5.
    request_queue_size = 128


@contextmanager
def serve_stand_in(stand_in: RobloxStandIn, *, port: int = 0) -> Iterator[str]:
    """Yield the value for ROBLOX_BASE_URL. Port 0 takes a free port."""
    with StandInServer((LOOPBACK_HOST, port), _create_handler_class(stand_in)) as server:
        threading.Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
        try:
            yield f"http://{LOOPBACK_HOST}:{server.server_port}"
        finally:
            server.shutdown()


def run_stand_in(
    port: int = 8001,
    game_count: GameCountOption = DEFAULT_GAME_COUNT,
    item_count: ItemCountOption = DEFAULT_ITEM_COUNT,
    recordings: RecordingsOption = None,
    rate_limits: Annotated[bool, typer.Option(help="Enforce Roblox's rate limits.")] = False,
) -> None:
    """Serve the Roblox stand-in until interrupted."""
    dataset = create_dataset(game_count=game_count, item_count=item_count, recordings=recordings)
    clock = SystemClock()
    # For a large dataset, the first update would exceed the timeout of the first call.
    dataset.update_records(clock.get_now())
    stand_in = RobloxStandIn(clock=clock, dataset=dataset)
    if rate_limits:
        stand_in.enforce_rate_limits()
    with serve_stand_in(stand_in, port=port) as base_url:
        typer.echo(f"ROBLOX_BASE_URL={base_url}")
        threading.Event().wait()


if __name__ == "__main__":
    typer.run(run_stand_in)
