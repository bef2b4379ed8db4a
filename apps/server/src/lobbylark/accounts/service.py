"""Creates, refreshes and ends sign-ins, and deletes accounts."""

from base64 import b64encode
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, or_, select, update

from lobbylark.accounts import tokens
from lobbylark.accounts.errors import AccountDeletedError, SignInExpiredError
from lobbylark.accounts.keys import derive_backup_key, hash_email
from lobbylark.accounts.models import Account, SignIn
from lobbylark.accounts.schemas import SignInPublic, TokenPair
from lobbylark.settings import Settings

# Counted from the last refresh.
SIGN_IN_LIFETIME = timedelta(days=180)


def _match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    token_hash = tokens.hash_refresh_token(refresh_token)
    return or_(
        SignIn.refresh_token_hash == token_hash, SignIn.previous_refresh_token_hash == token_hash
    )


def _require_active_sign_in(*, sign_in: SignIn | None, now: datetime) -> tuple[SignIn, UUID]:
    """Return `sign_in` and its account's ID, or raise the reason why it has ended."""
    if sign_in is None or sign_in.expires_at <= now:
        raise SignInExpiredError
    if sign_in.account_id is None:
        raise AccountDeletedError
    return sign_in, sign_in.account_id


def create_sign_in(
    *, session: Session, settings: Settings, email: str, now: datetime
) -> SignInPublic:
    """Sign in to the account of the verified `email`, which is created if missing."""
    account_id = session.scalars(
        insert(Account)
        .values(
            id=uuid4(), email_hash=hash_email(settings=settings, email=email), last_active_at=now
        )
        .on_conflict_do_update(index_elements=["email_hash"], set_={"last_active_at": now})
        .returning(col(Account.id))
    ).one()
    refresh_token = tokens.create_refresh_token()
    sign_in = SignIn(
        account_id=account_id,
        refresh_token_hash=tokens.hash_refresh_token(refresh_token),
        expires_at=now + SIGN_IN_LIFETIME,
    )
    session.add(sign_in)
    return SignInPublic(
        access_token=tokens.create_access_token(settings=settings, sign_in_id=sign_in.id, now=now),
        refresh_token=refresh_token,
        user_id=account_id,
        backup_key=b64encode(derive_backup_key(settings=settings, email=email)).decode(),
    )


def rotate_tokens(
    *, session: Session, settings: Settings, refresh_token: str, now: datetime
) -> TokenPair:
    """Issue the successor of `refresh_token`, which stays valid until that successor is used."""
    # The account is locked before the sign-in, as in a deletion, so that the two cannot deadlock.
    session.exec(
        update(Account)
        .where(col(Account.id) == SignIn.account_id, _match_refresh_token(refresh_token))
        .values(last_active_at=now)
    )
    query = select(SignIn).where(_match_refresh_token(refresh_token)).with_for_update()
    sign_in, _ = _require_active_sign_in(sign_in=session.exec(query).one_or_none(), now=now)

    next_token = tokens.derive_next_refresh_token(settings=settings, refresh_token=refresh_token)
    sign_in.previous_refresh_token_hash = tokens.hash_refresh_token(refresh_token)
    sign_in.refresh_token_hash = tokens.hash_refresh_token(next_token)
    sign_in.expires_at = now + SIGN_IN_LIFETIME
    return TokenPair(
        access_token=tokens.create_access_token(settings=settings, sign_in_id=sign_in.id, now=now),
        refresh_token=next_token,
    )


def authenticate_account(
    *, session: Session, settings: Settings, access_token: str, now: datetime
) -> UUID:
    """Return the account's ID. Reading the sign-in makes sign-out and deletion immediate."""
    sign_in_id = tokens.read_sign_in_id(settings=settings, access_token=access_token, now=now)
    _, account_id = _require_active_sign_in(sign_in=session.get(SignIn, sign_in_id), now=now)
    return account_id


def lock_account(*, session: Session, account_id: UUID) -> None:
    """Exclude other writes to the account, and its deletion, until the transaction ends."""
    if session.get(Account, account_id, with_for_update=True) is None:
        raise AccountDeletedError


def revoke_sign_in(*, session: Session, refresh_token: str) -> None:
    session.exec(delete(SignIn).where(_match_refresh_token(refresh_token)))


def delete_account(*, session: Session, account_id: UUID) -> None:
    """Foreign keys delete the backup and detach every sign-in."""
    session.exec(delete(Account).where(col(Account.id) == account_id))
