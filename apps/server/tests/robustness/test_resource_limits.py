"""Oversized input and floods, against one production process under a memory limit."""

import asyncio
from collections import Counter
from contextlib import closing
from http.client import HTTPConnection

import httpx
import pytest

from dev.loopback import LOOPBACK_HOST
from lobbylark.backups.schemas import MAX_BACKUP_REQUEST_BYTES
from lobbylark.body_limit import DEFAULT_MAX_BODY_BYTES
from lobbylark.catalog.router import MAX_PRICE_ID_COUNT
from lobbylark.clock import SystemClock
from tests.accounts.support import build_authorization, get_error, sign_in_directly
from tests.games.factories import add_game
from tests.server_process import build_environment, run_server_process

# Below the connection pool's timeout, so that a deadlock fails a test.
REQUEST_TIMEOUT_SECONDS = 25
JSON_HEADERS = {"Content-Type": "application/json"}
FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=b", "If-Match": '"0"'}
FORM_PREFIX = b'--b\r\nContent-Disposition: form-data; name="ciphertext"\r\n\r\n'
LARGEST_FORM = FORM_PREFIX + b"A" * (MAX_BACKUP_REQUEST_BYTES - 1024) + b"\r\n--b--\r\n"


@pytest.fixture(scope="module")
def server(migrated_engine, database_url):
    with run_server_process(build_environment(database_url=database_url)) as server:
        yield server


@pytest.fixture
def client(server, engine):
    with httpx.Client(base_url=server.url, timeout=REQUEST_TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def clock():
    """The server process compares a token's expiry with the real time."""
    return SystemClock()


@pytest.fixture
def upload_headers(context):
    return FORM_HEADERS | build_authorization(sign_in_directly(context).access_token)


def count_flood_statuses(server, method, path, *, request_count, **options):
    """Send every request at once, each on its own connection."""

    async def send_requests():
        limits = httpx.Limits(max_connections=request_count, max_keepalive_connections=0)
        async with httpx.AsyncClient(
            base_url=server.url, timeout=REQUEST_TIMEOUT_SECONDS, limits=limits
        ) as client:
            requests = (client.request(method, path, **options) for _ in range(request_count))
            return await asyncio.gather(*requests)

    return Counter(response.status_code for response in asyncio.run(send_requests()))


def read_status_before_body_ends(server, *, request_line, headers, body_prefix):
    """Announce a body of 100 GB, send only `body_prefix`, and return the response's status."""
    method, path = request_line.split()
    connection = HTTPConnection(LOOPBACK_HOST, server.port, timeout=REQUEST_TIMEOUT_SECONDS)
    with closing(connection):
        connection.request(method, path, body_prefix, headers | {"Content-Length": str(10**11)})
        return connection.getresponse().status


def test_oversized_json_is_refused_before_it_ends(server):
    status = read_status_before_body_ends(
        server,
        request_line="POST /auth/tokens",
        headers=JSON_HEADERS,
        body_prefix=b" " * (DEFAULT_MAX_BODY_BYTES + 1),
    )

    assert status == 413


def test_oversized_backup_is_refused_before_it_ends(server, upload_headers):
    status = read_status_before_body_ends(
        server,
        request_line="PUT /backup",
        headers=upload_headers,
        body_prefix=FORM_PREFIX + b"A" * MAX_BACKUP_REQUEST_BYTES,
    )

    assert status == 413


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("[" * 8_000 + "]" * 8_000, id="nested arrays"),
        pytest.param('{"a":' * 2_500 + "0" + "}" * 2_500, id="nested objects"),
        pytest.param("9" * 16_000, id="long integer"),
    ],
)
def test_json_that_is_costly_to_parse_is_refused(client, body):
    assert client.post("/auth/tokens", content=body, headers=JSON_HEADERS).is_client_error


@pytest.mark.parametrize("id_count", [MAX_PRICE_ID_COUNT + 1, 20_000])
def test_long_id_list_in_a_query_is_refused(client, id_count):
    response = client.get(f"/catalog/prices?ids={','.join('1' * id_count)}")

    assert get_error(response) == (422, "invalid_request")


def test_flood_from_one_client_is_rate_limited(server):
    statuses = count_flood_statuses(server, "POST", "/auth/codes", request_count=250, json={})

    assert statuses == {422: 200, 429: 50}


def test_clients_of_a_local_proxy_have_separate_rate_limits(server, client):
    first_headers = {"X-Forwarded-For": "203.0.113.7"}
    count_flood_statuses(
        server, "POST", "/auth/codes", request_count=200, json={}, headers=first_headers
    )

    first = client.post("/auth/codes", json={}, headers=first_headers)
    second = client.post("/auth/codes", json={}, headers={"X-Forwarded-For": "203.0.113.8"})

    assert (first.status_code, second.status_code) == (429, 422)


def test_more_reads_than_threads_and_connections_are_all_answered(server, session):
    path = f"/games/{add_game(session).universe_id}"

    assert count_flood_statuses(server, "GET", path, request_count=150) == {200: 150}


def test_flood_of_largest_backups_stays_within_the_memory_limit(server, upload_headers):
    statuses = count_flood_statuses(
        server, "PUT", "/backup", request_count=32, content=LARGEST_FORM, headers=upload_headers
    )

    assert statuses == {200: 1, 412: 31}
