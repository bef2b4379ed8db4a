from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, FastAPI, Path, Request, Response

from lobbylark.catalog.item_ids import ItemId, parse_roblox_id
from lobbylark.dependencies import limit_client_rate
from lobbylark.images.models import ThumbnailKind
from lobbylark.images.service import ThumbnailLoader
from lobbylark.images.thumbnails import get_item_thumbnail_kind
from lobbylark.schemas import RobloxId

IMAGE_HEADERS = {"Cache-Control": "public, max-age=86400", "X-Content-Type-Options": "nosniff"}

# FastAPI's `responses` parameter is declared with this type.
IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.OK.value: {"content": {"image/webp": {}, "image/png": {}, "image/jpeg": {}}}
}


@asynccontextmanager
async def create_thumbnail_loader(app: FastAPI) -> AsyncIterator[dict[str, ThumbnailLoader]]:
    yield {"thumbnail_loader": ThumbnailLoader(app.state.context)}


router = APIRouter(
    prefix="/images",
    tags=["images"],
    lifespan=create_thumbnail_loader,
    dependencies=[limit_client_rate(scope="images", rate="30000/minute")],
)


async def create_image_response(request: Request, kind: ThumbnailKind, target_id: int) -> Response:
    loader: ThumbnailLoader = request.state.thumbnail_loader
    image = await loader.load_thumbnail(kind=kind, target_id=target_id)
    return Response(image.content, media_type=image.media_type, headers=IMAGE_HEADERS)


@router.get("/games/{universeId}", response_class=Response, responses=IMAGE_RESPONSES)
async def get_game_image(
    universe_id: Annotated[RobloxId, Path(alias="universeId")], request: Request
) -> Response:
    return await create_image_response(request, ThumbnailKind.GAME, int(universe_id))


@router.get("/items/{itemId}", response_class=Response, responses=IMAGE_RESPONSES)
async def get_item_image(
    item_id: Annotated[ItemId, Path(alias="itemId")], request: Request
) -> Response:
    kind = get_item_thumbnail_kind(item_id)
    return await create_image_response(request, kind, parse_roblox_id(item_id))
