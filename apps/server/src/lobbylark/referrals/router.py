from http import HTTPStatus

from fastapi import APIRouter

from lobbylark.dependencies import CurrentTime, DatabaseSession, limit_client_rate
from lobbylark.installs.dependencies import CurrentInstall
from lobbylark.referrals import service
from lobbylark.referrals.schemas import ReferralCreate, ReferralSummary

router = APIRouter(prefix="/referrals", tags=["referrals"])


@router.get("")
def get_referral_summary(session: DatabaseSession, install: CurrentInstall) -> ReferralSummary:
    return service.get_summary(session=session, install=install)


@router.post(
    "/redeem",
    status_code=HTTPStatus.CREATED,
    dependencies=[limit_client_rate(scope="referrals", rate="600/hour")],
)
def redeem_referral(
    body: ReferralCreate, session: DatabaseSession, install: CurrentInstall, now: CurrentTime
) -> ReferralSummary:
    service.redeem_code(session=session, install=install, code=body.code, now=now)
    return service.get_summary(session=session, install=install)
