"""Where Roblox serves each thumbnail."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Enum
from sqlmodel import Field

from lobbylark.database import TableModel


class ThumbnailKind(StrEnum):
    GAME = "game"
    ASSET = "asset"
    BUNDLE = "bundle"


class Thumbnail(TableModel, table=True):
    __tablename__ = "thumbnail"

    kind: ThumbnailKind = Field(
        primary_key=True, sa_type=Enum(ThumbnailKind, native_enum=False, length=16)
    )
    target_id: int = Field(primary_key=True, sa_type=BigInteger)
    url: str
    fetched_at: datetime
