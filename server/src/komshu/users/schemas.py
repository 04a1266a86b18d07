from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from komshu.core.geo import Point
from komshu.core.schemas import ApiModel, Latitude, Longitude, RequestModel, SingleLineText
from komshu.media.urls import MediaUrl, build_thumbnail_url
from komshu.models.enums import Locale, Theme, UserRole

DisplayName = Annotated[SingleLineText, Field(min_length=2, max_length=40)]
AreaName = Annotated[SingleLineText, Field(min_length=1, max_length=80)]


class UserSummary(ApiModel):
    id: UUID
    display_name: str | None = Field(
        description="Null once the account is deleted or a moderator removed the name."
    )
    avatar_media_id: UUID | None = Field(exclude=True)
    rating_avg: float | None
    rating_count: int
    swap_count: int
    is_deleted: bool

    @computed_field  # type: ignore[prop-decorator]
    @property
    def avatar_url(self) -> str | None:
        return build_thumbnail_url(self.avatar_media_id)


class UserDetails(UserSummary):
    area_name: str | None
    reused_item_count: int
    created_at: datetime


class UserPublic(UserDetails):
    is_blocked: bool = Field(description="Whether the caller has blocked this user.")


class ProfilePublic(UserDetails):
    """The caller's own account: the only response with a home location or an email address."""

    email: str | None
    home_lat: float | None
    home_lng: float | None
    is_new: bool
    role: UserRole
    locale: Locale
    theme: Theme
    push_offers: bool
    push_messages: bool
    push_alerts: bool


class ProfileUpdate(RequestModel):
    """An omitted or null field keeps its value, except that a null `avatarUrl` removes the avatar."""

    display_name: DisplayName | None = None
    avatar_url: MediaUrl | None = None
    home_lat: Latitude | None = None
    home_lng: Longitude | None = None
    area_name: AreaName | None = None
    locale: Locale | None = None
    theme: Theme | None = None
    push_offers: bool | None = None
    push_messages: bool | None = None
    push_alerts: bool | None = None

    @property
    def home(self) -> Point | None:
        if self.home_lat is None or self.home_lng is None:
            return None
        return Point(self.home_lat, self.home_lng)

    @model_validator(mode="after")
    def require_complete_home(self) -> Self:
        has_coordinate = self.home_lat is not None or self.home_lng is not None
        if has_coordinate and (self.home is None or self.area_name is None):
            raise ValueError("homeLat, homeLng and areaName must be sent together")
        return self
