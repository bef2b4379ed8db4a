"""A stand-in for Roblox's public APIs, called in process by tests and served by server.py."""

import re
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass
from threading import Lock
from typing import Any

import httpx

from dev.roblox import catalog_endpoints, game_endpoints, thumbnail_endpoints
from dev.roblox.faults import Fault, FaultPlan, apply_fault
from dev.roblox.rate_limits import RateLimitCounter
from dev.roblox.records import Dataset, GameRecord, ItemRecord
from dev.roblox.wire import RefusedRequestError, create_error_response
from lobbylark.clock import Clock

HANG_SECONDS = 10
MAX_RECORDED_CALL_COUNT = 2_000

Handler = Callable[[Dataset, httpx.Request], object]

ROUTES: dict[str, tuple[str, Handler]] = {
    "charts": ("GET /explore-api/v1/get-sorts", game_endpoints.get_sorts),
    "chart_content": ("GET /explore-api/v1/get-sort-content", game_endpoints.get_sort_content),
    "game_details": ("GET /v1/games", game_endpoints.get_game_details),
    "game_votes": ("GET /v1/games/votes", game_endpoints.get_game_votes),
    "place_universe": (r"GET /universes/v1/places/\d+/universe", game_endpoints.get_place_universe),
    "game_icons": ("GET /v1/games/icons", thumbnail_endpoints.get_game_icons),
    "asset_thumbnails": ("GET /v1/assets", thumbnail_endpoints.get_asset_thumbnails),
    "bundle_thumbnails": ("GET /v1/bundles/thumbnails", thumbnail_endpoints.get_bundle_thumbnails),
    "image": (r"GET /180DAY-[A-Za-z]+-\d+/.*", thumbnail_endpoints.get_image),
    "catalog_search": ("GET /v2/search/items/details", catalog_endpoints.search_catalog),
    "marketplace_items": (
        "POST /marketplace-items/v1/items/details",
        catalog_endpoints.get_marketplace_items,
    ),
    "resale_data": (
        "GET /marketplace-sales/v1/item/[^/]+/resale-data",
        catalog_endpoints.get_resale_data,
    ),
}


@dataclass
class Call:
    endpoint_name: str
    request: httpx.Request
    # None if the call hung.
    status_code: int | None = None


class RobloxStandIn:
    def __init__(self, *, clock: Clock, dataset: Dataset | None = None) -> None:
        self.dataset = dataset or Dataset()
        self.calls: deque[Call] = deque(maxlen=MAX_RECORDED_CALL_COUNT)
        self._clock = clock
        self._lock = Lock()
        self._fault_plans: dict[str, FaultPlan] = {}
        self._rate_limit_counter: RateLimitCounter | None = None

    def add_game(self, **fields: Any) -> GameRecord:  # noqa: ANN401 - any GameRecord field
        number = len(self.dataset.games) + 1
        defaults = {"universe_id": 1_000 + number, "place_id": 900_000 + number}
        game = GameRecord(**{**defaults, "name": f"Game {number}", **fields})
        self.dataset.games[game.universe_id] = game
        return game

    def add_item(self, **fields: Any) -> ItemRecord:  # noqa: ANN401 - any ItemRecord field
        number = len(self.dataset.items) + 1
        item = ItemRecord(**{"id": 5_000 + number, "name": f"Item {number}", **fields})
        self.dataset.items[item.item_type, item.id] = item
        return item

    def inject_fault(
        self, endpoint_name: str, fault: Fault, *, skip_count: int = 0, count: int | None = None
    ) -> None:
        """After `skip_count` healthy calls, fail `count` calls, or all of them."""
        if endpoint_name not in ROUTES:
            raise ValueError(f"endpoint_name={endpoint_name} is not one of {list(ROUTES)}")
        self._fault_plans[endpoint_name] = FaultPlan(fault, skip_count, count)

    def clear_faults(self) -> None:
        self._fault_plans.clear()

    def enforce_rate_limits(self) -> None:
        self._rate_limit_counter = RateLimitCounter()

    def get_call_count(self, endpoint_name: str) -> int:
        return sum(call.endpoint_name == endpoint_name for call in self.calls)

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        request_line = f"{request.method} {request.url.path}"
        names = (name for name, route in ROUTES.items() if re.fullmatch(route[0], request_line))
        endpoint_name = next(names, None)
        if endpoint_name is None:
            return create_error_response(404, message="NotFound")
        call = Call(endpoint_name, request)
        with self._lock:
            self.calls.append(call)
            plan = self._fault_plans.get(endpoint_name)
            fault = plan.take_fault() if plan else None
            response = self._create_response(endpoint_name, request)
        if fault is Fault.HANG:
            self._clock.sleep(HANG_SECONDS)
        if fault:
            response = apply_fault(fault, response)
        call.status_code = response.status_code
        return response

    def _create_response(self, endpoint_name: str, request: httpx.Request) -> httpx.Response:
        now = self._clock.get_now()
        counter = self._rate_limit_counter
        if counter and (refusal := counter.count_call(endpoint_name, request, now)):
            return refusal
        self.dataset.update_records(now)
        try:
            body = ROUTES[endpoint_name][1](self.dataset, request)
        except RefusedRequestError as error:
            return error.response
        return body if isinstance(body, httpx.Response) else httpx.Response(200, json=body)
