from typing import Annotated

from fastapi import Depends, Request

from lobbylark.operator_config.schemas import OperatorConfig


async def get_loaded_config(request: Request) -> OperatorConfig:
    config: OperatorConfig = request.state.operator_config
    return config


LoadedConfig = Annotated[OperatorConfig, Depends(get_loaded_config)]
