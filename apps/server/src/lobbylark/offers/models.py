import uuid
from datetime import date, datetime

from sqlmodel import Field

from lobbylark.database import TableModel


class OfferConfirmation(TableModel, table=True):
    __tablename__ = "offer_confirmation"

    install_id: uuid.UUID = Field(foreign_key="install.id", ondelete="CASCADE", primary_key=True)
    offer_id: str = Field(primary_key=True)
    local_date: date = Field(primary_key=True, index=True)
    confirmed_at: datetime
