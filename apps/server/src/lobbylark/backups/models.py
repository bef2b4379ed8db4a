from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from lobbylark.database import TableModel


class Backup(TableModel, table=True):
    __tablename__ = "backup"

    account_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    revision: int
    ciphertext: bytes
    updated_at: datetime
