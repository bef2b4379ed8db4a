from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from lobbylark.context import Context
from lobbylark.operator_config.dependencies import LoadedConfig
from lobbylark.operator_config.schemas import OperatorConfig
from lobbylark.operator_config.service import load_operator_config


@asynccontextmanager
async def load_config_at_startup(app: FastAPI) -> AsyncIterator[dict[str, OperatorConfig]]:
    context: Context = app.state.context
    yield {"operator_config": load_operator_config(context.settings.config_directory)}


router = APIRouter(tags=["config"], lifespan=load_config_at_startup)


@router.get("/config")
async def get_operator_config(config: LoadedConfig) -> OperatorConfig:
    return config
