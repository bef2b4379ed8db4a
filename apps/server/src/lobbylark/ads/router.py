from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from lobbylark.ads.schemas import AdsFile, SponsorCard
from lobbylark.ads.service import choose_card
from lobbylark.context import Context
from lobbylark.dependencies import CurrentTime
from lobbylark.games.genres import Genre
from lobbylark.operator_config.loader import load_config_file


@asynccontextmanager
async def load_ads_at_startup(app: FastAPI) -> AsyncIterator[dict[str, AdsFile]]:
    context: Context = app.state.context
    yield {"ads": load_config_file(context.settings.config_directory / "ads.toml", AdsFile)}


router = APIRouter(tags=["ads"], lifespan=load_ads_at_startup)


@router.get("/ads")
async def get_sponsor_card(
    request: Request, now: CurrentTime, genre: Genre | None = None
) -> SponsorCard:
    ads: AdsFile = request.state.ads
    return choose_card(cards=ads.cards, genre=genre, now=now)
