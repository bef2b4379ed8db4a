"""Create the accounts and backups tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email_hash", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "account_id", sa.Uuid, sa.ForeignKey("account.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("refresh_token_hash", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("previous_refresh_token_hash", sa.LargeBinary, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in_challenge",
        sa.Column("email_hash", sa.LargeBinary, primary_key=True),
        sa.Column("code_hash", sa.String),
        sa.Column("code_expires_at", sa.DateTime(timezone=True)),
        sa.Column("remaining_attempt_count", sa.Integer, nullable=False),
        sa.Column("send_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("failure_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "secret_fingerprint",
        sa.Column("setting_name", sa.String, primary_key=True),
        sa.Column("fingerprint", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "backup",
        sa.Column(
            "account_id", sa.Uuid, sa.ForeignKey("account.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("ciphertext", sa.LargeBinary, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
