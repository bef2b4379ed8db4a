"""Request and response bodies of the games routes."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from lobbylark.games.genres import Genre
from lobbylark.schemas import ApiModel, RobloxId

StringId = Annotated[str, BeforeValidator(str)]
OneDecimal = Annotated[float, AfterValidator(lambda value: round(value, 1))]


class GameBase(ApiModel):
    universe_id: StringId
    place_id: StringId
    name: str
    genre: Genre
    roblox_genre: str | None
    minimum_age: int | None
    playing: int
    visits: int
    favorites: int
    trend_24h: OneDecimal | None = Field(alias="trend24h", description="Change in percent")
    top_earning_rank: int | None
    fetched_at: datetime


class GameSummary(GameBase):
    earnings_index: OneDecimal


class GameList(ApiModel):
    games: list[GameSummary] = Field(description="The whole ranked set, in rank order")
    fetched_at: datetime | None = Field(description="Null until the first refresh succeeds")


# A detail holds about 860 points, and a dataclass is much faster to create than a model.
@dataclass(slots=True)
class PlayerPoint:
    at: datetime
    playing: int


class GameHistory(ApiModel):
    """Periods end at the game's `fetchedAt`. Points are in time order; missing ones are absent."""

    recent_points: list[PlayerPoint] = Field(description="Every sample of 24 hours")
    hourly_points: list[PlayerPoint] = Field(description="Hourly means of 30 days")
    update_times: list[datetime] = Field(description="Creator updates of 30 days")
    peak_playing: int = Field(description="The highest sample of 30 days")
    record_playing: int = Field(description="The highest sample of all stored days")
    average_session_minutes: OneDecimal | None = Field(description="Estimated over 7 days")


class GameState(GameBase):
    earnings_index: OneDecimal | None = Field(description="Null outside the ranked set")
    content_maturity: str | None
    up_votes: int | None
    down_votes: int | None


class GameDetail(ApiModel):
    game: GameState
    history: GameHistory
    is_tracked: bool = Field(description="Whether it is refreshed outside the ranked set")


class TrackGameRequest(ApiModel):
    place_id: RobloxId
