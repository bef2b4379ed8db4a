from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, FastAPI, Request

from lobbylark.coach import service
from lobbylark.coach.model_generator import ModelReasonGenerator
from lobbylark.coach.reasons import ReasonGenerator
from lobbylark.coach.schemas import PicksRequest, PicksResponse
from lobbylark.coach.template_generator import TemplateReasonGenerator
from lobbylark.dependencies import AppContext, CurrentTime, limit_client_rate
from lobbylark.installs.dependencies import CurrentInstall
from lobbylark.settings import Settings

MAX_MODEL_CONNECTION_COUNT = 12


@asynccontextmanager
async def open_reason_generator(app: FastAPI) -> AsyncIterator[dict[str, ReasonGenerator]]:
    settings: Settings = app.state.context.settings
    if settings.coach_model_url is None:
        yield {"reason_generator": TemplateReasonGenerator()}
        return
    limits = httpx.Limits(max_connections=MAX_MODEL_CONNECTION_COUNT)
    async with httpx.AsyncClient(base_url=str(settings.coach_model_url), limits=limits) as client:
        yield {
            "reason_generator": ModelReasonGenerator(
                client=client,
                model_name=settings.coach_model_name,
                fallback=TemplateReasonGenerator(),
            )
        }


async def get_reason_generator(request: Request) -> ReasonGenerator:
    generator: ReasonGenerator = request.state.reason_generator
    return generator


router = APIRouter(tags=["coach"], lifespan=open_reason_generator)


@router.post("/coach/picks", dependencies=[limit_client_rate(scope="coach", rate="1200/hour")])
async def create_picks(
    body: PicksRequest,
    install: CurrentInstall,
    generator: Annotated[ReasonGenerator, Depends(get_reason_generator)],
    context: AppContext,
    now: CurrentTime,
) -> PicksResponse:
    """Write a reason for each game that the phone picked."""
    return await service.create_picks(
        engine=context.engine, generator=generator, install_id=install.id, request=body, now=now
    )
