from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from lobbylark.accounts.service import authenticate_account
from lobbylark.dependencies import AppContext, CurrentTime

account_bearer = HTTPBearer(scheme_name="AccountToken")


def get_current_account_id(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(account_bearer)],
    context: AppContext,
    now: CurrentTime,
) -> UUID:
    # A session of its own returns the connection to the pool before a slow upload is read.
    with Session(context.engine) as session:
        return authenticate_account(
            session=session,
            settings=context.settings,
            access_token=credentials.credentials,
            now=now,
        )


CurrentAccountId = Annotated[UUID, Depends(get_current_account_id)]
