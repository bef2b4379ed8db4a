import uuid

from sqlmodel import Field

from lobbylark.database import TableModel


class Referral(TableModel, table=True):
    __tablename__ = "referral"

    id: uuid.UUID = Field(default_factory=uuid.uuid4, primary_key=True)
    inviter_install_id: uuid.UUID = Field(foreign_key="install.id", ondelete="CASCADE", index=True)
    # Null once the invited install has expired, so that the inviter's count never falls.
    invitee_install_id: uuid.UUID | None = Field(
        foreign_key="install.id", ondelete="SET NULL", unique=True
    )
