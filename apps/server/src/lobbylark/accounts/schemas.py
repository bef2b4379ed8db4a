import re
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from lobbylark.schemas import ApiModel


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form, which both identifies the account and gets the code."""
    result = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    # Mail software decodes "=?...?=" (RFC 2047), which would give another address or a line break.
    if "=?" in result.local_part:
        raise ValueError('The local part contains "=?"')
    return f"{result.local_part}@{result.ascii_domain}".lower()


def remove_separators(code: str) -> str:
    return re.sub(r"[^0-9]", "", code)


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
SignInCode = Annotated[
    str,
    Field(max_length=32, pattern=r"^\s*([0-9][\s-]*){6}$"),
    AfterValidator(remove_separators),
]


class SignInCodeCreate(ApiModel):
    email: Email


class SignInCodeReceipt(ApiModel):
    resend_after_seconds: int


class SignInCreate(ApiModel):
    email: Email
    code: SignInCode


class RefreshTokenBody(ApiModel):
    refresh_token: str = Field(min_length=1, max_length=128)


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignInPublic(TokenPair):
    user_id: UUID
    backup_key: str = Field(description="The AES-256 key of the account's backup, in base64")
