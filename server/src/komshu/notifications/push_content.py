"""Decides, from the state at the time of sending, whether a notification is still due and what it says."""

from dataclasses import dataclass
from uuid import UUID

import regex
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from komshu.models.chat import Conversation, Message, MessageKind
from komshu.models.enums import ListingMode, ListingStatus, ModerationReason, UserStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.notifications import texts
from komshu.notifications.job_types import ListingNotification, MessageNotification, OfferNotification
from komshu.notifications.kinds import ListingNotificationKind, OfferNotificationKind
from komshu.notifications.schemas import ChatPushData, ListingPushData, MatchesPushData, PushData
from komshu.users.blocks import has_block_between, is_not_blocked

# At 12 bytes for an escaped emoji, this keeps a push under the service's limit of 4,096 bytes.
MAX_PREVIEW_LENGTH = 140

Sender = aliased(User)
# Built once, because it runs for every chat message.
UNREAD_MESSAGE_STATEMENT = (
    select(Message.conversation_id, Message.kind, Message.body, Sender.display_name, User.locale)
    .join_from(Message, Sender, Sender.id == Message.sender_id)
    .join(User, User.id == bindparam("recipient_id"))
    .where(Message.id == bindparam("message_id"), Message.read_at.is_(None), ~Message.is_removed)
    .where(User.status == UserStatus.ACTIVE, User.push_messages)
    .where(Sender.status == UserStatus.ACTIVE, is_not_blocked(Sender.id, viewer_id=User.id))
)


@dataclass(frozen=True)
class PushContent:
    title: str
    body: str
    data: PushData


async def build_message_push(
    db_session: AsyncSession, notification: MessageNotification
) -> PushContent | None:
    message = (await db_session.execute(UNREAD_MESSAGE_STATEMENT, notification.model_dump())).first()
    if message is None:
        return None
    is_photo = message.kind is MessageKind.IMAGE
    return PushContent(
        title=message.display_name or texts.UNNAMED_USER.format(message.locale),
        body=texts.PHOTO_MESSAGE.format(message.locale) if is_photo else build_preview(message.body),
        data=PushData(ChatPushData(screen="chat", conversation_id=message.conversation_id)),
    )


async def build_offer_push(db_session: AsyncSession, notification: OfferNotification) -> PushContent | None:
    offer = await db_session.get_one(Offer, notification.offer_id)
    recipient = await db_session.get_one(User, notification.recipient_id)
    counterpart_id = offer.get_counterpart_id(recipient.id)
    if not recipient.push_offers or not await is_reachable(
        db_session, recipient, from_user_id=counterpart_id
    ):
        return None
    counterpart = await db_session.get_one(User, counterpart_id)
    if (
        counterpart.status is not UserStatus.ACTIVE
        and notification.kind is not OfferNotificationKind.CANCELLED
    ):
        return None

    listing = await db_session.get_one(Listing, offer.listing_id)
    conversation_ids = await db_session.scalars(
        select(Conversation.id).where(Conversation.offer_id == offer.id)
    )
    pushes = texts.REQUEST_PUSHES if listing.mode is ListingMode.DONATION else texts.OFFER_PUSHES
    name = counterpart.display_name or texts.UNNAMED_USER.format(recipient.locale)
    return PushContent(
        title=listing.public_title,
        body=pushes[notification.kind].format(recipient.locale, name=name),
        data=PushData(ChatPushData(screen="chat", conversation_id=conversation_ids.one())),
    )


async def build_listing_push(
    db_session: AsyncSession, notification: ListingNotification
) -> PushContent | None:
    kind = notification.kind
    listing = await db_session.get_one(Listing, notification.listing_id)
    recipient = await db_session.get_one(User, notification.recipient_id)
    is_rejection = kind is ListingNotificationKind.REJECTED
    if (
        listing.status is not (ListingStatus.REJECTED if is_rejection else ListingStatus.ACTIVE)
        or not (is_rejection or recipient.push_alerts)
        or not await is_reachable(db_session, recipient, from_user_id=listing.owner_id)
    ):
        return None

    reason = texts.REASONS[listing.moderation_reason or ModerationReason.OTHER].format(recipient.locale)
    return PushContent(
        title=listing.title,
        body=texts.LISTING_PUSHES[kind].format(recipient.locale, reason=reason),
        data=PushData(
            MatchesPushData(screen="matches")
            if kind is ListingNotificationKind.MATCH
            else ListingPushData(screen="listing", listing_id=listing.id)
        ),
    )


def build_preview(text: str) -> str:
    if len(text) <= MAX_PREVIEW_LENGTH:
        return text
    # The last grapheme cluster is dropped, since the cut can fall inside an emoji or an accented letter.
    graphemes = regex.findall(r"\X", text[:MAX_PREVIEW_LENGTH])
    return f"{''.join(graphemes[:-1])}…"


async def is_reachable(db_session: AsyncSession, recipient: User, *, from_user_id: UUID) -> bool:
    return recipient.status is UserStatus.ACTIVE and not await has_block_between(
        db_session, recipient.id, from_user_id
    )
