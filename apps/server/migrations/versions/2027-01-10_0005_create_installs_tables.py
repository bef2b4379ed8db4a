"""Create the install, referral and offer confirmation tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "install",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("token_hash", sa.String, nullable=False, unique=True),
        sa.Column("referral_code", sa.String, nullable=False, unique=True),
        sa.Column("completed_referral_count", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_date", sa.Date, nullable=False, index=True),
    )
    op.create_table(
        "referral",
        sa.Column(
            "invitee_install_id",
            sa.Uuid,
            sa.ForeignKey("install.id", ondelete="CASCADE"),
            primary_key=True,
        ),
    )
    op.create_table(
        "offer_confirmation",
        sa.Column(
            "install_id",
            sa.Uuid,
            sa.ForeignKey("install.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("offer_id", sa.String, primary_key=True),
        sa.Column("local_date", sa.Date, primary_key=True, index=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
    )
