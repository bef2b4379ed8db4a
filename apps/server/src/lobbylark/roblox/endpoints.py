"""Roblox's public endpoints, with batch sizes and intervals that stay within its per-IP limits."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Endpoint:
    name: str
    url: str
    interval_seconds: float
    batch_size: int = 1
    # The shortest pause after a 429, for an endpoint whose headers understate the block.
    min_pause_seconds: float = 1


APIS = "https://apis.roblox.com"
CATALOG = "https://catalog.roblox.com"
GAMES = "https://games.roblox.com"
THUMBNAILS = "https://thumbnails.roblox.com"
CDN_HOST_SUFFIX = ".rbxcdn.com"

CHARTS = Endpoint("charts", f"{APIS}/explore-api/v1/get-sorts", 1.5)
CHART_CONTENT = Endpoint("chart_content", f"{APIS}/explore-api/v1/get-sort-content", 1.5)

# /v1/games has an undeclared limit of about 500 IDs a minute. Batches use at most 450 of them and
# single lookups at most 30, so a lookup never has to queue behind the refresh job's batches.
GAME_DETAILS = Endpoint("game_details", f"{GAMES}/v1/games", 7, 50, min_pause_seconds=60)
GAME_LOOKUP = Endpoint("game_lookup", f"{GAMES}/v1/games", 2, min_pause_seconds=60)

GAME_VOTES = Endpoint("game_votes", f"{GAMES}/v1/games/votes", 1, 50)
PLACE_UNIVERSE = Endpoint("place_universe", APIS + "/universes/v1/places/{id}/universe", 1)

GAME_ICONS = Endpoint("game_icons", f"{THUMBNAILS}/v1/games/icons", 1, 50)
ASSET_THUMBNAILS = Endpoint("asset_thumbnails", f"{THUMBNAILS}/v1/assets", 1, 100)
BUNDLE_THUMBNAILS = Endpoint("bundle_thumbnails", f"{THUMBNAILS}/v1/bundles/thumbnails", 1, 30)

CATALOG_SEARCH = Endpoint("catalog_search", f"{CATALOG}/v2/search/items/details", 8)
MARKETPLACE_ITEMS = Endpoint(
    "marketplace_items", f"{APIS}/marketplace-items/v1/items/details", 2, 30
)
RESALE_DATA = Endpoint("resale_data", APIS + "/marketplace-sales/v1/item/{id}/resale-data", 2)
