"""Create the metrics tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "metric_point",
        sa.Column("metric_key", sa.String, nullable=False),
        sa.Column("step", sa.String, nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Float, nullable=False),
        sa.PrimaryKeyConstraint("metric_key", "step", "started_at", name="metric_point_pkey"),
    )
    op.create_table(
        "metric_state",
        sa.Column("metric_key", sa.String, nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_pct", sa.Float),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source", sa.String),
        sa.PrimaryKeyConstraint("metric_key", name="metric_state_pkey"),
    )
    op.create_table(
        "related_figure_set",
        sa.Column("group_name", sa.String, nullable=False),
        sa.Column("figures", JSONB, nullable=False),
        sa.PrimaryKeyConstraint("group_name", name="related_figure_set_pkey"),
    )
    op.create_table(
        "price_index_member",
        sa.Column("item_id", sa.String, nullable=False),
        sa.Column("base_price", sa.Float, nullable=False),
        sa.PrimaryKeyConstraint("item_id", name="price_index_member_pkey"),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["catalog_item.item_id"],
            name="price_index_member_item_id_fkey",
            ondelete="CASCADE",
        ),
    )
