from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from fastapi import APIRouter, FastAPI, Request, Response

from lobbylark.errors import NotFoundError
from lobbylark.metrics import service
from lobbylark.metrics.definitions import METRIC_DEFINITIONS
from lobbylark.metrics.published_figures import load_published_figures
from lobbylark.metrics.schemas import MetricDetail, MetricList
from lobbylark.refresh.list_cache import NOT_MODIFIED_RESPONSES, CachedList
from lobbylark.refresh.versions import DataTopic

METRIC_LIST = CachedList(topic=DataTopic.METRICS, build_body=service.build_metric_list)
METRIC_DETAILS = {
    definition.key.value: CachedList(
        topic=DataTopic.METRICS,
        build_body=partial(service.build_metric_detail, definition=definition),
    )
    for definition in METRIC_DEFINITIONS
}


@asynccontextmanager
async def validate_published_figures(app: FastAPI) -> AsyncIterator[None]:
    load_published_figures(app.state.context.settings.config_directory)
    yield


router = APIRouter(lifespan=validate_published_figures)


@router.get("/metrics", response_model=MetricList, responses=NOT_MODIFIED_RESPONSES)
async def list_metrics(request: Request) -> Response:
    return await METRIC_LIST.create_response(request)


@router.get("/metrics/{key}", response_model=MetricDetail, responses=NOT_MODIFIED_RESPONSES)
async def get_metric(key: str, request: Request) -> Response:
    if key not in METRIC_DETAILS:
        raise NotFoundError("No metric has this key")
    return await METRIC_DETAILS[key].create_response(request)
