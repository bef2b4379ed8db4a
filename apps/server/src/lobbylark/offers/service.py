from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from lobbylark.errors import ConflictError, NotFoundError
from lobbylark.installs.models import Install
from lobbylark.offers.models import OfferConfirmation
from lobbylark.operator_config.schemas import Offer

# How long a phone may stay offline with a finished offer.
MAX_CONFIRMATION_DELAY = timedelta(days=30)
# The time zone that reaches each date first is UTC+14.
MAX_UTC_OFFSET = timedelta(hours=14)


class OfferNotFoundError(NotFoundError):
    code = "offer_not_found"


class OfferUnavailableError(ConflictError):
    code = "offer_unavailable"


class OfferDateOutOfRangeError(ConflictError):
    code = "offer_date_out_of_range"


def get_earliest_confirmable_date(now: datetime) -> date:
    return (now - MAX_CONFIRMATION_DELAY).date()


def require_confirmable_offer(
    *, offers: Sequence[Offer], offer_id: str, local_date: date, now: datetime
) -> None:
    offer = next((offer for offer in offers if offer.id == offer_id), None)
    if offer is None:
        raise OfferNotFoundError(f"No offer has id={offer_id}")
    earliest_date = get_earliest_confirmable_date(now)
    latest_date = (now + MAX_UTC_OFFSET).date()
    if not earliest_date <= local_date <= latest_date:
        raise OfferDateOutOfRangeError(
            f"localDate={local_date} is outside {earliest_date} to {latest_date}"
        )
    if local_date.isoweekday() not in offer.weekdays:
        raise OfferUnavailableError(f"Offer id={offer_id} is not listed on localDate={local_date}")


def confirm_offer(
    *,
    session: Session,
    install: Install,
    offers: Sequence[Offer],
    offer_id: str,
    local_date: date,
    now: datetime,
) -> OfferConfirmation:
    """Confirm an offer once. A repeat returns the first result, even after a config change."""
    primary_key = {"install_id": install.id, "offer_id": offer_id, "local_date": local_date}
    if confirmation := session.get(OfferConfirmation, primary_key):
        return confirmation
    require_confirmable_offer(offers=offers, offer_id=offer_id, local_date=local_date, now=now)
    session.exec(
        insert(OfferConfirmation).values(**primary_key, confirmed_at=now).on_conflict_do_nothing()
    )
    return session.get_one(OfferConfirmation, primary_key)
