from http import HTTPStatus

from fastapi import APIRouter

from lobbylark.dependencies import CurrentTime, DatabaseSession, limit_client_rate
from lobbylark.installs import service
from lobbylark.installs.schemas import InstallCredentials

router = APIRouter(tags=["installs"])


@router.post(
    "/installs",
    status_code=HTTPStatus.CREATED,
    dependencies=[limit_client_rate(scope="installs", rate="600/hour")],
)
def register_install(session: DatabaseSession, now: CurrentTime) -> InstallCredentials:
    return service.register_install(session=session, now=now)
