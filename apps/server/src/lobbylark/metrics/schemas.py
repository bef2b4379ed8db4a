from datetime import datetime
from enum import StrEnum

from pydantic import Field

from lobbylark.games.genres import Genre
from lobbylark.metrics.steps import SPARK_POINT_COUNT, Step
from lobbylark.schemas import ApiModel


class MeasurementType(StrEnum):
    MEASURED = "measured"
    ESTIMATE = "estimate"
    PUBLISHED = "published"


class MetricUnit(StrEnum):
    PLAYERS = "players"
    GAMES = "games"
    VISITS = "visits"
    FAVORITES = "favorites"
    ITEMS = "items"
    COPIES = "copies"
    PERCENT = "percent"
    MINUTES = "minutes"
    HOURS = "hours"
    ROBUX = "robux"
    INDEX = "index"
    USD = "usd"
    USD_PER_ROBUX = "usd_per_robux"


class Metric(ApiModel):
    key: str
    label: str
    unit: MetricUnit
    measurement_type: MeasurementType
    value: float | None
    change_pct: float | None
    spark: list[float | None] = Field(min_length=SPARK_POINT_COUNT, max_length=SPARK_POINT_COUNT)
    spark_step: Step
    period_started_at: datetime | None = Field(description="The start of the last spark step")
    updated_at: datetime | None


class TopGame(ApiModel):
    universe_id: str
    name: str
    genre: Genre
    playing: int


class MetricList(ApiModel):
    metrics: list[Metric]
    top_games: list[TopGame]
    fetched_at: datetime | None = Field(description="The oldest sample time of the hourly metrics")


class MetricHistoryPoint(ApiModel):
    at: datetime
    value: float | None


class RelatedFigure(ApiModel):
    label: str
    value: float
    unit: MetricUnit


class RelatedSection(ApiModel):
    title: str
    figures: list[RelatedFigure]


class MetricDetail(Metric):
    method: str
    source: str | None = Field(description="Set for published figures")
    history: list[MetricHistoryPoint] = Field(description="30 days, one point per `historyStep`")
    history_step: Step
    long_history: list[MetricHistoryPoint] = Field(
        description="One point per `sparkStep` for published figures, otherwise empty"
    )
    related_sections: list[RelatedSection]
