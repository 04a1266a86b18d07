"""The socket's protocol: one JSON object per text frame, told apart by `type`."""

from datetime import datetime
from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from komshu.chat.schemas import MessageCreate, MessagePublic, SequenceNumber
from komshu.core.errors import ErrorCode
from komshu.core.schemas import ApiModel, RequestModel
from komshu.models.enums import ListingStatus
from komshu.models.offers import OfferStatus


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    # Events may have been missed: reconnect, then catch up over HTTP.
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    USER_BANNED = 4403


class MessageSendCommand(MessageCreate):
    """Answered by a `message.new` or an `error` with the same `clientId`."""

    type: Literal["message.send"]


class MessageReadCommand(RequestModel):
    """Marks every received message up to `sequence` as read."""

    type: Literal["message.read"]
    conversation_id: UUID
    sequence: SequenceNumber


class PingCommand(RequestModel):
    """Lets a client that cannot see protocol-level pings detect a dead connection."""

    type: Literal["ping"]


SocketCommand = MessageSendCommand | MessageReadCommand | PingCommand


class ClientCommand(RootModel[Annotated[SocketCommand, Field(discriminator="type")]]):
    """A frame that a client sends on /ws."""


class ReadyEvent(ApiModel):
    """The first frame. Every later change arrives as an event; earlier ones must be fetched."""

    type: Literal["ready"]


class PongEvent(ApiModel):
    type: Literal["pong"]


class MessageNewEvent(ApiModel):
    type: Literal["message.new"]
    message: MessagePublic


class MessageReadEvent(ApiModel):
    type: Literal["message.read"]
    conversation_id: UUID
    reader_id: UUID
    sequence: int
    read_at: datetime


class MessageRemovedEvent(ApiModel):
    type: Literal["message.removed"]
    conversation_id: UUID
    sequence: int


class OfferStatusEvent(ApiModel):
    type: Literal["offer.status"]
    offer_id: UUID
    status: OfferStatus


class ListingStatusEvent(ApiModel):
    type: Literal["listing.status"]
    listing_id: UUID
    status: ListingStatus


class ErrorEvent(ApiModel):
    """A refused command. `clientId` names the message if the command was a `message.send`."""

    type: Literal["error"]
    code: ErrorCode
    message: str
    client_id: UUID | None


class ServerEvent(
    RootModel[
        ReadyEvent
        | PongEvent
        | MessageNewEvent
        | MessageReadEvent
        | MessageRemovedEvent
        | OfferStatusEvent
        | ListingStatusEvent
        | ErrorEvent
    ]
):
    """A frame that the server sends on /ws."""
