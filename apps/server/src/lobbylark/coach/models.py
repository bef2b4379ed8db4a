import uuid
from datetime import date

from sqlalchemy import ARRAY, Column, Uuid
from sqlmodel import Field

from lobbylark.database import TableModel


class DailyPicksUsage(TableModel, table=True):
    """The picks requests of one install on one local date. No score or game is stored."""

    __tablename__ = "daily_picks_usage"

    install_id: uuid.UUID = Field(foreign_key="install.id", ondelete="CASCADE", primary_key=True)
    local_date: date = Field(primary_key=True, index=True)
    request_ids: list[uuid.UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
