"""The routes behind the dev panel and the end-to-end tests. They are not part of OpenAPI."""

from dataclasses import dataclass, field, replace
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request
from fastapi.concurrency import run_in_threadpool
from pydantic import Field

from dev.clock import OffsetClock
from dev.data import StandInData, delete_user_data
from dev.server_mode import ServerMode, ServerModeSwitch
from dev.smtp_sink import SmtpSink
from lobbylark.catalog.item_ids import ItemId
from lobbylark.dependencies import AppContext
from lobbylark.errors import ConflictError, NotFoundError
from lobbylark.rate_limits import ClientRateLimiter
from lobbylark.refresh.version_watcher import VersionWatcher
from lobbylark.schemas import ApiModel

MAX_OFFSET_SECONDS = 366 * 24 * 60 * 60
MAX_PRICE = 10**12


@dataclass(frozen=True, kw_only=True)
class DevControls:
    clock: OffsetClock
    smtp_sink: SmtpSink
    # None with live data.
    data: StandInData | None
    # Set only for a temporary database.
    database_url: str | None
    mode_switch: ServerModeSwitch = field(default_factory=ServerModeSwitch)

    def require_stand_in(self) -> StandInData:
        if self.data is None:
            raise ConflictError("This control needs the stand-in, but the server uses live data")
        return self.data


async def get_controls(request: Request) -> DevControls:
    controls: DevControls = request.app.state.dev_controls
    return controls


Controls = Annotated[DevControls, Depends(get_controls)]


class DevState(ApiModel):
    server_mode: ServerMode
    is_sample_data: bool
    last_sign_in_code: str | None
    clock_offset_seconds: float
    database_url: str | None


class SignInCode(ApiModel):
    code: str


class ServerModeUpdate(ApiModel):
    mode: ServerMode


class PriceUpdate(ApiModel):
    price: Annotated[int, Field(ge=0, le=MAX_PRICE)] | None


class ClockUpdate(ApiModel):
    offset_seconds: float = Field(ge=-MAX_OFFSET_SECONDS, le=MAX_OFFSET_SECONDS)


router = APIRouter(prefix="/dev", include_in_schema=False)


async def rebuild_lists(request: Request) -> None:
    """Serve the new data as soon as this request ends, not at the watcher's next poll."""
    watcher: VersionWatcher = request.state.version_watcher
    await watcher.poll_versions()


@router.get("/state")
async def get_dev_state(controls: Controls) -> DevState:
    return DevState(
        server_mode=controls.mode_switch.mode,
        is_sample_data=controls.data is not None,
        last_sign_in_code=controls.smtp_sink.last_code,
        clock_offset_seconds=controls.clock.offset.total_seconds(),
        database_url=controls.database_url,
    )


@router.get("/sign-in-code")
async def get_sign_in_code(email: str, controls: Controls) -> SignInCode:
    code = controls.smtp_sink.codes_by_email.get(email.strip().lower())
    if code is None:
        raise NotFoundError("No sign-in code was sent to that email")
    return SignInCode(code=code)


@router.put("/server-mode", status_code=HTTPStatus.NO_CONTENT)
async def set_server_mode(body: ServerModeUpdate, controls: Controls) -> None:
    controls.mode_switch.set_mode(body.mode)


@router.put("/items/{itemId}/price", status_code=HTTPStatus.NO_CONTENT)
async def set_item_price(
    item_id: Annotated[ItemId, Path(alias="itemId")],
    body: PriceUpdate,
    controls: Controls,
    request: Request,
) -> None:
    await run_in_threadpool(controls.require_stand_in().set_item_price, item_id, body.price)
    await rebuild_lists(request)


@router.post("/refresh", status_code=HTTPStatus.NO_CONTENT)
async def refresh_data(controls: Controls, request: Request) -> None:
    await run_in_threadpool(controls.require_stand_in().refresh_data)
    await rebuild_lists(request)


@router.put("/clock", status_code=HTTPStatus.NO_CONTENT)
async def set_clock_offset(body: ClockUpdate, controls: Controls) -> None:
    # Live samples would be stored under the wrong times.
    if body.offset_seconds != 0:
        controls.require_stand_in()
    controls.clock.offset = timedelta(seconds=body.offset_seconds)


@router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
async def reset_server(controls: Controls, context: AppContext, request: Request) -> None:
    controls.mode_switch.set_mode(ServerMode.NORMAL)
    controls.clock.offset = timedelta(0)
    controls.smtp_sink.clear_codes()
    request.app.state.context = replace(context, rate_limiter=ClientRateLimiter())
    await run_in_threadpool(delete_user_data, context)
    if controls.data is not None:
        await run_in_threadpool(controls.data.reset_data)
    await rebuild_lists(request)
