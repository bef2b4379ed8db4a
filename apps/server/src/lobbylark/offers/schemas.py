from datetime import date, datetime

from lobbylark.schemas import ApiModel


class OfferConfirmationCreate(ApiModel):
    local_date: date


class OfferConfirmationPublic(ApiModel):
    offer_id: str
    local_date: date
    confirmed_at: datetime
