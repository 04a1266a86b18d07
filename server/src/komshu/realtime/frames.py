"""Turns events, which carry only ids, into the frames that clients receive."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncConnection

from komshu.chat.schemas import MessagePublic
from komshu.core.events import Event, EventType
from komshu.core.schemas import ApiModel
from komshu.core.statements import ANY_OF_IDS
from komshu.models.chat import Message
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.realtime import schemas

ResourceRow = Row[*tuple[Any, ...]]

SELECT_MESSAGES = select(Message).where(Message.id == ANY_OF_IDS)
SELECT_OFFERS = select(Offer.id, Offer.status).where(Offer.id == ANY_OF_IDS)
SELECT_LISTINGS = select(Listing.id, Listing.status).where(Listing.id == ANY_OF_IDS)


def build_message_new(message: ResourceRow) -> ApiModel:
    return schemas.MessageNewEvent(
        type="message.new", message=MessagePublic.model_validate(message._asdict())
    )


def build_message_read(message: ResourceRow) -> ApiModel:
    return schemas.MessageReadEvent(
        type="message.read",
        conversation_id=message.conversation_id,
        reader_id=message.recipient_id,
        sequence=message.sequence,
        read_at=message.read_at,
    )


def build_message_removed(message: ResourceRow) -> ApiModel:
    return schemas.MessageRemovedEvent(
        type="message.removed", conversation_id=message.conversation_id, sequence=message.sequence
    )


def build_offer_status(offer: ResourceRow) -> ApiModel:
    return schemas.OfferStatusEvent(type="offer.status", offer_id=offer.id, status=offer.status)


def build_listing_status(listing: ResourceRow) -> ApiModel:
    return schemas.ListingStatusEvent(type="listing.status", listing_id=listing.id, status=listing.status)


@dataclass(frozen=True)
class FrameSource:
    statement: Select[*tuple[Any, ...]]
    build_event: Callable[[ResourceRow], ApiModel]


FRAME_SOURCES = {
    EventType.MESSAGE_NEW: FrameSource(SELECT_MESSAGES, build_message_new),
    EventType.MESSAGE_READ: FrameSource(SELECT_MESSAGES, build_message_read),
    EventType.MESSAGE_REMOVED: FrameSource(SELECT_MESSAGES, build_message_removed),
    EventType.OFFER_STATUS: FrameSource(SELECT_OFFERS, build_offer_status),
    EventType.LISTING_STATUS: FrameSource(SELECT_LISTINGS, build_listing_status),
}


async def load_frames(
    connection: AsyncConnection, events: Iterable[Event]
) -> dict[tuple[EventType, UUID], str]:
    """Return the frames by event type and resource id, using one query per type."""
    resource_ids: dict[EventType, list[UUID]] = defaultdict(list)
    for event in events:
        resource_ids[event.type].append(event.resource_id)

    frames = {}
    for event_type, ids in resource_ids.items():
        source = FRAME_SOURCES[event_type]
        for row in await connection.execute(source.statement, {"ids": ids}):
            frames[event_type, row.id] = source.build_event(row).model_dump_json()
    return frames
