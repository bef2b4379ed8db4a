"""Create the coach tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "daily_picks_usage",
        sa.Column(
            "install_id",
            sa.Uuid,
            sa.ForeignKey("install.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("local_date", sa.Date, primary_key=True, index=True),
        sa.Column("request_ids", sa.ARRAY(sa.Uuid), nullable=False),
    )
