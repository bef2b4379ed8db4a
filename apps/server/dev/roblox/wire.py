"""Helpers for Roblox's wire format, shared by the stand-in's endpoints."""

import base64
from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar

import httpx

RowT = TypeVar("RowT")


class RefusedRequestError(Exception):
    """An endpoint answers with Roblox's error envelope."""

    def __init__(self, message: str, *, code: int = 0, status_code: int = 400) -> None:
        super().__init__(message)
        self.response = create_error_response(status_code, code=code, message=message)


def create_error_response(status_code: int, *, code: int = 0, message: str = "") -> httpx.Response:
    return httpx.Response(status_code, json={"errors": [{"code": code, "message": message}]})


def format_timestamp(value: datetime) -> str:
    return value.strftime("%Y-%m-%dT%H:%M:%S.%f0Z")


def parse_ids(request: httpx.Request, param: str, *, max_count: int) -> list[int]:
    values = request.url.params.get(param, "").split(",")
    if len(values) > max_count:
        raise RefusedRequestError("Too many IDs were requested.", code=9)
    if not all(value.isdecimal() for value in values):
        raise RefusedRequestError("The IDs are invalid.", code=8)
    return [int(value) for value in values]


def get_page(
    rows: Sequence[RowT], *, token: str | None, page_size: int, scope: str
) -> tuple[Sequence[RowT], str | None]:
    """Return a page and the next page's token. A token is valid only with the same `scope`."""
    start_index = 0
    if token:
        index_text, _, token_scope = base64.b64decode(token).decode().partition(":")
        if token_scope != scope:
            raise RefusedRequestError("The page token is invalid.")
        start_index = int(index_text)
    end_index = start_index + page_size
    next_token = base64.b64encode(f"{end_index}:{scope}".encode()).decode()
    return rows[start_index:end_index], next_token if end_index < len(rows) else None
