"""Typed settings, read from environment variables."""

from contextlib import suppress
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
MIN_SECRET_LENGTH = 32


def require_long_secret(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_SECRET_LENGTH:
        raise ValueError(f"expected {MIN_SECRET_LENGTH} or more characters")
    return secret


def require_postgresql_url(url: str) -> str:
    """Unlike pydantic's `PostgresDsn`, accept a URL without a host, which means a Unix socket."""
    with suppress(ArgumentError, ValueError):
        if make_url(url).get_backend_name() in {"postgresql", "postgres"}:
            return url
    raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")


def require_mail_address(sender: str) -> str:
    if "@" not in parseaddr(sender)[1]:
        raise ValueError("expected ADDRESS or NAME <ADDRESS>")
    return sender


Secret = Annotated[SecretStr, AfterValidator(require_long_secret)]


class Settings(BaseSettings):
    """Each field is set by the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: Annotated[str, AfterValidator(require_postgresql_url)]
    token_secret: Secret
    account_secret: Secret

    config_directory: Path = SERVER_DIRECTORY / "config"
    image_cache_directory: Path = SERVER_DIRECTORY / ".cache" / "images"

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: Annotated[str, AfterValidator(require_mail_address)] | None = None

    roblox_base_url: HttpUrl | None = None
    roblox_request_interval_factor: float = Field(default=1, ge=0)
    roblox_polling_enabled: bool = True

    coach_model_url: HttpUrl | None = None
    coach_model_name: str | None = None
