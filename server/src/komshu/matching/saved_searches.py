from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.geo import convert_arc_to_chord_m, convert_to_ecef
from komshu.core.pagination import Page
from komshu.discovery.filters import build_word_patterns
from komshu.matching.errors import SavedSearchLimitReachedError
from komshu.matching.schemas import SavedSearchCreate, SavedSearchPublic
from komshu.models.matching import SavedSearch
from komshu.users.service import lock_acting_user

SAVED_SEARCH_LIMIT = 10


async def create_saved_search(
    db_session: AsyncSession, *, user_id: UUID, body: SavedSearchCreate
) -> SavedSearchPublic:
    """Save the search, or return the user's saved search that has the same filters."""
    await lock_acting_user(db_session, user_id=user_id)
    new_search = build_saved_search(body, user_id=user_id)
    searches = await get_saved_searches(db_session, user_id=user_id)
    for search in searches:
        if has_same_filters(search, new_search):
            return build_public_search(search)
    if len(searches) >= SAVED_SEARCH_LIMIT:
        raise SavedSearchLimitReachedError(f"user_id={user_id} has {SAVED_SEARCH_LIMIT} saved searches")
    db_session.add(new_search)
    await db_session.flush()
    return build_public_search(new_search)


async def delete_saved_search(db_session: AsyncSession, *, user_id: UUID, saved_search_id: UUID) -> None:
    await db_session.execute(
        delete(SavedSearch).where(SavedSearch.id == saved_search_id, SavedSearch.user_id == user_id)
    )


async def list_saved_searches(db_session: AsyncSession, *, user_id: UUID) -> Page[SavedSearchPublic]:
    searches = await get_saved_searches(db_session, user_id=user_id)
    return Page[SavedSearchPublic].from_items([build_public_search(search) for search in searches])


async def get_saved_searches(db_session: AsyncSession, *, user_id: UUID) -> list[SavedSearch]:
    return list(
        await db_session.scalars(
            select(SavedSearch)
            .where(SavedSearch.user_id == user_id)
            .order_by(SavedSearch.created_at.desc(), SavedSearch.id)
        )
    )


def build_saved_search(body: SavedSearchCreate, *, user_id: UUID) -> SavedSearch:
    return SavedSearch(
        user_id=user_id,
        lat=body.lat,
        lng=body.lng,
        area_name=body.area_name,
        radius_km=body.radius,
        categories=body.category,
        mode=body.mode,
        query=body.q,
        origin_ecef=convert_to_ecef(body.origin),
        radius_chord_m=convert_arc_to_chord_m(body.radius_m),
        word_patterns=build_word_patterns(body.q),
    )


def has_same_filters(first: SavedSearch, second: SavedSearch) -> bool:
    return (
        (first.lat, first.lng, first.radius_km) == (second.lat, second.lng, second.radius_km)
        and set(first.categories) == set(second.categories)
        and first.mode == second.mode
        and first.query == second.query
    )


def build_public_search(search: SavedSearch) -> SavedSearchPublic:
    return SavedSearchPublic(
        id=search.id,
        lat=search.lat,
        lng=search.lng,
        area_name=search.area_name,
        radius=search.radius_km,
        category=search.categories,
        mode=search.mode,
        q=search.query,
        created_at=search.created_at,
    )
