"""The formats of access tokens and refresh tokens."""

import hashlib
import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

import jwt

from lobbylark.accounts.errors import InvalidAccessTokenError
from lobbylark.settings import Settings

ACCESS_TOKEN_ALGORITHM = "HS256"
ACCESS_TOKEN_AUDIENCE = "lobbylark-account"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_SIZE_BYTES = 32


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.token_secret.get_secret_value(), ACCESS_TOKEN_ALGORITHM)


def create_access_token(*, settings: Settings, sign_in_id: UUID, now: datetime) -> str:
    claims = {
        "sub": str(sign_in_id),
        "aud": ACCESS_TOKEN_AUDIENCE,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_signing_key(settings), ACCESS_TOKEN_ALGORITHM)


def read_sign_in_id(*, settings: Settings, access_token: str, now: datetime) -> UUID:
    try:
        claims = jwt.decode(
            access_token,
            _load_signing_key(settings),
            algorithms=[ACCESS_TOKEN_ALGORITHM],
            audience=ACCESS_TOKEN_AUDIENCE,
            # PyJWT would compare `exp` with the system clock instead of `now`.
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidAccessTokenError("The access token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise InvalidAccessTokenError("The access token has expired")
    return UUID(claims["sub"])


def create_refresh_token() -> str:
    return secrets.token_hex(REFRESH_TOKEN_SIZE_BYTES)


def derive_next_refresh_token(*, settings: Settings, refresh_token: str) -> str:
    """The successor is deterministic, so a retried or concurrent refresh gets the same one."""
    key = settings.token_secret.get_secret_value().encode()
    return hmac.new(key, f"refresh-token/{refresh_token}".encode(), hashlib.sha256).hexdigest()


def hash_refresh_token(refresh_token: str) -> bytes:
    return hashlib.sha256(refresh_token.encode()).digest()
