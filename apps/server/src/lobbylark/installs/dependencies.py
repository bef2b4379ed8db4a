from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from lobbylark.dependencies import AppContext, CurrentTime
from lobbylark.installs import service
from lobbylark.installs.models import Install

install_bearer = HTTPBearer(scheme_name="InstallToken", auto_error=False)


def get_current_install(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(install_bearer)],
    context: AppContext,
    now: CurrentTime,
) -> Install:
    if credentials is None:
        raise service.InvalidInstallTokenError
    # A transaction of its own releases the row lock before the route runs, and survives its errors.
    with Session(context.engine, expire_on_commit=False) as session, session.begin():
        return service.authenticate_install(session=session, token=credentials.credentials, now=now)


CurrentInstall = Annotated[Install, Depends(get_current_install)]
