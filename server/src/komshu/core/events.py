"""Events that reach users' sockets in any server process, through NOTIFY, once the transaction commits."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.outbox import get_outbox


class EventType(StrEnum):
    MESSAGE_NEW = "message.new"
    # `resource_id` is the id of the newest message that was read.
    MESSAGE_READ = "message.read"
    MESSAGE_REMOVED = "message.removed"
    OFFER_STATUS = "offer.status"
    LISTING_STATUS = "listing.status"
    # `resource_id` is a session's id for SESSION_ENDED, and a user's id for the other two.
    SESSION_ENDED = "session.ended"
    USER_BANNED = "user.banned"
    USER_DELETED = "user.deleted"


class Event(BaseModel):
    type: EventType
    resource_id: UUID
    recipient_ids: list[UUID]


def publish_event(
    db_session: AsyncSession, event_type: EventType, *, resource_id: UUID, recipient_ids: Iterable[UUID]
) -> None:
    event = Event(type=event_type, resource_id=resource_id, recipient_ids=list(recipient_ids))
    get_outbox(db_session).event_payloads.append(event.model_dump_json())
