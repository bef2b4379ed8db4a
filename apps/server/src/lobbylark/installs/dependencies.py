from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lobbylark.dependencies import CurrentTime, DatabaseSession
from lobbylark.installs import service
from lobbylark.installs.models import Install

install_bearer = HTTPBearer(scheme_name="InstallToken", auto_error=False)


def get_current_install(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(install_bearer)],
    session: DatabaseSession,
    now: CurrentTime,
) -> Install:
    if credentials is None:
        raise service.InvalidInstallTokenError
    return service.authenticate_install(session=session, token=credentials.credentials, now=now)


CurrentInstall = Annotated[Install, Depends(get_current_install)]
