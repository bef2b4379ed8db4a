"""Create the games and thumbnail tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def build_game_key_column() -> SchemaItem:
    foreign_key = sa.ForeignKey("game.universe_id", ondelete="CASCADE")
    return sa.Column("universe_id", sa.BigInteger, foreign_key, primary_key=True)


def build_counter_columns() -> list[SchemaItem]:
    return [
        sa.Column("playing", sa.BigInteger, nullable=False),
        sa.Column("visits", sa.BigInteger, nullable=False),
        sa.Column("up_votes", sa.BigInteger),
        sa.Column("down_votes", sa.BigInteger),
    ]


def upgrade() -> None:
    op.create_table(
        "game",
        sa.Column("universe_id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("place_id", sa.BigInteger, nullable=False, index=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("genre", sa.String(16), nullable=False),
        sa.Column("roblox_genre", sa.String),
        sa.Column("roblox_subgenre", sa.String),
        *build_counter_columns(),
        sa.Column("favorites", sa.BigInteger, nullable=False),
        sa.Column("trend_24h", sa.Float),
        sa.Column("fetched_at", TIMESTAMP, nullable=False),
        sa.Column("minimum_age", sa.Integer),
        sa.Column("content_maturity", sa.String),
        sa.Column("rank", sa.Integer),
        sa.Column("earnings_index", sa.Float),
        sa.Column("top_earning_rank", sa.Integer),
    )
    op.create_table(
        "chart_entry",
        sa.Column("chart_id", sa.String, primary_key=True),
        sa.Column("universe_id", sa.BigInteger, primary_key=True),
        sa.Column("rank", sa.Integer, nullable=False),
    )
    op.create_table(
        "tracked_game",
        build_game_key_column(),
        sa.Column("requested_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "game_update",
        build_game_key_column(),
        sa.Column("updated_at", TIMESTAMP, primary_key=True, index=True),
    )
    op.create_table(
        "game_sample",
        build_game_key_column(),
        sa.Column("sampled_at", TIMESTAMP, primary_key=True, index=True),
        *build_counter_columns(),
        sa.Column("is_ranked", sa.Boolean, nullable=False),
    )
    for table_name in ("game_hourly_rollup", "game_daily_rollup"):
        op.create_table(
            table_name,
            build_game_key_column(),
            sa.Column("started_at", TIMESTAMP, primary_key=True, index=True),
            *build_counter_columns(),
            sa.Column("peak_playing", sa.BigInteger, nullable=False),
            sa.Column("sampled_at", TIMESTAMP, nullable=False),
            sa.Column("is_ranked", sa.Boolean, nullable=False),
        )
    op.create_table(
        "thumbnail",
        sa.Column("kind", sa.String(16), primary_key=True),
        sa.Column("target_id", sa.BigInteger, primary_key=True),
        sa.Column("url", sa.String, nullable=False),
        sa.Column("fetched_at", TIMESTAMP, nullable=False),
    )
