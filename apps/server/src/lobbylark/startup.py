"""The checks that run before a command, each failing with one line that names the fix."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace

import psycopg
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from alembic.util import CommandError
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError, OperationalError

from lobbylark.accounts.keys import AccountSecretChangedError
from lobbylark.app import create_app
from lobbylark.context import Context
from lobbylark.database import create_alembic_config
from lobbylark.operator_config.loader import ConfigFileError
from lobbylark.settings import Settings


class StartupError(Exception):
    pass


@contextmanager
def exit_on_startup_error() -> Iterator[None]:
    """Turn the failures that an operator can fix into a message without a traceback."""
    try:
        yield
    except (StartupError, AccountSecretChangedError) as error:
        raise SystemExit(str(error)) from error
    except ConfigFileError as error:
        raise SystemExit(f"Correct the operator config: {error}") from error
    except (OperationalError, psycopg.OperationalError) as error:
        cause = error.orig if isinstance(error, OperationalError) else error
        reason = str(cause).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot use PostgreSQL ({reason}). Start it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
        ) from error
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL reported an error ({reason}). "
            "Check DATABASE_URL, and that its role owns the database."
        ) from error
    except CommandError as error:
        raise SystemExit(
            f"Cannot migrate ({error}). Use the version that last migrated this database."
        ) from error


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = "; ".join(_describe_setting_problem(details) for details in error.errors())
        # The original error quotes the values, which are secrets.
        raise StartupError(f"Correct these environment variables: {problems}.") from None


def _describe_setting_problem(details: ErrorDetails) -> str:
    reason = details["msg"].removeprefix("Value error, ")
    problem = "is not set" if details["type"] == "missing" else f"is invalid ({reason})"
    return f"{str(details['loc'][0]).upper()} {problem}"


def check_migrations(engine: Engine) -> None:
    """Accept an unknown revision: during an upgrade, the database is newer than the code."""
    scripts = ScriptDirectory.from_config(create_alembic_config(engine))
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    outdated_revisions = {
        script.revision for script in scripts.walk_revisions() if not script.is_head
    }
    if revision is None or revision in outdated_revisions:
        raise StartupError(f"The database is at revision={revision}. Run `lobbylark migrate`.")


def check_app_startup(context: Context) -> None:
    """Run the routers' start-up checks here, because uvicorn reports a failure as a traceback."""
    settings = context.settings.model_copy(update={"roblox_polling_enabled": False})
    app = create_app(replace(context, settings=settings))

    async def run_lifespan() -> None:
        async with app.router.lifespan_context(app):
            pass

    asyncio.run(run_lifespan())
