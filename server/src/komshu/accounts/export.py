"""Download my data. Each query names its columns, so that a new column is never exported by accident."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.accounts.schemas import AccountExport
from komshu.core.clock import get_current_time
from komshu.media.urls import build_media_url
from komshu.models.chat import Conversation, Message, MessageKind
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.matching import Favorite, MatchRecord, SavedSearch
from komshu.models.media import Media
from komshu.models.meetups import Meetup
from komshu.models.moderation import ModerationAction, ModerationActionKind, Report
from komshu.models.notifications import DeviceToken, MailThrottle
from komshu.models.offers import Offer, OfferItem
from komshu.models.reviews import Review
from komshu.models.users import Block, User, UserSession
from komshu.offers.conditions import has_participant
from komshu.users.service import get_profile

ExportQueries = dict[str, Select[*tuple[Any, ...]]]


async def export_account(db_session: AsyncSession, *, user_id: UUID) -> AccountExport:
    records = {}
    for kind, query in build_export_queries(user_id).items():
        # Sorted by every column, so that the same data always gives the same export.
        rows = (await db_session.execute(query.order_by(*query.selected_columns))).mappings()
        records[kind] = [{to_camel(name): value for name, value in row.items()} for row in rows]
    for photo in records["photos"]:
        photo["url"] = build_media_url(photo["id"])
    profile = await get_profile(db_session, user_id=user_id)
    return AccountExport(exported_at=get_current_time(), profile=profile, records=records)


def build_export_queries(user_id: UUID) -> ExportQueries:
    return build_account_queries(user_id) | build_listing_queries(user_id) | build_offer_queries(user_id)


def build_account_queries(user_id: UUID) -> ExportQueries:
    return {
        "account": select(
            User.auth_id.label("google_id"), User.public_lat, User.public_lng, User.status, User.ban_reason
        ).where(User.id == user_id),
        "sessions": select(UserSession.created_at, UserSession.expires_at).where(
            UserSession.user_id == user_id
        ),
        "devices": select(DeviceToken.platform, DeviceToken.updated_at).where(DeviceToken.user_id == user_id),
        "recentMailTopics": select(MailThrottle.topic).where(MailThrottle.user_id == user_id),
        "photos": select(Media.id, Media.purpose, Media.created_at).where(Media.owner_id == user_id),
        "blocks": select(Block.blocked_id, Block.created_at).where(Block.blocker_id == user_id),
        # Reports about the user, and who decided on them, are left out to protect those people.
        "reports": select(
            Report.target_type, Report.target_id, Report.reason, Report.note, Report.status, Report.created_at
        ).where(Report.reporter_id == user_id),
        "moderationActions": select(
            ModerationAction.kind,
            ModerationAction.reason,
            ModerationAction.target_type,
            ModerationAction.target_id,
            ModerationAction.created_at,
        ).where(
            ModerationAction.target_user_id == user_id,
            ModerationAction.kind != ModerationActionKind.DISMISS,
        ),
    }


def build_listing_queries(user_id: UUID) -> ExportQueries:
    return {
        "listings": select(
            Listing.id,
            Listing.title,
            Listing.description,
            Listing.category,
            Listing.condition,
            Listing.mode,
            Listing.desired_categories,
            Listing.lat,
            Listing.lng,
            Listing.area_name,
            Listing.status,
            Listing.moderation_reason,
            Listing.ai_filled,
            Listing.created_at,
            Listing.updated_at,
        )
        .where(Listing.owner_id == user_id)
        .order_by(Listing.created_at),
        "listingPhotos": select(
            ListingPhoto.listing_id, ListingPhoto.position, ListingPhoto.media_id.label("photo_id")
        )
        .join(Listing)
        .where(Listing.owner_id == user_id),
        "favorites": select(Favorite.listing_id, Favorite.created_at).where(Favorite.user_id == user_id),
        "matches": select(
            MatchRecord.own_listing_id,
            MatchRecord.other_listing_id,
            MatchRecord.is_dismissed,
            MatchRecord.created_at,
        ).where(MatchRecord.user_id == user_id),
        "savedSearches": select(
            SavedSearch.query,
            SavedSearch.categories,
            SavedSearch.mode,
            SavedSearch.lat,
            SavedSearch.lng,
            SavedSearch.area_name,
            SavedSearch.radius_km,
            SavedSearch.last_alerted_at,
            SavedSearch.created_at,
        ).where(SavedSearch.user_id == user_id),
    }


def build_offer_queries(user_id: UUID) -> ExportQueries:
    offer_ids = select(Offer.id).where(has_participant(user_id))
    reviews = select(Review.offer_id, Review.stars, Review.comment, Review.created_at)
    return {
        "offers": select(
            Offer.id,
            Offer.listing_id,
            Offer.from_user_id,
            Offer.to_user_id,
            Offer.message,
            Offer.status,
            Offer.close_reason,
            Offer.created_at,
            Offer.responded_at,
            Offer.completed_at,
        )
        .where(has_participant(user_id))
        .order_by(Offer.created_at),
        "offerItems": select(OfferItem.offer_id, OfferItem.listing_id).where(
            OfferItem.offer_id.in_(offer_ids)
        ),
        "meetups": select(Meetup.offer_id, Meetup.scheduled_at, Meetup.place_name, Meetup.status).where(
            Meetup.offer_id.in_(offer_ids)
        ),
        "conversations": select(Conversation.id, Conversation.offer_id, Conversation.last_message_at).where(
            Conversation.offer_id.in_(offer_ids)
        ),
        "messages": select(
            Message.conversation_id,
            Message.kind,
            Message.body,
            Message.media_id.label("photo_id"),
            Message.sent_at,
        )
        .where(Message.sender_id == user_id, Message.kind != MessageKind.SYSTEM)
        .order_by(Message.sent_at),
        "reviewsWritten": reviews.where(Review.author_id == user_id),
        "reviewsReceived": reviews.where(Review.subject_id == user_id),
    }
