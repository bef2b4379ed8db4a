import uuid

from sqlmodel import Field

from lobbylark.database import TableModel


class Referral(TableModel, table=True):
    """Records that an install has entered a code, but not whose code."""

    __tablename__ = "referral"

    invitee_install_id: uuid.UUID = Field(
        foreign_key="install.id", ondelete="CASCADE", primary_key=True
    )
