"""The production application, with the dev routes and CORS for the browser preview."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.router import DevControls, router
from dev.server_mode import ServerModeMiddleware
from lobbylark.app import create_app
from lobbylark.context import Context


def create_dev_app(context: Context, controls: DevControls) -> ASGIApp:
    app = create_app(context)
    app.state.dev_controls = controls
    app.include_router(router)
    app.add_middleware(ServerModeMiddleware, switch=controls.mode_switch)
    # Wrapped, not added, so that the browser can also read the response to an unexpected error.
    return CORSMiddleware(
        app,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
