from base64 import b64encode
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response

from lobbylark.accounts.dependencies import CurrentAccountId, get_current_account_id
from lobbylark.backups import service
from lobbylark.backups.dependencies import UploadForm
from lobbylark.backups.schemas import UPLOAD_MEDIA_TYPE, BackupPublic, BackupReceipt, BackupUpload
from lobbylark.dependencies import (
    CurrentTime,
    DatabaseSession,
    limit_client_rate,
    limit_concurrency,
)

# A transfer holds several copies of its backup in memory.
MAX_CONCURRENT_TRANSFER_COUNT = 4

router = APIRouter(
    tags=["backups"],
    # These run in order, so only an authenticated caller waits for a slot.
    dependencies=[
        limit_client_rate(scope="backups", rate="1200/minute"),
        Depends(get_current_account_id),
        limit_concurrency(MAX_CONCURRENT_TRANSFER_COUNT),
    ],
)

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {UPLOAD_MEDIA_TYPE: {"schema": BackupUpload.model_json_schema()}},
}

IfMatchHeader = Annotated[
    str,
    Header(
        alias="If-Match",
        pattern=r'^"[0-9]{1,9}"$',
        description='The quoted revision that the upload replaces; "0" if there is no backup',
    ),
]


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
    upload: UploadForm,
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
