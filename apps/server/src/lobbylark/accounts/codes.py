"""Sends and verifies the single-use codes that prove ownership of an email address."""

import math
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from lobbylark.accounts.errors import (
    CodeExpiredError,
    CodeSentRecentlyError,
    TooManyCodesError,
    TooManyWrongCodesError,
    WrongCodeError,
)
from lobbylark.accounts.keys import hash_email
from lobbylark.accounts.models import SignInChallenge
from lobbylark.errors import RateLimitedError, ServiceUnavailableError
from lobbylark.mail.service import send_email
from lobbylark.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
RESEND_INTERVAL_SECONDS = 60
LIMIT_WINDOW = timedelta(hours=1)

# OWASP's minimum Argon2id cost. The default of 64 MiB a hash is too much for an anonymous route.
CODE_HASHER = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])


@dataclass(frozen=True)
class AddressLimit:
    max_count: int
    window: timedelta
    error_class: type[RateLimitedError]

    def enforce(self, *, event_times: list[datetime], now: datetime) -> None:
        recent_times = [time for time in event_times if now - time < self.window]
        if len(recent_times) >= self.max_count:
            raise self.error_class(
                f"The address reached max_count={self.max_count} within window={self.window}",
                retry_after_seconds=math.ceil(
                    (min(recent_times) + self.window - now).total_seconds()
                ),
            )


RESEND_LIMIT = AddressLimit(1, timedelta(seconds=RESEND_INTERVAL_SECONDS), CodeSentRecentlyError)
SEND_LIMIT = AddressLimit(5, LIMIT_WINDOW, TooManyCodesError)
FAILURE_LIMIT = AddressLimit(10, LIMIT_WINDOW, TooManyWrongCodesError)


def _append_event(*, event_times: list[datetime], now: datetime) -> list[datetime]:
    return [time for time in event_times if now - time < LIMIT_WINDOW] + [now]


def _build_hash_input(*, email: str, code: str) -> str:
    """The database lacks the address, so including it prevents an offline search of all codes."""
    return f"{email} {code}"


def _lock_challenge(*, session: Session, email_hash: bytes, now: datetime) -> SignInChallenge:
    """Return the address's row, created if missing and locked until the transaction ends."""
    statement = (
        insert(SignInChallenge)
        .values(
            email_hash=email_hash,
            remaining_attempt_count=0,
            send_times=[],
            failure_times=[],
            updated_at=now,
        )
        .on_conflict_do_update(index_elements=["email_hash"], set_={"updated_at": now})
        .returning(SignInChallenge)
    )
    return session.scalars(statement, execution_options={"populate_existing": True}).one()


def _send_code_email(*, settings: Settings, email: str, code: str, now: datetime) -> None:
    send_email(
        settings=settings,
        recipient=email,
        subject=f"{code} is your Lobbylark code",
        text=(
            f"Your Lobbylark code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. Keep it to yourself.\n\n"
            "Didn't ask for a code? You can ignore this email.\n"
        ),
        now=now,
    )


def send_code(*, session: Session, settings: Settings, email: str, now: datetime) -> None:
    """Email a new code. A failed delivery keeps the old code and counts toward no limit."""
    email_hash = hash_email(settings=settings, email=email)
    challenge = _lock_challenge(session=session, email_hash=email_hash, now=now)
    SEND_LIMIT.enforce(event_times=challenge.send_times, now=now)
    RESEND_LIMIT.enforce(event_times=challenge.send_times, now=now)
    challenge.send_times = _append_event(event_times=challenge.send_times, now=now)
    # Committing first keeps a slow SMTP server from holding a lock and a database connection.
    session.commit()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    code_hash = CODE_HASHER.hash(_build_hash_input(email=email, code=code))
    try:
        _send_code_email(settings=settings, email=email, code=code, now=now)
    except ServiceUnavailableError:
        challenge = _lock_challenge(session=session, email_hash=email_hash, now=now)
        challenge.send_times = [time for time in challenge.send_times if time != now]
        session.commit()
        raise

    challenge = _lock_challenge(session=session, email_hash=email_hash, now=now)
    challenge.code_hash = code_hash
    challenge.code_expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    challenge.remaining_attempt_count = MAX_ATTEMPTS_PER_CODE


def consume_code(
    *, session: Session, settings: Settings, email: str, code: str, now: datetime
) -> None:
    """Invalidate the address's code if `code` matches it, and raise otherwise."""
    email_hash = hash_email(settings=settings, email=email)
    challenge = _lock_challenge(session=session, email_hash=email_hash, now=now)
    FAILURE_LIMIT.enforce(event_times=challenge.failure_times, now=now)
    if (
        challenge.code_hash is None
        or challenge.code_expires_at is None
        or challenge.code_expires_at <= now
        or challenge.remaining_attempt_count == 0
    ):
        raise CodeExpiredError("The address has no valid code; request a new one")

    if not CODE_HASHER.verify(_build_hash_input(email=email, code=code), challenge.code_hash):
        challenge.remaining_attempt_count -= 1
        challenge.failure_times = _append_event(event_times=challenge.failure_times, now=now)
        # The error rolls the request back, and the failure must still count.
        session.commit()
        raise WrongCodeError(
            f"code does not match; remaining_attempt_count={challenge.remaining_attempt_count}"
        )
    challenge.code_hash = None
