from base64 import b64encode
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Request, Response
from pydantic import ValidationError

from lobbylark.accounts.dependencies import CurrentAccountId
from lobbylark.backups import service
from lobbylark.backups.schemas import (
    MAX_BACKUP_REQUEST_BYTES,
    BackupPublic,
    BackupReceipt,
    BackupUpload,
)
from lobbylark.dependencies import CurrentTime, DatabaseSession, limit_client_rate
from lobbylark.errors import InvalidRequestError

router = APIRouter(
    tags=["backups"], dependencies=[limit_client_rate(scope="backups", rate="1200/minute")]
)

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": BackupUpload.model_json_schema()}},
}

IfMatchHeader = Annotated[
    str,
    Header(
        alias="If-Match",
        pattern=r'^"[0-9]{1,9}"$',
        description='The quoted revision that the upload replaces; "0" if there is no backup',
    ),
]


async def read_upload(request: Request, _account_id: CurrentAccountId) -> BackupUpload:
    """Parse the body after authentication. FastAPI would read a `Form` parameter before it."""
    form = await request.form(max_files=0, max_fields=1, max_part_size=MAX_BACKUP_REQUEST_BYTES)
    try:
        return BackupUpload.model_validate(dict(form))
    except ValidationError as error:
        raise InvalidRequestError(f"body.ciphertext: {error.errors()[0]['msg']}") from error


@router.get("/backup")
def download_backup(
    account_id: CurrentAccountId, session: DatabaseSession, response: Response
) -> BackupPublic:
    backup = service.read_backup(session=session, account_id=account_id)
    response.headers.update({"ETag": f'"{backup.revision}"', "Cache-Control": "no-store"})
    return BackupPublic(
        revision=backup.revision,
        updated_at=backup.updated_at,
        ciphertext=b64encode(backup.ciphertext).decode(),
    )


@router.put("/backup", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
def upload_backup(
    account_id: CurrentAccountId,
    if_match: IfMatchHeader,
    upload: Annotated[BackupUpload, Depends(read_upload)],
    session: DatabaseSession,
    now: CurrentTime,
    response: Response,
) -> BackupReceipt:
    receipt = service.save_backup(
        session=session,
        account_id=account_id,
        ciphertext=upload.ciphertext,
        expected_revision=int(if_match.strip('"')),
        now=now,
    )
    response.headers["ETag"] = f'"{receipt.revision}"'
    return receipt
