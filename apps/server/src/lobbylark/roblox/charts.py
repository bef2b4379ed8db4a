"""Roblox's game charts, which its explore API calls sorts."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field

from lobbylark.roblox.endpoints import CHART_CONTENT, CHARTS
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import QueryParams, RobloxHttp
from lobbylark.roblox.payloads import ChartGame
from lobbylark.roblox.validation import Payload, Text, parse_body, parse_rows

TOP_EARNING_CHART_ID = "top-earning"
MAX_PAGE_COUNT = 10


@dataclass
class ChartsResult:
    """`charts` holds complete charts only, each in rank order and without sponsored games.

    When `error` is set, a chart that is absent may still exist. Otherwise Roblox has removed it.
    """

    charts: dict[str, list[ChartGame]] = field(default_factory=dict)
    error: RobloxError | None = None


class SortPage(Payload):
    sort_id: Text = ""
    content_type: str = ""
    games: Sequence[object] = ()
    next_page_token: str | None = None


class SortsPage(Payload):
    sorts: list[object]
    next_sorts_page_token: str | None = None


def fetch_charts(http: RobloxHttp) -> ChartsResult:
    # Page tokens embed the session ID, so all pages use the same one.
    params = {"sessionId": str(uuid.uuid4()), "device": "all", "country": "all"}
    sorts, listing_error = _fetch_sorts(http, params)
    result = ChartsResult(error=listing_error)
    for sort in sorts:
        try:
            result.charts[sort.sort_id] = _fetch_chart_games(http, sort, params)
        except RobloxError as error:
            result.error = error
    return result


def _fetch_sorts(
    http: RobloxHttp, params: QueryParams
) -> tuple[list[SortPage], RobloxError | None]:
    sorts: list[SortPage] = []
    page_params = params
    for _ in range(MAX_PAGE_COUNT):
        try:
            page = parse_body(CHARTS, SortsPage, http.fetch_json(CHARTS, params=page_params))
            page_sorts = parse_rows(CHARTS, SortPage, page.sorts)
        except RobloxError as error:
            return sorts, error
        sorts += [sort for sort in page_sorts if sort.content_type == "Games"]
        if not page_sorts or not sorts:
            return sorts, RobloxError(CHARTS.name, "returned no charts")
        if not page.next_sorts_page_token:
            return sorts, None
        page_params = {**params, "sortsPageToken": page.next_sorts_page_token}
    return sorts, RobloxError(CHARTS.name, f"exceeded max_page_count={MAX_PAGE_COUNT}")


def _fetch_chart_games(http: RobloxHttp, sort: SortPage, params: QueryParams) -> list[ChartGame]:
    # Top Earning is known to have several pages, whether or not the listing says so.
    has_more_pages = bool(sort.next_page_token) or sort.sort_id == TOP_EARNING_CHART_ID
    rows = _fetch_all_pages(http, sort.sort_id, params) if has_more_pages else sort.games
    if not rows:
        raise RobloxError(CHARTS.name, f"returned no games for sort_id={sort.sort_id}")
    games = parse_rows(CHARTS, ChartGame, rows)
    # A game whose rank changes between two page requests can be on both pages.
    return list({game.universe_id: game for game in games if not game.is_sponsored}.values())


def _fetch_all_pages(http: RobloxHttp, sort_id: str, params: QueryParams) -> list[object]:
    rows: list[object] = []
    page_params = {**params, "sortId": sort_id}
    for _ in range(MAX_PAGE_COUNT):
        body = http.fetch_json(CHART_CONTENT, params=page_params)
        page = parse_body(CHART_CONTENT, SortPage, body)
        if not page.games:
            raise RobloxError(CHART_CONTENT.name, f"returned no games for sort_id={sort_id}")
        rows += page.games
        if not page.next_page_token:
            return rows
        page_params["pageToken"] = page.next_page_token
    raise RobloxError(CHART_CONTENT.name, f"exceeded max_page_count={MAX_PAGE_COUNT}")
