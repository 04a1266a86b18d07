from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser, limit_rate
from komshu.core.context import DatabaseSession
from komshu.core.pagination import Page, PageNumber
from komshu.core.rate_limits import HOUR_SECONDS, RateLimit
from komshu.matching import favorites, matches, saved_searches
from komshu.matching.schemas import FavoritePublic, MatchPage, SavedSearchCreate, SavedSearchPublic

FAVORITE_RATE_LIMIT = RateLimit(600, HOUR_SECONDS)
DISMISSAL_RATE_LIMIT = RateLimit(600, HOUR_SECONDS)

router = APIRouter(tags=["matching"])


@router.get("/favorites")
async def list_favorites(
    user: CurrentUser, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[FavoritePublic]:
    return await favorites.list_favorites(db_session, user_id=user.id, page=page)


@router.put(
    "/favorites/{listing_id}",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_rate("add_favorite", FAVORITE_RATE_LIMIT)],
)
async def add_favorite(listing_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await favorites.add_favorite(db_session, user_id=user.id, listing_id=listing_id)


@router.delete("/favorites/{listing_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_favorite(listing_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await favorites.remove_favorite(db_session, user_id=user.id, listing_id=listing_id)


@router.get("/matches")
async def list_matches(user: CurrentUser, db_session: DatabaseSession, page: PageNumber = 1) -> MatchPage:
    return await matches.list_matches(db_session, user_id=user.id, page=page)


@router.delete(
    "/matches/{own_listing_id}/{other_listing_id}",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_rate("dismiss_match", DISMISSAL_RATE_LIMIT)],
)
async def dismiss_match(
    own_listing_id: UUID, other_listing_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> None:
    await matches.dismiss_match(
        db_session, user_id=user.id, own_listing_id=own_listing_id, other_listing_id=other_listing_id
    )


@router.get("/saved-searches")
async def list_saved_searches(user: CurrentUser, db_session: DatabaseSession) -> Page[SavedSearchPublic]:
    return await saved_searches.list_saved_searches(db_session, user_id=user.id)


@router.post("/saved-searches", status_code=HTTPStatus.CREATED)
async def create_saved_search(
    body: SavedSearchCreate, user: CurrentUser, db_session: DatabaseSession
) -> SavedSearchPublic:
    return await saved_searches.create_saved_search(db_session, user_id=user.id, body=body)


@router.delete("/saved-searches/{saved_search_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_saved_search(saved_search_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await saved_searches.delete_saved_search(db_session, user_id=user.id, saved_search_id=saved_search_id)
