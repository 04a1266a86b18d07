from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from komshu.core.schemas import ApiModel, RequestModel, Text
from komshu.listings.schemas import ListingSummary
from komshu.media.urls import MediaUrl, build_media_url, build_thumbnail_url
from komshu.models.chat import MessageKind, SystemMessageCode
from komshu.models.offers import OfferCloseReason, OfferStatus
from komshu.users.schemas import UserSummary

MAX_MESSAGE_LENGTH = 1000
MAX_SEQUENCE = 2**31 - 1

MessageBody = Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class MessageCreate(RequestModel):
    """A text or a photo. Repeating a `clientId` stores nothing new."""

    conversation_id: UUID
    client_id: UUID
    body: MessageBody | None = None
    image_url: MediaUrl | None = None

    @model_validator(mode="after")
    def require_body_or_image(self) -> Self:
        if (self.body is None) == (self.image_url is None):
            raise ValueError("Exactly one of body and imageUrl is required")
        return self


class SystemMessageParameters(ApiModel):
    close_reason: OfferCloseReason | None
    meetup_time: datetime | None


class MessagePublic(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="Numbers the conversation's messages from 1, without gaps.")
    client_id: UUID | None
    sender_id: UUID | None = Field(description="For a system message, the participant who caused it.")
    kind: MessageKind
    body: str
    media_id: UUID | None = Field(exclude=True)
    system_code: SystemMessageCode | None
    system_parameters: SystemMessageParameters | None
    mentions_payment: bool = Field(description="Whether `body` has an amount of money, an IBAN or a link.")
    is_removed: bool
    sent_at: datetime
    read_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def image_url(self) -> str | None:
        return build_media_url(self.media_id) if self.media_id else None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.media_id)


class ReadOnlyReason(StrEnum):
    # The counterpart is banned or deleted, or one of the two has blocked the other.
    USER_UNAVAILABLE = auto()
    LISTING_REMOVED = auto()


class ConversationPublic(ApiModel):
    id: UUID
    offer_id: UUID
    offer_status: OfferStatus
    listing: ListingSummary
    participant_ids: list[UUID] = Field(description="The offer's sender, then its recipient.")
    counterpart: UserSummary
    last_message: MessagePublic
    last_message_at: datetime
    last_message_preview: str = Field(description="The whole text, since a cut could split an emoji.")
    unread_count: int
    read_only_reason: ReadOnlyReason | None
    # These two bring a client's cached messages up to date without fetching them again.
    counterpart_read_sequence: int = Field(description="The counterpart has read up to this sequence.")
    removed_sequences: list[int] = Field(description="The messages that a moderator removed.")
