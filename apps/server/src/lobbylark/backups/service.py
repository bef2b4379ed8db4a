"""Stores one opaque backup for each account."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlmodel import Session, select

from lobbylark.accounts.service import lock_account
from lobbylark.backups.models import Backup
from lobbylark.backups.schemas import BackupReceipt
from lobbylark.database import upsert_rows
from lobbylark.errors import ApiError, NotFoundError

NO_BACKUP_REVISION = 0


class BackupNotFoundError(NotFoundError):
    code = "backup_not_found"


class BackupConflictError(ApiError):
    status = HTTPStatus.PRECONDITION_FAILED
    code = "backup_conflict"


def read_backup(*, session: Session, account_id: UUID) -> Backup:
    backup = session.get(Backup, account_id)
    if backup is None:
        raise BackupNotFoundError("The account has no backup")
    return backup


def save_backup(
    *, session: Session, account_id: UUID, ciphertext: bytes, expected_revision: int, now: datetime
) -> BackupReceipt:
    lock_account(session=session, account_id=account_id)
    query = select(Backup.revision).where(Backup.account_id == account_id)
    current_revision = session.exec(query).one_or_none() or NO_BACKUP_REVISION
    if current_revision != expected_revision:
        raise BackupConflictError(
            f"expected_revision={expected_revision} differs from "
            f"current_revision={current_revision}"
        )
    backup = Backup(
        account_id=account_id, revision=current_revision + 1, ciphertext=ciphertext, updated_at=now
    )
    upsert_rows(session=session, model=Backup, rows=[backup.model_dump()])
    return BackupReceipt.model_validate(backup)
