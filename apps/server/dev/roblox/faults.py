"""The ways in which the stand-in can be told to fail."""

from dataclasses import dataclass
from enum import Enum, auto

import httpx

from dev.roblox.wire import create_error_response


class Fault(Enum):
    RATE_LIMITED = auto()
    NOT_FOUND = auto()
    SERVER_ERROR = auto()
    HTML = auto()
    TRUNCATED_JSON = auto()
    EMPTY_LIST = auto()
    HANG = auto()


@dataclass
class FaultPlan:
    fault: Fault
    skip_count: int
    # None means every call after the skipped ones.
    remaining_count: int | None

    def take_fault(self) -> Fault | None:
        """Count one call, and return its fault if it has one."""
        if self.skip_count > 0:
            self.skip_count -= 1
            return None
        if self.remaining_count == 0:
            return None
        if self.remaining_count is not None:
            self.remaining_count -= 1
        return self.fault


def apply_fault(fault: Fault, response: httpx.Response) -> httpx.Response:
    """Replace a healthy `response`, or raise the timeout that a hang ends in."""
    match fault:
        case Fault.RATE_LIMITED:
            refusal = create_error_response(429)
            refusal.headers.update({"retry-after": "5", "x-ratelimit-reset": "19"})
            return refusal
        case Fault.NOT_FOUND:
            return create_error_response(404, message="NotFound")
        case Fault.SERVER_ERROR:
            return create_error_response(500, message="InternalServerError")
        case Fault.HTML:
            return httpx.Response(200, html="<!doctype html><title>Maintenance</title>")
        case Fault.TRUNCATED_JSON:
            content = response.content[: len(response.content) // 2]
            return httpx.Response(
                200, content=content, headers={"content-type": "application/json"}
            )
        case Fault.EMPTY_LIST:
            return httpx.Response(200, json=_remove_rows(response))
        case Fault.HANG:
            raise httpx.ReadTimeout("The stand-in was told to hang")


def _remove_rows(response: httpx.Response) -> object:
    body = response.json() if response.headers["content-type"] == "application/json" else None
    if not isinstance(body, dict):
        return []
    return {key: [] if isinstance(value, list) else value for key, value in body.items()}
