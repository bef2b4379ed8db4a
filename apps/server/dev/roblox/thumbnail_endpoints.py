"""The stand-in's thumbnail endpoints and CDN."""

import httpx

from dev.roblox.art import render_thumbnail
from dev.roblox.records import Dataset, GameRecord, ItemRecord
from dev.roblox.wire import RefusedRequestError, parse_ids

CDN_PATH_PREFIX = "/180DAY-"


def get_game_icons(dataset: Dataset, request: httpx.Request) -> object:
    _check_size(request, ("50x50", "128x128", "150x150", "256x256", "420x420", "512x512"))
    ids = parse_ids(request, "universeIds", max_count=50)
    return {"data": [_format_row(dataset, "Game", key) for key in ids if key in dataset.games]}


def get_asset_thumbnails(dataset: Dataset, request: httpx.Request) -> object:
    _check_size(request, ("30x30", "150x150", "250x250", "420x420", "512x512", "700x700"))
    ids = parse_ids(request, "assetIds", max_count=100)
    return {"data": [_format_row(dataset, "Asset", key) for key in ids]}


def get_bundle_thumbnails(dataset: Dataset, request: httpx.Request) -> object:
    _check_size(request, ("150x150", "420x420"))
    ids = parse_ids(request, "bundleIds", max_count=30)
    return {"data": [_format_row(dataset, "Bundle", key) for key in ids]}


def get_image(dataset: Dataset, request: httpx.Request) -> httpx.Response:
    """Answer with a PNG whichever format was requested, since resvg writes no other."""
    target_type, target_id = request.url.path.split("/")[1].split("-")[1:]
    record = _find_record(dataset, target_type, int(target_id))
    if record is None:
        raise RefusedRequestError("NotFound", status_code=404)
    content = render_thumbnail(target_id=int(target_id), glyph_name=record.glyph_name)
    return httpx.Response(200, content=content, headers={"content-type": "image/png"})


def _check_size(request: httpx.Request, sizes: tuple[str, ...]) -> None:
    if request.url.params.get("size", sizes[0]) not in sizes:
        raise RefusedRequestError("The requested size is invalid.", code=3)


def _find_record(
    dataset: Dataset, target_type: str, target_id: int
) -> GameRecord | ItemRecord | None:
    if target_type == "Game":
        return dataset.games.get(target_id)
    return dataset.items.get((target_type, target_id))


def _format_row(dataset: Dataset, target_type: str, target_id: int) -> object:
    record = _find_record(dataset, target_type, target_id)
    path = f"{CDN_PATH_PREFIX}{target_type}-{target_id}/256/256/Image/Png/noFilter"
    return {
        "targetId": target_id,
        "state": record.thumbnail_state if record else "Error",
        "imageUrl": f"https://tr.rbxcdn.com{path}",
        "version": "TN3",
    }
