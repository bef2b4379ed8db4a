"""Helpers for tests of routes that take an install token."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Barrier


@dataclass(frozen=True)
class RegisteredInstall:
    headers: dict[str, str]
    referral_code: str


def register_install(client) -> RegisteredInstall:
    body = client.post("/installs").json()
    return RegisteredInstall(
        headers={"Authorization": f"Bearer {body['installToken']}"},
        referral_code=body["referralCode"],
    )


def send_concurrently(send_request: Callable, *, request_count: int) -> list:
    """Call `send_request(index)` from `request_count` threads that start together."""
    barrier = Barrier(request_count)

    def send_after_barrier(index):
        barrier.wait()
        return send_request(index)

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_after_barrier, range(request_count)))
