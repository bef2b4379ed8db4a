"""Registration and authentication of anonymous installs.

An install token is a random string, not a JWT. It therefore never verifies as an account
token, and it stays valid when TOKEN_SECRET is rotated.
"""

import hashlib
import secrets
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from lobbylark.errors import UnauthorizedError
from lobbylark.installs.models import Install
from lobbylark.installs.referral_codes import generate_referral_code
from lobbylark.installs.schemas import InstallCredentials

TOKEN_BYTE_COUNT = 32


class InvalidInstallTokenError(UnauthorizedError):
    code = "invalid_install_token"

    def __init__(self) -> None:
        super().__init__("The bearer token is missing or belongs to no install")


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def register_install(*, session: Session, now: datetime) -> InstallCredentials:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    # The loop repeats only when the random code already belongs to another install.
    while True:
        install = Install(
            token_hash=hash_token(token),
            referral_code=generate_referral_code(),
            created_at=now,
            last_seen_date=now.date(),
        )
        statement = insert(Install).values(install.model_dump()).on_conflict_do_nothing()
        if session.scalar(statement.returning(col(Install.id))):
            return InstallCredentials(install_token=token, referral_code=install.referral_code)


def authenticate_install(*, session: Session, token: str, now: datetime) -> Install:
    """Return the install that owns `token`, and postpone its expiry."""
    install = session.exec(select(Install).where(Install.token_hash == hash_token(token))).first()
    if install is None:
        raise InvalidInstallTokenError
    install.last_seen_date = now.date()
    return install
