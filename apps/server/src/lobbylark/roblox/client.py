"""The server's interface to Roblox.

Methods that take many IDs or read many pages never raise: they return what succeeded together
with the last error. The others raise `RobloxError`.
"""

from collections.abc import Iterable
from dataclasses import replace
from functools import partial

import httpx

from lobbylark.clock import Clock
from lobbylark.roblox import catalog, charts, endpoints, games
from lobbylark.roblox.batches import BatchResult, fetch_in_batches
from lobbylark.roblox.catalog import CatalogQuery, SearchResult
from lobbylark.roblox.charts import ChartsResult
from lobbylark.roblox.endpoints import Endpoint
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import HANDLER_POLICY, JOB_POLICY, Download, RobloxHttp
from lobbylark.roblox.pacing import RequestPacer
from lobbylark.roblox.payloads import GameDetails, GameVotes, MarketplaceItem, ResaleData
from lobbylark.settings import Settings

# Fewer items than this can all lack a sale history by chance.
MIN_RESALE_OUTAGE_ITEM_COUNT = 5


class RobloxClient:
    def __init__(self, http: RobloxHttp) -> None:
        self._http = http

    def for_request_handler(self) -> "RobloxClient":
        """Return a client that shares this one's pacing, but fails within seconds."""
        return RobloxClient(replace(self._http, policy=HANDLER_POLICY))

    def fetch_charts(self) -> ChartsResult:
        return charts.fetch_charts(self._http)

    def fetch_game_details(self, universe_ids: Iterable[int]) -> BatchResult[int, GameDetails]:
        fetch_batch = partial(games.fetch_details_batch, self._http)
        return fetch_in_batches(endpoints.GAME_DETAILS, universe_ids, fetch_batch)

    def fetch_game_votes(self, universe_ids: Iterable[int]) -> BatchResult[int, GameVotes]:
        fetch_batch = partial(games.fetch_votes_batch, self._http)
        return fetch_in_batches(endpoints.GAME_VOTES, universe_ids, fetch_batch)

    def fetch_universe_id(self, place_id: int) -> int | None:
        return games.fetch_universe_id(self._http, place_id)

    def fetch_game_icon_urls(self, universe_ids: Iterable[int]) -> BatchResult[int, str]:
        return self._fetch_image_urls(endpoints.GAME_ICONS, universe_ids)

    def fetch_asset_thumbnail_urls(self, asset_ids: Iterable[int]) -> BatchResult[int, str]:
        return self._fetch_image_urls(endpoints.ASSET_THUMBNAILS, asset_ids)

    def fetch_bundle_thumbnail_urls(self, bundle_ids: Iterable[int]) -> BatchResult[int, str]:
        return self._fetch_image_urls(endpoints.BUNDLE_THUMBNAILS, bundle_ids)

    def download_image(self, image_url: str) -> Download:
        return self._http.download_image(image_url)

    def search_catalog(self, query: CatalogQuery, *, max_page_count: int) -> SearchResult:
        return catalog.search_catalog(self._http, query, max_page_count=max_page_count)

    def fetch_marketplace_items(
        self, collectible_item_ids: Iterable[str]
    ) -> BatchResult[str, MarketplaceItem]:
        fetch_batch = partial(catalog.fetch_marketplace_batch, self._http)
        return fetch_in_batches(endpoints.MARKETPLACE_ITEMS, collectible_item_ids, fetch_batch)

    def fetch_resale_data(
        self, collectible_item_ids: Iterable[str]
    ) -> BatchResult[str, ResaleData]:
        ids = list(collectible_item_ids)
        fetch_batch = partial(catalog.fetch_resale_batch, self._http)
        result = fetch_in_batches(endpoints.RESALE_DATA, ids, fetch_batch)
        # A 404 means "no history" for one item, but "endpoint removed" for all of them.
        if len(ids) >= MIN_RESALE_OUTAGE_ITEM_COUNT and not result.rows and not result.error:
            error = RobloxError(endpoints.RESALE_DATA.name, f"found none of id_count={len(ids)}")
            return BatchResult(failed_ids=ids, error=error)
        return result

    def _fetch_image_urls(self, endpoint: Endpoint, ids: Iterable[int]) -> BatchResult[int, str]:
        fetch_batch = partial(games.fetch_thumbnail_batch, self._http, endpoint)
        return fetch_in_batches(endpoint, ids, fetch_batch)


def create_roblox_client(
    *, settings: Settings, clock: Clock, transport: httpx.BaseTransport | None = None
) -> RobloxClient:
    # Item names and genre labels follow Accept-Language.
    headers = {"Accept-Language": "en-US", "User-Agent": "Lobbylark"}
    base_url = settings.roblox_base_url
    return RobloxClient(
        RobloxHttp(
            client=httpx.Client(headers=headers, transport=transport),
            clock=clock,
            pacer=RequestPacer(
                clock=clock, interval_factor=settings.roblox_request_interval_factor
            ),
            base_url=None if base_url is None else httpx.URL(str(base_url)),
            policy=JOB_POLICY,
        )
    )
