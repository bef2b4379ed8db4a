"""Games, their chart memberships and their history."""

from datetime import datetime

from sqlalchemy import BigInteger, Enum
from sqlmodel import Field

from lobbylark.database import TableModel
from lobbylark.games.genres import Genre


class Game(TableModel, table=True):
    """The last successfully fetched state of a game."""

    __tablename__ = "game"

    universe_id: int = Field(
        primary_key=True, sa_type=BigInteger, sa_column_kwargs={"autoincrement": False}
    )
    place_id: int = Field(sa_type=BigInteger, index=True)
    name: str
    genre: Genre = Field(sa_type=Enum(Genre, native_enum=False, length=16))
    roblox_genre: str | None = None
    roblox_subgenre: str | None = None
    playing: int = Field(sa_type=BigInteger)
    visits: int = Field(sa_type=BigInteger)
    favorites: int = Field(sa_type=BigInteger)
    up_votes: int | None = Field(default=None, sa_type=BigInteger)
    down_votes: int | None = Field(default=None, sa_type=BigInteger)
    trend_24h: float | None = None
    fetched_at: datetime

    # Only charts report these two, so they are NULL for a game that was never in one.
    minimum_age: int | None = None
    content_maturity: str | None = None

    # These three are NULL outside the ranked set.
    rank: int | None = None
    earnings_index: float | None = None
    top_earning_rank: int | None = None


class ChartEntry(TableModel, table=True):
    """A game in the last complete copy of a chart. Its `Game` row may not exist yet."""

    __tablename__ = "chart_entry"

    chart_id: str = Field(primary_key=True)
    universe_id: int = Field(primary_key=True, sa_type=BigInteger)
    rank: int


class GameChild(TableModel):
    """Base of the rows that are deleted with their game."""

    universe_id: int = Field(
        primary_key=True, sa_type=BigInteger, foreign_key="game.universe_id", ondelete="CASCADE"
    )


class TrackedGame(GameChild, table=True):
    """A game that is refreshed on request. The requesting install is not stored."""

    __tablename__ = "tracked_game"

    requested_at: datetime


class GameUpdate(GameChild, table=True):
    """A time at which the creator published a change."""

    __tablename__ = "game_update"

    updated_at: datetime = Field(primary_key=True, index=True)


class GameCounters(GameChild):
    playing: int = Field(sa_type=BigInteger)
    visits: int = Field(sa_type=BigInteger)
    up_votes: int | None = Field(default=None, sa_type=BigInteger)
    down_votes: int | None = Field(default=None, sa_type=BigInteger)
    # Whether the game was in the ranked set at that time. Metrics read only such rows.
    is_ranked: bool = True


class GameSample(GameCounters, table=True):
    """One reading. All samples of a refresh cycle have the same `sampled_at`."""

    __tablename__ = "game_sample"

    sampled_at: datetime = Field(primary_key=True, index=True)


class GameRollup(GameCounters):
    """`playing` is the period's mean; `visits` and the votes are those read at `sampled_at`."""

    started_at: datetime = Field(primary_key=True, index=True)
    peak_playing: int = Field(sa_type=BigInteger)
    sampled_at: datetime


class GameHourlyRollup(GameRollup, table=True):
    __tablename__ = "game_hourly_rollup"


class GameDailyRollup(GameRollup, table=True):
    __tablename__ = "game_daily_rollup"
