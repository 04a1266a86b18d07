"""Decides, from the state at the time of sending, whether a notification is still due and what it says."""

from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

import regex
from sqlalchemy import Row, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import aliased

from komshu.core.statements import ANY_OF_IDS, OFFER_ID, VIEWER_ID
from komshu.models.chat import Conversation, Message, MessageKind
from komshu.models.enums import ListingMode, ListingStatus, Locale, ModerationReason, UserStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.notifications import texts
from komshu.notifications.job_types import OfferNotification
from komshu.notifications.kinds import ListingNotificationKind, OfferNotificationKind
from komshu.notifications.schemas import (
    ChatPushData,
    HelpPushData,
    ListingPushData,
    MatchesPushData,
    PushData,
)
from komshu.users.blocks import is_not_blocked

# At 12 bytes for an escaped emoji, this keeps a push under the service's limit of 4,096 bytes.
MAX_PREVIEW_LENGTH = 140
# The pushes about a user's own listing, which no toggle turns off, and the status that each reports.
VERDICT_STATUSES = {
    ListingNotificationKind.APPROVED: ListingStatus.ACTIVE,
    ListingNotificationKind.REJECTED: ListingStatus.REJECTED,
    ListingNotificationKind.REMOVED: ListingStatus.REMOVED,
}

Sender = aliased(User, name="sender")
# In these statements, `User` is the recipient.
IS_ACTIVE = User.status == UserStatus.ACTIVE
IS_REACHABLE_BY_SENDER = and_(IS_ACTIVE, is_not_blocked(Sender.id, viewer_id=User.id))

SELECT_UNREAD_MESSAGES = (
    select(Message.id, Message.conversation_id, Message.kind, Message.body, Message.recipient_id)
    .add_columns(Sender.display_name, User.locale)
    .join_from(Message, Sender, Sender.id == Message.sender_id)
    .join(User, User.id == Message.recipient_id)
    .where(Message.id == ANY_OF_IDS, Message.read_at.is_(None), ~Message.is_removed)
    .order_by(Message.sent_at)
    .where(User.push_messages, IS_REACHABLE_BY_SENDER, Sender.status == UserStatus.ACTIVE)
)
SELECT_OFFER = (
    select(Listing, Sender, User.locale, Conversation.id.label("conversation_id"))
    .join_from(Offer, Listing)
    .join(Conversation, Conversation.offer_id == Offer.id)
    .join(User, User.id == bindparam("recipient_id"))
    .join(Sender, and_(Sender.id.in_([Offer.from_user_id, Offer.to_user_id]), Sender.id != User.id))
    .where(Offer.id == OFFER_ID, User.push_offers, IS_REACHABLE_BY_SENDER)
)
SELECT_LISTING_RECIPIENTS = select(User.id, User.locale, User.push_alerts).where(
    User.id == ANY_OF_IDS, IS_ACTIVE, is_not_blocked(User.id, viewer_id=VIEWER_ID)
)


@dataclass(frozen=True)
class PushContent:
    title: str
    body: str
    data: PushData


class Push(NamedTuple):
    recipient_id: UUID
    content: PushContent


async def build_message_pushes(connection: AsyncConnection, *, message_ids: list[UUID]) -> dict[UUID, Push]:
    """Return the pushes by message id."""
    messages = await connection.execute(SELECT_UNREAD_MESSAGES, {"ids": message_ids})
    return {message.id: Push(message.recipient_id, build_message_content(message)) for message in messages}


def build_message_content(message: Row[*tuple[Any, ...]]) -> PushContent:
    is_photo = message.kind is MessageKind.IMAGE
    return PushContent(
        title=message.display_name or texts.UNNAMED_USER.format(message.locale),
        body=texts.PHOTO_MESSAGE.format(message.locale) if is_photo else build_preview(message.body),
        data=PushData(ChatPushData(screen="chat", conversation_id=message.conversation_id)),
    )


async def build_offer_push(db_session: AsyncSession, notification: OfferNotification) -> PushContent | None:
    row = (await db_session.execute(SELECT_OFFER, notification.model_dump(exclude={"kind"}))).first()
    if row is None:
        return None
    listing, sender, locale, conversation_id = row
    if sender.status is not UserStatus.ACTIVE and notification.kind is not OfferNotificationKind.CANCELLED:
        return None

    pushes = texts.REQUEST_PUSHES if listing.mode is ListingMode.DONATION else texts.OFFER_PUSHES
    name = sender.display_name or texts.UNNAMED_USER.format(locale)
    return PushContent(
        title=listing.public_title or texts.REMOVED_LISTING.format(locale),
        body=pushes[notification.kind].format(locale, name=name),
        data=PushData(ChatPushData(screen="chat", conversation_id=conversation_id)),
    )


async def build_listing_pushes(
    db_session: AsyncSession, kind: ListingNotificationKind, *, listing_id: UUID, recipient_ids: list[UUID]
) -> list[Push]:
    listing = await db_session.get_one(Listing, listing_id)
    if listing.status is not VERDICT_STATUSES.get(kind, ListingStatus.ACTIVE):
        return []
    recipients = await db_session.execute(
        SELECT_LISTING_RECIPIENTS, {"ids": recipient_ids, "viewer_id": listing.owner_id}
    )
    return [
        Push(recipient.id, build_listing_content(kind, listing=listing, locale=recipient.locale))
        for recipient in recipients
        if kind in VERDICT_STATUSES or recipient.push_alerts
    ]


def build_listing_content(kind: ListingNotificationKind, *, listing: Listing, locale: Locale) -> PushContent:
    reason = texts.REASONS[listing.moderation_reason or ModerationReason.OTHER].format(locale)
    return PushContent(
        title=listing.title,
        body=texts.LISTING_PUSHES[kind].format(locale, reason=reason),
        data=build_listing_data(kind, listing_id=listing.id),
    )


def build_listing_data(kind: ListingNotificationKind, *, listing_id: UUID) -> PushData:
    match kind:
        case ListingNotificationKind.MATCH:
            return PushData(MatchesPushData(screen="matches"))
        case ListingNotificationKind.REMOVED:
            # The listing no longer opens. Help has the rules and the contact address.
            return PushData(HelpPushData(screen="help"))
        case _:
            return PushData(ListingPushData(screen="listing", listing_id=listing_id))


def build_preview(text: str) -> str:
    if len(text) <= MAX_PREVIEW_LENGTH:
        return text
    # The last grapheme cluster is dropped, since the cut can fall inside an emoji or an accented letter.
    graphemes = regex.findall(r"\X", text[:MAX_PREVIEW_LENGTH])
    return f"{''.join(graphemes[:-1])}…"
