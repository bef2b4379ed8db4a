"""Runs the production console script in a process of its own, on loopback."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Thread

from dev.loopback import LOOPBACK_HOST, find_free_port

MEMORY_LIMIT_KIB = 1024 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 30


@dataclass(frozen=True, kw_only=True)
class ServerProcess:
    port: int
    # The lines after start-up. They are complete once the process has stopped.
    log_lines: list[str]

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"


def build_environment(*, database_url: str, **overrides: str) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": "t" * 32,
        "ACCOUNT_SECRET": "a" * 32,
        # Nothing listens here unless the test overrides it, so Roblox is never called.
        "ROBLOX_BASE_URL": f"http://{LOOPBACK_HOST}:{find_free_port()}",
        "ROBLOX_REQUEST_INTERVAL_FACTOR": "0",
        "ROBLOX_POLLING_ENABLED": "false",
        "SMTP_HOST": "",
    } | overrides


@contextmanager
def run_server_process(environment: Mapping[str, str]) -> Iterator[ServerProcess]:
    """Run `lobbylark serve`. An allocation above `MEMORY_LIMIT_KIB` fails inside the server."""
    server = ServerProcess(port=find_free_port(), log_lines=[])
    command = [Path(sys.executable).with_name("lobbylark"), "serve", "--port", str(server.port)]
    with subprocess.Popen(
        ["sh", "-c", f'ulimit -d {MEMORY_LIMIT_KIB}; exec "$@"', "sh", *command],
        env=os.environ | dict(environment),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            assert any("running on" in line for line in process.stdout), "The server did not start"
            # A full pipe would block the server.
            log_reader = Thread(target=server.log_lines.extend, args=[process.stdout])
            log_reader.start()
            yield server
            process.send_signal(signal.SIGINT)
            log_reader.join(SHUTDOWN_TIMEOUT_SECONDS)
        finally:
            process.kill()
