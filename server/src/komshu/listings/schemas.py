from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from komshu.core.pagination import Page
from komshu.core.schemas import ApiModel, RequestModel, SingleLineText, Text, WithoutDuplicates
from komshu.media.urls import MediaUrl, build_thumbnail_url
from komshu.models.enums import Category, Condition, ListingMode, ListingStatus, ModerationReason
from komshu.users.schemas import UserSummary

Title = Annotated[SingleLineText, Field(min_length=3, max_length=80)]
Description = Annotated[Text, Field(max_length=1000)]
PhotoUrls = Annotated[list[MediaUrl], Field(min_length=1, max_length=6)]
Categories = Annotated[list[Category], Field(max_length=len(Category)), WithoutDuplicates]


class ListingCreate(RequestModel):
    client_id: UUID
    title: Title
    description: Description = ""
    category: Category
    condition: Condition
    mode: ListingMode
    photo_urls: PhotoUrls
    desired_categories: Categories = Field(default_factory=list, description="Ignored for a donation.")
    ai_filled: bool = False


class ListingUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    title: Title | None = None
    description: Description | None = None
    category: Category | None = None
    condition: Condition | None = None
    mode: ListingMode | None = None
    photo_urls: PhotoUrls | None = None
    desired_categories: Categories | None = None


class AiDraftRequest(RequestModel):
    photo_urls: PhotoUrls


class AiDraftPublic(ApiModel):
    title: str
    description: str
    category: Category


class ListingSummary(ApiModel):
    """A listing inside another resource, such as an offer."""

    id: UUID
    owner_id: UUID
    title: str = Field(description="Empty in offers and chats once a moderator has removed the listing.")
    category: Category
    mode: ListingMode
    status: ListingStatus
    version: int
    cover_media_id: UUID | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.cover_media_id)


class ListingCard(ApiModel):
    """A listing in a grid or on the map. `lat` and `lng` are the owner's public point."""

    id: UUID
    owner_id: UUID
    title: str
    category: Category
    mode: ListingMode
    status: ListingStatus
    thumbnail_url: str | None
    lat: float
    lng: float
    area_name: str
    distance_m: int | None = Field(description="Null when the caller has no home yet and sent no origin.")
    is_favorite: bool


class OwnListing(ListingSummary):
    moderation_reason: ModerationReason | None = Field(description="Set for the owner of a rejected listing.")
    is_waiting_for_moderator: bool
    can_appeal: bool
    pending_offer_count: int
    created_at: datetime


class OwnListingPage(Page[OwnListing]):
    status_counts: dict[ListingStatus, int]


class ViewerOffer(ApiModel):
    id: UUID
    conversation_id: UUID
    is_offered_to_viewer: bool = Field(description="A pending offer gives this listing to the caller.")


class ListingPublic(OwnListing):
    """The moderation fields and `pendingOfferCount` are empty for anyone but the owner."""

    description: str
    condition: Condition
    desired_categories: list[Category]
    photo_urls: list[str]
    lat: float
    lng: float
    area_name: str
    distance_m: int | None
    ai_filled: bool
    updated_at: datetime
    owner: UserSummary
    is_own: bool
    is_favorite: bool
    viewer_offer: ViewerOffer | None = Field(
        description="The caller's pending offer on this listing, a pending offer of it to the caller, or the "
        "accepted offer that reserves it."
    )
