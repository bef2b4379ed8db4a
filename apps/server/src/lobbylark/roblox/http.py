"""HTTP calls to Roblox: pacing, 429 handling, timeouts and size limits."""

import json
from collections.abc import Mapping
from contextlib import closing
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

import httpx
from tenacity import Retrying, retry_if_exception, stop_after_attempt

from lobbylark.clock import Clock
from lobbylark.roblox.endpoints import CDN_HOST_SUFFIX, Endpoint
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.pacing import RequestPacer

MAX_JSON_BYTES = 4 * 1024 * 1024
MAX_IMAGE_BYTES = 1024 * 1024
IMAGE_MEDIA_TYPES = ("image/webp", "image/png", "image/jpeg")
DEFAULT_PAUSE_SECONDS = 60
MAX_PAUSE_SECONDS = 600

QueryParams = Mapping[str, str | int]


@dataclass(frozen=True, kw_only=True)
class CallPolicy:
    max_wait_seconds: float
    timeout_seconds: float
    attempt_count: int


JOB_POLICY = CallPolicy(max_wait_seconds=120, timeout_seconds=10, attempt_count=2)
# The app abandons a request after 10 s, and a handler makes up to two calls.
HANDLER_POLICY = CallPolicy(max_wait_seconds=2, timeout_seconds=3, attempt_count=1)


@dataclass(frozen=True)
class Download:
    content: bytes
    media_type: str


def is_rate_limited(error: BaseException) -> bool:
    return isinstance(error, RobloxError) and error.status_code == HTTPStatus.TOO_MANY_REQUESTS


def get_pause_seconds(endpoint: Endpoint, headers: httpx.Headers) -> float:
    """Return the larger of the two headers: `retry-after` alone can end before the limit resets."""
    values = (headers.get(name, "") for name in ("retry-after", "x-ratelimit-reset"))
    seconds = max(
        (int(value) for value in values if value.isdecimal()), default=DEFAULT_PAUSE_SECONDS
    )
    return min(max(seconds, endpoint.min_pause_seconds), MAX_PAUSE_SECONDS)


@dataclass(frozen=True, kw_only=True)
class RobloxHttp:
    client: httpx.Client
    clock: Clock
    pacer: RequestPacer
    base_url: httpx.URL | None
    policy: CallPolicy

    def fetch_json(
        self,
        endpoint: Endpoint,
        *,
        path_id: str | int = "",
        params: QueryParams | None = None,
        body: object = None,
    ) -> object:
        """Call `endpoint` in its next slot, with POST if there is a `body`."""
        request = self.client.build_request(
            "GET" if body is None else "POST",
            self._apply_base_url(httpx.URL(endpoint.url.format(id=path_id))),
            params=params,
            json=body,
            timeout=self.policy.timeout_seconds,
        )
        retrying = Retrying(
            retry=retry_if_exception(is_rate_limited),
            stop=stop_after_attempt(self.policy.attempt_count),
            reraise=True,
        )
        content = retrying(self._send_in_slot, endpoint, request)
        try:
            return json.loads(content)
        except (ValueError, RecursionError) as error:
            raise RobloxError(endpoint.name, "returned invalid JSON") from error

    def download_image(self, image_url: str) -> Download:
        url = self._apply_base_url(self._parse_image_url(image_url))
        request = self.client.build_request("GET", url, timeout=self.policy.timeout_seconds)
        response, content = self._send("image", request, max_bytes=MAX_IMAGE_BYTES)
        _raise_for_status("image", response)
        media_type = response.headers.get("content-type", "").partition(";")[0].lower()
        if media_type not in IMAGE_MEDIA_TYPES or not content:
            raise RobloxError("image", f"returned no image, media_type={media_type!r}")
        return Download(content, media_type)

    def _parse_image_url(self, image_url: str) -> httpx.URL:
        try:
            url = httpx.URL(image_url)
        except httpx.InvalidURL as error:
            raise RobloxError("image", "refused a malformed image_url") from error
        is_cdn = url.scheme == "https" and url.host.endswith(CDN_HOST_SUFFIX) and url.port is None
        is_base_url = self.base_url is not None and url == self._apply_base_url(url)
        if not (is_cdn or is_base_url):
            raise RobloxError("image", f"refused host={url.host!r}, which is not Roblox's CDN")
        return url

    def _apply_base_url(self, url: httpx.URL) -> httpx.URL:
        return url if self.base_url is None else self.base_url.copy_with(raw_path=url.raw_path)

    def _send_in_slot(self, endpoint: Endpoint, request: httpx.Request) -> bytes:
        self.pacer.wait_for_slot(endpoint, max_wait_seconds=self.policy.max_wait_seconds)
        response, content = self._send(endpoint.name, request, max_bytes=MAX_JSON_BYTES)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            pause_seconds = get_pause_seconds(endpoint, response.headers)
            self.pacer.pause_endpoint(endpoint, seconds=pause_seconds)
        _raise_for_status(endpoint.name, response)
        return content

    def _send(
        self, endpoint_name: str, request: httpx.Request, *, max_bytes: int
    ) -> tuple[httpx.Response, bytes]:
        # httpx's timeout applies to each read, so a body that trickles in needs its own deadline.
        deadline = self.clock.get_now() + timedelta(seconds=self.policy.timeout_seconds)
        content = bytearray()
        try:
            with closing(self.client.send(request, stream=True)) as response:
                for chunk in response.iter_bytes():
                    content += chunk
                    if len(content) > max_bytes:
                        raise RobloxError(endpoint_name, f"exceeded max_bytes={max_bytes}")
                    if self.clock.get_now() > deadline:
                        raise httpx.ReadTimeout("The body missed the deadline")
        except httpx.HTTPError as error:
            raise RobloxError(endpoint_name, f"failed with {type(error).__name__}") from error
        return response, bytes(content)


def _raise_for_status(endpoint_name: str, response: httpx.Response) -> None:
    if response.status_code != HTTPStatus.OK:
        raise RobloxError(
            endpoint_name,
            f"returned status_code={response.status_code}",
            status_code=response.status_code,
        )
