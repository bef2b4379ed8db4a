from datetime import datetime

from sqlmodel import Session, col, delete

from lobbylark.offers.models import OfferConfirmation
from lobbylark.offers.service import get_earliest_confirmable_date


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    is_expired = col(OfferConfirmation.local_date) < get_earliest_confirmable_date(now)
    session.exec(delete(OfferConfirmation).where(is_expired))
