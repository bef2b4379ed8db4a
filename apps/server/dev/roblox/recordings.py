"""Loads a directory of recorded Roblox responses as the stand-in's dataset.

Files are recognized by name: games_details*.json, games_votes*.json, explore_sort_rankings.csv,
catalog_search*.json and marketplace_sales*.json. Any of them can be absent.
"""

import csv
import json
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from typing import Any

from dev.roblox.records import Dataset, GameRecord, ItemRecord, SaleRecord

Row = dict[str, Any]


def load_recordings(directory: Path) -> Dataset:
    dataset = Dataset()
    # Files are read in name order, so a later file replaces the games of an earlier one.
    for row in _read_rows(directory, "games_details*.json"):
        if row["id"] != 0:
            dataset.games[row["id"]] = _convert_game(row)
    for row in _read_rows(directory, "games_votes*.json"):
        if game := dataset.games.get(row["id"]):
            game.up_votes, game.down_votes = row["upVotes"], row["downVotes"]
    for path in directory.glob("explore_sort_rankings.csv"):
        _add_chart_entries(dataset, path)
    resale_bodies = {
        key: body
        for bodies in _read_bodies(directory, "marketplace_sales*.json")
        for key, body in bodies.items()
    }
    for row in _read_rows(directory, "catalog_search*.json"):
        item = _convert_item(row, resale_bodies.get(row["collectibleItemId"], {}))
        dataset.items[item.item_type, item.id] = item
    return dataset


def _read_bodies(directory: Path, pattern: str) -> Iterator[Row]:
    return (json.loads(path.read_bytes()) for path in sorted(directory.glob(pattern)))


def _read_rows(directory: Path, pattern: str) -> Iterator[Row]:
    return (row for body in _read_bodies(directory, pattern) for row in body["data"])


def _convert_game(row: Row) -> GameRecord:
    return GameRecord(
        universe_id=row["id"],
        place_id=row["rootPlaceId"],
        name=row["name"],
        creator_name=row["creator"]["name"],
        playing=row["playing"],
        visits=row["visits"],
        favorites=row["favoritedCount"],
        genre_l1=row["genre_l1"],
        genre_l2=row["genre_l2"],
        created=datetime.fromisoformat(row["created"]),
        updated=datetime.fromisoformat(row["updated"]),
        chart_ids=[],
        glyph_name="gamepad",
    )


def _add_chart_entries(dataset: Dataset, path: Path) -> None:
    for row in csv.DictReader(path.read_text(encoding="utf-8").splitlines()):
        universe_id = int(row["universe_id"])
        # A chart game without recorded details is answered with Roblox's placeholder row.
        unrecorded_game = GameRecord(
            universe_id=universe_id, place_id=universe_id, name="", is_restricted=True, chart_ids=[]
        )
        game = dataset.games.setdefault(universe_id, unrecorded_game)
        game.chart_ids.append(row["sort_id"])
        game.chart_ranks[row["sort_id"]] = int(row["rank"])
        game.minimum_age = int(row["minimum_age"] or 0)
        game.content_maturity = row["content_maturity"] or "unrated"


def _convert_item(row: Row, resale_body: Row) -> ItemRecord:
    points = zip(
        resale_body.get("priceDataPoints", []), resale_body.get("volumeDataPoints", []), strict=True
    )
    return ItemRecord(
        id=row["id"],
        item_type=row["itemType"],
        collectible_item_id=row["collectibleItemId"],
        name=row["name"],
        # Group 1 is not Roblox, but the stand-in lists every creator as a user.
        creator_id=row["creatorTargetId"] if row["creatorType"] == "User" else 2,
        creator_name=row["creatorName"],
        price=row.get("price"),
        is_off_sale=row.get("isOffSale", False),
        lowest_resale_price=row.get("lowestResalePrice"),
        total_quantity=row.get("totalQuantity", 0),
        units_available=row.get("unitsAvailableForConsumption", 0),
        favorite_count=row["favoriteCount"],
        recent_average_price=resale_body.get("recentAveragePrice"),
        sales=[
            SaleRecord(
                datetime.fromisoformat(price["date"]).date(), price["value"], volume["value"]
            )
            for price, volume in points
        ],
        glyph_name="top-hat",
    )
