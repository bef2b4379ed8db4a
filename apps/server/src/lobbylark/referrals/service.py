from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select, update

from lobbylark.errors import ConflictError, NotFoundError
from lobbylark.installs.models import Install
from lobbylark.installs.referral_codes import normalize_referral_code
from lobbylark.referrals.models import Referral
from lobbylark.referrals.schemas import ReferralSummary

REDEMPTION_WINDOW = timedelta(days=7)


class UnknownCodeError(NotFoundError):
    code = "referral_code_unknown"


class OwnCodeError(ConflictError):
    code = "referral_code_own"


class AlreadyRedeemedError(ConflictError):
    code = "referral_already_redeemed"


class RedemptionWindowClosedError(ConflictError):
    code = "referral_window_closed"


def get_summary(*, session: Session, install: Install) -> ReferralSummary:
    return ReferralSummary(
        referral_code=install.referral_code,
        completed_count=install.completed_referral_count,
        has_redeemed=session.get(Referral, install.id) is not None,
        redeemable_until=install.created_at + REDEMPTION_WINDOW,
    )


def redeem_code(*, session: Session, install: Install, code: str, now: datetime) -> None:
    inviter_install_id = session.exec(
        select(Install.id).where(Install.referral_code == normalize_referral_code(code))
    ).first()
    if inviter_install_id is None:
        raise UnknownCodeError("code belongs to no install")
    if inviter_install_id == install.id:
        raise OwnCodeError("code belongs to the calling install")

    statement = insert(Referral).values(invitee_install_id=install.id).on_conflict_do_nothing()
    if not session.scalar(statement.returning(col(Referral.invitee_install_id))):
        raise AlreadyRedeemedError("The calling install has already redeemed a code")
    # Checked last, so that a repeat is reported as one at any age. Raising rolls the insert back.
    if now - install.created_at >= REDEMPTION_WINDOW:
        raise RedemptionWindowClosedError(
            f"The calling install is {REDEMPTION_WINDOW.days} or more days old"
        )
    session.exec(
        update(Install)
        .where(col(Install.id) == inviter_install_id)
        .values(completed_referral_count=Install.completed_referral_count + 1)
    )
