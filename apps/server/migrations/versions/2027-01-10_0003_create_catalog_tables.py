"""Create the catalog tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def create_item_key_column() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("catalog_item.item_id", ondelete="CASCADE")
    return sa.Column("item_id", sa.String(), foreign_key, primary_key=True)


def upgrade() -> None:
    op.create_table(
        "catalog_item",
        sa.Column("item_id", sa.String(), primary_key=True),
        sa.Column("collectible_item_id", sa.String()),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("creator_name", sa.String(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("is_limited", sa.Boolean(), nullable=False),
        sa.Column("list_price", sa.BigInteger()),
        sa.Column("price", sa.BigInteger()),
        sa.Column("price_type", sa.String()),
        sa.Column("remaining", sa.BigInteger()),
        sa.Column("total", sa.BigInteger()),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_name", sa.String()),
        sa.Column("search_rank", sa.Integer()),
        sa.Column("requested_at", sa.DateTime(timezone=True)),
        sa.Column("recent_average_price", sa.BigInteger()),
        sa.Column("sales_fetched_at", sa.DateTime(timezone=True)),
        sa.Column("sales_attempted_at", sa.DateTime(timezone=True)),
        sa.Column("change_pct", sa.Float()),
        sa.Column("spark", sa.ARRAY(sa.BigInteger())),
        sa.Column("median_sale_price", sa.BigInteger()),
        sa.Column("high_price_sale_count", sa.BigInteger()),
    )
    op.create_table(
        "catalog_sale_day",
        create_item_key_column(),
        sa.Column("sale_date", sa.Date(), primary_key=True, index=True),
        sa.Column("average_price", sa.BigInteger(), nullable=False),
        sa.Column("sale_count", sa.BigInteger(), nullable=False),
    )
    op.create_table(
        "catalog_sample",
        create_item_key_column(),
        sa.Column("sampled_at", sa.DateTime(timezone=True), primary_key=True, index=True),
        sa.Column("price", sa.BigInteger()),
        sa.Column("remaining", sa.BigInteger()),
    )
