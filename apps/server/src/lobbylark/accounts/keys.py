"""Values derived from ACCOUNT_SECRET. Each has its own HKDF label, so none reveals another."""

from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from lobbylark.accounts.models import SecretFingerprint
from lobbylark.settings import Settings

KEY_SIZE_BYTES = 32
SETTING_NAME = "ACCOUNT_SECRET"


class AccountSecretChangedError(RuntimeError):
    pass


def _derive_key(*, settings: Settings, label: str, subject: str) -> bytes:
    info = f"lobbylark/{label}/{subject}".encode()
    hkdf = HKDF(algorithm=SHA256(), length=KEY_SIZE_BYTES, salt=None, info=info)
    return hkdf.derive(settings.account_secret.get_secret_value().encode())


def hash_email(*, settings: Settings, email: str) -> bytes:
    return _derive_key(settings=settings, label="account-lookup", subject=email)


def derive_backup_key(*, settings: Settings, email: str) -> bytes:
    return _derive_key(settings=settings, label="backup-key", subject=email)


def verify_account_secret(*, engine: Engine, settings: Settings) -> None:
    """Store the secret's fingerprint on first use, and raise if a later one differs."""
    fingerprint = _derive_key(settings=settings, label="fingerprint", subject=SETTING_NAME)
    with Session(engine) as session, session.begin():
        session.exec(
            insert(SecretFingerprint)
            .values(setting_name=SETTING_NAME, fingerprint=fingerprint)
            .on_conflict_do_nothing()
        )
        stored_fingerprint = session.get_one(SecretFingerprint, SETTING_NAME).fingerprint
    if stored_fingerprint != fingerprint:
        raise AccountSecretChangedError(
            f"{SETTING_NAME} differs from the value that this database was first used with. "
            "Restore that value: accounts cannot be found or decrypted without it."
        )
