"""When, and for how long, the server reads an upload."""

import asyncio

import httpx
import pytest

from lobbylark.backups import dependencies
from lobbylark.backups.router import MAX_CONCURRENT_TRANSFER_COUNT
from tests.accounts.support import build_authorization, get_error, sign_in_directly

FORM_HEADERS = {"If-Match": '"0"', "Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.fixture
def signed_in_headers(context):
    return FORM_HEADERS | build_authorization(sign_in_directly(context).access_token)


def send_uploads(client, *, bodies, headers):
    """Send `bodies` concurrently. Each is iterated only when the server reads it."""

    async def send_requests():
        transport = httpx.ASGITransport(client.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as phone:
            uploads = (phone.put("/backup", content=body, headers=headers) for body in bodies)
            return await asyncio.gather(*uploads)

    return client.portal.call(send_requests)


def test_body_is_not_read_before_authentication(client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"--boundary")
        yield read_chunks[-1]

    [response] = send_uploads(client, bodies=[stream_body()], headers=FORM_HEADERS)

    assert (response.status_code, read_chunks) == (401, [])


def test_stalled_upload_times_out(client, signed_in_headers, monkeypatch):
    monkeypatch.setattr(dependencies, "UPLOAD_TIMEOUT_SECONDS", 0)

    async def stream_body():
        yield b"--boundary"
        await asyncio.Event().wait()

    [response] = send_uploads(client, bodies=[stream_body()], headers=signed_in_headers)

    assert get_error(response) == (408, "request_timeout")


def test_uploads_above_the_concurrency_limit_wait_unread(client, signed_in_headers):
    events = []

    async def stream_body():
        events.append("started")
        await asyncio.sleep(0.3)
        events.append("finished")
        yield b"--boundary"

    bodies = [stream_body() for _ in range(2 * MAX_CONCURRENT_TRANSFER_COUNT)]
    send_uploads(client, bodies=bodies, headers=signed_in_headers)

    assert events.index("finished") <= MAX_CONCURRENT_TRANSFER_COUNT
