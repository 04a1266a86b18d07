from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser, limit_rate
from komshu.core.context import DatabaseSession
from komshu.core.rate_limits import HOUR_SECONDS, RateLimit
from komshu.meetups import service
from komshu.meetups.schemas import MeetupConfirmation, MeetupProposal, MeetupPublic

PROPOSAL_RATE_LIMIT = RateLimit(60, HOUR_SECONDS)

router = APIRouter(tags=["meetups"])


@router.get("/offers/{offer_id}/meetup")
async def get_meetup(offer_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> MeetupPublic | None:
    """Return null until one of the two has proposed a meetup."""
    return await service.find_meetup(db_session, offer_id=offer_id, user_id=user.id)


@router.put("/offers/{offer_id}/meetup", dependencies=[limit_rate("propose_meetup", PROPOSAL_RATE_LIMIT)])
async def propose_meetup(
    offer_id: UUID, body: MeetupProposal, user: CurrentUser, db_session: DatabaseSession
) -> MeetupPublic:
    return await service.propose_meetup(db_session, offer_id=offer_id, user_id=user.id, proposal=body)


@router.post("/offers/{offer_id}/meetup/confirm")
async def confirm_meetup(
    offer_id: UUID, body: MeetupConfirmation, user: CurrentUser, db_session: DatabaseSession
) -> MeetupPublic:
    return await service.confirm_meetup(db_session, offer_id=offer_id, user_id=user.id, version=body.version)
