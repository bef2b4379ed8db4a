"""The application factory, shared by the production and dev entry points."""

from importlib.metadata import version

from fastapi import FastAPI

from lobbylark.accounts.router import router as accounts_router
from lobbylark.ads.router import router as ads_router
from lobbylark.backups.router import router as backups_router
from lobbylark.backups.schemas import MAX_BACKUP_REQUEST_BYTES
from lobbylark.body_limit import BodyLimitMiddleware
from lobbylark.catalog.router import router as catalog_router
from lobbylark.coach.router import router as coach_router
from lobbylark.compression import CompressionMiddleware
from lobbylark.context import Context
from lobbylark.errors import register_error_handlers
from lobbylark.games.router import router as games_router
from lobbylark.images.router import router as images_router
from lobbylark.installs.router import router as installs_router
from lobbylark.metrics.router import router as metrics_router
from lobbylark.offers.router import router as offers_router
from lobbylark.operator_config.router import router as operator_config_router
from lobbylark.referrals.router import router as referrals_router
from lobbylark.refresh.router import router as refresh_router
from lobbylark.schemas import ErrorBody

# Routes are matched in this order, so the most requested come first.
ROUTERS = (
    games_router,
    metrics_router,
    catalog_router,
    images_router,
    refresh_router,
    operator_config_router,
    ads_router,
    installs_router,
    referrals_router,
    offers_router,
    coach_router,
    accounts_router,
    backups_router,
)
LIST_PATHS = frozenset({"/games", "/metrics", "/catalog"})


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Lobbylark",
        version=version("lobbylark"),
        docs=None,
        # Requests are not recorded anywhere, so FastAPI need not look for a provider on each one.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorBody, "description": "The request was refused"},
            "5XX": {"model": ErrorBody, "description": "The server failed"},
        },
    )
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={"/backup": MAX_BACKUP_REQUEST_BYTES})
    app.add_middleware(CompressionMiddleware, precompressed_paths=LIST_PATHS)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(context: Context) -> FastAPI:
    app = create_api()
    app.state.context = context
    return app
