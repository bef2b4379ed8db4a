"""Game details, votes and thumbnails, which Roblox returns as `{"data": [...]}` by ID."""

from lobbylark.roblox.endpoints import (
    ASSET_THUMBNAILS,
    BUNDLE_THUMBNAILS,
    GAME_DETAILS,
    GAME_ICONS,
    GAME_LOOKUP,
    GAME_VOTES,
    PLACE_UNIVERSE,
    Endpoint,
)
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import QueryParams, RobloxHttp
from lobbylark.roblox.payloads import GameDetails, GameVotes, Thumbnail
from lobbylark.roblox.validation import Id, Payload, parse_body, parse_rows

# Each thumbnail endpoint has its own ID parameter and its own list of valid sizes.
THUMBNAIL_PARAMS = {
    GAME_ICONS: ("universeIds", "256x256"),
    ASSET_THUMBNAILS: ("assetIds", "250x250"),
    BUNDLE_THUMBNAILS: ("bundleIds", "420x420"),
}


class DataBody(Payload):
    data: list[object]


class PlaceUniverse(Payload):
    universe_id: Id | None


def fetch_details_batch(http: RobloxHttp, ids: list[int]) -> dict[int, GameDetails]:
    endpoint = GAME_LOOKUP if len(ids) == 1 else GAME_DETAILS
    rows = _fetch_rows(http, endpoint, ids)
    games = parse_rows(endpoint, GameDetails, [row for row in rows if not _is_placeholder(row)])
    return {game.universe_id: game for game in games}


def fetch_votes_batch(http: RobloxHttp, ids: list[int]) -> dict[int, GameVotes]:
    rows = parse_rows(GAME_VOTES, GameVotes, _fetch_rows(http, GAME_VOTES, ids))
    return {votes.universe_id: votes for votes in rows}


def fetch_thumbnail_batch(http: RobloxHttp, endpoint: Endpoint, ids: list[int]) -> dict[int, str]:
    id_param, size = THUMBNAIL_PARAMS[endpoint]
    params = {"size": size, "format": "Webp", "isCircular": "false"}
    rows = _fetch_rows(http, endpoint, ids, id_param=id_param, params=params)
    # The other states can carry the URL of a generic image.
    return {
        thumbnail.target_id: thumbnail.image_url
        for thumbnail in parse_rows(endpoint, Thumbnail, rows)
        if thumbnail.state == "Completed" and thumbnail.image_url
    }


def fetch_universe_id(http: RobloxHttp, place_id: int) -> int | None:
    body = http.fetch_json(PLACE_UNIVERSE, path_id=place_id)
    return parse_body(PLACE_UNIVERSE, PlaceUniverse, body).universe_id


def _fetch_rows(
    http: RobloxHttp,
    endpoint: Endpoint,
    ids: list[int],
    *,
    id_param: str = "universeIds",
    params: QueryParams | None = None,
) -> list[object]:
    all_params = {id_param: ",".join(map(str, ids)), **(params or {})}
    rows = parse_body(endpoint, DataBody, http.fetch_json(endpoint, params=all_params)).data
    # Roblox omits an unknown ID, but no row for several IDs is a fault.
    if not rows and len(ids) > 1:
        raise RobloxError(endpoint.name, f"returned no rows for id_count={len(ids)}")
    return rows


def _is_placeholder(row: object) -> bool:
    """A moderated, deleted or region-blocked game comes back as a row without real values."""
    return isinstance(row, dict) and (row.get("id") == 0 or bool(row.get("isContentRestricted")))
