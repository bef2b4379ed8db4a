import uuid
from datetime import date, datetime

from sqlmodel import Field

from lobbylark.database import TableModel


class Install(TableModel, table=True):
    """One installation of the app. Nothing links it to a person or an account."""

    __tablename__ = "install"

    id: uuid.UUID = Field(default_factory=uuid.uuid4, primary_key=True)
    token_hash: str = Field(unique=True)
    referral_code: str = Field(unique=True)
    # A counter, so that it does not fall when an invited install expires with its referral.
    completed_referral_count: int = 0
    created_at: datetime
    last_seen_date: date = Field(index=True)
