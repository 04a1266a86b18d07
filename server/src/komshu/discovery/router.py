from typing import Annotated

from fastapi import APIRouter, Query

from komshu.auth.dependencies import CurrentUser
from komshu.core.context import Context
from komshu.core.pagination import Page
from komshu.discovery import list_search, map_search
from komshu.discovery.schemas import ListSearch, MapResults, MapSearch
from komshu.listings.schemas import ListingCard

router = APIRouter(tags=["discovery"])


@router.get("/listings")
async def search_listings(
    search: Annotated[ListSearch, Query()], user: CurrentUser, context: Context
) -> Page[ListingCard]:
    return await list_search.search_listings(context.database.search_pool, search=search, viewer_id=user.id)


@router.get("/listings/map")
async def search_map(
    search: Annotated[MapSearch, Query()], user: CurrentUser, context: Context
) -> MapResults:
    async with context.database.search_pool.connect_with_custom_plans() as connection:
        return await map_search.search_map(connection, search=search, viewer_id=user.id)
