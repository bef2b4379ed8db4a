"""The `lobbylark` console script."""

from typing import Annotated

import typer
import uvicorn
from starlette.types import ASGIApp

from lobbylark.app import create_app
from lobbylark.context import Context, create_context
from lobbylark.database import apply_migrations
from lobbylark.interpreter import tune_interpreter
from lobbylark.logs import configure_logging
from lobbylark.refresh.cycle import run_refresh_cycle
from lobbylark.startup import (
    check_app_startup,
    check_migrations,
    exit_on_startup_error,
    load_settings,
)

SHUTDOWN_TIMEOUT_SECONDS = 5

PortOption = Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")]
HostOption = Annotated[str, typer.Option(help="The address to listen on.")]

cli = typer.Typer(
    help="The Lobbylark server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.callback()(configure_logging)


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    with exit_on_startup_error():
        apply_migrations(create_context(load_settings()).engine)
    typer.echo("The database is up to date.")


@cli.command("refresh")
def refresh_data() -> None:
    """Run one refresh cycle now, due or not. Exit with status 1 if a source fails."""
    with exit_on_startup_error():
        failing_sources = run_refresh_cycle(_create_checked_context())
    if failing_sources:
        raise SystemExit(f"The refresh finished with failing sources: {', '.join(failing_sources)}")
    typer.echo("The refresh finished.")


@cli.command("serve")
def serve_api(port: PortOption = 8000, host: HostOption = "127.0.0.1") -> None:
    """Serve the API, and refresh every 10 minutes unless ROBLOX_POLLING_ENABLED is false."""
    with exit_on_startup_error():
        context = _create_checked_context()
    run_http_server(create_app(context), host=host, port=port)


def run_http_server(app: ASGIApp, *, host: str, port: int) -> None:
    tune_interpreter()
    uvicorn.run(
        app,
        host=host,
        port=port,
        # Otherwise uvicorn reads WEB_CONCURRENCY, which hosts set, and refuses to start above 1.
        workers=1,
        # uvicorn's access log and its WebSocket handshake log name each client's IP address.
        access_log=False,
        ws="none",
        log_config=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def _create_checked_context() -> Context:
    context = create_context(load_settings())
    check_migrations(context.engine)
    check_app_startup(context)
    return context
