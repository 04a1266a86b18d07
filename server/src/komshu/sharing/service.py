"""The public page of a listing. It shows the photo, title and district, and nothing about the owner."""

from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.media.urls import build_media_url
from komshu.models.enums import ListingStatus, Locale
from komshu.models.listings import Listing
from komshu.sharing import texts

APP_URL = "komshu://"

templates = Environment(loader=PackageLoader("komshu.sharing"), autoescape=True, undefined=StrictUndefined)


async def find_shared_listing(db_session: AsyncSession, *, listing_id: UUID) -> Listing | None:
    return await db_session.scalar(
        select(Listing).where(Listing.id == listing_id, Listing.status == ListingStatus.ACTIVE)
    )


def choose_locale(accept_language: str) -> Locale:
    """Browsers name the preferred language first."""
    return Locale.TR if accept_language.lower().startswith(Locale.TR) else Locale.EN


def render_listing_page(listing: Listing, locale: Locale, *, base_url: str) -> str:
    return templates.get_template("listing.html").render(
        locale=locale,
        texts=texts,
        title=listing.title,
        area_name=listing.area_name,
        mode=listing.mode,
        photo_path=build_media_url(listing.cover_media_id) if listing.cover_media_id else None,
        base_url=base_url,
        page_path=f"/share/{listing.id}",
        app_url=f"{APP_URL}listings/{listing.id}",
    )


def render_unavailable_page(locale: Locale) -> str:
    return templates.get_template("unavailable.html").render(
        locale=locale, texts=texts, title=texts.UNAVAILABLE_TITLE.format(locale), app_url=APP_URL
    )
