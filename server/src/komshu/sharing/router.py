from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse, Response

from komshu.core.context import DatabaseSession
from komshu.sharing import service

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'",
    # The page must disappear as soon as the listing is no longer active.
    "Cache-Control": "no-store",
}

router = APIRouter(tags=["sharing"])


@router.get(
    "/share/{listing_id}",
    # With HTMLResponse here, FastAPI would document the JSON errors as HTML.
    response_class=Response,
    responses={
        HTTPStatus.OK: {"content": {"text/html": {}}},
        HTTPStatus.NOT_FOUND: {"description": "The listing is not active", "content": {"text/html": {}}},
    },
)
async def get_share_page(listing_id: UUID, request: Request, db_session: DatabaseSession) -> HTMLResponse:
    """Show an active listing to anyone who has its link."""
    locale = service.choose_locale(request.headers.get("Accept-Language", ""))
    listing = await service.find_shared_listing(db_session, listing_id=listing_id)
    if listing is None:
        return HTMLResponse(service.render_unavailable_page(locale), HTTPStatus.NOT_FOUND, PAGE_HEADERS)
    page = service.render_listing_page(listing, locale, base_url=str(request.base_url).rstrip("/"))
    return HTMLResponse(page, headers=PAGE_HEADERS)
