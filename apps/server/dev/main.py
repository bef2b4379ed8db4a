"""The dev entry point: `python -m dev.main --help`."""

import logging
import signal
import sys
import uuid
from contextlib import ExitStack
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from dev.app import create_dev_app
from dev.clock import OffsetClock
from dev.data import StandInData
from dev.databases import build_database_url, create_database_if_missing, drop_database
from dev.loopback import LOOPBACK_HOST
from dev.options import (
    DEFAULT_GAME_COUNT,
    DEFAULT_ITEM_COUNT,
    GameCountOption,
    ItemCountOption,
    RecordingsOption,
    create_dataset,
)
from dev.roblox.server import serve_stand_in
from dev.roblox.stand_in import RobloxStandIn
from dev.router import DevControls
from dev.smtp_sink import SmtpSink, serve_smtp_sink
from lobbylark.cli import HostOption, PortOption, run_http_server
from lobbylark.context import create_context
from lobbylark.database import apply_migrations
from lobbylark.logs import configure_logging
from lobbylark.settings import SERVER_DIRECTORY, Settings
from lobbylark.startup import check_app_startup, exit_on_startup_error

# Fixed, because the server refuses to start when ACCOUNT_SECRET changes.
DEV_SECRETS = {
    "token_secret": "token-secret-for-development-only",
    "account_secret": "account-secret-for-development-only",
}

SettingValues = dict[str, object]

logger = logging.getLogger("dev")


def run_dev_server(
    port: PortOption = 8000,
    host: HostOption = LOOPBACK_HOST,
    temporary: Annotated[
        bool, typer.Option(help="Use a database that is dropped on exit.")
    ] = False,
    empty: Annotated[bool, typer.Option(help="Store nothing until POST /dev/refresh.")] = False,
    history: Annotated[bool, typer.Option(help="Add 30 days of sample history.")] = True,
    live: Annotated[bool, typer.Option(help="Call the real Roblox APIs.")] = False,
    recordings: RecordingsOption = None,
    game_count: GameCountOption = DEFAULT_GAME_COUNT,
    item_count: ItemCountOption = DEFAULT_ITEM_COUNT,
) -> None:
    """Serve the API with stand-ins. --empty, --no-history and --recordings imply --temporary."""
    if live and recordings:
        raise typer.BadParameter("--live and --recordings exclude each other")
    is_temporary = temporary or empty or not history or recordings is not None
    clock, smtp_sink = OffsetClock(), SmtpSink()
    dataset = create_dataset(game_count=game_count, item_count=item_count, recordings=recordings)
    with exit_on_startup_error(), ExitStack() as stack:
        values = _open_storage(stack, is_temporary=is_temporary, is_live=live)
        values |= start_smtp_sink(stack, smtp_sink)
        if not live:
            values |= _start_stand_in(stack, RobloxStandIn(clock=clock, dataset=dataset))
        settings = Settings.model_validate(
            {**values, **DEV_SECRETS, "roblox_polling_enabled": not empty}
        )
        # The Roblox client keeps the real clock: its timeouts and pauses are real durations.
        context = replace(create_context(settings), clock=clock)
        apply_migrations(context.engine)
        check_app_startup(context)
        data = None
        if not live:
            logger.info("Preparing the sample data, which takes longest on the first start")
            data = StandInData(
                context=context, dataset=dataset, has_history=history, starts_empty=empty
            )
            data.load_initial_data()
        database_url = str(settings.database_url) if is_temporary else None
        controls = DevControls(
            clock=clock, smtp_sink=smtp_sink, data=data, database_url=database_url
        )
        run_http_server(create_dev_app(context, controls), host=host, port=port)


def _open_storage(stack: ExitStack, *, is_temporary: bool, is_live: bool) -> SettingValues:
    database_name = "lobbylark_live" if is_live else "lobbylark_dev"
    cache_directory = SERVER_DIRECTORY / ".cache" / database_name
    if is_temporary:
        database_name = f"lobbylark_temporary_{uuid.uuid4().hex}"
        cache_directory = Path(stack.enter_context(TemporaryDirectory(prefix="lobbylark-")))
    create_database_if_missing(database_name)
    if is_temporary:
        stack.callback(drop_database, database_name)
    return {
        "database_url": build_database_url(database_name),
        "image_cache_directory": cache_directory,
    }


def start_smtp_sink(stack: ExitStack, sink: SmtpSink) -> SettingValues:
    # aiosmtpd logs every address at INFO.
    logging.getLogger("mail.log").setLevel(logging.WARNING)
    return {
        "smtp_host": LOOPBACK_HOST,
        "smtp_port": stack.enter_context(serve_smtp_sink(sink)),
        "smtp_security": "none",
        "smtp_username": None,
        "smtp_password": None,
        "smtp_sender": "Lobbylark <sign-in@lobbylark.test>",
    }


def _start_stand_in(stack: ExitStack, stand_in: RobloxStandIn) -> SettingValues:
    return {
        "roblox_base_url": stack.enter_context(serve_stand_in(stand_in)),
        "roblox_request_interval_factor": 0,
    }


if __name__ == "__main__":
    configure_logging()
    # By default SIGTERM ends the process at once, which would leave a temporary database behind.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    typer.run(run_dev_server)
