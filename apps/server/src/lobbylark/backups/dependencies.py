import asyncio
from typing import Annotated

from fastapi import Depends, Request
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from lobbylark.backups.schemas import MAX_BACKUP_REQUEST_BYTES, UPLOAD_MEDIA_TYPE, BackupUpload
from lobbylark.errors import InvalidRequestError, RequestTimeoutError

# An upload holds one of a few slots. The app abandons a request after 10 seconds.
UPLOAD_TIMEOUT_SECONDS = 15


async def read_upload(request: Request) -> BackupUpload:
    """Parse the body. FastAPI would read a `Form` parameter before it authenticates the caller."""
    # `form` also accepts a URL-encoded body, whose decoding needs up to 80 times its size.
    if not request.headers.get("Content-Type", "").lower().startswith(UPLOAD_MEDIA_TYPE):
        raise InvalidRequestError(f"header.Content-Type: expected {UPLOAD_MEDIA_TYPE}")
    try:
        async with asyncio.timeout(UPLOAD_TIMEOUT_SECONDS):
            form = await request.form(
                max_files=0, max_fields=1, max_part_size=MAX_BACKUP_REQUEST_BYTES
            )
        return BackupUpload.model_validate(dict(form))
    except (TimeoutError, ClientDisconnect) as error:
        raise RequestTimeoutError(
            f"The body did not arrive within timeout_seconds={UPLOAD_TIMEOUT_SECONDS}"
        ) from error
    except ValidationError as error:
        raise InvalidRequestError(f"body.ciphertext: {error.errors()[0]['msg']}") from error


UploadForm = Annotated[BackupUpload, Depends(read_upload)]
