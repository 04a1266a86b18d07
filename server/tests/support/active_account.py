"""An account that has used every feature, for tests that must hold for all tables or all routes."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import text

from dev.job_runner import run_queued_jobs
from komshu.chat.schemas import MessageCreate
from komshu.chat.sending import send_message
from komshu.core.clock import get_current_time
from komshu.core.geo import Point
from komshu.models.base import Base
from komshu.models.enums import MediaPurpose
from komshu.models.listings import Listing
from komshu.models.moderation import ModerationAction, ModerationActionKind, ReportTargetType
from tests.support.factory import SignedInUser
from tests.support.notifications import register_device
from tests.support.offers import CreatedOffer, create_accepted_offer, create_completed_offer, create_offer

HOME = Point(40.98765, 29.03456)
PUBLIC_POINT = Point(40.98876, 29.03567)
SEARCH_ORIGIN = Point(40.97654, 29.02345)
AUTH_ID = "dev:zeynep"
EMAIL = "zeynep@example.com"
DISPLAY_NAME = "Zeynep K."
AREA_NAME = "Fenerbahçe"
MEETUP_PLACE = "Lalezar Street 12"
LISTING_DESCRIPTION = "From my balcony"
SEARCH_QUERY = "wheelchair"


@dataclass(frozen=True)
class ActiveAccount:
    user: SignedInUser
    partner: SignedInUser
    listing: Listing
    pending_offer: CreatedOffer
    accepted_offer: CreatedOffer
    completed_offer: CreatedOffer
    saved_search_id: UUID
    avatar_url: str
    chat_photo_url: str


async def create_active_account(client, factory, *, partner, moderator):
    user = await factory.create_user(
        home=HOME,
        public_lat=PUBLIC_POINT.lat,
        public_lng=PUBLIC_POINT.lng,
        auth_id=AUTH_ID,
        email=EMAIL,
        display_name=DISPLAY_NAME,
        area_name=AREA_NAME,
    )

    async def send_request(method, path, body=None, *, caller=user):
        return (await client.request(method, path, json=body, headers=caller.headers)).raise_for_status()

    avatar_url = await factory.create_media_url(user, MediaPurpose.AVATAR)
    await send_request("PATCH", "/profile", {"avatarUrl": avatar_url})
    listing = await factory.create_listing(user, description=LISTING_DESCRIPTION, area_name=AREA_NAME)

    completed_offer = await create_completed_offer(factory, sender=partner, owner=user)
    for author in (user, partner):
        review = {"offerId": str(completed_offer.id), "stars": 4, "comment": "On time"}
        await send_request("POST", "/reviews", review, caller=author)
    pending_offer = await create_offer(factory, sender=partner, owner=user)
    accepted_offer = await create_accepted_offer(
        factory, sender=user, owner=partner, message="Shall we swap?"
    )
    await send_request("PUT", f"/offers/{accepted_offer.id}/meetup", build_meetup_body())
    chat_photo_url = await factory.create_media_url(user, MediaPurpose.MESSAGE)
    await send_chat_message(factory, accepted_offer, user, imageUrl=chat_photo_url)

    partner_listing = await factory.create_listing(partner)
    await send_request("PUT", f"/favorites/{partner_listing.id}")
    await send_request("PUT", f"/favorites/{listing.id}", caller=partner)
    search = SEARCH_ORIGIN._asdict() | {"areaName": AREA_NAME, "q": SEARCH_QUERY}
    saved_search = await send_request("POST", "/saved-searches", search)

    nuisance = await factory.create_user()
    await send_request("POST", "/reports", build_report_body("user", nuisance.id, note=f"Ask {DISPLAY_NAME}"))
    await send_request("PUT", f"/users/{nuisance.id}/block")
    await factory.insert(
        ModerationAction(
            moderator_id=moderator.id,
            kind=ModerationActionKind.APPROVE,
            target_type=ReportTargetType.LISTING,
            target_id=listing.id,
            target_user_id=user.id,
        )
    )

    # The jobs run first, so that the offers are mailed for lack of a device.
    await run_queued_jobs(factory.context)
    await register_device(client, user)
    return ActiveAccount(
        user=user,
        partner=partner,
        listing=listing,
        pending_offer=pending_offer,
        accepted_offer=accepted_offer,
        completed_offer=completed_offer,
        saved_search_id=saved_search.json()["id"],
        avatar_url=avatar_url,
        chat_photo_url=chat_photo_url,
    )


def build_meetup_body():
    return {"scheduledAt": (get_current_time() + timedelta(days=1)).isoformat(), "placeName": MEETUP_PLACE}


def build_report_body(target_type, target_id, **overrides):
    return {"targetType": target_type, "targetId": str(target_id), "reason": "scam"} | overrides


async def send_chat_message(factory, offer, sender, **content):
    message = MessageCreate.model_validate(
        {"conversationId": offer.conversation_id, "clientId": uuid4()} | content
    )
    async with factory.context.database.begin_transaction() as db_session:
        await send_message(db_session, user_id=sender.id, message=message)


async def dump_database(context):
    """Return every row of every table, and every job payload, as text."""
    queries = [f"SELECT row::text FROM {name} AS row" for name in Base.metadata.tables]
    queries.append("SELECT convert_from(payload, 'UTF8') FROM pgqueuer")
    async with context.database.open_read_session() as db_session:
        return "\n".join(sorted(await db_session.scalars(text(" UNION ALL ".join(queries)))))
