"""Alembic's entry point. The `alembic` command reads DATABASE_URL; code passes an engine."""

import os

from alembic import context
from sqlalchemy import text

# Importing the application registers every table in the metadata.
import lobbylark.app  # noqa: F401
from lobbylark.database import TableModel, create_database_engine

MIGRATION_LOCK_KEY = 1

engine = context.config.attributes.get("engine") or create_database_engine(
    os.environ["DATABASE_URL"]
)

with engine.begin() as connection:
    connection.execute(text("SELECT pg_advisory_xact_lock(:key)"), {"key": MIGRATION_LOCK_KEY})
    context.configure(connection=connection, target_metadata=TableModel.metadata)
    context.run_migrations()
