from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser, limit_rate
from komshu.core.context import Context, DatabaseSession
from komshu.core.errors import ValidationFailedError
from komshu.core.geo import Point
from komshu.core.pagination import Page, PageNumber
from komshu.core.rate_limits import HOUR_SECONDS, RateLimit
from komshu.core.schemas import Latitude, Longitude
from komshu.listings import ai_draft, details, queries, service
from komshu.listings.schemas import (
    AiDraftPublic,
    AiDraftRequest,
    ListingCard,
    ListingCreate,
    ListingPublic,
    ListingUpdate,
    OwnListingPage,
)
from komshu.models.enums import ListingStatus
from komshu.workflows import listing_changes

AI_DRAFT_RATE_LIMIT = RateLimit(60, HOUR_SECONDS)
EDIT_RATE_LIMIT = RateLimit(120, HOUR_SECONDS)

router = APIRouter(tags=["listings"])


@router.post("/listings", status_code=HTTPStatus.CREATED)
async def create_listing(
    body: ListingCreate, user: CurrentUser, db_session: DatabaseSession
) -> ListingPublic:
    listing = await service.create_listing(db_session, owner_id=user.id, body=body)
    return await details.get_listing(db_session, listing_id=listing.id, viewer_id=user.id)


@router.post("/listings/ai-draft", dependencies=[limit_rate("ai_draft", AI_DRAFT_RATE_LIMIT)])
async def draft_listing(body: AiDraftRequest, user: CurrentUser, context: Context) -> AiDraftPublic:
    return await ai_draft.draft_listing(
        context, user_id=user.id, locale=user.locale, photo_urls=body.photo_urls
    )


@router.get("/listings/{listing_id}")
async def get_listing(
    listing_id: UUID,
    user: CurrentUser,
    db_session: DatabaseSession,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> ListingPublic:
    if (lat is None) != (lng is None):
        raise ValidationFailedError("query.lat and query.lng must be sent together")
    origin = None if lat is None or lng is None else Point(lat, lng)
    return await details.get_listing(db_session, listing_id=listing_id, viewer_id=user.id, origin=origin)


@router.patch("/listings/{listing_id}", dependencies=[limit_rate("edit_listing", EDIT_RATE_LIMIT)])
async def edit_listing(
    listing_id: UUID, body: ListingUpdate, user: CurrentUser, db_session: DatabaseSession
) -> ListingPublic:
    await listing_changes.edit_listing(db_session, listing_id=listing_id, owner_id=user.id, update=body)
    return await details.get_listing(db_session, listing_id=listing_id, viewer_id=user.id)


@router.delete("/listings/{listing_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_listing(listing_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await listing_changes.delete_own_listing(db_session, listing_id=listing_id, owner_id=user.id)


@router.post("/listings/{listing_id}/pause")
async def pause_listing(listing_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> ListingPublic:
    await service.pause_listing(db_session, listing_id=listing_id, owner_id=user.id)
    return await details.get_listing(db_session, listing_id=listing_id, viewer_id=user.id)


@router.post("/listings/{listing_id}/resume")
async def resume_listing(listing_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> ListingPublic:
    await service.resume_listing(db_session, listing_id=listing_id, owner_id=user.id)
    return await details.get_listing(db_session, listing_id=listing_id, viewer_id=user.id)


@router.get("/profile/listings")
async def list_own_listings(
    user: CurrentUser, db_session: DatabaseSession, status: ListingStatus | None = None, page: PageNumber = 1
) -> OwnListingPage:
    return await queries.list_own_listings(db_session, owner_id=user.id, status=status, page=page)


@router.get("/users/{user_id}/listings")
async def list_user_listings(
    user_id: UUID, user: CurrentUser, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[ListingCard]:
    return await queries.list_user_listings(db_session, user_id=user_id, viewer_id=user.id, page=page)
