"""The stand-in's charts, game details, votes and place lookup."""

from collections import defaultdict

import httpx

from dev.roblox.records import Dataset, GameRecord
from dev.roblox.wire import RefusedRequestError, format_timestamp, get_page, parse_ids

SORTS_PAGE_SIZE = 6
MIN_CHART_PAGE_SIZE = 100
# Roblox's longest chart has five pages. Larger datasets get larger pages, not more of them.
MAX_CHART_PAGE_COUNT = 5
MAX_ID_COUNT = 50

FILTERS_SORT = {"contentType": "Filters", "id": "filters_v5", "sortId": "filters_v5", "filters": []}
PLACEHOLDER_ROW = {
    "id": 0,
    "rootPlaceId": 0,
    "name": "[TITLE UNAVAILABLE]",
    "description": "[DESCRIPTION UNAVAILABLE]",
    "creator": {"id": 0, "name": "[UNKNOWN]", "type": "Group"},
    "created": "0001-01-01T05:51:00Z",
    "updated": "0001-01-01T05:51:00Z",
    "isContentRestricted": True,
}


def get_sorts(dataset: Dataset, request: httpx.Request) -> object:
    session_id = request.url.params.get("sessionId", "")
    charts = _group_by_chart(dataset)
    sort_ids, next_token = get_page(
        [None, *charts],
        token=request.url.params.get("sortsPageToken"),
        page_size=SORTS_PAGE_SIZE,
        scope=session_id,
    )
    sorts = [
        FILTERS_SORT if sort_id is None else _format_sort(sort_id, charts[sort_id], request)
        for sort_id in sort_ids
    ]
    return {"header": {"sorts": None}, "sorts": sorts, "nextSortsPageToken": next_token or ""}


def get_sort_content(dataset: Dataset, request: httpx.Request) -> object:
    sort_id = request.url.params.get("sortId", "")
    games = _group_by_chart(dataset).get(sort_id)
    if games is None:
        raise RefusedRequestError("The sort is invalid.")
    return _format_sort(sort_id, games, request)


def get_game_details(dataset: Dataset, request: httpx.Request) -> object:
    games = _find_games(dataset, request)
    return {"data": [PLACEHOLDER_ROW if g.is_restricted else _format_details(g) for g in games]}


def get_game_votes(dataset: Dataset, request: httpx.Request) -> object:
    rows = [
        {"id": game.universe_id, "upVotes": game.up_votes, "downVotes": game.down_votes}
        for game in _find_games(dataset, request)
    ]
    return {"data": rows}


def get_place_universe(dataset: Dataset, request: httpx.Request) -> object:
    place_id = int(request.url.path.split("/")[-2])
    matches = (game.universe_id for game in dataset.games.values() if game.place_id == place_id)
    return {"universeId": next(matches, None)}


def _find_games(dataset: Dataset, request: httpx.Request) -> list[GameRecord]:
    universe_ids = parse_ids(request, "universeIds", max_count=MAX_ID_COUNT)
    # Reversed, so that a client that joins rows by position fails its tests.
    return [dataset.games[key] for key in reversed(universe_ids) if key in dataset.games]


def _group_by_chart(dataset: Dataset) -> dict[str, list[GameRecord]]:
    charts = defaultdict(list)
    for game in dataset.games.values():
        for chart_id in game.chart_ids:
            charts[chart_id].append(game)
    return charts


def _format_sort(sort_id: str, games: list[GameRecord], request: httpx.Request) -> object:
    page, next_token = get_page(
        sorted(games, key=lambda game: game.chart_ranks.get(sort_id, 0)),
        token=request.url.params.get("pageToken"),
        page_size=max(MIN_CHART_PAGE_SIZE, -(-len(games) // MAX_CHART_PAGE_COUNT)),
        scope=f"{request.url.params.get('sessionId')}/{sort_id}",
    )
    return {
        "contentType": "Games",
        "id": f"{sort_id}_V1",
        "sortId": sort_id,
        "sortDisplayName": sort_id.replace("-", " ").title(),
        "games": [_format_chart_row(game) for game in page],
        **({"nextPageToken": next_token} if next_token else {}),
    }


def _format_chart_row(game: GameRecord) -> object:
    return {
        "universeId": game.universe_id,
        "rootPlaceId": game.place_id,
        "name": game.name,
        "playerCount": game.playing,
        "totalUpVotes": game.up_votes,
        "totalDownVotes": game.down_votes,
        "isSponsored": game.is_sponsored,
        "nativeAdData": "",
        "minimumAge": game.minimum_age,
        "ageRecommendationDisplayName": f"Maturity: {game.content_maturity.title()}",
        "contentMaturity": game.content_maturity,
        "genreL1": game.genre_l1,
    }


def _format_details(game: GameRecord) -> object:
    return {
        "id": game.universe_id,
        "rootPlaceId": game.place_id,
        "name": game.name,
        "description": game.description,
        "creator": {"id": 2, "name": game.creator_name, "type": "Group"},
        "price": None,
        "playing": game.playing,
        "visits": game.visits,
        "maxPlayers": 20,
        "created": format_timestamp(game.created),
        "updated": format_timestamp(game.updated),
        "genre": "All",
        "genre_l1": game.genre_l1,
        "genre_l2": game.genre_l2,
        "favoritedCount": game.favorites,
        "isContentRestricted": False,
    }
