from fastapi import APIRouter

from lobbylark.dependencies import CurrentTime, DatabaseSession, limit_client_rate
from lobbylark.installs.dependencies import CurrentInstall
from lobbylark.offers import service
from lobbylark.offers.schemas import OfferConfirmationCreate, OfferConfirmationPublic
from lobbylark.operator_config.dependencies import LoadedConfig
from lobbylark.operator_config.schemas import Identifier

router = APIRouter(prefix="/offers", tags=["offers"])


@router.post(
    "/{offer_id}/confirm", dependencies=[limit_client_rate(scope="offers", rate="3000/hour")]
)
def confirm_offer(
    offer_id: Identifier,
    body: OfferConfirmationCreate,
    session: DatabaseSession,
    install: CurrentInstall,
    config: LoadedConfig,
    now: CurrentTime,
) -> OfferConfirmationPublic:
    confirmation = service.confirm_offer(
        session=session,
        install=install,
        offers=config.offers,
        offer_id=offer_id,
        local_date=body.local_date,
        now=now,
    )
    return OfferConfirmationPublic.model_validate(confirmation)
