from datetime import datetime, timedelta

from sqlmodel import Session, col, delete

from lobbylark.accounts.codes import LIMIT_WINDOW
from lobbylark.accounts.models import Account, SignIn, SignInChallenge

INACTIVE_ACCOUNT_LIFETIME = timedelta(days=730)


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    session.exec(
        delete(SignInChallenge).where(col(SignInChallenge.updated_at) <= now - LIMIT_WINDOW)
    )
    session.exec(
        delete(Account).where(col(Account.last_active_at) <= now - INACTIVE_ACCOUNT_LIFETIME)
    )
    session.exec(delete(SignIn).where(col(SignIn.expires_at) <= now))
