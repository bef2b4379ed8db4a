"""Computed metrics. Jobs write these tables, so that no request aggregates samples."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from lobbylark.database import TableModel


class MetricPoint(TableModel, table=True):
    """A metric's value in the `step` that begins at `started_at`. A gap has no row."""

    __tablename__ = "metric_point"

    metric_key: str = Field(primary_key=True)
    step: str = Field(primary_key=True)
    started_at: datetime = Field(primary_key=True)
    value: float


class MetricState(TableModel, table=True):
    """The latest step of a metric. That step has no point while there is too little history."""

    __tablename__ = "metric_state"

    metric_key: str = Field(primary_key=True)
    started_at: datetime
    change_pct: float | None = None
    updated_at: datetime
    source: str | None = None


class RelatedFigureSet(TableModel, table=True):
    __tablename__ = "related_figure_set"

    group_name: str = Field(primary_key=True)
    figures: list[dict[str, object]] = Field(sa_type=JSONB)


class PriceIndexMember(TableModel, table=True):
    """An item of the price index's basket. The index is 100 at `base_price`."""

    __tablename__ = "price_index_member"

    item_id: str = Field(primary_key=True, foreign_key="catalog_item.item_id", ondelete="CASCADE")
    base_price: float
