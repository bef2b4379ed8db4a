from http import HTTPStatus
from typing import Annotated, Any

import anyio
from fastapi import APIRouter, Depends, Path, Response

from lobbylark.catalog.item_ids import ItemId, parse_roblox_id
from lobbylark.dependencies import AppContext
from lobbylark.images.models import ThumbnailKind
from lobbylark.images.service import load_thumbnail
from lobbylark.images.thumbnails import get_item_thumbnail_kind
from lobbylark.roblox.http import Download
from lobbylark.schemas import RobloxId

MAX_CONCURRENT_DOWNLOAD_COUNT = 8
IMAGE_HEADERS = {"Cache-Control": "public, max-age=86400", "X-Content-Type-Options": "nosniff"}

# FastAPI's `responses` parameter is declared with this type.
IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.OK.value: {"content": {"image/webp": {}, "image/png": {}, "image/jpeg": {}}}
}

router = APIRouter(prefix="/images", tags=["images"])


async def create_download_limiter() -> anyio.CapacityLimiter:
    """Downloads have their own threads, so that a slow CDN cannot stall the other routes."""
    return anyio.CapacityLimiter(MAX_CONCURRENT_DOWNLOAD_COUNT)


DownloadLimiter = Annotated[
    anyio.CapacityLimiter, Depends(create_download_limiter, scope="lifespan")
]


def create_image_response(image: Download) -> Response:
    return Response(image.content, media_type=image.media_type, headers=IMAGE_HEADERS)


@router.get("/games/{universeId}", response_class=Response, responses=IMAGE_RESPONSES)
async def get_game_image(
    universe_id: Annotated[RobloxId, Path(alias="universeId")],
    context: AppContext,
    limiter: DownloadLimiter,
) -> Response:
    image = await load_thumbnail(
        context=context, kind=ThumbnailKind.GAME, target_id=int(universe_id), limiter=limiter
    )
    return create_image_response(image)


@router.get("/items/{itemId}", response_class=Response, responses=IMAGE_RESPONSES)
async def get_item_image(
    item_id: Annotated[ItemId, Path(alias="itemId")], context: AppContext, limiter: DownloadLimiter
) -> Response:
    image = await load_thumbnail(
        context=context,
        kind=get_item_thumbnail_kind(item_id),
        target_id=parse_roblox_id(item_id),
        limiter=limiter,
    )
    return create_image_response(image)
