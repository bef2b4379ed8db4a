"""Create the refresh tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "data_version",
        sa.Column("topic", sa.String, nullable=False),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.PrimaryKeyConstraint("topic", name="data_version_pkey"),
    )
    op.create_table(
        "source_status",
        sa.Column("name", sa.String, nullable=False),
        sa.Column("succeeded_at", sa.DateTime(timezone=True)),
        sa.Column("failed_at", sa.DateTime(timezone=True)),
        sa.Column("last_error", sa.String),
        sa.Column("is_failing", sa.Boolean, nullable=False),
        sa.PrimaryKeyConstraint("name", name="source_status_pkey"),
    )
    op.create_table(
        "finished_cycle",
        sa.Column("id", sa.Integer, nullable=False, autoincrement=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="finished_cycle_pkey"),
    )
