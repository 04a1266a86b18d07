from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser
from komshu.core.context import DatabaseSession
from komshu.listings.queries import get_listing
from komshu.listings.schemas import ListingPublic
from komshu.moderation import verdicts

router = APIRouter(tags=["moderation"])


@router.post("/listings/{listing_id}/appeal")
async def appeal_rejection(listing_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> ListingPublic:
    await verdicts.appeal_rejection(db_session, listing_id=listing_id, owner_id=user.id)
    return await get_listing(db_session, listing_id=listing_id, viewer_id=user.id)
