"""Typed settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

Secret = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    """Each field is set by the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: PostgresDsn
    token_secret: Secret
    account_secret: Secret

    config_directory: Path = SERVER_DIRECTORY / "config"
    image_cache_directory: Path = SERVER_DIRECTORY / ".cache" / "images"

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = None

    roblox_base_url: HttpUrl | None = None
    roblox_request_interval_factor: float = Field(default=1, ge=0)
    roblox_polling_enabled: bool = True

    coach_model_url: HttpUrl | None = None
    coach_model_name: str | None = None
