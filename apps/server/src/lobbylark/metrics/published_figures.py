"""The operator's file of figures that Roblox publishes."""

from datetime import UTC, date, datetime
from itertools import pairwise
from pathlib import Path
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, Field, StringConstraints, model_validator

from lobbylark.metrics.steps import Step, add_steps
from lobbylark.operator_config.loader import load_config_file

Source = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=160)]


class QuarterlyFigure(BaseModel):
    quarter: str = Field(pattern=r"^20[0-9]{2}-Q[1-4]$")
    value: float = Field(gt=0, allow_inf_nan=False)
    checked_date: date
    source: Source

    @property
    def started_at(self) -> datetime:
        year, quarter_number = self.quarter.split("-Q")
        year_start = datetime(int(year), 1, 1, tzinfo=UTC)
        return add_steps(year_start, Step.QUARTER, int(quarter_number) - 1)

    @property
    def quarter_label(self) -> str:
        year, quarter_name = self.quarter.split("-")
        return f"{quarter_name} {year}"

    @model_validator(mode="after")
    def require_finished_quarter(self) -> Self:
        if self.checked_date < add_steps(self.started_at, Step.QUARTER, 1).date():
            raise ValueError(f"checked_date={self.checked_date} is before {self.quarter} ended")
        return self


def sort_unique_quarters(figures: list[QuarterlyFigure]) -> list[QuarterlyFigure]:
    sorted_figures = sorted(figures, key=lambda figure: figure.quarter)
    for earlier, later in pairwise(sorted_figures):
        if earlier.quarter == later.quarter:
            raise ValueError(f"quarter={later.quarter} occurs more than once")
    return sorted_figures


QuarterlyFigures = Annotated[list[QuarterlyFigure], AfterValidator(sort_unique_quarters)]


class PublishedFigures(BaseModel):
    devex_rate_source: Source
    developer_exchange_fees_usd: QuarterlyFigures = Field(min_length=1)
    daily_active_users: QuarterlyFigures = []
    hours_engaged: QuarterlyFigures = []


def load_published_figures(config_directory: Path) -> PublishedFigures:
    return load_config_file(config_directory / "published_figures.toml", PublishedFigures)


def find_latest_figure(figures: list[QuarterlyFigure], on_date: date) -> QuarterlyFigure | None:
    """Return the newest of the sorted `figures` that was known on `on_date`."""
    return next((figure for figure in reversed(figures) if figure.checked_date <= on_date), None)
