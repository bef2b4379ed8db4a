"""The PostgreSQL engine, the base class of all tables, and migrations."""

from collections.abc import Mapping, Sequence
from typing import Any

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, MetaData, make_url
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, SQLModel, create_engine, inspect

from lobbylark.settings import SERVER_DIRECTORY

CONNECT_TIMEOUT_SECONDS = 5
# JIT compilation of the refresh job's queries takes longer than running them.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off"


class TableModel(SQLModel):
    metadata = MetaData(
        naming_convention={
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ck": "%(table_name)s_%(constraint_name)s_check",
            "fk": "%(table_name)s_%(column_0_name)s_fkey",
            "pk": "%(table_name)s_pkey",
        }
    )


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_size=16,
        max_overflow=4,
        # Statement parameters hold user input, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": SESSION_OPTIONS},
    )


def upsert_rows(
    *, session: Session, model: type[TableModel], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows`, which all have the same keys; on a primary key conflict, update those keys."""
    if not rows:
        return
    key_names = [column.name for column in inspect(model).primary_key]
    statement = insert(model)
    updates = {name: statement.excluded[name] for name in rows[0] if name not in key_names}
    session.connection().execute(
        statement.on_conflict_do_update(index_elements=key_names, set_=updates), rows
    )


def create_alembic_config(engine: Engine) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"engine": engine})


def apply_migrations(engine: Engine) -> None:
    command.upgrade(create_alembic_config(engine), "head")
