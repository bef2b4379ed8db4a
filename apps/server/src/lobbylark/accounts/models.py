from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, DateTime
from sqlmodel import Field

from lobbylark.database import TableModel


class Account(TableModel, table=True):
    __tablename__ = "account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email_hash: bytes = Field(unique=True)
    last_active_at: datetime


class SignIn(TableModel, table=True):
    """One phone's access to an account."""

    __tablename__ = "sign_in"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null after the account is deleted: the row remains so that the phone can be told why.
    account_id: UUID | None = Field(foreign_key="account.id", ondelete="SET NULL", index=True)
    refresh_token_hash: bytes = Field(unique=True)
    previous_refresh_token_hash: bytes | None = Field(default=None, unique=True)
    expires_at: datetime


class SignInChallenge(TableModel, table=True):
    """An address's current code, and the recent events that its rate limits count."""

    __tablename__ = "sign_in_challenge"

    email_hash: bytes = Field(primary_key=True)
    code_hash: str | None
    code_expires_at: datetime | None
    remaining_attempt_count: int
    send_times: list[datetime] = Field(
        sa_column=Column(ARRAY(DateTime(timezone=True)), nullable=False)
    )
    failure_times: list[datetime] = Field(
        sa_column=Column(ARRAY(DateTime(timezone=True)), nullable=False)
    )
    updated_at: datetime


class SecretFingerprint(TableModel, table=True):
    __tablename__ = "secret_fingerprint"

    setting_name: str = Field(primary_key=True)
    fingerprint: bytes
