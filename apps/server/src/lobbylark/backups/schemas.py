from base64 import b64decode
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, WithJsonSchema

from lobbylark.schemas import ApiModel

MAX_BACKUP_REQUEST_BYTES = 10 * 1024 * 1024
UPLOAD_MEDIA_TYPE = "multipart/form-data"


def decode_base64(text: bytes) -> bytes:
    """Unlike pydantic's `Base64Bytes`, refuse other characters instead of dropping them."""
    return b64decode(text, validate=True)


class BackupUpload(ApiModel):
    """The form field is base64 text because React Native cannot put bytes in a form."""

    ciphertext: Annotated[
        bytes,
        Field(min_length=4),
        AfterValidator(decode_base64),
        # With `contentEncoding`, OpenAPI clients send a file part instead of a field.
        WithJsonSchema({"type": "string", "description": "The encrypted backup, in base64"}),
    ]


class BackupReceipt(ApiModel):
    revision: int
    updated_at: datetime


class BackupPublic(BackupReceipt):
    ciphertext: str = Field(description="The encrypted backup, in base64")
