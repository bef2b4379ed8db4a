from base64 import b64decode
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, WithJsonSchema

from lobbylark.schemas import ApiModel

MAX_BACKUP_REQUEST_BYTES = 10 * 1024 * 1024


def decode_base64(text: bytes) -> bytes:
    """Unlike pydantic's `Base64Bytes`, refuse other characters instead of dropping them."""
    return b64decode(text, validate=True)


class BackupUpload(ApiModel):
    """The form field is base64 text because React Native cannot put bytes in a form."""

    ciphertext: Annotated[
        bytes,
        Field(min_length=4),
        AfterValidator(decode_base64),
        WithJsonSchema({"type": "string", "contentEncoding": "base64"}),
    ]


class BackupReceipt(ApiModel):
    revision: int
    updated_at: datetime


class BackupPublic(BackupReceipt):
    ciphertext: str = Field(description="The encrypted backup, in base64")
