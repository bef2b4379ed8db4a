"""The tables through which server processes coordinate refreshes."""

from datetime import datetime

from sqlalchemy import BigInteger
from sqlmodel import Field

from lobbylark.database import TableModel


class DataVersion(TableModel, table=True):
    """A counter that is incremented after the data of `topic` is written."""

    __tablename__ = "data_version"

    topic: str = Field(primary_key=True)
    version: int = Field(sa_type=BigInteger)


class SourceStatus(TableModel, table=True):
    __tablename__ = "source_status"

    name: str = Field(primary_key=True)
    succeeded_at: datetime | None = None
    failed_at: datetime | None = None
    last_error: str | None = None
    is_failing: bool


class FinishedCycle(TableModel, table=True):
    """The latest cycle that ran to its end. The table has at most one row."""

    __tablename__ = "finished_cycle"

    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    started_at: datetime
    finished_at: datetime
